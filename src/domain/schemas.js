/** Valibot schemas of the stored data. docs/storage.md describes the format. */
import * as v from 'valibot';
import { ACTIVITIES } from '../constants/activities';
import { MUSIC_TRACKS } from '../content/clipNames';
import { getCardId, ITEMS, KINDS_BY_CASE_MODE } from '../content/items';
import { BOX_UNITS } from './glyphGeometry';

export const SCHEMA_VERSION = 1;
export const MAX_PAINTING_COUNT = 100;
export const CASE_MODES = Object.keys(KINDS_BY_CASE_MODE);

const COORDINATES_PER_POINT = 2;
// Far above a drawn stroke's length, and far below the limit on call arguments.
const MAX_STROKE_COORDINATE_COUNT = 10_000;

const ItemIdSchema = v.picklist(ITEMS.map(item => item.id));
const TimestampSchema = v.pipe(v.string(), v.isoTimestamp());

export const SettingsSchema = v.object({
  musicOn: v.boolean(),
  sfxOn: v.boolean(),
  voiceOn: v.boolean(),
  track: v.picklist(MUSIC_TRACKS),
  caseMode: v.picklist(CASE_MODES),
  schemaVersion: v.literal(SCHEMA_VERSION),
});

/** The play history of one item in one activity. */
export const ProgressEntrySchema = v.pipe(
  v.object({
    itemId: ItemIdSchema,
    activity: v.picklist(ACTIVITIES),
    starred: v.boolean(),
    completedAt: TimestampSchema,
  }),
  v.check(
    ({ activity, itemId }) =>
      activity !== 'look' || itemId === getCardId(itemId),
    'The itemId of a look entry must be a card id.',
  ),
  v.check(
    ({ activity, starred }) => activity !== 'match' || !starred,
    'A match entry must not be starred, because matchStars counts its stars.',
  ),
);

export const MatchStarsSchema = v.pipe(
  v.number(),
  v.safeInteger(),
  v.minValue(0),
);

export const PaintingIdSchema = v.pipe(v.string(), v.uuid());

/** One element of the painting index. It holds no strokes. */
export const PaintingEntrySchema = v.object({
  id: PaintingIdSchema,
  itemId: ItemIdSchema,
  createdAt: TimestampSchema,
  thumbnailFileName: v.fallback(v.nullable(v.string()), null),
});

// A painting has up to 200,000 coordinates. Without a JIT, built-in functions
// check them three times as fast as a callback, and v.array is slower still.
function isCoordinateArray(value) {
  return (
    Array.isArray(value) &&
    value.length > 0 &&
    value.length <= MAX_STROKE_COORDINATE_COUNT &&
    value.length % COORDINATES_PER_POINT === 0 &&
    value.every(Number.isInteger) &&
    Math.min(...value) >= 0 &&
    Math.max(...value) <= BOX_UNITS
  );
}

/**
 * `points` is [x0, y0, x1, y1, ...] and `width` has the same units. `color` is
 * any '#RRGGBB', so stored strokes stay valid when CRAYON_COLORS changes.
 */
const StrokeSchema = v.object({
  color: v.pipe(v.string(), v.regex(/^#[0-9A-F]{6}$/i)),
  width: v.pipe(v.number(), v.gtValue(0), v.maxValue(BOX_UNITS)),
  points: v.custom(isCoordinateArray),
});

export const StrokesSchema = v.pipe(v.array(StrokeSchema), v.nonEmpty());
