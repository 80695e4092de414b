import { getDistance } from './geometry';

const JITTER_RADIUS = 8;
const MAX_TAP_DURATION = 1000;
// A thumb that slides as it settles must not stay the active finger.
const RESTING_TIMEOUT = 1000;

/**
 * Reduces a multi-touch stream to one finger: the first that moves. Each method
 * takes a touch { id, x, y } in dp and a time in ms, and returns the resulting
 * events { type: 'down' | 'move' | 'up', x, y }.
 */
export function createPointerFilter() {
  // By touch id: the position and time of its last movement beyond jitter.
  const anchors = new Map();
  let activeId = null;

  const createEvent = (type, { x, y }) => ({ type, x, y });

  function isActiveFingerMoving(time) {
    return (
      activeId !== null && time - anchors.get(activeId).time < RESTING_TIMEOUT
    );
  }

  function releaseActiveFinger() {
    const anchor = anchors.get(activeId);
    activeId = null;
    return anchor ? [createEvent('up', anchor)] : [];
  }

  function cancelTouch({ id }) {
    const events = id === activeId ? releaseActiveFinger() : [];
    anchors.delete(id);
    return events;
  }

  return {
    cancelTouch,

    addTouch({ id, x, y }, time) {
      const events = cancelTouch({ id });
      anchors.set(id, { x, y, time, hasMoved: false });
      return events;
    },

    moveTouch({ id, x, y }, time) {
      const anchor = anchors.get(id);
      const isMoving = anchor && getDistance(anchor, { x, y }) > JITTER_RADIUS;
      if (isMoving) {
        anchors.set(id, { x, y, time, hasMoved: true });
      }
      const moveEvent = createEvent('move', { x, y });
      if (id === activeId) {
        return [moveEvent];
      }
      if (!isMoving || isActiveFingerMoving(time)) {
        return [];
      }
      const releaseEvents = releaseActiveFinger();
      activeId = id;
      return [...releaseEvents, createEvent('down', anchor), moveEvent];
    },

    liftTouch({ id }, time) {
      const anchor = anchors.get(id);
      const events = cancelTouch({ id });
      const isTap =
        anchor && !anchor.hasMoved && time - anchor.time <= MAX_TAP_DURATION;
      if (!isTap || isActiveFingerMoving(time)) {
        return events;
      }
      return [
        ...releaseActiveFinger(),
        createEvent('down', anchor),
        createEvent('up', anchor),
      ];
    },

    cancelAllTouches() {
      const events = releaseActiveFinger();
      anchors.clear();
      return events;
    },
  };
}
