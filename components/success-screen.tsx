import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from './avatar/avatar';
import { Button } from './ui/button';
import { IllustratedMessage } from './ui/illustrated-message';
import { Screen } from './ui/screen';

interface SuccessScreenProps {
  title: string;
  message: string;
  onDone: () => void;
}

/** Replaces a form after a change that would otherwise leave nothing to see. */
export function SuccessScreen({ title, message, onDone }: SuccessScreenProps): ReactElement {
  const { t } = useTranslation('common');

  return (
    <Screen footer={<Button label={t('done')} onPress={onDone} />}>
      <IllustratedMessage
        illustration={<Avatar mood="celebrating" size={148} />}
        title={title}
        message={message}
      />
    </Screen>
  );
}
