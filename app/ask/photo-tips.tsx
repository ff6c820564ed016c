import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';

const TIPS = [
  { key: 'light', icon: 'sunny-outline' },
  { key: 'flat', icon: 'phone-portrait-outline' },
  { key: 'frame', icon: 'scan-outline' },
] as const;

export function PhotoTips(): ReactElement {
  const { t } = useTranslation('photo');
  return (
    <Card className="gap-2">
      <SectionLabel label={t('tips.title')} />
      {TIPS.map(({ key, icon }) => (
        <View key={key} className="flex-row items-center gap-2.5">
          <Icon name={icon} size={18} color="primaryText" />
          <Text variant="caption" className="flex-1">
            {t(`tips.${key}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
