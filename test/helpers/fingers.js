/** Touch input. A point is { x, y } in dp, relative to the touched element. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { beginGesture } from './gestureRecognizer';
import { findAncestor } from './screenQueries';

const ORIGIN = { x: 0, y: 0 };
const pressedFingers = new Set();
let nextFingerId = 0;

afterEach(() => pressedFingers.clear());

function findGesture(element) {
  const detector = findAncestor(element, node => node.type === GestureDetector);
  return detector?.props.gesture;
}

function fireTouchEvent(eventName) {
  fireEvent(screen.getByTestId('touch-surface'), eventName, {
    nativeEvent: { touches: [...pressedFingers] },
  });
}

/** Returns a finger that stays on `element` until liftFingers receives it. */
export async function pressFinger(element, point = ORIGIN) {
  const gesture = findGesture(element);
  const finger = { id: nextFingerId, recognizer: null };
  nextFingerId += 1;
  pressedFingers.add(finger);
  await act(async () => {
    fireTouchEvent('touchStart');
    finger.recognizer = gesture && beginGesture(gesture, finger.id, point);
  });
  return finger;
}

export function pressControl(label) {
  return pressFinger(screen.getByLabelText(label));
}

/** Presses a finger where there is no control. */
export function pressBackground() {
  return pressFinger(screen.getByTestId('touch-surface'));
}

export async function moveFinger(finger, ...points) {
  await act(async () => {
    points.forEach(point => finger.recognizer.moveTouch(point));
  });
}

/** Lifts `fingers` together, with no render between them. */
export async function liftFingers(...fingers) {
  await act(async () => {
    for (const finger of fingers) {
      pressedFingers.delete(finger);
      fireTouchEvent('touchEnd');
      finger.recognizer?.liftTouch();
    }
  });
}
