import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/avatar/avatar';
import { HeroTitle } from '@/components/ui/hero-title';
import { Text } from '@/components/ui/text';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { useHasLargeText, useIsShortWindow } from '@/hooks/use-window-class';

import { EquationStairs } from './equation-stairs';

const APP_NAME = 'Chalkstep';

export function WelcomeHero(): ReactElement {
  const { t } = useTranslation('auth');
  const isShortWindow = useIsShortWindow();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasLargeText = useHasLargeText();

  if (isShortWindow || hasLargeText || isKeyboardVisible) {
    return (
      <View className="grow justify-center">
        <HeroTitle
          title={APP_NAME}
          subtitle={t('tagline')}
          trailing={!hasLargeText && <Avatar mood="happy" tone="light" size={96} />}
        />
      </View>
    );
  }
  return (
    <View className="grow">
      <View className="w-2/3 grow justify-center gap-1 pb-2 pl-1 pt-3">
        <Text variant="display" color="onPrimary">
          {APP_NAME}
        </Text>
        <Text color="onPrimary" className="pr-4">
          {t('tagline')}
        </Text>
      </View>
      <EquationStairs />
    </View>
  );
}
