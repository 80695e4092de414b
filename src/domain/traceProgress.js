/**
 * Matches pointer events to a character's strokes, in order. Distances are in
 * box widths. The immutable state holds the current stroke's progress fields
 * (see strokeProgress.js) and:
 * - strokeSamples: each stroke's array of { x, y, tangent }.
 * - strokeIndex: the number of finished strokes.
 * - contactPoint: the last processed pointer position, or null when there is
 *   no contact or the contact is ignored.
 * - isContactActive: whether the contact has started the current stroke.
 */
import { getDirection, getDistance, interpolatePoints } from './geometry';
import {
  advanceProgress,
  extendCoverage,
  INITIAL_PROGRESS,
  isStrokeComplete,
  isWithinTolerance,
  sampleStroke,
  START_RADIUS,
} from './strokeProgress';

// A shorter move has no reliable direction and is deferred. A longer one is
// split, so that a fast swipe matches like a slow one.
const STEP_LENGTH = 0.025;

const NO_CONTACT = { contactPoint: null, isContactActive: false };

export function createTraceState(strokes) {
  return {
    strokeSamples: strokes.map(sampleStroke),
    strokeIndex: 0,
    ...INITIAL_PROGRESS,
    ...NO_CONTACT,
  };
}

function getCurrentSamples(state) {
  return state.strokeSamples[state.strokeIndex];
}

function isDot(samples) {
  return samples.length === 1;
}

/** The contact carries over to the next stroke, unless that stroke is a dot. */
function finishStroke(state) {
  const strokeIndex = state.strokeIndex + 1;
  const nextSamples = state.strokeSamples[strokeIndex];
  const canContinue = nextSamples !== undefined && !isDot(nextSamples);
  return {
    ...state,
    ...INITIAL_PROGRESS,
    strokeIndex,
    contactPoint: canContinue ? state.contactPoint : null,
    isContactActive: false,
  };
}

function startContact(state, point) {
  const samples = getCurrentSamples(state);
  const idleState = { ...state, ...NO_CONTACT };
  if (isDot(samples)) {
    const isOnDot = isWithinTolerance(point, samples[0]);
    return isOnDot ? finishStroke(idleState) : idleState;
  }
  const isNearTracedPart = samples
    .slice(0, state.progressIndex + 1)
    .some(sample => getDistance(point, sample) <= START_RADIUS);
  if (!isNearTracedPart) {
    return idleState;
  }
  const coveredIndex = extendCoverage(samples, state.coveredIndex, point);
  return { ...state, coveredIndex, contactPoint: point, isContactActive: true };
}

function applyStep(state, step) {
  const samples = getCurrentSamples(state);
  const contactPoint = step.point;
  const isContactActive =
    state.isContactActive ||
    getDistance(contactPoint, samples[0]) <= START_RADIUS;
  if (!isContactActive) {
    return { ...state, contactPoint };
  }
  const { progressIndex, coveredIndex, skippedIndexes, isFollowing } =
    advanceProgress(samples, state, step);
  const nextState = {
    ...state,
    progressIndex,
    coveredIndex,
    skippedIndexes,
    contactPoint,
    isContactActive,
  };
  return isStrokeComplete(samples, nextState, { isFollowing })
    ? finishStroke(nextState)
    : nextState;
}

function moveContact(state, endPoint) {
  const startPoint = state.contactPoint;
  if (startPoint === null) {
    return state;
  }
  const distance = getDistance(startPoint, endPoint);
  if (distance < STEP_LENGTH) {
    return state;
  }
  const direction = getDirection(startPoint, endPoint);
  const stepCount = Math.round(distance / STEP_LENGTH);
  let nextState = state;
  for (let index = 1; index <= stepCount && nextState.contactPoint; index++) {
    const point = interpolatePoints(startPoint, endPoint, index / stepCount);
    nextState = applyStep(nextState, { point, direction });
  }
  return nextState;
}

function endContact(state) {
  const samples = getCurrentSamples(state);
  const idleState = { ...state, ...NO_CONTACT };
  return isStrokeComplete(samples, state, { isFollowing: false })
    ? finishStroke(idleState)
    : idleState;
}

/**
 * Returns the state after a { type: 'down' | 'move' | 'up', x, y } event. A
 * 'down' replaces the current contact, because an 'up' can be lost.
 */
export function applyTraceEvent(state, { type, x, y }) {
  if (state.strokeIndex === state.strokeSamples.length) {
    return state;
  }
  switch (type) {
    case 'down':
      return startContact(state, { x, y });
    case 'move':
      return moveContact(state, { x, y });
    case 'up':
      return endContact(state);
    default:
      throw new Error(`Unknown trace event type: ${type}`);
  }
}
