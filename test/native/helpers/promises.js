import { setImmediate } from 'node:timers/promises';

export function flushPromises() {
  return setImmediate();
}

/** Resolves to 'resolved', 'rejected' or 'pending'. */
export function getPromiseState(promise) {
  const settledState = promise.then(
    () => 'resolved',
    () => 'rejected',
  );
  return Promise.race([settledState, setImmediate('pending')]);
}
