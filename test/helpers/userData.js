import { createDevice, PAINTING_DRAFT, TIMESTAMP } from './storageDevice';

const UUID_PREFIX = '00000000-0000-4000-8000-';
const UUID_SUFFIX_LENGTH = 12;

function createEntries(itemIds, fields) {
  return itemIds.map(itemId => ({ itemId, completedAt: TIMESTAMP, ...fields }));
}

export function createStarredEntries(activity, itemIds) {
  return createEntries(itemIds, { activity, starred: true });
}

/** Returns the entries of Look & Listen cards that were opened and left early. */
export function createOpenedEntries(cardIds) {
  return createEntries(cardIds, { activity: 'look', starred: false });
}

export function createMatchedEntries(itemIds) {
  return createEntries(itemIds, { activity: 'match', starred: false });
}

function createPaintingEntry(itemId, index) {
  const id = UUID_PREFIX + String(index).padStart(UUID_SUFFIX_LENGTH, '0');
  return { id, itemId, createdAt: TIMESTAMP, thumbnailFileName: `${id}.png` };
}

/**
 * Returns a device that has been played on. `paintedItemIds` has one element
 * per saved painting, newest first.
 */
export function createDeviceWithData({
  settings,
  entries,
  matchStars,
  paintedItemIds,
} = {}) {
  const paintingIndex = paintedItemIds?.map(createPaintingEntry);
  const paintingStore = { 'v1.paintingIndex': paintingIndex };
  const thumbnailFiles = {};
  for (const { id, thumbnailFileName } of paintingIndex ?? []) {
    paintingStore[`v1.strokes.${id}`] = PAINTING_DRAFT.strokes;
    thumbnailFiles[thumbnailFileName] = PAINTING_DRAFT.thumbnailBase64;
  }
  const settingsStore = {
    'v1.settings': settings,
    'v1.progress': entries,
    'v1.matchStars': matchStars,
  };
  return createDevice({ settingsStore, paintingStore, thumbnailFiles });
}
