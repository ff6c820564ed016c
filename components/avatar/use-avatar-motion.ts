import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const BLINK_INTERVAL_MS = 3400;
const BLINK_HALF_DURATION_MS = 90;

/** Oscillates between 0 and 1. Stays at 0 when `halfPeriodMs` is null or Reduce Motion is on. */
export function useOscillation(halfPeriodMs: number | null): SharedValue<number> {
  const phase = useSharedValue(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    phase.set(0);
    if (halfPeriodMs === null || isMotionReduced) return undefined;
    const halfCycle = withTiming(1, { duration: halfPeriodMs, easing: Easing.inOut(Easing.sin) });
    phase.set(withRepeat(halfCycle, -1, true));
    return () => {
      cancelAnimation(phase);
    };
  }, [halfPeriodMs, isMotionReduced, phase]);

  return phase;
}

/** The eyes' vertical scale: 1, with a brief dip at each blink while `isEnabled`. */
export function useBlinkScale(isEnabled: boolean): SharedValue<number> {
  const scale = useSharedValue(1);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    scale.set(1);
    if (!isEnabled || isMotionReduced) return undefined;
    const blink = withSequence(
      withTiming(0.1, { duration: BLINK_HALF_DURATION_MS }),
      withTiming(1, { duration: BLINK_HALF_DURATION_MS }),
    );
    scale.set(withRepeat(withDelay(BLINK_INTERVAL_MS, blink), -1));
    return () => {
      cancelAnimation(scale);
    };
  }, [isEnabled, isMotionReduced, scale]);

  return scale;
}
