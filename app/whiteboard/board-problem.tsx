import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ProblemStatement } from '@/components/problem-statement';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useHasLargeText, useIsNarrowWindow } from '@/hooks/use-window-class';

interface BoardProblemProps {
  /** The problem as understood. */
  problem: { text: string; svg: string | null };
  onEdit?: () => void;
}

/** The first row of the board. A long problem scrolls inside it. */
export function BoardProblem({ problem, onEdit }: BoardProblemProps): ReactElement {
  const { t } = useTranslation('common');
  const isNarrow = useIsNarrowWindow();
  const hasLargeText = useHasLargeText();

  return (
    <View className="mx-2 flex-row items-center border-b border-border pl-3">
      <ScrollView
        persistentScrollbar
        nestedScrollEnabled
        className={hasLargeText ? 'max-h-56' : 'max-h-24'}
        contentContainerClassName="min-h-[52px] justify-center py-2 pr-2"
        style={{ flex: 1 }}
      >
        <ProblemStatement text={problem.text} svg={problem.svg} fontSize={24} />
      </ScrollView>
      {onEdit && isNarrow && (
        <IconButton icon="pencil" color="primaryText" label={t('edit')} onPress={onEdit} />
      )}
      {onEdit && !isNarrow && (
        <Button
          variant="plain"
          size="small"
          icon="pencil"
          label={t('edit')}
          className="-mr-2"
          onPress={onEdit}
        />
      )}
    </View>
  );
}
