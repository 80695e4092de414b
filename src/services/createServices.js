import dayjs from 'dayjs';
import uuid from 'react-native-uuid';
import { ITEMS } from '../content/items';
import { EMPTY_DRAFT } from '../domain/paintDraft';
import { createAudioController } from './audio/audioController';
import { createObservable } from './observable';
import { createRepositories } from './storage/createRepositories';
import { createTouchMonitor } from './touchMonitor';

/**
 * Builds everything that outlives a screen, from an entry point's adapters, whose
 * interfaces src/adapters defines. The result holds:
 * - settings, progress, paintings, writeFailure: see createRepositories.
 * - audio, touchMonitor: see createAudioController and createTouchMonitor.
 * - foregroundState: an observable that is true while the app is in the foreground.
 * - paintDrafts: a Map from item id to an observable of its unsaved painting.
 * - captureThumbnail, hideSplash, getRandomNumber: the arguments of the same names.
 */
export function createServices({
  settingsStore,
  paintingStore,
  thumbnailFiles,
  createAudioPlayer,
  captureThumbnail,
  hideSplash,
  getRandomNumber = Math.random,
}) {
  const repositories = createRepositories({
    settingsStore,
    paintingStore,
    thumbnailFiles,
    createId: () => uuid.v4(),
    getTimestamp: () => dayjs().toISOString(),
  });
  const foregroundState = createObservable(true);

  return {
    ...repositories,
    foregroundState,
    audio: createAudioController({
      createAudioPlayer,
      settings: repositories.settings,
      foregroundState,
      getRandomNumber,
    }),
    paintDrafts: new Map(
      ITEMS.map(item => [item.id, createObservable(EMPTY_DRAFT)]),
    ),
    touchMonitor: createTouchMonitor(),
    captureThumbnail,
    hideSplash,
    getRandomNumber,
  };
}
