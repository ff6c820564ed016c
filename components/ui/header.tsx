import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './icon-button';
import { Text } from './text';

interface HeaderProps {
  title?: string;
  onBack?: () => void;
  backIcon?: 'back' | 'close';
  trailing?: ReactNode;
}

export function Header({ title, onBack, backIcon = 'back', trailing }: HeaderProps): ReactElement {
  const { t } = useTranslation('common');

  return (
    <View className="-mx-2.5 min-h-14 flex-row items-center">
      <View className="w-11">
        {onBack && (
          <IconButton
            icon={backIcon === 'back' ? 'chevron-back' : 'close'}
            label={t(backIcon)}
            onPress={onBack}
          />
        )}
      </View>
      <View className="flex-1">
        {title && (
          <Text
            role="heading"
            variant="button"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            className="text-center"
          >
            {title}
          </Text>
        )}
      </View>
      <View className="min-w-11 flex-row justify-end">{trailing}</View>
    </View>
  );
}
