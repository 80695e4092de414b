import { screen, within } from '@testing-library/react-native';
import { convertFromBoxPoint, getGlyph } from '../../src/domain/glyphGeometry';
import {
  liftFingers,
  moveFinger,
  pressBackground,
  pressFinger,
} from './fingers';
import { getRect } from './screenQueries';
import { advanceTime } from './system';
import { tapControl } from './userActions';

export const NARRATION_DURATION = 4550;
export const CELEBRATION_DURATION = 2400;
export const NEXT_ROUND_DELAY = 2800;
export const IDLE_TIMEOUT = 7000;
export const HINT_DURATION = 4000;

const SWIPE_DISTANCE = 300;
const CARD_SLIDE_DURATION = 400;
const POLL_INTERVAL = 50;
const POLL_TIMEOUT = 30_000;

/** Advances the clock until isDone returns a truthy value. */
export async function waitUntil(isDone) {
  for (let elapsed = 0; !isDone(); elapsed += POLL_INTERVAL) {
    if (elapsed >= POLL_TIMEOUT) {
      throw new Error(`waitUntil timed out after ${POLL_TIMEOUT} ms.`);
    }
    await advanceTime(POLL_INTERVAL);
  }
}

/** Restarts the idle countdown with a touch, and lets it expire. */
export async function waitForHint() {
  await liftFingers(await pressBackground());
  await advanceTime(IDLE_TIMEOUT);
}

export async function swipeToNextCard() {
  const finger = await pressFinger(screen.getByTestId('word-label'));
  await moveFinger(finger, { x: -SWIPE_DISTANCE, y: 0 });
  await liftFingers(finger);
  await advanceTime(CARD_SLIDE_DURATION);
}

export function waitForDemoEnd() {
  const box = screen.getByTestId('glyph-box');
  return waitUntil(() => within(box).queryByTestId('start-dot'));
}

/** Converts a point in the glyph's 0-1 box to dp on the Trace or Paint canvas. */
function convertToCanvasPoint(boxPoint) {
  const box =
    screen.queryByTestId('paint-box') ?? screen.getByTestId('glyph-box');
  return convertFromBoxPoint(boxPoint, getRect(box));
}

export function pressCanvas(boxPoint) {
  return pressFinger(
    screen.getByLabelText(/^(Trace|Paint) \w/),
    convertToCanvasPoint(boxPoint),
  );
}

export function moveOnCanvas(finger, ...boxPoints) {
  return moveFinger(finger, ...boxPoints.map(convertToCanvasPoint));
}

/** Drags through boxPoints and resolves to the finger, which stays down. */
export async function startStroke([startPoint, ...laterPoints]) {
  const finger = await pressCanvas(startPoint);
  await moveOnCanvas(finger, ...laterPoints);
  return finger;
}

/** Drags through boxPoints and lifts. One point gives a tap. */
export async function drawStroke(boxPoints) {
  await liftFingers(await startStroke(boxPoints));
}

export function getStrokePoints(itemId, strokeIndex) {
  return getGlyph(itemId).strokes[strokeIndex].points;
}

export async function traceGlyph(itemId) {
  for (const { points } of getGlyph(itemId).strokes) {
    await drawStroke(points);
  }
}

/** Draws one stroke, along the glyph's first limb. */
export function paintInsideGlyph(itemId) {
  return drawStroke(getStrokePoints(itemId, 0));
}

export async function savePainting(itemId) {
  await paintInsideGlyph(itemId);
  await tapControl('Done');
}
