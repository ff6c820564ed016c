import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import {
  AntennaSignal,
  Body,
  ChalkArm,
  ClosedMouth,
  OpenEyes,
  OpenMouth,
  PursedMouth,
  SmilingEyes,
  type AvatarTone,
} from './avatar-artwork';
import { useBlinkScale, useOscillation } from './use-avatar-motion';

export type AvatarMood =
  'idle' | 'happy' | 'speaking' | 'thinking' | 'listening' | 'celebrating' | 'calm';

interface Pose {
  Eyes: ComponentType;
  Mouth: ComponentType;
  /** Half period of the body's float, or null for a still body. */
  floatMs: number | null;
  /** Amplitude of the float, as a fraction of the avatar's size. */
  floatHeight: number;
  /** Half period of the mood's own gesture, or null when it has none. */
  gestureMs: number | null;
}

const POSES: Record<AvatarMood, Pose> = {
  idle: { Eyes: OpenEyes, Mouth: ClosedMouth, floatMs: 1600, floatHeight: 0.035, gestureMs: null },
  happy: {
    Eyes: SmilingEyes,
    Mouth: OpenMouth,
    floatMs: 1600,
    floatHeight: 0.035,
    gestureMs: null,
  },
  speaking: { Eyes: OpenEyes, Mouth: OpenMouth, floatMs: 1600, floatHeight: 0.035, gestureMs: 150 },
  thinking: {
    Eyes: OpenEyes,
    Mouth: PursedMouth,
    floatMs: 1100,
    floatHeight: 0.03,
    gestureMs: 800,
  },
  listening: { Eyes: OpenEyes, Mouth: ClosedMouth, floatMs: null, floatHeight: 0, gestureMs: 500 },
  celebrating: {
    Eyes: SmilingEyes,
    Mouth: OpenMouth,
    floatMs: 480,
    floatHeight: 0.08,
    gestureMs: 240,
  },
  calm: { Eyes: OpenEyes, Mouth: ClosedMouth, floatMs: null, floatHeight: 0, gestureMs: null },
};

interface AvatarProps {
  mood?: AvatarMood;
  /** Width and height in points. */
  size?: number;
  /** `light` is for primary-coloured backgrounds. */
  tone?: AvatarTone;
}

/** Pip. Decorative, so screen readers skip it. */
export function Avatar({ mood = 'idle', size = 96, tone = 'default' }: AvatarProps): ReactElement {
  const { Eyes, Mouth, floatMs, floatHeight, gestureMs } = POSES[mood];
  const floatPhase = useOscillation(floatMs);
  const gesturePhase = useOscillation(gestureMs);
  const blinkScale = useBlinkScale(Eyes === OpenEyes && mood !== 'calm');

  const bodyStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -floatPhase.get() * floatHeight * size },
      { rotate: mood === 'listening' ? '-6deg' : '0deg' },
    ],
  }));
  const armStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${mood === 'celebrating' ? gesturePhase.get() * -16 : 0}deg` }],
  }));
  const eyesStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: mood === 'thinking' ? (0.5 - gesturePhase.get()) * 0.05 * size : 0 },
      { translateY: mood === 'thinking' ? -0.025 * size : 0 },
      { scaleY: blinkScale.get() },
    ],
  }));
  const mouthStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: mood === 'speaking' ? 1 - gesturePhase.get() * 0.7 : 1 }],
  }));
  const signalStyle = useAnimatedStyle(() => ({ opacity: 0.8 - gesturePhase.get() * 0.7 }));

  return (
    <View aria-hidden testID={`avatar-${mood}`} style={{ width: size, height: size }}>
      <Animated.View style={[StyleSheet.absoluteFill, bodyStyle]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.arm, armStyle]}>
          <ChalkArm tone={tone} />
        </Animated.View>
        <View style={StyleSheet.absoluteFill}>
          <Body tone={tone} />
        </View>
        {(mood === 'thinking' || mood === 'listening') && (
          <Animated.View style={[StyleSheet.absoluteFill, signalStyle]}>
            <AntennaSignal />
          </Animated.View>
        )}
        <Animated.View style={[StyleSheet.absoluteFill, styles.eyes, eyesStyle]}>
          <Eyes />
        </Animated.View>
        <Animated.View style={[StyleSheet.absoluteFill, styles.mouth, mouthStyle]}>
          <Mouth />
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  arm: { transformOrigin: '84% 58%' },
  eyes: { transformOrigin: '50% 49%' },
  mouth: { transformOrigin: '50% 58%' },
});
