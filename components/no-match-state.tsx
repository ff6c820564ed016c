import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from './avatar/avatar';
import { IllustratedMessage } from './ui/illustrated-message';

interface NoMatchStateProps {
  title: string;
  onClearFilter: () => void;
}

export function NoMatchState({ title, onClearFilter }: NoMatchStateProps): ReactElement {
  const { t } = useTranslation('filter');
  return (
    <IllustratedMessage
      illustration={<Avatar mood="thinking" />}
      title={title}
      message={t('noMatchMessage')}
      action={{ label: t('showAll'), variant: 'tinted', onPress: onClearFilter }}
    />
  );
}
