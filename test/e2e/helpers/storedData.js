import * as v from 'valibot';
import {
  MatchStarsSchema,
  MAX_PAINTING_COUNT,
  PaintingEntrySchema,
  ProgressEntrySchema,
  SettingsSchema,
  StrokesSchema,
} from '../../../src/domain/schemas';
import {
  getStrokesKey,
  MATCH_STARS_KEY,
  PAINTING_INDEX_KEY,
  PROGRESS_KEY,
  SETTINGS_KEY,
} from '../../../src/services/storage/keys';

const INDEX_KEY = `paintings/${PAINTING_INDEX_KEY}`;

const createJsonSchema = schema => v.pipe(v.string(), v.parseJson(), schema);
const createOptionalSchema = schema => v.optional(createJsonSchema(schema));

function hasUniqueEntries(entries) {
  const keys = entries.map(({ activity, itemId }) => `${activity}/${itemId}`);
  return new Set(keys).size === entries.length;
}

const SCHEMAS_BY_KEY = {
  [`settings/${SETTINGS_KEY}`]: createOptionalSchema(SettingsSchema),
  [`settings/${MATCH_STARS_KEY}`]: createOptionalSchema(MatchStarsSchema),
  [`settings/${PROGRESS_KEY}`]: createJsonSchema(
    v.pipe(
      v.array(ProgressEntrySchema),
      v.check(hasUniqueEntries, 'Two entries share an activity and itemId.'),
    ),
  ),
  [INDEX_KEY]: createOptionalSchema(
    v.pipe(v.array(PaintingEntrySchema), v.maxLength(MAX_PAINTING_COUNT)),
  ),
};

/**
 * Returns a message for each invalid, missing or orphaned localStorage value.
 * Progress is required, so the page must have opened a card or earned a star.
 */
export async function findStorageViolations(page) {
  const values = await page.evaluate(() => ({ ...localStorage }));
  const schemas = { ...SCHEMAS_BY_KEY };
  const paintings = JSON.parse(values[INDEX_KEY] ?? '[]');
  for (const { id, thumbnailFileName } of paintings) {
    schemas[`paintings/${getStrokesKey(id)}`] = createJsonSchema(StrokesSchema);
    if (thumbnailFileName) {
      schemas[`thumbnails/${thumbnailFileName}`] = v.pipe(
        v.string(),
        v.base64(),
      );
    }
  }
  const { issues = [] } = v.safeParse(v.strictObject(schemas), values);
  return issues.map(issue => `${v.getDotPath(issue)}: ${issue.message}`);
}
