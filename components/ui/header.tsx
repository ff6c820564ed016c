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
  /** Set when the screen has a hero, which lies behind the header. */
  isOnHero?: boolean;
}

export function Header({
  title,
  onBack,
  backIcon = 'back',
  trailing,
  isOnHero = false,
}: HeaderProps): ReactElement {
  const { t } = useTranslation('common');
  const color = isOnHero ? 'onPrimary' : 'foreground';

  return (
    <View className="-mx-2.5 min-h-14 flex-row items-center">
      <View className="w-11">
        {onBack && (
          <IconButton
            icon={backIcon === 'back' ? 'chevron-back' : 'close'}
            label={t(backIcon)}
            color={color}
            onPress={onBack}
          />
        )}
      </View>
      <View className="flex-1">
        {title && (
          <Text
            role="heading"
            variant="button"
            color={color}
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
