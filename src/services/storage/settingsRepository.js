import * as v from 'valibot';
import { SCHEMA_VERSION, SettingsSchema } from '../../domain/schemas';
import { createObservable } from '../observable';
import { SETTINGS_KEY } from './keys';
import { readJson } from './storedValues';

const DEFAULT_SETTINGS = {
  musicOn: true,
  sfxOn: true,
  voiceOn: true,
  track: 'musicbox',
  caseMode: 'both',
  schemaVersion: SCHEMA_VERSION,
};

// Validated per field, so that an invalid `track` does not reset `musicOn`.
function mergeValidFields(settings, changes) {
  const mergedSettings = { ...settings };
  for (const [field, schema] of Object.entries(SettingsSchema.entries)) {
    if (v.is(schema, changes?.[field])) {
      mergedSettings[field] = changes[field];
    }
  }
  return mergedSettings;
}

/** The snapshot satisfies SettingsSchema. `writer` writes to `store`. */
export function createSettingsRepository({ store, writer }) {
  const { getSnapshot, setSnapshot, subscribe } = createObservable(
    mergeValidFields(DEFAULT_SETTINGS, readJson(store, SETTINGS_KEY)),
  );

  /** Ignores the unknown and invalid fields of `changes`. */
  function updateSettings(changes) {
    const settings = mergeValidFields(getSnapshot(), changes);
    writer.write(SETTINGS_KEY, settings);
    setSnapshot(settings);
  }

  return { getSnapshot, subscribe, updateSettings };
}
