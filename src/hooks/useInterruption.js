import { useEffect, useEffectEvent } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useServices } from '../context/ServicesContext';
import { useObservable } from './useObservable';

/**
 * Calls cancelGesture on backgrounding, rotation and unmount. The OS does not
 * promise a touch cancellation for any of them.
 */
export function useInterruption(cancelGesture) {
  const isAppActive = useObservable(useServices().appActivity);
  const { width, height } = useSafeAreaFrame();
  const onInterruption = useEffectEvent(cancelGesture);

  useEffect(() => {
    return () => onInterruption();
  }, [isAppActive, width, height]);
}
