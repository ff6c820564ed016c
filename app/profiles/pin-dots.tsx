import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { PIN_LENGTH } from '@/lib/api/generated-input-rules';

const SHAKE_OFFSETS = [-12, 12, -8, 8, 0];

interface PinDotsProps {
  enteredCount: number;
  /** The dots shake when this becomes true. */
  isRejected: boolean;
}

export function PinDots({ enteredCount, isRejected }: PinDotsProps): ReactElement {
  const { t } = useTranslation('profiles');
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (!isRejected) return;
    offset.set(withSequence(...SHAKE_OFFSETS.map((value) => withTiming(value, { duration: 60 }))));
  }, [isRejected, offset]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t('pin.progress', { entered: enteredCount })}
      style={shakeStyle}
    >
      <View className="flex-row justify-center gap-[18px]">
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`h-5 w-5 rounded-full border-2 border-onPrimary ${index < enteredCount ? 'bg-onPrimary' : 'bg-transparent'}`}
          />
        ))}
      </View>
    </Animated.View>
  );
}
