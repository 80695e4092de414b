import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

/**
 * Returns a shared value that runs linearly from 0 to 1 in the `duration` ms
 * after mount. Under Reduce Motion it stays at 0, unless the motion isEssential.
 */
export function useTimeline(duration, { isEssential = false } = {}) {
  const isRunning = !useReducedMotion() || isEssential;
  const progress = useSharedValue(0);

  useEffect(() => {
    if (isRunning) {
      progress.set(
        withTiming(1, {
          duration,
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        }),
      );
    }
  }, [duration, isRunning, progress]);

  return progress;
}
