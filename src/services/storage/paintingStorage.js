import * as v from 'valibot';
import {
  PaintingEntrySchema,
  PaintingIdSchema,
  StrokesSchema,
} from '../../domain/schemas';
import { getStrokesKey, PAINTING_INDEX_KEY } from './keys';
import {
  readEntries,
  readValue,
  removeValue,
  writeValue,
} from './storedValues';

const THUMBNAIL_EXTENSION = '.png';

function getFileName(paintingId) {
  return `${paintingId}${THUMBNAIL_EXTENSION}`;
}

// The directory's absolute path can change, so thumbnailUri is never stored.
function createIndexEntry({ id, itemId, createdAt, thumbnailUri }) {
  const thumbnailFileName = thumbnailUri === null ? null : getFileName(id);
  return { id, itemId, createdAt, thumbnailFileName };
}

/**
 * Reads and writes the painting index and each painting's content, which is
 * its thumbnail file and its strokes. No method throws or rejects.
 * src/adapters defines the interfaces of `store` and `thumbnailFiles`.
 */
export function createPaintingStorage({ store, thumbnailFiles }) {
  function getThumbnailUri(paintingId) {
    return thumbnailFiles.getUri(getFileName(paintingId));
  }

  function createPainting({ id, itemId, createdAt, thumbnailFileName }) {
    // Any other name could be outside the directory or another painting's file.
    const hasThumbnail = thumbnailFileName === getFileName(id);
    const thumbnailUri = hasThumbnail ? getThumbnailUri(id) : null;
    return { id, itemId, createdAt, thumbnailUri };
  }

  function readIndex() {
    const entries = readEntries(
      store,
      PAINTING_INDEX_KEY,
      PaintingEntrySchema,
      entry => entry.id,
    );
    return entries.map(createPainting);
  }

  /** Returns whether the index was stored. */
  function writeIndex(paintings) {
    // A full store can reject every `set` and still accept `remove`.
    if (paintings.length === 0) {
      return removeValue(store, PAINTING_INDEX_KEY);
    }
    const entries = paintings.map(createIndexEntry);
    return writeValue(store, PAINTING_INDEX_KEY, entries);
  }

  /** Returns null if the strokes are missing or invalid. */
  function readStrokes(paintingId) {
    return readValue(store, getStrokesKey(paintingId), StrokesSchema);
  }

  /** Resolves to whether all of the content was stored. */
  async function writeContent(paintingId, { strokes, thumbnailBase64 }) {
    if (thumbnailBase64) {
      try {
        await thumbnailFiles.write(getFileName(paintingId), thumbnailBase64);
      } catch {
        return false;
      }
    }
    return writeValue(store, getStrokesKey(paintingId), strokes);
  }

  /** Resolves to whether the strokes were removed. */
  async function removeContent(paintingId) {
    try {
      await thumbnailFiles.remove(getFileName(paintingId));
    } catch {
      // The file stays as an orphan until deleteAllPaintings lists it.
    }
    return removeValue(store, getStrokesKey(paintingId));
  }

  /** Resolves to the id of every painting with a file, indexed or not. */
  async function listThumbnailIds() {
    try {
      const fileNames = await thumbnailFiles.list();
      return fileNames
        .filter(fileName => fileName.endsWith(THUMBNAIL_EXTENSION))
        .map(fileName => fileName.slice(0, -THUMBNAIL_EXTENSION.length))
        .filter(paintingId => v.is(PaintingIdSchema, paintingId));
    } catch {
      return [];
    }
  }

  return {
    getThumbnailUri,
    readIndex,
    writeIndex,
    readStrokes,
    writeContent,
    removeContent,
    listThumbnailIds,
  };
}
