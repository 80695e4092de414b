/** Runs the real App on fake adapters. */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { createServices } from '../../src/services/createServices';
import { createFakeAudio } from '../fakes/fakeAudioPlayer';
import { advanceTime, PHONE_SIZE } from './system';
import { createDeviceWithData } from './userData';

/** How long a new screen, or a control that was just tapped, ignores taps. */
export const TAP_THROTTLE_DURATION = 300;

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

async function setScreenSize(layout) {
  await act(async () => {
    fireEvent(screen.getByTestId('viewport'), 'layout', {
      nativeEvent: { layout },
    });
  });
}

/**
 * Launches on a portrait phone and waits until Home accepts taps. `adapters`
 * replaces arguments of createServices. The default getRandomNumber always
 * selects the first candidate.
 */
export async function launchAppOnDevice(device, adapters = {}) {
  const audio = createFakeAudio();
  jest.clearAllTimers();
  const services = createServices({
    ...device,
    createAudioPlayer: audio.createAudioPlayer,
    captureThumbnail: async () => 'iVBORw0KGgo=',
    hideSplash: () => {},
    getRandomNumber: () => 0,
    ...adapters,
  });
  render(<App services={services} />);
  await setScreenSize(PHONE_SIZE);
  await advanceTime(TAP_THROTTLE_DURATION);
  return { audio, device, services };
}

/** Launches on a new device. createDeviceWithData defines `userData`. */
export function launchApp(userData, adapters) {
  return launchAppOnDevice(createDeviceWithData(userData), adapters);
}

/** Discards everything in memory and launches again on the same storage. */
export function relaunchApp(device) {
  screen.unmount();
  return launchAppOnDevice(device);
}

export function rotateToLandscape() {
  return setScreenSize({ width: PHONE_SIZE.height, height: PHONE_SIZE.width });
}
