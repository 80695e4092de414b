import { screen } from '@testing-library/react-native';
import { CELEBRATION_DURATION } from '../helpers/activityActions';
import {
  launchApp,
  launchAppOnDevice,
  relaunchApp,
} from '../helpers/appLifecycle';
import { getPaintShapes } from '../helpers/paintQueries';
import { PLAYTHROUGHS } from '../helpers/playthroughs';
import { loadUserData } from '../helpers/storageDevice';
import { advanceTime } from '../helpers/system';
import { openSettings, tapControl } from '../helpers/userActions';
import {
  createDeviceWithData,
  createStarredEntries,
} from '../helpers/userData';

describe('with storage full', () => {
  let audio;
  let device;

  function setStorageFull(isFull) {
    device.settingsStore.setWriteFailure(isFull);
    device.paintingStore.setWriteFailure(isFull);
    device.thumbnailFiles.setWriteFailure(isFull);
  }

  beforeEach(async () => {
    ({ audio, device } = await launchApp());
    setStorageFull(true);
  });

  describe('the tick', () => {
    beforeEach(() => PLAYTHROUGHS.Paint());

    test('shows a friendly notice in place of saving', () => {
      expect(screen.getByRole('alert')).toHaveTextContent(
        /No room to keep this one/,
      );
      expect(loadUserData(device).paintings).toEqual([]);
    });

    test('keeps the painting on screen', async () => {
      await advanceTime(CELEBRATION_DURATION);

      expect(getPaintShapes()).toEqual(['line']);
    });

    test('still cheers the child', () => {
      expect(audio.voice.getAudibleClips()).toEqual(['cheer_well_done']);
    });

    test('saves the same painting once there is space', async () => {
      setStorageFull(false);

      await tapControl('Done');

      expect(loadUserData(device).paintings).toMatchObject([{ itemId: 'A' }]);
    });
  });

  test('a star is counted', async () => {
    await PLAYTHROUGHS.Match();

    expect(screen.getByLabelText('1 star')).toBeOnTheScreen();
  });

  test('an unsaved star is stored by the next write that succeeds', async () => {
    await PLAYTHROUGHS.Match();
    await tapControl('Back');
    setStorageFull(false);

    await openSettings();
    await tapControl('Music');
    await relaunchApp(device);

    expect(screen.getByLabelText('1 star')).toBeOnTheScreen();
  });

  test('a setting takes effect', async () => {
    await openSettings();

    await tapControl('Music');

    expect(audio.music.getAudibleClips()).toEqual([]);
  });

  test('Settings shows a notice until a write succeeds', async () => {
    await openSettings();
    await tapControl('Music');
    expect(screen.getByRole('alert')).toHaveTextContent(/storage is full/);

    setStorageFull(false);
    await tapControl('Voice');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('with corrupt data at launch', () => {
  const USER_DATA = {
    settings: { musicOn: false },
    entries: createStarredEntries('trace', ['Z']),
    matchStars: 4,
    paintedItemIds: ['S'],
  };
  const TRUNCATED_JSON = '[{"itemId":';

  test('the other values still show when one is corrupt', async () => {
    const device = createDeviceWithData(USER_DATA);
    device.settingsStore.set('v1.progress', TRUNCATED_JSON);

    await launchAppOnDevice(device);
    await tapControl('Gallery');

    expect(screen.getByLabelText('4 stars')).toBeOnTheScreen();
    expect(screen.getByLabelText('Painting of S')).toBeOnTheScreen();
  });

  test('play starts from the defaults when every value is corrupt', async () => {
    const device = createDeviceWithData(USER_DATA);
    for (const store of [device.settingsStore, device.paintingStore]) {
      for (const key of Object.keys(store.getValues())) {
        store.set(key, TRUNCATED_JSON);
      }
    }

    const { audio } = await launchAppOnDevice(device);
    await PLAYTHROUGHS.Paint();

    expect(audio.music.getAudibleClips()).toEqual(['musicbox']);
    expect(screen.getByLabelText('1 star')).toBeOnTheScreen();
  });
});
