/** Stands in for the phone's clock, app state, back button and measurements. */
import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, View } from 'react-native';
import { createViewport } from '../../src/domain/viewport';
import { getPickerLayout } from '../../src/screens/picker/pickerLayout';

const APP_STATE_EVENT = 'appStateChange';
// Promises settle and React renders only between clock steps.
const CLOCK_STEP = 50;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export const FRAME_INTERVAL = 100;
export const PHONE_SIZE = { width: 390, height: 844 };
export const PICKER_GRID = getPickerLayout(
  createViewport(PHONE_SIZE, NO_INSETS),
).grid;

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

AppState.addEventListener.mockImplementation((eventName, listener) =>
  DeviceEventEmitter.addListener(APP_STATE_EVENT, listener),
);

// Only FlashList measures views. A list that is one row high renders few tiles,
// which keeps the tests fast.
View.prototype.measureLayout.mockImplementation((ancestor, onSuccess) =>
  onSuccess(0, 0, PICKER_GRID.rect.width, PICKER_GRID.cellSize),
);

// When imported under Jest, Worklets installs a version that runs at 1000 fps.
beforeAll(() => {
  global.requestAnimationFrame = callback =>
    setTimeout(() => callback(performance.now()), FRAME_INTERVAL);
  global.cancelAnimationFrame = clearTimeout;
});

export async function advanceTime(duration) {
  for (let elapsed = 0; elapsed < duration; elapsed += CLOCK_STEP) {
    await act(async () => {
      jest.advanceTimersByTime(Math.min(CLOCK_STEP, duration - elapsed));
    });
  }
}

/** Resolves to the result of getValue after each frame of `duration` ms. */
export async function sampleFrames(duration, getValue) {
  const values = [];
  while (values.length < duration / FRAME_INTERVAL) {
    await advanceTime(FRAME_INTERVAL);
    values.push(getValue());
  }
  return values;
}

export async function setAppState(appState) {
  await act(async () => DeviceEventEmitter.emit(APP_STATE_EVENT, appState));
}

/** Sends Android's back event pressCount times, with no render between them. */
export async function pressSystemBack({ pressCount = 1 } = {}) {
  await act(async () => {
    for (let index = 0; index < pressCount; index += 1) {
      DeviceEventEmitter.emit('hardwareBackPress');
    }
  });
}
