/**
 * Validated JSON access to a Store. No function here throws.
 * src/adapters/mmkvStore.js defines the Store interface.
 */
import * as v from 'valibot';

/** Returns undefined if the value of `key` is missing or is not JSON. */
export function readJson(store, key) {
  try {
    const json = store.get(key);
    return json === undefined ? undefined : JSON.parse(json);
  } catch {
    return undefined;
  }
}

/** Returns null if the value of `key` is missing or fails `schema`. */
export function readValue(store, key, schema) {
  const result = v.safeParse(schema, readJson(store, key));
  return result.success ? result.output : null;
}

/**
 * Returns the elements of the array at `key` that pass `entrySchema`. Of
 * elements with the same `getEntryId(entry)`, only the first is returned.
 */
export function readEntries(store, key, entrySchema, getEntryId) {
  const elements = readJson(store, key);
  if (!Array.isArray(elements)) {
    return [];
  }
  const entriesById = new Map();
  for (const element of elements) {
    const { success, output } = v.safeParse(entrySchema, element);
    if (success && !entriesById.has(getEntryId(output))) {
      entriesById.set(getEntryId(output), output);
    }
  }
  return [...entriesById.values()];
}

/** Returns whether `value` was stored. */
export function writeValue(store, key, value) {
  try {
    store.set(key, JSON.stringify(value));
    return true;
  } catch {
    return false;
  }
}

/** Returns whether `key` is now absent. */
export function removeValue(store, key) {
  try {
    store.remove(key);
    return true;
  } catch {
    return false;
  }
}
