import { createTestPlayer } from '../helpers/createTestPlayer';
import { flushPromises, getPromiseState } from '../helpers/promises';

test('play starts the named clip', () => {
  const { player, nativePlayer } = createTestPlayer();

  player.play('apple');

  expect(nativePlayer.getAudibleSource()).toBe('apple.m4a');
});

test('play stays pending while the clip progresses', async () => {
  const { player, nativePlayer } = createTestPlayer();
  const playback = player.play('apple');

  nativePlayer.simulateProgress(0.5);

  expect(await getPromiseState(playback)).toBe('pending');
});

test('play resolves when the clip finishes', async () => {
  const { player, nativePlayer } = createTestPlayer();
  const playback = player.play('apple');

  nativePlayer.simulateFinish();

  expect(await getPromiseState(playback)).toBe('resolved');
});

test('play resolves when another play replaces it', async () => {
  const { player } = createTestPlayer();
  const playback = player.play('apple');

  player.play('ball');

  expect(await getPromiseState(playback)).toBe('resolved');
});

test('a finish event queued by the previous clip does not end the next', async () => {
  const { player, nativePlayer } = createTestPlayer();
  player.play('apple');
  const playback = player.play('ball');

  nativePlayer.emitStatus({ didJustFinish: true });

  expect(await getPromiseState(playback)).toBe('pending');
});

test('the native player is paused when its source is replaced', () => {
  const { player, nativePlayer } = createTestPlayer();
  player.play('apple');
  nativePlayer.replace.mockImplementationOnce(() => nativePlayer.paused);

  player.play('ball');

  expect(nativePlayer.replace).toHaveLastReturnedWith(true);
});

test('a finished clip can be played again', async () => {
  const { player, nativePlayer } = createTestPlayer();
  player.play('apple');
  nativePlayer.simulateFinish();

  player.play('apple');
  await flushPromises();

  expect(nativePlayer.getAudibleSource()).toBe('apple.m4a');
});

test('a preloaded clip plays without being loaded again', async () => {
  const { player, nativePlayer } = createTestPlayer({
    preloadedClipName: 'apple',
  });

  player.play('apple');
  await flushPromises();

  expect(nativePlayer.getAudibleSource()).toBe('apple.m4a');
  expect(nativePlayer.replace).not.toHaveBeenCalled();
});

test.each([
  ['its preloaded clip', 'apple'],
  ['a later clip', 'ball'],
])('a looping player loops %s', (description, clipName) => {
  const { player, nativePlayer } = createTestPlayer({
    preloadedClipName: 'apple',
    isLooping: true,
  });

  player.play(clipName);

  expect(nativePlayer.loop).toBe(true);
});

test('the native player keeps the iOS audio session active', () => {
  const { nativePlayer } = createTestPlayer();

  expect(nativePlayer.options).toEqual({ keepAudioSessionActive: true });
});

describe('failures', () => {
  test('play rejects an unknown clip name', async () => {
    const { player } = createTestPlayer();

    await expect(player.play('cat')).rejects.toThrow('Unknown clipName "cat"');
  });

  test('an unknown clip name still ends the previous clip', async () => {
    const { player, nativePlayer } = createTestPlayer();
    player.play('apple');

    await Promise.allSettled([player.play('cat')]);

    expect(nativePlayer.getAudibleSource()).toBeNull();
  });

  test('play rejects when the native player reports an error', async () => {
    const { player, nativePlayer } = createTestPlayer();
    const playback = player.play('apple');

    nativePlayer.simulateError('Source error');

    await expect(playback).rejects.toThrow('Clip "apple" failed: Source error');
  });

  test.each(['pause', 'replace', 'play'])(
    'play rejects when the native %s throws',
    async methodName => {
      const { player, nativePlayer } = createTestPlayer();
      nativePlayer[methodName].mockImplementation(() => {
        throw new Error('Native failure');
      });

      await expect(player.play('apple')).rejects.toThrow('Native failure');
    },
  );

  test('play rejects when the rewind fails', async () => {
    const { player, nativePlayer } = createTestPlayer({
      preloadedClipName: 'apple',
    });
    nativePlayer.seekTo.mockRejectedValue(new Error('Seek failure'));

    await expect(player.play('apple')).rejects.toThrow('Seek failure');
  });

  test('a clip whose preload failed is loaded again', async () => {
    const { player, nativePlayer } = createTestPlayer({
      preloadedClipName: 'apple',
    });
    nativePlayer.simulateError('Decoder error');

    player.play('apple');
    await flushPromises();

    expect(nativePlayer.getAudibleSource()).toBe('apple.m4a');
  });
});
