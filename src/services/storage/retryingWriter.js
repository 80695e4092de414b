import { createObservable } from '../observable';
import { writeValue } from './storedValues';

/**
 * Returns `{ write(key, value), retryPendingValues() }`. The latest value that
 * `store` rejected for each key is pending until a retry stores it. Every
 * successful write retries the pending values of the other keys. `writeFailure`
 * is an observable that is true while any value is pending.
 */
export function createRetryingWriter(store) {
  const pendingValues = new Map();
  const writeFailure = createObservable(false);

  function retryPendingValues() {
    pendingValues.forEach((value, key) => {
      if (writeValue(store, key, value)) {
        pendingValues.delete(key);
      }
    });
    writeFailure.setSnapshot(pendingValues.size > 0);
  }

  return {
    writeFailure,
    retryPendingValues,

    write(key, value) {
      if (writeValue(store, key, value)) {
        pendingValues.delete(key);
        retryPendingValues();
      } else {
        pendingValues.set(key, value);
        writeFailure.setSnapshot(true);
      }
    },
  };
}
