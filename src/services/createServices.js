import dayjs from 'dayjs';
import uuid from 'react-native-uuid';
import { ITEMS } from '../content/items';
import { EMPTY_DRAFT } from '../domain/paintDraft';
import { createAudioController } from './audio/audioController';
import { createObservable } from './observable';
import { createRepositories } from './storage/createRepositories';
import { createTouchMonitor } from './touchMonitor';

/** Builds everything that outlives a screen, from an entry point's adapters. */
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
  // True while the app is in the foreground.
  const appActivity = createObservable(true);

  return {
    ...repositories,
    appActivity,
    audio: createAudioController({
      createAudioPlayer,
      settings: repositories.settings,
      appActivity,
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
