import {
  getStrokesKey,
  MATCH_STARS_KEY,
  PAINTING_INDEX_KEY,
  PROGRESS_KEY,
  SETTINGS_KEY,
} from '../src/services/storage/keys';
import { createFakeStore } from '../test/fakes/fakeStore';
import { createFakeThumbnailFiles } from '../test/fakes/fakeThumbnailFiles';
import { formatPngUri } from './browserStorage';
import { createSamplePainting, SAMPLE_TIMESTAMP } from './samplePaintings';
import { createProgressEntries, SCENARIOS } from './scenarios';

function getScenario(name) {
  if (!Object.hasOwn(SCENARIOS, name)) {
    throw new Error(
      `Unknown scenario "${name}". Expected one of: ${Object.keys(SCENARIOS).join(', ')}.`,
    );
  }
  return SCENARIOS[name];
}

function mergeScenarios(first, second) {
  return {
    ...first,
    ...second,
    settings: { ...first.settings, ...second.settings },
  };
}

function createSettingsStore({ settings, played = {}, matchStars = 0 }) {
  const entries = createProgressEntries(played, SAMPLE_TIMESTAMP);
  return createFakeStore({
    [SETTINGS_KEY]: JSON.stringify(settings),
    [PROGRESS_KEY]: JSON.stringify(entries),
    [MATCH_STARS_KEY]: JSON.stringify(matchStars),
  });
}

function createPaintingAdapters({
  paintingCount = 0,
  areStrokesDamaged = false,
}) {
  const paintings = Array.from({ length: paintingCount }, (_, index) =>
    createSamplePainting(index),
  );
  const paintingStore = createFakeStore();
  const files = createFakeThumbnailFiles();

  paintingStore.set(
    PAINTING_INDEX_KEY,
    JSON.stringify(paintings.map(painting => painting.entry)),
  );
  for (const { entry, strokes, thumbnailBase64 } of paintings) {
    paintingStore.set(
      getStrokesKey(entry.id),
      areStrokesDamaged ? '[{' : JSON.stringify(strokes),
    );
    files.write(entry.thumbnailFileName, thumbnailBase64);
  }
  const getUri = fileName => formatPngUri(files.getFiles()[fileName]);
  return { paintingStore, thumbnailFiles: { ...files, getUri } };
}

/** Returns in-memory stand-ins, so a scenario never touches the preview's saved data. */
export function createScenarioAdapters(scenarioNames) {
  const scenario = scenarioNames.map(getScenario).reduce(mergeScenarios, {});
  const storage = {
    settingsStore: createSettingsStore(scenario),
    ...createPaintingAdapters(scenario),
  };
  if (scenario.isStorageFull) {
    Object.values(storage).forEach(adapter => adapter.setWriteFailure(true));
  }
  return { ...storage, getRandomNumber: scenario.getRandomNumber };
}
