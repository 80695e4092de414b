/** Keys of format version 1. Every value is JSON; see docs/storage.md. */

// In settingsStore.
export const SETTINGS_KEY = 'v1.settings';
export const PROGRESS_KEY = 'v1.progress';
export const MATCH_STARS_KEY = 'v1.matchStars';

// In paintingStore.
export const PAINTING_INDEX_KEY = 'v1.paintingIndex';

export function getStrokesKey(paintingId) {
  return `v1.strokes.${paintingId}`;
}
