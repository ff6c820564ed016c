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
  /** Set when the problem is the board's first row instead of the hero's content. */
  isOnBoard?: boolean;
  onEdit?: () => void;
}

/** The lesson's problem with its Edit action. A long problem scrolls inside it. */
export function BoardProblem({
  problem,
  isOnBoard = false,
  onEdit,
}: BoardProblemProps): ReactElement {
  const { t } = useTranslation('common');
  const isNarrow = useIsNarrowWindow();
  const hasLargeText = useHasLargeText();

  return (
    <View
      className={`flex-row items-center ${isOnBoard ? 'mx-2 border-b border-border pl-3' : 'pb-1.5 pl-1'}`}
    >
      <ScrollView
        persistentScrollbar
        nestedScrollEnabled
        className={hasLargeText ? 'max-h-56' : 'max-h-24'}
        contentContainerClassName="min-h-12 justify-center py-1 pr-2"
        style={{ flex: 1 }}
      >
        <ProblemStatement
          text={problem.text}
          svg={problem.svg}
          fontSize={25}
          color={isOnBoard ? 'foreground' : 'onPrimary'}
        />
      </ScrollView>
      {onEdit && isNarrow && (
        <IconButton
          icon="pencil"
          color={isOnBoard ? 'primaryText' : 'onPrimary'}
          label={t('edit')}
          onPress={onEdit}
        />
      )}
      {onEdit && !isNarrow && (
        <Button
          variant={isOnBoard ? 'plain' : 'translucent'}
          size="small"
          icon="pencil"
          label={t('edit')}
          onPress={onEdit}
        />
      )}
    </View>
  );
}
