import { createAudioPlayer } from 'expo-audio';
import { createExpoAudioPlayer } from '../../../src/adapters/audioPlayer';
import { createFakeNativePlayer } from './fakeNativePlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));
jest.mock('../../../src/content/audioFiles', () => ({
  AUDIO_FILES: { apple: 'apple.m4a', ball: 'ball.m4a' },
}));

/** Returns the real adapter and the fake native player that it wraps. */
export function createTestPlayer(options) {
  createAudioPlayer.mockImplementation(createFakeNativePlayer);
  const player = createExpoAudioPlayer(options);
  return { player, nativePlayer: createAudioPlayer.mock.results.at(-1).value };
}
