/**
 * Stands in for the native side of react-native-gesture-handler. The library's
 * fireGestureHandler sends a whole gesture at once, so it cannot hold a finger
 * down, send touch events or apply a duration or distance limit.
 */
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';

// The library's TouchEventType, which it does not export.
const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3 };
const DEFAULT_CONFIGS = {
  TapGestureHandler: { maxDurationMs: 500, maxDist: Infinity },
  LongPressGestureHandler: { minDurationMs: 500, maxDist: 10 },
};

/** Begins `gesture` for one finger, and returns { moveTouch(point), liftTouch() }. */
export function beginGesture(gesture, fingerId, startPoint) {
  const { handlerName, handlerTag } = gesture;
  const config = { ...DEFAULT_CONFIGS[handlerName], ...gesture.config };
  let state = State.UNDETERMINED;
  let point = startPoint;
  let timeoutId;

  const isRunning = () => state === State.BEGAN || state === State.ACTIVE;

  function emitEvent(eventName, fields) {
    DeviceEventEmitter.emit(eventName, {
      handlerTag,
      state,
      translationX: point.x - startPoint.x,
      translationY: point.y - startPoint.y,
      velocityX: 0,
      velocityY: 0,
      ...fields,
    });
  }

  function emitTouch(type) {
    emitEvent('onGestureHandlerEvent', {
      eventType: TOUCH_EVENT_TYPES[type],
      changedTouches: [
        { id: fingerId, ...point, absoluteX: point.x, absoluteY: point.y },
      ],
    });
  }

  function setState(nextState) {
    const oldState = state;
    state = nextState;
    clearTimeout(timeoutId);
    if (state !== oldState) {
      emitEvent('onGestureHandlerStateChange', { oldState });
    }
  }

  function moveTouch(nextPoint) {
    point = nextPoint;
    emitTouch('move');
    const distance = Math.hypot(point.x - startPoint.x, point.y - startPoint.y);
    if (handlerName === 'PanGestureHandler') {
      setState(State.ACTIVE);
      emitEvent('onGestureHandlerEvent');
    } else if (distance > config.maxDist) {
      setState(State.FAILED);
    }
  }

  function liftTouch() {
    emitTouch('up');
    if (handlerName === 'TapGestureHandler') {
      setState(State.ACTIVE);
    }
    setState(state === State.ACTIVE ? State.END : State.FAILED);
  }

  function beginTouch() {
    setState(State.BEGAN);
    emitTouch('down');
    if (handlerName === 'TapGestureHandler') {
      timeoutId = setTimeout(setState, config.maxDurationMs, State.FAILED);
    } else if (handlerName === 'LongPressGestureHandler') {
      timeoutId = setTimeout(setState, config.minDurationMs, State.ACTIVE);
    }
  }

  if (config.enabled !== false) {
    beginTouch();
  }

  return {
    moveTouch: nextPoint => isRunning() && moveTouch(nextPoint),
    liftTouch: () => isRunning() && liftTouch(),
  };
}
