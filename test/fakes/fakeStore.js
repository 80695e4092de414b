/** An in-memory Store. `initialValues` maps keys to strings. */
export function createFakeStore(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  let isWriteFailing = false;
  let isRemoveFailing = false;

  return {
    get: key => values.get(key),

    set(key, value) {
      if (isWriteFailing) {
        throw new Error(`Failed to set key "${key}".`);
      }
      values.set(key, value);
    },

    remove(key) {
      if (isRemoveFailing) {
        throw new Error(`Failed to remove key "${key}".`);
      }
      values.delete(key);
    },

    /** Makes `set` throw, as full storage does. `remove` is unaffected. */
    setWriteFailure(isFailing) {
      isWriteFailing = isFailing;
    },

    setRemoveFailure(isFailing) {
      isRemoveFailing = isFailing;
    },

    /** Returns a copy of the contents, in the shape of `initialValues`. */
    getValues: () => Object.fromEntries(values),
  };
}
