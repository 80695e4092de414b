import { useEffect, useEffectEvent } from 'react';

/**
 * Calls callback once after `delay` ms, or never if delay is null. A change of
 * delay or restartKey restarts the timer.
 */
export function useTimeout(callback, delay, restartKey) {
  const onTimeout = useEffectEvent(callback);

  useEffect(() => {
    if (delay !== null) {
      const timeoutId = setTimeout(() => onTimeout(), delay);
      return () => clearTimeout(timeoutId);
    }
  }, [delay, restartKey]);
}
