import { createPaintingRepository } from './paintingRepository';
import { createPaintingStorage } from './paintingStorage';
import { createProgressRepository } from './progressRepository';
import { createRetryingWriter } from './retryingWriter';
import { createSettingsRepository } from './settingsRepository';

/**
 * Loads and validates the stored data synchronously. `createId` returns a v4
 * UUID and `getTimestamp` an ISO 8601 string. No repository method throws or
 * rejects when storage fails.
 */
export function createRepositories({
  settingsStore,
  paintingStore,
  thumbnailFiles,
  createId,
  getTimestamp,
}) {
  // Shared, so that settings and progress retry each other's pending values.
  const writer = createRetryingWriter(settingsStore);
  const paintings = createPaintingRepository({
    storage: createPaintingStorage({ store: paintingStore, thumbnailFiles }),
    createId,
    getTimestamp,
  });
  // After a save or a deletion, the device probably has free space again.
  paintings.subscribe(writer.retryPendingValues);

  return {
    settings: createSettingsRepository({ store: settingsStore, writer }),
    progress: createProgressRepository({
      store: settingsStore,
      writer,
      getTimestamp,
    }),
    paintings,
    writeFailure: writer.writeFailure,
  };
}
