import { getDistance } from './geometry';

const JITTER_RADIUS = 8;
// A thumb can slide this far as it settles on the glass.
const SETTLING_RADIUS = 30;
const MAX_TAP_DURATION = 1000;
const RESTING_TIMEOUT = 1000;

const createEvent = (type, { x, y }) => ({ type, x, y });

/**
 * `anchor` is where, and `time` is when, the finger last moved beyond jitter.
 * It isDragging once it has left the settling radius of its landing point.
 */
function createFinger({ x, y }, time) {
  return {
    landing: { x, y },
    anchor: { x, y },
    time,
    hasMoved: false,
    isDragging: false,
  };
}

function moveFinger({ landing, isDragging }, { x, y }, time) {
  return {
    landing,
    anchor: { x, y },
    time,
    hasMoved: true,
    isDragging: isDragging || getDistance(landing, { x, y }) > SETTLING_RADIUS,
  };
}

/**
 * Reduces a multi-touch stream to one active finger: the first that moves. It
 * gives way to another only if it has merely settled or has come to rest.
 * Each method takes a touch { id, x, y } in dp and a time in ms, and returns
 * the resulting events { type: 'down' | 'move' | 'up', x, y }.
 */
export function createPointerFilter() {
  const fingers = new Map();
  let activeId = null;

  /** Returns the active finger, or null if there is none or it is resting. */
  function getMovingFinger(time) {
    const finger = fingers.get(activeId);
    return finger && time - finger.time < RESTING_TIMEOUT ? finger : null;
  }

  function releaseActiveFinger() {
    const finger = fingers.get(activeId);
    activeId = null;
    return finger ? [createEvent('up', finger.anchor)] : [];
  }

  function activateFinger(touch, startPoint) {
    const releaseEvents = releaseActiveFinger();
    activeId = touch.id;
    return [
      ...releaseEvents,
      createEvent('down', startPoint),
      createEvent('move', touch),
    ];
  }

  function cancelTouch({ id }) {
    const events = id === activeId ? releaseActiveFinger() : [];
    fingers.delete(id);
    return events;
  }

  function addTouch(touch, time) {
    const events = cancelTouch(touch);
    fingers.set(touch.id, createFinger(touch, time));
    return events;
  }

  function moveTouch(touch, time) {
    const finger = fingers.get(touch.id);
    const isMoving =
      finger && getDistance(finger.anchor, touch) > JITTER_RADIUS;
    if (isMoving) {
      fingers.set(touch.id, moveFinger(finger, touch, time));
    }
    if (touch.id === activeId) {
      return [createEvent('move', touch)];
    }
    if (!isMoving) {
      return [];
    }
    const otherFinger = getMovingFinger(time);
    if (!otherFinger) {
      return activateFinger(touch, finger.anchor);
    }
    const isDragStart = !finger.isDragging && fingers.get(touch.id).isDragging;
    return isDragStart && !otherFinger.isDragging
      ? activateFinger(touch, finger.landing)
      : [];
  }

  function liftTouch(touch, time) {
    const finger = fingers.get(touch.id);
    const events = cancelTouch(touch);
    const isTap =
      finger && !finger.hasMoved && time - finger.time <= MAX_TAP_DURATION;
    if (!isTap || getMovingFinger(time)?.isDragging) {
      return events;
    }
    return [
      ...releaseActiveFinger(),
      createEvent('down', finger.landing),
      createEvent('up', finger.landing),
    ];
  }

  function cancelAllTouches() {
    const events = releaseActiveFinger();
    fingers.clear();
    return events;
  }

  return { addTouch, moveTouch, liftTouch, cancelTouch, cancelAllTouches };
}
