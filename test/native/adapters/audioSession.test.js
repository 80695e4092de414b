import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { configureAudioSession } from '../../../src/adapters/audioPlayer';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('../../../src/content/audioFiles', () => ({ AUDIO_FILES: {} }));

beforeEach(() => {
  setAudioModeAsync.mockReset();
});

test('iOS plays with the silent switch on', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await configureAudioSession();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
});

test('Android keeps its default audio mode', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await configureAudioSession();

  expect(setAudioModeAsync).not.toHaveBeenCalled();
});

test('configureAudioSession resolves when iOS rejects the mode', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  setAudioModeAsync.mockRejectedValue(new Error('Session failure'));

  await expect(configureAudioSession()).resolves.toBeUndefined();
});
