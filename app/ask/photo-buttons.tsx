import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/hooks/use-theme';
import { useIsNarrowWindow } from '@/hooks/use-window-class';

import type { PhotoPicker } from './use-photo-picker';

interface PhotoButtonsProps {
  picker: PhotoPicker;
  isDisabled: boolean;
}

/** The camera as the hero's main action, and the photo library beside it. */
export function PhotoButtons({ picker, isDisabled }: PhotoButtonsProps): ReactElement {
  const { t } = useTranslation('photo');
  const { colors } = useTheme();
  const isNarrow = useIsNarrowWindow();
  const color = isDisabled ? 'onPrimary' : 'onAccent';
  const isInactive = isDisabled || picker.isPreparing;

  return (
    <View className={`flex-row gap-2 ${isDisabled ? 'opacity-60' : ''}`}>
      <Pressable
        role="button"
        aria-label={t('takePhoto')}
        aria-busy={picker.isPreparing}
        disabled={isInactive}
        onPress={() => picker.pickPhoto('camera')}
        className={`flex-1 flex-row items-center gap-3 rounded-board border-b-4 px-4 py-3 active:opacity-70 ${isDisabled ? 'border-transparent bg-onPrimaryTint' : 'border-accentEdge bg-accent'}`}
      >
        {picker.isPreparing ? (
          <ActivityIndicator color={colors[color]} aria-hidden />
        ) : (
          <Icon name="camera" size={30} color={color} />
        )}
        <View className="flex-1">
          <Text variant="button" color={color}>
            {t('takePhoto')}
          </Text>
          {!isNarrow && (
            <Text variant="caption" color={color}>
              {t('takePhotoHint')}
            </Text>
          )}
        </View>
      </Pressable>
      <Pressable
        role="button"
        aria-label={t('library')}
        disabled={isInactive}
        onPress={() => picker.pickPhoto('library')}
        className="w-16 items-center justify-center rounded-board bg-onPrimaryTint active:opacity-60"
      >
        <Icon name="images" size={25} color="onPrimary" />
      </Pressable>
    </View>
  );
}
