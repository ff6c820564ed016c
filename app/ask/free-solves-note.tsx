import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import { useSolveQuotaQuery } from '@/hooks/use-solve-quota';

/** Renders nothing for a subscribed family. */
export function FreeSolvesNote(): ReactElement | null {
  const { t } = useTranslation('ask');
  const { data: quota, refetch } = useSolveQuotaQuery();
  useRefetchOnFocus({ refetch });

  if (!quota || quota.remainingCount === null) return null;
  return (
    <Text variant="caption" color="muted" className="-mt-1 text-center">
      {t('freeSolvesLeft', { remaining: quota.remainingCount, limit: quota.dailyLimit })}
    </Text>
  );
}
