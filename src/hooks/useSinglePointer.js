import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useServices } from '../context/ServicesContext';
import { createPointerFilter } from '../domain/singlePointer';
import { useInterruption } from './useInterruption';

/**
 * Returns a gesture that calls onPointerEvent({ type, x, y }) for the active
 * finger. It sets no maxPointers, which would let a second finger cancel the
 * stroke on Android.
 */
export function useSinglePointer(onPointerEvent) {
  const { touchMonitor } = useServices();
  const [pointerFilter] = useState(createPointerFilter);

  function createTouchHandler(filterTouch) {
    return ({ changedTouches }) => {
      const time = performance.now();
      const events = changedTouches.flatMap(touch => filterTouch(touch, time));
      for (const event of events) {
        touchMonitor.reportGesture();
        onPointerEvent(event);
      }
    };
  }

  useInterruption(() =>
    pointerFilter.cancelAllTouches().forEach(onPointerEvent),
  );

  return Gesture.Pan()
    .runOnJS(true)
    .onTouchesDown(createTouchHandler(pointerFilter.addTouch))
    .onTouchesMove(createTouchHandler(pointerFilter.moveTouch))
    .onTouchesUp(createTouchHandler(pointerFilter.liftTouch))
    .onTouchesCancelled(createTouchHandler(pointerFilter.cancelTouch));
}
