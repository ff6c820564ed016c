import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar/avatar';
import { IllustratedMessage } from '@/components/ui/illustrated-message';
import { Screen } from '@/components/ui/screen';

/** Replaces a screen whose profile was deleted on another device. */
export function MissingProfile({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation(['profiles', 'common']);

  return (
    <Screen>
      <IllustratedMessage
        illustration={<Avatar mood="calm" size={120} />}
        title={t('missing.title')}
        message={t('missing.message')}
        action={{ label: t('common:back'), onPress: onBack }}
      />
    </Screen>
  );
}
