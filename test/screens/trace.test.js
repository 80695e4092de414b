import { screen } from '@testing-library/react-native';
import { getDistance, interpolatePoints } from '../../src/domain/geometry';
import { convertToBoxPoint, getGlyph } from '../../src/domain/glyphGeometry';
import { getCenter, getLocalRect } from '../../src/domain/rect';
import { CLIP_DURATION } from '../fakes/fakeAudioPlayer';
import {
  CELEBRATION_DURATION,
  drawStroke,
  getStrokePoints,
  startStroke,
  traceGlyph,
  waitForDemoEnd,
} from '../helpers/activityActions';
import { launchApp } from '../helpers/appLifecycle';
import {
  countElements,
  getAnimatedTransforms,
  getDashAnimations,
  getRect,
} from '../helpers/screenQueries';
import { advanceTime, sampleFrames } from '../helpers/system';
import { openItem, tapControl } from '../helpers/userActions';

const [START, END] = getStrokePoints('A', 0);
const MIDPOINT = interpolatePoints(START, END, 0.5);
// The green dot sits on a sample, so it can be this far from a touch, in box widths.
const DOT_TOLERANCE = 0.03;
const MAX_DEMO_DURATION = 7000;

let audio;

async function openTrace() {
  ({ audio } = await launchApp());
  await openItem('Trace', 'A');
}

function getDotDistance(boxPoint) {
  const box = getLocalRect(getRect(screen.getByTestId('glyph-box')));
  const dotCenter = getCenter(getRect(screen.getByTestId('start-dot')));
  return getDistance(convertToBoxPoint(dotCenter, box), boxPoint);
}

describe('the demo', () => {
  beforeEach(openTrace);

  test('runs first, with the green dot that skips it', () => {
    expect(countElements('demo-pea')).toBe(1);
    expect(countElements('demo-start-dot')).toBe(1);
  });

  test('draws each stroke in order', async () => {
    const getDrawnPaths = () => getDashAnimations().map(({ d }) => d);

    const frames = await sampleFrames(MAX_DEMO_DURATION, getDrawnPaths);

    expect([...new Set(frames.flat())]).toEqual(
      getGlyph('A').strokes.map(stroke => stroke.path),
    );
  });

  test('names the character, and invites the child when it ends', async () => {
    await waitForDemoEnd();

    expect(audio.voice.getPlayedClips().slice(-3)).toEqual([
      'name_a',
      'prompt_watch_demo',
      'prompt_start_trace',
    ]);
  });

  test('leaves the green dot at the start of the first stroke', async () => {
    await waitForDemoEnd();

    expect(getDotDistance(START)).toBeLessThan(DOT_TOLERANCE);
  });

  test('is skipped by a touch on the start dot', async () => {
    await drawStroke([START]);

    expect(countElements('demo-pea')).toBe(0);
  });

  test('continues after a touch elsewhere', async () => {
    await drawStroke([END]);

    expect(countElements('demo-pea')).toBe(1);
  });
});

describe('tracing', () => {
  beforeEach(openTrace);

  test('arrows show the direction of the current stroke', async () => {
    await drawStroke([START]);

    const [arrow] = screen.getAllByTestId('guide-arrow');
    const [{ rotate }] = getAnimatedTransforms(arrow);
    expect(parseFloat(rotate)).toBeCloseTo(
      Math.atan2(END.y - START.y, END.x - START.x),
    );
  });

  test('colour follows the finger before the stroke is finished', async () => {
    await startStroke([START, MIDPOINT]);

    expect(countElements('live-stroke')).toBe(1);
    expect(countElements('finished-stroke')).toBe(0);
  });

  test('the green dot waits where the finger lifted', async () => {
    await drawStroke([START, MIDPOINT]);

    expect(getDotDistance(MIDPOINT)).toBeLessThan(DOT_TOLERANCE);
  });

  test('a stroke can be finished after a lift', async () => {
    await drawStroke([START, MIDPOINT]);
    await drawStroke([MIDPOINT, END]);

    expect(
      screen.getByLabelText('Trace A: 1 of 3 strokes done'),
    ).toBeOnTheScreen();
  });

  test('a drag off the path plays no sound', async () => {
    audio.clearPlayedClips();

    await drawStroke([START, { x: 1, y: 0 }]);
    await advanceTime(1000);

    expect(audio.voice.getPlayedClips()).toEqual([]);
    expect(audio.effects.getPlayedClips()).toEqual([]);
  });

  test('a finished stroke plays its effect', async () => {
    audio.clearPlayedClips();

    await drawStroke([START, END]);

    expect(audio.effects.getPlayedClips()).toEqual(['stroke_complete']);
  });

  test('Replay runs the demo over the finished strokes', async () => {
    await drawStroke([START, END]);

    await tapControl('Show me again');

    expect(countElements('demo-pea')).toBe(1);
    expect(countElements('finished-stroke')).toBe(1);
  });
});

describe('a finished character', () => {
  beforeEach(async () => {
    await openTrace();
    audio.clearPlayedClips();
    await traceGlyph('A');
  });

  test('is cheered and praised by name', async () => {
    await advanceTime(2 * CLIP_DURATION);

    expect(audio.voice.getPlayedClips()).toEqual([
      'cheer_well_done',
      'praise_trace',
      'name_a',
    ]);
  });

  test('plays the celebration effect', () => {
    expect(audio.effects.getAudibleClips()).toContain('celebration');
  });

  test('sends a star to the counter, which changes when it arrives', async () => {
    expect(countElements('flying-star')).toBe(1);
    expect(screen.getByLabelText('1 star')).toHaveTextContent('0');

    await advanceTime(1200);

    expect(screen.getByLabelText('1 star')).toHaveTextContent('1');
  });

  test('is celebrated again without a star when traced again', async () => {
    await advanceTime(CELEBRATION_DURATION);
    expect(countElements('celebration')).toBe(0);

    await tapControl('Show me again');
    await traceGlyph('A');

    expect(countElements('celebration')).toBe(1);
    expect(countElements('flying-star')).toBe(0);
    expect(screen.getByLabelText('1 star')).toBeOnTheScreen();
  });
});

test.each([
  ['both', /^Trace a:/],
  ['upper', /^Trace 1:/],
])('Next after Z with caseMode %s opens %s', async (caseMode, label) => {
  await launchApp({ settings: { caseMode } });
  await openItem('Trace', 'Z');
  await traceGlyph('Z');

  await tapControl('Next');

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});
