import { createObservable } from './observable';

/**
 * Notifies subscribers of touches anywhere in the app. Gestures report too,
 * because Android stops sending view touch events once a gesture activates,
 * until every finger has lifted.
 */
export function createTouchMonitor() {
  const latestTouch = createObservable(null);
  let fingerCount = 0;

  return {
    getFingerCount: () => fingerCount,

    /** Calls listener({ isGesture }) on each touch-down and gesture event. */
    subscribe(listener) {
      return latestTouch.subscribe(() => listener(latestTouch.getSnapshot()));
    },

    reportTouchStart(event) {
      fingerCount = event.nativeEvent.touches.length;
      latestTouch.setSnapshot({ isGesture: false });
    },

    reportTouchEnd(event) {
      fingerCount = event.nativeEvent.touches.length;
    },

    reportGesture() {
      latestTouch.setSnapshot({ isGesture: true });
    },
  };
}
