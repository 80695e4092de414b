import {
  CELEBRATION_DURATION,
  getStrokePoints,
  HINT_DURATION,
  IDLE_TIMEOUT,
  moveOnCanvas,
  NARRATION_DURATION,
  startStroke,
  waitForDemoEnd,
  waitForHint,
} from '../helpers/activityActions';
import { launchApp } from '../helpers/appLifecycle';
import { liftFingers, pressBackground } from '../helpers/fingers';
import { countElements } from '../helpers/screenQueries';
import { advanceTime, setAppState } from '../helpers/system';
import { openItem, tapControl } from '../helpers/userActions';

let audio;

beforeEach(async () => {
  ({ audio } = await launchApp());
});

const isHintVisible = () => countElements('hint-hand') === 1;

async function openLook() {
  await openItem('Look & Listen', 'Aa');
  await advanceTime(NARRATION_DURATION + CELEBRATION_DURATION);
}

async function openTrace() {
  await openItem('Trace', 'A');
  await waitForDemoEnd();
}

const openPaint = () => openItem('Paint', 'A');
const openMatch = () => tapControl('Match');

describe.each([
  ['Look & Listen', openLook, 'prompt_tap_picture'],
  ['Trace', openTrace, 'prompt_follow_arrows'],
  ['Paint', openPaint, 'prompt_paint_glyph'],
  ['Match', openMatch, 'prompt_drag_choice'],
])('the hint in %s', (activityLabel, openActivity, clipName) => {
  beforeEach(() => openActivity());

  test('appears and speaks 7 seconds after the last touch', async () => {
    await liftFingers(await pressBackground());

    await advanceTime(6999);
    expect(isHintVisible()).toBe(false);

    await advanceTime(1);
    expect(isHintVisible()).toBe(true);
    expect(audio.voice.getAudibleClips()).toEqual([clipName]);
  });

  test('is dismissed by any touch', async () => {
    await waitForHint();
    expect(isHintVisible()).toBe(true);

    await pressBackground();

    expect(isHintVisible()).toBe(false);
  });

  test('is given only twice in a row', async () => {
    await waitForHint();
    audio.clearPlayedClips();

    await advanceTime(2 * (HINT_DURATION + IDLE_TIMEOUT));

    expect(audio.voice.getPlayedClips()).toEqual([clipName]);
    expect(isHintVisible()).toBe(false);
  });
});

describe('the countdown', () => {
  test('starts again with a touch after two hints', async () => {
    await openMatch();
    await advanceTime(2 * (IDLE_TIMEOUT + HINT_DURATION));

    await waitForHint();

    expect(isHintVisible()).toBe(true);
  });

  test('restarts while a finger keeps painting', async () => {
    await openPaint();
    const finger = await startStroke(getStrokePoints('A', 0));
    await advanceTime(IDLE_TIMEOUT - 1000);

    await moveOnCanvas(finger, { x: 0.5, y: 0.5 });
    await advanceTime(2000);

    expect(isHintVisible()).toBe(false);
  });

  test('does not run during the Trace demo', async () => {
    await openTrace();

    await advanceTime(IDLE_TIMEOUT - 1);

    expect(audio.voice.getPlayedClips()).not.toContain('prompt_follow_arrows');
  });

  test('does not run in the background', async () => {
    await openMatch();

    await setAppState('background');
    await advanceTime(IDLE_TIMEOUT);
    await setAppState('active');

    expect(isHintVisible()).toBe(false);
  });
});
