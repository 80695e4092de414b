import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext';
import { useObservable } from './useObservable';
import { useViewport } from './useViewport';

/**
 * Calls cancelGesture on backgrounding, rotation and unmount. The OS does not
 * promise a touch cancellation for any of them.
 */
export function useInterruption(cancelGesture) {
  const isInForeground = useObservable(useServices().foregroundState);
  const { width, height } = useViewport();
  const onInterruption = useEffectEvent(cancelGesture);

  useEffect(() => {
    return () => onInterruption();
  }, [isInForeground, width, height]);
}
