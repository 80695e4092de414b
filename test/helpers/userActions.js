/** What a user does on any screen. A label finds only a visible control. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { TAP_THROTTLE_DURATION } from './appLifecycle';
import { liftFingers, pressControl } from './fingers';
import { getLabels } from './screenQueries';
import { advanceTime, PICKER_GRID } from './system';

const HOLD_DURATION = 3000;
const MAX_PICKER_ROW_COUNT = 24;

/** Taps and lets no time pass, so the next tap can be throttled. */
export async function tapWithoutWaiting(label) {
  await liftFingers(await pressControl(label));
}

/** Taps, then waits 300 ms, until taps are accepted again. */
export async function tapControl(label) {
  await tapWithoutWaiting(label);
  await advanceTime(TAP_THROTTLE_DURATION);
}

/** Holds for `duration` ms and releases, then waits as tapControl does. */
export async function holdControl(label, duration = HOLD_DURATION) {
  const finger = await pressControl(label);
  await advanceTime(duration);
  await liftFingers(finger);
  await advanceTime(TAP_THROTTLE_DURATION);
}

export async function activateWithScreenReader(label) {
  const eventName =
    Platform.OS === 'ios' ? 'accessibilityTap' : 'accessibilityAction';
  await act(async () => {
    fireEvent(screen.getByLabelText(label), eventName, {
      nativeEvent: { actionName: 'activate' },
    });
  });
}

export async function scrollPicker(offset) {
  await act(async () => {
    fireEvent.scroll(screen.getByTestId('picker-grid'), {
      nativeEvent: { contentOffset: { x: 0, y: offset } },
    });
  });
}

/** Scrolls the Picker down to a tile. Resolves to every label seen on the way. */
export async function scrollToTile(label) {
  const getTileLabels = () => getLabels(screen.getByTestId('picker-grid'));
  const seenLabels = new Set(getTileLabels());
  for (let row = 1; !seenLabels.has(label); row += 1) {
    if (row > MAX_PICKER_ROW_COUNT) {
      throw new Error(`The Picker has no tile with the label "${label}".`);
    }
    await scrollPicker(row * PICKER_GRID.cellSize);
    getTileLabels().forEach(tileLabel => seenLabels.add(tileLabel));
  }
  return [...seenLabels];
}

/** From Home, opens an activity and then a tile of its Picker. */
export async function openItem(activityLabel, tileLabel) {
  await tapControl(activityLabel);
  await scrollToTile(tileLabel);
  await tapControl(tileLabel);
}

export function openSettings() {
  return holdControl('For grown-ups');
}
