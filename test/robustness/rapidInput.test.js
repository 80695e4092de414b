import { screen } from '@testing-library/react-native';
import {
  CELEBRATION_DURATION,
  IDLE_TIMEOUT,
  NARRATION_DURATION,
  savePainting,
  swipeToNextCard,
} from '../helpers/activityActions';
import { launchApp } from '../helpers/appLifecycle';
import { PLAYTHROUGHS } from '../helpers/playthroughs';
import { isHomeVisible } from '../helpers/screenQueries';
import { loadUserData, PAINTING_DRAFT } from '../helpers/storageDevice';
import { advanceTime } from '../helpers/system';
import {
  activateWithScreenReader,
  openItem,
  tapControl,
  tapWithoutWaiting,
} from '../helpers/userActions';

const CAPTURE_DURATION = 1000;

function captureThumbnailSlowly() {
  return new Promise(resolve => {
    setTimeout(resolve, CAPTURE_DURATION, PAINTING_DRAFT.thumbnailBase64);
  });
}

describe('during a slow save', () => {
  let audio;
  let device;

  beforeEach(async () => {
    ({ audio, device } = await launchApp(
      {},
      { captureThumbnail: captureThumbnailSlowly },
    ));
    await openItem('Paint', 'A');
    await savePainting('A');
  });

  test('a second tap on the tick saves no copy', async () => {
    await tapControl('Done');
    await advanceTime(CAPTURE_DURATION);

    expect(loadUserData(device).paintings).toHaveLength(1);
  });

  test('leaving keeps the painting and its star', async () => {
    await tapControl('Back');
    await advanceTime(CAPTURE_DURATION);

    expect(loadUserData(device)).toMatchObject({
      paintings: [{ itemId: 'A' }],
      entries: [{ itemId: 'A', starred: true }],
    });
  });

  test('leaving starts no cheer on the next screen', async () => {
    await tapControl('Back');
    audio.clearPlayedClips();
    await advanceTime(CAPTURE_DURATION);

    expect(audio.voice.getPlayedClips()).toEqual([]);
  });
});

test('the answer dropped twice gives one star', async () => {
  await launchApp();
  await tapControl('Match');

  await activateWithScreenReader('Choice A');
  await activateWithScreenReader('Choice A');

  expect(screen.getByLabelText('1 star')).toBeOnTheScreen();
});

describe.each(Object.entries(PLAYTHROUGHS))(
  'leaving the celebration of %s',
  (activityName, finishActivity) => {
    test('keeps its star and starts nothing afterwards', async () => {
      const { audio } = await launchApp();
      await finishActivity();

      await tapWithoutWaiting('Back');
      audio.clearPlayedClips();
      await advanceTime(CELEBRATION_DURATION + IDLE_TIMEOUT);

      expect(screen.getByLabelText('1 star')).toBeOnTheScreen();
      expect(audio.voice.getPlayedClips()).toEqual([]);
      expect(audio.effects.getPlayedClips()).toEqual([]);
    });
  },
);

test('rapid taps on Back leave one screen every 300 ms and end at Home', async () => {
  const TAP_INTERVAL = 100;
  await launchApp();
  await openItem('Paint', 'A');
  const homeVisibilities = [];

  while (homeVisibilities.length < 4) {
    await tapWithoutWaiting('Back');
    await advanceTime(TAP_INTERVAL);
    homeVisibilities.push(isHomeVisible());
  }

  expect(homeVisibilities).toEqual([false, false, false, true]);
});

describe('swiping quickly from A to C', () => {
  let audio;
  let device;

  beforeEach(async () => {
    ({ audio, device } = await launchApp());
    await openItem('Look & Listen', 'Aa');
    audio.clearPlayedClips();
    await swipeToNextCard();
    await swipeToNextCard();
    await advanceTime(NARRATION_DURATION);
  });

  test('ends the speech of each card that is passed', () => {
    expect(audio.voice.getPlayedClips()).toEqual([
      'name_b',
      'name_c',
      'sound_c',
      'sound_c',
      'as_in_cat',
      'cheer_well_done',
    ]);
  });

  test('stars only C', () => {
    expect(loadUserData(device).entries).toMatchObject([
      { itemId: 'A', starred: false },
      { itemId: 'B', starred: false },
      { itemId: 'C', starred: true },
    ]);
  });
});
