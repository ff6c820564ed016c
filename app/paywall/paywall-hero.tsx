import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/avatar/avatar';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useHasLargeText, useIsNarrowWindow } from '@/hooks/use-window-class';

const BENEFITS = ['unlimited', 'family', 'cancel'] as const;

export function PaywallHero(): ReactElement {
  const { t } = useTranslation('paywall');
  const isNarrow = useIsNarrowWindow();
  const hasLargeText = useHasLargeText();

  return (
    <View className="gap-2.5 px-1 pb-6">
      <View className="flex-row items-center gap-2 pb-2">
        <View className="flex-1 gap-1">
          <Text variant="title" color="onPrimary">
            {t('title')}
          </Text>
          <Text color="onPrimary">{t('subtitle')}</Text>
        </View>
        {!hasLargeText && <Avatar mood="happy" tone="light" size={isNarrow ? 80 : 116} />}
      </View>
      {BENEFITS.map((benefit) => (
        <View key={benefit} className="flex-row items-center gap-2.5">
          <Icon name="checkmark-circle" size={22} color="accent" />
          <Text variant="control" color="onPrimary" className="flex-1">
            {t(`benefits.${benefit}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
