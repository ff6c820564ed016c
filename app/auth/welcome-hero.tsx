import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/avatar/avatar';
import { HeroTitle } from '@/components/ui/hero-title';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useHasLargeText, useIsShortWindow } from '@/hooks/use-window-class';

const APP_NAME = 'Chalkstep';

function StairLabel({
  text,
  isAnswer = false,
}: {
  text: string;
  isAnswer?: boolean;
}): ReactElement {
  return (
    <Text
      variant={isAnswer ? 'heading' : 'control'}
      color={isAnswer ? 'onAccent' : 'onPrimary'}
      allowFontScaling={false}
    >
      {text}
    </Text>
  );
}

/** An equation solved as three rising stairs, with Pip on the answer. */
function Stairs(): ReactElement {
  const stairClassName = 'w-full items-center gap-1 rounded-t-card pt-3.5';

  return (
    <View aria-hidden className="-mb-2 -mt-16 flex-row items-end gap-1.5 px-1">
      <View className={`h-[58px] flex-1 bg-onPrimaryShade ${stairClassName}`}>
        <StairLabel text="2x + 6 = 14" />
      </View>
      <View className={`h-[94px] flex-1 bg-onPrimaryShade ${stairClassName}`}>
        <StairLabel text="2x = 8" />
      </View>
      <View className="flex-1 items-center">
        <Avatar mood="happy" tone="light" size={124} />
        <View className={`-mt-2 h-[130px] bg-accent ${stairClassName}`}>
          <StairLabel text="x = 4" isAnswer />
          <Icon name="checkmark-circle" size={30} color="onAccent" />
        </View>
      </View>
    </View>
  );
}

export function WelcomeHero(): ReactElement {
  const { t } = useTranslation('auth');
  const isShortWindow = useIsShortWindow();
  const hasLargeText = useHasLargeText();

  if (isShortWindow || hasLargeText) {
    return (
      <HeroTitle
        title={APP_NAME}
        subtitle={t('tagline')}
        trailing={!hasLargeText && <Avatar mood="happy" tone="light" size={84} />}
      />
    );
  }
  return (
    <View className="grow justify-between pt-8">
      <View className="w-2/3 gap-1 pl-1">
        <Text variant="display" color="onPrimary">
          {APP_NAME}
        </Text>
        <Text color="onPrimary" className="pr-4">
          {t('tagline')}
        </Text>
      </View>
      <Stairs />
    </View>
  );
}
