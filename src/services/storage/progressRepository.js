import * as v from 'valibot';
import { getCardId, getItem } from '../../content/items';
import { MatchStarsSchema, ProgressEntrySchema } from '../../domain/schemas';
import { createObservable } from '../observable';
import { MATCH_STARS_KEY, PROGRESS_KEY } from './keys';
import { readEntries, readValue } from './storedValues';

function getEntryId({ activity, itemId }) {
  return `${activity}.${itemId}`;
}

/**
 * The snapshot is `{ entries, matchStars }`. `entries` holds at most one entry
 * per item and activity, the most recently updated last. A call with an invalid
 * `itemId` or `activity` changes nothing. `writer` writes to `store`.
 */
export function createProgressRepository({ store, writer, getTimestamp }) {
  const { getSnapshot, setSnapshot, subscribe } = createObservable({
    entries: readEntries(store, PROGRESS_KEY, ProgressEntrySchema, getEntryId),
    matchStars: readValue(store, MATCH_STARS_KEY, MatchStarsSchema) ?? 0,
  });

  /** Returns null if the entry would fail validation at the next launch. */
  function createEntry({ itemId, activity, starred }) {
    if (!getItem(itemId)) {
      return null;
    }
    const entry = {
      itemId: activity === 'look' ? getCardId(itemId) : itemId,
      activity,
      starred,
      completedAt: getTimestamp(),
    };
    return v.is(ProgressEntrySchema, entry) ? entry : null;
  }

  function findPreviousEntry(entry) {
    const entryId = getEntryId(entry);
    return getSnapshot().entries.find(other => getEntryId(other) === entryId);
  }

  /** Stores `entry` in place of its previous entry and returns all entries. */
  function writeEntry(entry) {
    const previousEntry = findPreviousEntry(entry);
    const otherEntries = getSnapshot().entries.filter(
      other => other !== previousEntry,
    );
    const entries = [...otherEntries, entry];
    writer.write(PROGRESS_KEY, entries);
    return entries;
  }

  function recordOpenedCard(itemId) {
    const entry = createEntry({ itemId, activity: 'look', starred: false });
    if (!entry || findPreviousEntry(entry)) {
      return;
    }
    const entries = writeEntry(entry);
    setSnapshot({ ...getSnapshot(), entries });
  }

  /** Returns whether the star is new. A repeat only refreshes completedAt. */
  function awardStar(itemId, activity) {
    const entry = createEntry({ itemId, activity, starred: true });
    if (!entry) {
      return false;
    }
    const isNewStar = !findPreviousEntry(entry)?.starred;
    const entries = writeEntry(entry);
    setSnapshot({ ...getSnapshot(), entries });
    return isNewStar;
  }

  function recordMatch(itemId) {
    const entry = createEntry({ itemId, activity: 'match', starred: false });
    if (!entry) {
      return;
    }
    // The star is written first, so a process kill between writes keeps it.
    const matchStars = getSnapshot().matchStars + 1;
    writer.write(MATCH_STARS_KEY, matchStars);
    const entries = writeEntry(entry);
    setSnapshot({ entries, matchStars });
  }

  function resetProgress() {
    writer.write(PROGRESS_KEY, []);
    writer.write(MATCH_STARS_KEY, 0);
    setSnapshot({ entries: [], matchStars: 0 });
  }

  return {
    getSnapshot,
    subscribe,
    recordOpenedCard,
    awardStar,
    recordMatch,
    resetProgress,
  };
}
