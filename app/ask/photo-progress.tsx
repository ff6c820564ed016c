import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import { Avatar } from '@/components/avatar/avatar';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/hooks/use-theme';

/** Shows the upload's progress, and then that the page is being read. */
export function PhotoProgress({ sentFraction }: { sentFraction: number }): ReactElement {
  const { t } = useTranslation('photo');
  const { colors } = useTheme();
  const isReading = sentFraction >= 1;

  return (
    <Card className="flex-row items-center gap-3">
      <Avatar mood="thinking" size={64} />
      <View accessible role="progressbar" aria-live="polite" className="flex-1 gap-2.5">
        <Text variant="bodyStrong">{t(isReading ? 'reading' : 'uploading')}</Text>
        <Bar
          progress={sentFraction}
          indeterminate={isReading}
          width={null}
          borderWidth={0}
          color={colors.primary}
          unfilledColor={colors.border}
        />
      </View>
    </Card>
  );
}
