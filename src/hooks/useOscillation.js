import { useEffect } from 'react';
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { INFINITE_REPETITIONS } from '../constants/motion';

/**
 * Returns a shared value that eases from 0 to 1 and back every `period` ms. It
 * rests at 0 while isActive is false and under Reduce Motion.
 */
export function useOscillation(period, isActive) {
  const isMotionReduced = useReducedMotion();
  const oscillation = useSharedValue(0);

  useEffect(() => {
    if (isActive && !isMotionReduced) {
      const timing = { duration: period / 2, easing: Easing.inOut(Easing.sin) };
      oscillation.set(0);
      oscillation.set(
        withRepeat(withTiming(1, timing), INFINITE_REPETITIONS, true),
      );
      return () => oscillation.set(withTiming(0));
    }
  }, [isActive, isMotionReduced, oscillation, period]);

  return oscillation;
}
