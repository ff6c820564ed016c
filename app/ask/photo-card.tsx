import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, type AvatarMood } from '@/components/avatar/avatar';
import { Button } from '@/components/ui/button';
import { GradientCard } from '@/components/ui/gradient-card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useHasLargeText, useIsNarrowWindow } from '@/hooks/use-window-class';

import type { PhotoPicker } from './use-photo-picker';

interface PhotoCardProps {
  picker: PhotoPicker;
  mood: AvatarMood;
  isDisabled: boolean;
}

export function PhotoCard({ picker, mood, isDisabled }: PhotoCardProps): ReactElement {
  const { t } = useTranslation('photo');
  const isNarrow = useIsNarrowWindow();
  const hasLargeText = useHasLargeText();

  return (
    <GradientCard className="flex-row items-center gap-1 py-[18px] pl-[18px] pr-3">
      <View className="flex-1 gap-1">
        <Text variant="heading" color="onPrimary">
          {t('cardTitle')}
        </Text>
        <Text color="onPrimary">{t('cardMessage')}</Text>
        <View className="flex-row flex-wrap gap-2 pt-2">
          <Button
            variant="inverse"
            size="small"
            icon="camera"
            label={t('camera')}
            isDisabled={isDisabled}
            isLoading={picker.isPreparing}
            onPress={() => picker.pickPhoto('camera')}
          />
          <IconButton
            variant="translucent"
            icon="images"
            label={t('library')}
            isDisabled={isDisabled || picker.isPreparing}
            onPress={() => picker.pickPhoto('library')}
          />
        </View>
      </View>
      {!hasLargeText && <Avatar mood={mood} tone="light" size={isNarrow ? 76 : 112} />}
    </GradientCard>
  );
}
