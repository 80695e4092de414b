import { createMMKV } from 'react-native-mmkv';

/**
 * Synchronous storage of strings by key.
 *
 * @typedef {object} Store
 * @property {(key: string) => string | undefined} get
 * @property {(key: string, value: string) => void} set Throws if the write fails.
 * @property {(key: string) => void} remove Ignores an absent key. Throws if
 *   the removal fails.
 */

// Writes throw, so that defaults never overwrite data that could not be read.
function createUnavailableStore(id, cause) {
  const throwUnavailableError = () => {
    throw new Error(`MMKV instance "${id}" could not be opened`, { cause });
  };
  return {
    get: () => undefined,
    set: throwUnavailableError,
    remove: throwUnavailableError,
  };
}

/**
 * Opens the MMKV instance `id`. If that fails, the returned Store reads as
 * empty and throws from set and remove.
 *
 * @returns {Store}
 */
export function createMmkvStore(id) {
  try {
    const mmkv = createMMKV({ id, recoveryStrategy: 'recover-on-error' });
    return {
      get: key => mmkv.getString(key),
      set: (key, value) => mmkv.set(key, value),
      remove(key) {
        // mmkv.remove returns false both for an absent key and on failure.
        if (!mmkv.remove(key) && mmkv.contains(key)) {
          throw new Error(
            `MMKV instance "${id}" could not remove key "${key}"`,
          );
        }
      },
    };
  } catch (error) {
    return createUnavailableStore(id, error);
  }
}
