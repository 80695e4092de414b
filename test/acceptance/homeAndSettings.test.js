import { screen } from '@testing-library/react-native';
import { launchApp, relaunchApp } from '../helpers/appLifecycle';
import { getLabels, isHomeVisible } from '../helpers/screenQueries';
import { advanceTime, setAppState } from '../helpers/system';
import { holdControl, openSettings, tapControl } from '../helpers/userActions';
import { createStarredEntries } from '../helpers/userData';

describe('check 1: fresh install', () => {
  beforeEach(() => launchApp());

  test('Home shows 4 tiles and 0 stars', () => {
    expect(getLabels(screen.root).sort()).toEqual([
      '0 stars',
      'For grown-ups',
      'Gallery',
      'Look & Listen',
      'Match',
      'Paint',
      'Pea',
      'Trace',
    ]);
  });

  test('the Gallery is empty', async () => {
    await tapControl('Gallery');

    expect(screen.getByLabelText('No paintings yet')).toBeOnTheScreen();
  });
});

describe('check 9: gate cancel', () => {
  beforeEach(() => launchApp());

  test('a 1-second hold closes the Gate without opening Settings', async () => {
    await holdControl('For grown-ups', 1000);
    await advanceTime(3000);

    expect(
      screen.queryByText('Hold the button for 3 seconds'),
    ).not.toBeOnTheScreen();
    expect(isHomeVisible()).toBe(true);
  });

  test('a 3-second hold opens Settings', async () => {
    await holdControl('For grown-ups', 3000);

    expect(screen.getByText('Grown-up settings')).toBeOnTheScreen();
  });
});

describe('check 10: music off', () => {
  async function relaunchWithMusicOff() {
    const { device } = await launchApp();
    await openSettings();
    await tapControl('Music');
    await tapControl('Back');
    return relaunchApp(device);
  }

  test('no music plays after a relaunch', async () => {
    const { audio } = await relaunchWithMusicOff();

    await tapControl('Pea');

    expect(audio.music.getPlayedClips()).toEqual([]);
  });

  test('the switch is still off after a relaunch', async () => {
    await relaunchWithMusicOff();

    await openSettings();

    expect(screen.getByLabelText('Music')).not.toBeChecked();
  });
});

describe('check 11: reset stars', () => {
  beforeEach(async () => {
    await launchApp({
      entries: createStarredEntries('trace', ['A']),
      matchStars: 4,
      paintedItemIds: ['S'],
    });
    await openSettings();
    await holdControl('Reset stars', 3000);
    await tapControl('Back');
  });

  test('Home shows 0 stars', () => {
    expect(screen.getByLabelText('0 stars')).toHaveTextContent('0');
  });

  test('the Picker has no badges', async () => {
    await tapControl('Trace');

    expect(getLabels(screen.root, /^A\b/)).toEqual(['A']);
  });

  test('the paintings remain', async () => {
    await tapControl('Gallery');

    expect(screen.getByLabelText('Painting of S')).toBeOnTheScreen();
  });
});

describe('check 12: background pause', () => {
  test('all audio stops in the background', async () => {
    const { audio } = await launchApp();
    await tapControl('Match');
    expect(audio.getAudibleClips()).toEqual([
      'musicbox',
      'button_press',
      'activity_match',
    ]);

    await setAppState('background');

    expect(audio.getAudibleClips()).toEqual([]);
  });

  test('the music resumes on return', async () => {
    const { audio } = await launchApp();
    await setAppState('background');

    await setAppState('active');

    expect(audio.getAudibleClips()).toEqual(['musicbox']);
  });
});
