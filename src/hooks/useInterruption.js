import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext';
import { useObservable } from './useObservable';
import { useViewport } from './useViewport';

/**
 * Calls cancelGesture on backgrounding, rotation, a screen change and unmount.
 * The OS does not promise a touch cancellation for any of them.
 */
export function useInterruption(cancelGesture) {
  const isInForeground = useObservable(useServices().foregroundState);
  const isFocused = useIsFocused();
  const { width, height } = useViewport();
  const onInterruption = useEffectEvent(cancelGesture);

  useEffect(() => {
    return () => onInterruption();
  }, [isInForeground, isFocused, width, height]);
}
