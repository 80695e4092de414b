import { screen } from '@testing-library/react-native';
import { interpolatePoints } from '../../src/domain/geometry';
import { containsPoint, createSquareAt } from '../../src/domain/rect';
import {
  CELEBRATION_DURATION,
  drawStroke,
  getStrokePoints,
  paintInsideGlyph,
  waitForHint,
} from '../helpers/activityActions';
import { launchApp } from '../helpers/appLifecycle';
import {
  dropChoice,
  getSlotCenter,
  getTargetRect,
} from '../helpers/matchActions';
import { PLAYTHROUGHS } from '../helpers/playthroughs';
import {
  getControlCenter,
  getHintPosition,
  getRect,
  getScreenCenter,
  matchPoint,
} from '../helpers/screenQueries';
import { advanceTime, sampleFrames } from '../helpers/system';
import {
  openItem,
  tapControl,
  tapWithoutWaiting,
} from '../helpers/userActions';

// By this time the hand has made its first gesture and has not started again.
const GESTURE_DURATION = 1900;

let audio;
let services;

beforeEach(async () => {
  ({ audio, services } = await launchApp());
});

describe('the hand', () => {
  test('taps the picture of a letter card', async () => {
    await PLAYTHROUGHS['a letter card']();
    await advanceTime(CELEBRATION_DURATION);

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

  test('scribbles on a letter that has no paint', async () => {
    await openItem('Paint', 'A');
    const box = screen.getByTestId('paint-box');
    const boxRect = createSquareAt(getScreenCenter(box), getRect(box).width);

    await waitForHint();
    const points = await sampleFrames(GESTURE_DURATION, getHintPosition);

    expect(points.filter(point => !containsPoint(boxRect, point))).toEqual([]);
    expect(points.at(-1)).not.toEqual(points[0]);
  });

  test('taps the tick at once when the painting has 100,000 points', async () => {
    await openItem('Paint', 'A');
    await paintInsideGlyph('A');
    const draft = services.paintDrafts.get('A');
    draft.setSnapshot({ ...draft.getSnapshot(), pointCount: 100_000 });

    await paintInsideGlyph('A');

    expect(getHintPosition()).toEqual(matchPoint(getControlCenter('Done')));
  });

  test('taps the tick once there is paint', async () => {
    await openItem('Paint', 'A');
    await paintInsideGlyph('A');

    await waitForHint();

    expect(getHintPosition()).toEqual(matchPoint(getControlCenter('Done')));
    expect(audio.voice.getAudibleClips()).toEqual(['prompt_tap_tick']);
  });

  test('drags to the target from the middle slot, not from the answer', async () => {
    await tapControl('Match');

    await waitForHint();
    expect(getHintPosition()).toEqual(matchPoint(getSlotCenter('B')));

    await advanceTime(GESTURE_DURATION);
    expect(containsPoint(getTargetRect(), getHintPosition())).toBe(true);
  });

  test('drags the answer in Match once it pulses', async () => {
    await tapControl('Match');
    for (const itemId of ['B', 'C', 'B']) {
      await dropChoice(itemId);
    }

    await waitForHint();

    expect(getHintPosition()).toEqual(matchPoint(getSlotCenter('A')));
  });

  test('drags at once from a Match choice that is tapped', async () => {
    await tapControl('Match');

    await tapWithoutWaiting('Choice C');

    expect(getHintPosition()).toEqual(matchPoint(getSlotCenter('C')));
  });
});
