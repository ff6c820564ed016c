import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';

interface HistorySkeletonProps {
  cardCount: number;
  hasFilterBar?: boolean;
}

export function HistorySkeleton({
  cardCount,
  hasFilterBar = false,
}: HistorySkeletonProps): ReactElement {
  return (
    <SkeletonGroup>
      {hasFilterBar && (
        <>
          <Skeleton className="h-[52px] rounded-full" />
          <View className="flex-row gap-2">
            {[0, 1, 2, 3].map((index) => (
              <Skeleton key={index} className="h-11 flex-1 rounded-full" />
            ))}
          </View>
        </>
      )}
      <Skeleton className="h-4 w-20" />
      {Array.from({ length: cardCount }, (_, index) => (
        <Skeleton key={index} className="h-28" />
      ))}
    </SkeletonGroup>
  );
}
