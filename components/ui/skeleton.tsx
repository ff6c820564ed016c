import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;

export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={`rounded-card bg-border opacity-60 ${className}`} />;
}

interface SkeletonGroupProps {
  children: ReactNode;
  className?: string;
}

/** Pulses its Skeleton children together and announces them as one loading indicator. */
export function SkeletonGroup({ children, className = 'gap-3' }: SkeletonGroupProps): ReactElement {
  const { t } = useTranslation('common');
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={pulseStyle}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}
