import { screen } from '@testing-library/react-native';
import { launchApp } from '../helpers/appLifecycle';
import { liftFingers, moveFinger, pressControl } from '../helpers/fingers';
import { dropChoice } from '../helpers/matchActions';
import {
  countElements,
  getDashAnimations,
  isHomeVisible,
} from '../helpers/screenQueries';
import { advanceTime } from '../helpers/system';
import {
  activateWithScreenReader,
  holdControl,
  tapControl,
  tapWithoutWaiting,
} from '../helpers/userActions';
import { createOpenedEntries, createStarredEntries } from '../helpers/userData';

describe('Home', () => {
  test('launching hides the splash screen', async () => {
    const hideSplash = jest.fn();

    await launchApp({}, { hideSplash });

    expect(hideSplash).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['Look & Listen', 'activity_look'],
    ['Trace', 'activity_trace'],
    ['Paint', 'activity_paint'],
    ['Match', 'activity_match'],
  ])('the %s tile speaks the name of its activity', async (label, clipName) => {
    const { audio } = await launchApp();

    await tapControl(label);

    expect(audio.voice.getPlayedClips()).toEqual([clipName]);
  });

  test('the star total adds starred items and Match rounds', async () => {
    await launchApp({
      entries: [
        ...createStarredEntries('trace', ['A', 'b']),
        ...createOpenedEntries(['C']),
      ],
      matchStars: 10,
    });

    expect(screen.getByLabelText('12 stars')).toHaveTextContent('12');
  });

  test.each([
    [999, '999'],
    [1000, '999+'],
  ])('a total of %i stars shows as %s', async (matchStars, text) => {
    await launchApp({ matchStars });

    expect(screen.getByLabelText(`${matchStars} stars`)).toHaveTextContent(
      text,
    );
  });

  test.each([0, 5])('%i stars show as that many flowers', async matchStars => {
    await launchApp({ matchStars });

    expect(countElements('flower')).toBe(matchStars);
  });

  test('a new flower grows only once Home is back in view', async () => {
    await launchApp();
    await tapControl('Match');
    await dropChoice('A');
    await advanceTime(1000);

    await tapWithoutWaiting('Back');
    expect(countElements('flower')).toBe(0);

    await advanceTime(1000);
    expect(countElements('flower')).toBe(1);
  });

  test('the mascot giggles when tapped', async () => {
    const { audio } = await launchApp();

    await tapControl('Pea');

    expect(audio.effects.getPlayedClips()).toContain('mascot_giggle');
  });
});

describe('the Gate', () => {
  const INSTRUCTION = 'Hold the button for 3 seconds';

  function getRingFill() {
    const [ring] = getDashAnimations();
    const [circumference] = ring.strokeDasharray;
    return 1 - ring.strokeDashoffset / circumference;
  }

  beforeEach(() => launchApp());

  test('appears on touch-down', async () => {
    await pressControl('For grown-ups');

    expect(screen.getByText(INSTRUCTION)).toBeOnTheScreen();
  });

  test('fills half of its ring in 1.5 seconds', async () => {
    await pressControl('For grown-ups');

    await advanceTime(1500);

    expect(getRingFill()).toBeCloseTo(0.5, 1);
  });

  test('opens Settings at exactly 3 seconds, before the release', async () => {
    await pressControl('For grown-ups');

    await advanceTime(2999);
    expect(isHomeVisible()).toBe(true);

    await advanceTime(1);
    expect(screen.getByText('Grown-up settings')).toBeOnTheScreen();
  });

  test('removes its scrim at once on an early release', async () => {
    const finger = await pressControl('For grown-ups');
    expect(countElements('gate-scrim')).toBe(1);

    await liftFingers(finger);

    expect(countElements('gate-scrim')).toBe(0);
  });

  test('keeps its text for a second after an early release', async () => {
    await tapWithoutWaiting('For grown-ups');

    await advanceTime(1000);

    expect(screen.getByText(INSTRUCTION)).toBeOnTheScreen();
  });

  test('does not add up two short holds', async () => {
    await holdControl('For grown-ups', 2000);
    await holdControl('For grown-ups', 2000);

    expect(isHomeVisible()).toBe(true);
  });

  test('tolerates a finger that drifts 40 dp', async () => {
    const finger = await pressControl('For grown-ups');

    await moveFinger(finger, { x: 0, y: 40 });
    await advanceTime(3000);

    expect(screen.getByText('Grown-up settings')).toBeOnTheScreen();
  });

  test("opens Settings 3 seconds after a screen reader's activation", async () => {
    await activateWithScreenReader('For grown-ups');

    await advanceTime(2999);
    expect(isHomeVisible()).toBe(true);

    await advanceTime(1);
    expect(screen.getByText('Grown-up settings')).toBeOnTheScreen();
  });
});
