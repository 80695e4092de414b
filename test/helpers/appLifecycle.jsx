/** Runs the real App on fake adapters. */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { createServices } from '../../src/services/createServices';
import { createFakeAudio } from '../fakes/fakeAudioPlayer';
import { advanceTime } from './system';
import { createDeviceWithData } from './userData';

const PHONE_SIZE = { width: 390, height: 844 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** How long a new screen, or a control that was just tapped, ignores taps. */
export const TAP_THROTTLE_DURATION = 300;

async function reportSafeArea() {
  await act(async () => {
    fireEvent(screen.root, 'insetsChange', {
      nativeEvent: { frame: { x: 0, y: 0, ...PHONE_SIZE }, insets: NO_INSETS },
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
  await reportSafeArea();
  await advanceTime(TAP_THROTTLE_DURATION);
  return { audio, device };
}

/** createDeviceWithData defines `userData`. Resolves to { audio, device }. */
export function launchApp(userData, adapters) {
  return launchAppOnDevice(createDeviceWithData(userData), adapters);
}

/** Discards everything in memory and launches again on the same storage. */
export function relaunchApp(device) {
  screen.unmount();
  return launchAppOnDevice(device);
}

export async function rotateToLandscape() {
  const layout = { width: PHONE_SIZE.height, height: PHONE_SIZE.width };
  await act(async () => {
    fireEvent(screen.getByTestId('viewport'), 'layout', {
      nativeEvent: { layout },
    });
  });
}
