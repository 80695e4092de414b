import { screen } from '@testing-library/react-native';
import { getCenter } from '../../src/domain/rect';
import { liftFingers, moveFinger, pressControl } from './fingers';
import {
  getAnimatedTransforms,
  getControlCenter,
  getLabels,
  getRect,
} from './screenQueries';
import { advanceTime, FRAME_INTERVAL, sampleFrames } from './system';

/** Long enough for a released choice's wiggle and spring to end, in ms. */
export const CHOICE_MOTION_DURATION = 2000;
const PULSE_PERIOD = 1400;
const MIN_PULSE_SCALE = 1.03;

export function getChoiceIds() {
  return getLabels(screen.root, /^Choice /).map(label =>
    label.replace('Choice ', ''),
  );
}

export function getTargetRect() {
  return getRect(screen.getByLabelText(/^Find the match/));
}

export function getSlotCenter(itemId) {
  return getControlCenter(`Choice ${itemId}`);
}

export function getChoiceTransform(itemId) {
  return getAnimatedTransforms(screen.getByLabelText(`Choice ${itemId}`))[0];
}

/** Returns where a choice is drawn, which a drag moves away from its slot. */
export function getChoiceCenter(itemId) {
  const { x, y } = getSlotCenter(itemId);
  const { translateX, translateY } = getChoiceTransform(itemId);
  return { x: x + translateX, y: y + translateY };
}

/** Drags a choice's centre to a screen point. Resolves to the pressed finger. */
export async function dragChoice(itemId, point = getCenter(getTargetRect())) {
  const finger = await pressControl(`Choice ${itemId}`);
  // The next frame draws the choice where the finger has stopped it.
  await advanceTime(FRAME_INTERVAL);
  const center = getChoiceCenter(itemId);
  await moveFinger(finger, { x: point.x - center.x, y: point.y - center.y });
  return finger;
}

/** `point` defaults to the centre of the target. */
export async function dropChoice(itemId, point) {
  await liftFingers(await dragChoice(itemId, point));
}

function isChoiceEnlarged(itemId) {
  const choice = screen.getByLabelText(`Choice ${itemId}`);
  return getAnimatedTransforms(choice).some(
    ({ scale }) => scale > MIN_PULSE_SCALE,
  );
}

/** Resolves to the choices that still grow once every drag has settled. */
export async function findPulsingChoiceIds() {
  await advanceTime(CHOICE_MOTION_DURATION);
  const frames = await sampleFrames(PULSE_PERIOD, () =>
    getChoiceIds().filter(isChoiceEnlarged),
  );
  return [...new Set(frames.flat())];
}
