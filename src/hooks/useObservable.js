import { useSyncExternalStore } from 'react';

/**
 * Returns selectValue(snapshot) and re-renders only when that value changes, so
 * selectValue must return a primitive or a part of the snapshot.
 */
export function useObservable(observable, selectValue = snapshot => snapshot) {
  return useSyncExternalStore(observable.subscribe, () =>
    selectValue(observable.getSnapshot()),
  );
}
