import { useState } from 'react';
import { useTimeout } from './useTimeout';

/** Follows `value` after `delay` ms. A delay of null keeps the previous value. */
export function useDelayedValue(value, delay) {
  const [delayedValue, setDelayedValue] = useState(value);
  useTimeout(
    () => setDelayedValue(value),
    value === delayedValue ? null : delay,
  );
  return delayedValue;
}
