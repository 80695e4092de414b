import { writeValue } from './storedValues';

/**
 * Returns `{ write(key, value) }`. The latest value of each key that `store`
 * rejected is retried after the next successful write to any key.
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
