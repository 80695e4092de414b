import { writeValue } from './storedValues';

/**
 * Returns `{ write(key, value), retryPendingValues() }`. The latest value that
 * `store` rejected for each key is pending until a retry stores it. Every
 * successful write retries the pending values of the other keys.
 */
export function createRetryingWriter(store) {
  const pendingValues = new Map();

  function retryPendingValues() {
    pendingValues.forEach((value, key) => {
      if (writeValue(store, key, value)) {
        pendingValues.delete(key);
      }
    });
  }

  return {
    retryPendingValues,

    write(key, value) {
      if (writeValue(store, key, value)) {
        pendingValues.delete(key);
        retryPendingValues();
      } else {
        pendingValues.set(key, value);
      }
    },
  };
}
