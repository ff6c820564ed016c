import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLanguage } from '@/hooks/use-language';
import { useIsNarrowWindow } from '@/hooks/use-window-class';
import { hasErrorCode } from '@/lib/api/api-error';
import { formatTime } from '@/lib/format-date';

import { Avatar } from './avatar/avatar';
import { Button } from './ui/button';
import { Sheet } from './ui/sheet';
import { Text } from './ui/text';

interface SolveLimitSheetProps {
  /** The sheet is visible while this is a `quota_exhausted` error. */
  error: unknown;
  onClose: () => void;
}

export function SolveLimitSheet({ error, onClose }: SolveLimitSheetProps): ReactElement | null {
  const { t } = useTranslation('ask');
  const navigation = useNavigation();
  const language = useLanguage();
  const isNarrow = useIsNarrowWindow();

  function openPaywall(): void {
    onClose();
    navigation.navigate('Parent', { screen: 'Paywall' });
  }

  if (!hasErrorCode(error, 'quota_exhausted')) return null;
  return (
    <Sheet isVisible title={t('limit.title')} onClose={onClose}>
      <View className="flex-row items-center gap-3 pb-2">
        {!isNarrow && <Avatar mood="happy" size={88} />}
        <Text className="flex-1">
          {t('limit.message', { time: formatTime(String(error.body.resetsAt), language) })}
        </Text>
      </View>
      <Button icon="lock-closed" label={t('limit.askParent')} onPress={openPaywall} />
      <Button variant="tinted" label={t('limit.later')} onPress={onClose} />
    </Sheet>
  );
}
