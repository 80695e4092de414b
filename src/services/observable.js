/**
 * Holds one immutable snapshot and notifies subscribers when it is replaced.
 * `getSnapshot` and `subscribe` have the signatures of useSyncExternalStore.
 */
export function createObservable(initialSnapshot) {
  const listeners = new Set();
  let snapshot = initialSnapshot;

  return {
    getSnapshot: () => snapshot,

    setSnapshot(nextSnapshot) {
      if (nextSnapshot !== snapshot) {
        snapshot = nextSnapshot;
        listeners.forEach(listener => listener());
      }
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
