import type { ReactElement } from 'react';

import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';

export function HistorySkeleton({ cardCount }: { cardCount: number }): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton className="h-4 w-20" />
      {Array.from({ length: cardCount }, (_, index) => (
        <Skeleton key={index} className="h-28" />
      ))}
    </SkeletonGroup>
  );
}
