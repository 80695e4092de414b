import * as v from 'valibot';
import {
  MAX_PAINTING_COUNT,
  PaintingEntrySchema,
  StrokesSchema,
} from '../../domain/schemas';
import { createObservable } from '../observable';

function getPaintingIds(paintings) {
  return paintings.map(painting => painting.id);
}

/**
 * The snapshot is an array of `{ id, itemId, createdAt, thumbnailUri }`, last
 * saved first. `thumbnailUri` is null for a painting without a thumbnail.
 * Saves and deletions run one at a time, in call order, and resolve to whether
 * they succeeded. `storage` comes from createPaintingStorage.
 */
export function createPaintingRepository({ storage, createId, getTimestamp }) {
  const { getSnapshot, setSnapshot, subscribe } = createObservable(
    storage.readIndex().slice(0, MAX_PAINTING_COUNT),
  );
  let lastOperation = Promise.resolve();

  function enqueueOperation(runOperation) {
    lastOperation = lastOperation.then(runOperation).catch(() => false);
    return lastOperation;
  }

  /** Replaces the snapshot only if the index was stored. */
  function commitIndex(paintings) {
    const isStored = storage.writeIndex(paintings);
    if (isStored) {
      setSnapshot(paintings);
    }
    return isStored;
  }

  /** Resolves to one boolean per id: whether its strokes were removed. */
  function removeContents(paintingIds) {
    return Promise.all(paintingIds.map(storage.removeContent));
  }

  async function savePainting({ itemId, strokes, thumbnailBase64 }) {
    const id = createId();
    const metadata = { id, itemId, createdAt: getTimestamp() };
    if (!v.is(PaintingEntrySchema, metadata) || !v.is(StrokesSchema, strokes)) {
      return false;
    }
    const isWritten = await storage.writeContent(id, {
      strokes,
      thumbnailBase64,
    });
    const thumbnailUri = thumbnailBase64 ? storage.getThumbnailUri(id) : null;
    const paintings = [{ ...metadata, thumbnailUri }, ...getSnapshot()];

    const isSaved =
      isWritten && commitIndex(paintings.slice(0, MAX_PAINTING_COUNT));
    if (!isSaved) {
      await storage.removeContent(id);
      return false;
    }
    const evictedPaintings = paintings.slice(MAX_PAINTING_COUNT);
    await removeContents(getPaintingIds(evictedPaintings));
    return true;
  }

  async function deletePaintings(paintingIds) {
    const remainingPaintings = getSnapshot().filter(
      painting => !paintingIds.includes(painting.id),
    );
    const isCommitted = commitIndex(remainingPaintings);
    // If storage is full, this frees the space that the second commit needs.
    const removalResults = await removeContents(paintingIds);
    if (isCommitted || commitIndex(remainingPaintings)) {
      return true;
    }
    // A painting without strokes is deleted; the next commit drops its entry.
    const areStrokesRemoved =
      removalResults.length > 0 && removalResults.every(Boolean);
    if (areStrokesRemoved) {
      setSnapshot(remainingPaintings);
    }
    return areStrokesRemoved;
  }

  function deletePainting(paintingId) {
    const isIndexed = getPaintingIds(getSnapshot()).includes(paintingId);
    return isIndexed && deletePaintings([paintingId]);
  }

  async function deleteAllPaintings() {
    const isDeleted = await deletePaintings(getPaintingIds(getSnapshot()));
    // A store that failed to open gives false, and its files are not orphans.
    if (isDeleted) {
      const orphanIds = await storage.listThumbnailIds();
      await removeContents(orphanIds);
    }
    return isDeleted;
  }

  return {
    getSnapshot,
    subscribe,
    readStrokes: storage.readStrokes,
    savePainting: draft => enqueueOperation(() => savePainting(draft)),
    deletePainting: id => enqueueOperation(() => deletePainting(id)),
    deleteAllPaintings: () => enqueueOperation(deleteAllPaintings),
  };
}
