import { screen } from '@testing-library/react-native';
import { interpolatePoints } from '../../src/domain/geometry';
import { containsPoint } from '../../src/domain/rect';
import {
  CELEBRATION_DURATION,
  drawStroke,
  getSlotCenter,
  getStrokePoints,
  getTargetRect,
  HINT_DURATION,
  IDLE_TIMEOUT,
  moveOnCanvas,
  NARRATION_DURATION,
  paintInsideGlyph,
  startStroke,
  waitForDemoEnd,
} from '../helpers/activityActions';
import { launchApp } from '../helpers/appLifecycle';
import { liftFingers, pressBackground } from '../helpers/fingers';
import {
  countElements,
  getControlCenter,
  getHintPosition,
  getScreenCenter,
  matchPoint,
} from '../helpers/screenQueries';
import { advanceTime, setAppState } from '../helpers/system';
import {
  openItem,
  tapControl,
  tapWithoutWaiting,
} from '../helpers/userActions';

// By this time the hand has made its first gesture and has not started again.
const GESTURE_DURATION = 1900;

let audio;

beforeEach(async () => {
  ({ audio } = await launchApp());
});

const isHintVisible = () => countElements('hint-hand') === 1;

async function touchScreen() {
  await liftFingers(await pressBackground());
}

async function waitForHint() {
  await touchScreen();
  await advanceTime(IDLE_TIMEOUT);
}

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
    await touchScreen();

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

describe('the hand', () => {
  test('taps the picture of a letter card', async () => {
    await openLook();

    await waitForHint();

    expect(getHintPosition()).toEqual(
      matchPoint(getControlCenter('Picture: apple')),
    );
  });

  test('taps the next object to count', async () => {
    await openItem('Look & Listen', '2');
    await tapControl('duck 1');

    await waitForHint();

    expect(getHintPosition()).toEqual(matchPoint(getControlCenter('duck 2')));
  });

  test('starts from the green dot of a partly traced stroke', async () => {
    await openItem('Trace', 'A');
    const [start, end] = getStrokePoints('A', 0);
    await drawStroke([start, interpolatePoints(start, end, 0.5)]);

    await waitForHint();

    expect(getHintPosition()).toEqual(
      matchPoint(getScreenCenter(screen.getByTestId('start-dot'))),
    );
  });

  test('taps the tick once there is paint', async () => {
    await openPaint();
    await paintInsideGlyph('A');

    await waitForHint();

    expect(getHintPosition()).toEqual(matchPoint(getControlCenter('Done')));
    expect(audio.voice.getAudibleClips()).toEqual(['prompt_tap_tick']);
  });

  test('drags to the target from the middle slot, not from the answer', async () => {
    await openMatch();

    await waitForHint();
    expect(getHintPosition()).toEqual(matchPoint(getSlotCenter('B')));

    await advanceTime(GESTURE_DURATION);
    expect(containsPoint(getTargetRect(), getHintPosition())).toBe(true);
  });

  test('drags at once from a Match choice that is tapped', async () => {
    await openMatch();

    await tapWithoutWaiting('Choice C');

    expect(getHintPosition()).toEqual(matchPoint(getSlotCenter('C')));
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

  test('does not run in the background', async () => {
    await openMatch();

    await setAppState('background');
    await advanceTime(IDLE_TIMEOUT);
    await setAppState('active');

    expect(isHintVisible()).toBe(false);
  });
});
