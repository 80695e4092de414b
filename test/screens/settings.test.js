import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { launchApp } from '../helpers/appLifecycle';
import { pressControl } from '../helpers/fingers';
import { getAnimatedTransforms, isHomeVisible } from '../helpers/screenQueries';
import { loadUserData } from '../helpers/storageDevice';
import { advanceTime, setAppState } from '../helpers/system';
import {
  activateWithScreenReader,
  holdControl,
  openSettings,
  tapControl,
  tapWithoutWaiting,
} from '../helpers/userActions';
import { createOpenedEntries } from '../helpers/userData';

let audio;
let device;

describe('on a fresh install', () => {
  beforeEach(async () => {
    ({ audio, device } = await launchApp());
    await openSettings();
  });

  test('all sound is on, with the music box and both letter cases', () => {
    const checkedControls = screen.getAllByRole(/switch|radio/, {
      checked: true,
    });

    expect(checkedControls.map(({ props }) => props['aria-label'])).toEqual([
      'Music',
      'Music box',
      'Sound effects',
      'Voice',
      'Both',
    ]);
  });

  test.each([
    ['Sound effects', { sfxOn: false }],
    ['Voice', { voiceOn: false }],
    ['Xylophone', { track: 'xylophone' }],
    ['Capital', { caseMode: 'upper' }],
    ['Small', { caseMode: 'lower' }],
  ])('a tap on %s stores %j', async (label, expectedSettings) => {
    await tapControl(label);

    expect(loadUserData(device).settings).toMatchObject(expectedSettings);
  });

  test('switching the music off silences it at once', async () => {
    await tapWithoutWaiting('Music');

    expect(audio.music.getAudibleClips()).toEqual([]);
  });

  test('choosing a track plays it at once', async () => {
    await tapWithoutWaiting('Kalimba');

    expect(audio.music.getAudibleClips()).toEqual(['kalimba']);
  });

  test('reset and delete are dimmed', () => {
    expect(screen.getByLabelText('Reset stars')).toBeDisabled();
    expect(screen.getByLabelText('Delete all paintings')).toBeDisabled();
  });

  test('a screen reader cannot start a dimmed hold', async () => {
    await activateWithScreenReader('Reset stars');

    expect(screen.getByLabelText('Reset stars')).not.toBeBusy();
  });

  test('backgrounding the app closes Settings', async () => {
    await setAppState('background');

    expect(isHomeVisible()).toBe(true);
  });
});

describe('with stars and paintings', () => {
  beforeEach(async () => {
    ({ device } = await launchApp({
      settings: { caseMode: 'lower' },
      matchStars: 4,
      entries: createOpenedEntries(['A']),
      paintedItemIds: ['S', 'T'],
    }));
    await openSettings();
  });

  test('Settings says how many of the 100 paintings are in use', () => {
    expect(
      screen.getByText(/^2 of 100 paintings kept.*replaces the oldest/),
    ).toBeOnTheScreen();
  });

  test('the reset row says that play history goes too', () => {
    expect(screen.getByLabelText('Reset stars')).toHaveTextContent(
      /Play history goes too/,
    );
  });

  test('a held row fills halfway in 1.5 seconds', async () => {
    await pressControl('Reset stars');

    await advanceTime(1500);

    const [{ scaleX }] = getAnimatedTransforms(
      screen.getByLabelText('Reset stars'),
    );
    expect(scaleX).toBeCloseTo(0.5, 1);
  });

  test.each(['Reset stars', 'Delete all paintings'])(
    '%s changes nothing after a hold of less than 3 seconds',
    async label => {
      const userData = loadUserData(device);

      await holdControl(label, 2999);

      expect(loadUserData(device)).toEqual(userData);
    },
  );

  test.each([
    ['Reset stars', { entries: [], matchStars: 0 }],
    ['Delete all paintings', { paintings: [] }],
  ])('%s stores %j and keeps the rest', async (label, changes) => {
    const userData = loadUserData(device);

    await holdControl(label);

    expect(loadUserData(device)).toEqual({ ...userData, ...changes });
  });

  test.each([
    ['Reset stars', 'Stars and play history are reset.'],
    ['Delete all paintings', 'All paintings are deleted.'],
  ])('%s confirms in words', async (label, message) => {
    await holdControl(label);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('a failed deletion is reported', async () => {
    device.paintingStore.setRemoveFailure(true);

    await holdControl('Delete all paintings');

    expect(
      screen.getByText(/^The paintings could not be deleted/),
    ).toBeOnTheScreen();
  });

  test("a screen reader's hold completes after 3 seconds", async () => {
    await activateWithScreenReader('Reset stars');

    await advanceTime(2999);
    expect(loadUserData(device).matchStars).toBe(4);

    await advanceTime(1);
    expect(loadUserData(device).matchStars).toBe(0);
  });

  test("a screen reader's second activation cancels the hold", async () => {
    await activateWithScreenReader('Reset stars');
    await advanceTime(2000);

    await activateWithScreenReader('Reset stars');
    await advanceTime(3000);

    expect(loadUserData(device).matchStars).toBe(4);
  });

  test("opening another page cancels a screen reader's hold", async () => {
    await activateWithScreenReader('Reset stars');

    await activateWithScreenReader('Privacy and credits');
    await advanceTime(3000);

    expect(loadUserData(device).matchStars).toBe(4);
  });

  test('a screen reader announces the result of a hold', async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();

    await activateWithScreenReader('Delete all paintings');
    await advanceTime(3000);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['All paintings are deleted.'],
    ]);
  });
});
