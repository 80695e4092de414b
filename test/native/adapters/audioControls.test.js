import { createTestPlayer } from '../helpers/createTestPlayer';
import { flushPromises, getPromiseState } from '../helpers/promises';

let player;
let nativePlayer;

beforeEach(() => {
  ({ player, nativePlayer } = createTestPlayer({ preloadedClipName: 'apple' }));
});

describe('while a clip plays', () => {
  let playback;

  beforeEach(() => {
    playback = player.play('ball');
    nativePlayer.simulateProgress(0.5);
  });

  test.each(['stop', 'pause'])('%s silences it', methodName => {
    player[methodName]();

    expect(nativePlayer.getAudibleSource()).toBeNull();
  });

  test('stop resolves play', async () => {
    player.stop();

    expect(await getPromiseState(playback)).toBe('resolved');
  });

  test('pause and resume leave play pending', async () => {
    player.pause();
    player.resume();

    expect(await getPromiseState(playback)).toBe('pending');
  });

  test('resume continues from the paused position', async () => {
    player.pause();

    player.resume();
    await flushPromises();

    expect(nativePlayer).toMatchObject({ paused: false, currentTime: 0.5 });
  });

  test('resume continues after the system paused it', () => {
    nativePlayer.pause();

    player.resume();

    expect(nativePlayer.getAudibleSource()).toBe('ball.m4a');
  });

  test('resume does nothing after stop', () => {
    player.stop();

    player.resume();

    expect(nativePlayer.getAudibleSource()).toBeNull();
  });

  test('resume does nothing after it finishes', () => {
    nativePlayer.simulateFinish();
    nativePlayer.play.mockClear();

    player.resume();

    expect(nativePlayer.play).not.toHaveBeenCalled();
  });

  test('a second stop undoes the native resume on entering the foreground', () => {
    player.stop();
    nativePlayer.play();

    player.stop();

    expect(nativePlayer.getAudibleSource()).toBeNull();
  });

  test('setVolume applies at once', () => {
    player.setVolume(0.3);

    expect(nativePlayer.volume).toBe(0.3);
  });

  test('setVolume also applies to the next clip', () => {
    player.setVolume(0.3);

    player.play('apple');

    expect(nativePlayer.volume).toBe(0.3);
  });

  test.each([
    ['stop', 'pause'],
    ['pause', 'pause'],
    ['resume', 'play'],
  ])('%s does not throw when the native %s does', (methodName, nativeName) => {
    nativePlayer[nativeName].mockImplementation(() => {
      throw new Error('Native failure');
    });

    expect(player[methodName]).not.toThrow();
  });

  test('setVolume does not throw when the native setter does', () => {
    Object.defineProperty(nativePlayer, 'volume', {
      set() {
        throw new Error('Native failure');
      },
    });

    expect(() => player.setVolume(0.3)).not.toThrow();
  });
});

describe('while play awaits the rewind', () => {
  test.each(['stop', 'pause'])('%s keeps the clip silent', async methodName => {
    player.play('apple');

    player[methodName]();
    await flushPromises();

    expect(nativePlayer.getAudibleSource()).toBeNull();
  });

  test('resume does not start the clip from its old position', () => {
    player.play('apple');

    player.resume();

    expect(nativePlayer.getAudibleSource()).toBeNull();
  });

  test('pause then resume starts the clip after the rewind', async () => {
    player.play('apple');

    player.pause();
    player.resume();
    await flushPromises();

    expect(nativePlayer.getAudibleSource()).toBe('apple.m4a');
  });

  test('only a newer play starts the native player', async () => {
    player.play('apple');

    player.play('ball');
    await flushPromises();

    expect(nativePlayer.getAudibleSource()).toBe('ball.m4a');
    expect(nativePlayer.play).toHaveBeenCalledTimes(1);
  });

  test('a failed rewind does not reject a newer play', async () => {
    nativePlayer.seekTo.mockRejectedValue(new Error('Seek failure'));
    player.play('apple');

    const playback = player.play('ball');

    expect(await getPromiseState(playback)).toBe('pending');
  });
});
