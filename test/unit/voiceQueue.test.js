import { createVoiceQueue } from '../../src/services/audio/voiceQueue';
import { CLIP_DURATION, createFakeAudio } from '../fakes/fakeAudioPlayer';

let audio;
let isMuted;
let queue;

jest.useFakeTimers();

beforeEach(() => {
  jest.clearAllTimers();
  audio = createFakeAudio();
  isMuted = false;
  queue = createVoiceQueue({
    player: audio.createAudioPlayer(),
    isMuted: () => isMuted,
    onBusyChange: () => {},
  });
});

/** Plays `step` and resolves to the time in ms until its onEnd. */
async function measureStepDuration(step) {
  const startTime = performance.now();
  let endTime;
  const onEnd = () => {
    endTime = performance.now();
  };
  queue.replaceSteps([{ ...step, onEnd }]);
  await jest.runAllTimersAsync();
  return endTime - startTime;
}

test('a clip starts when the previous clip finishes', async () => {
  queue.replaceSteps(['name_a', 'sound_a']);

  await jest.advanceTimersByTimeAsync(CLIP_DURATION - 1);
  expect(audio.getAudibleClips()).toEqual(['name_a']);

  await jest.advanceTimersByTimeAsync(1);
  expect(audio.getAudibleClips()).toEqual(['sound_a']);
});

test('appendSteps plays after the pending steps', async () => {
  queue.replaceSteps(['number_1', 'number_2']);

  queue.appendSteps(['number_3']);
  await jest.runAllTimersAsync();

  expect(audio.voice.getPlayedClips()).toEqual([
    'number_1',
    'number_2',
    'number_3',
  ]);
});

test('appendSteps starts at once on an idle queue', () => {
  queue.appendSteps(['number_1']);

  expect(audio.getAudibleClips()).toEqual(['number_1']);
});

test('a step appended by onEnd is played', async () => {
  const onEnd = () => queue.appendSteps(['cheer_hooray']);

  queue.replaceSteps([{ clipName: 'name_a', onEnd }]);
  await jest.runAllTimersAsync();

  expect(audio.voice.getPlayedClips()).toEqual(['name_a', 'cheer_hooray']);
});

test('replaceSteps discards the pending steps', async () => {
  queue.replaceSteps(['name_a', 'sound_a']);
  await jest.advanceTimersByTimeAsync(1);

  queue.replaceSteps(['name_b']);
  await jest.runAllTimersAsync();

  expect(audio.voice.getPlayedClips()).toEqual(['name_a', 'name_b']);
});

test('a cancelled step does not call onEnd', async () => {
  const onEnd = jest.fn();
  queue.replaceSteps([{ clipName: 'name_a', onEnd }]);
  await jest.advanceTimersByTimeAsync(1);

  queue.cancelSteps();
  await jest.runAllTimersAsync();

  expect(onEnd).not.toHaveBeenCalled();
});

test('a clip that fails is skipped', async () => {
  audio.setFault('name_a', 'fail');

  queue.replaceSteps(['name_a', 'sound_a']);
  await jest.advanceTimersByTimeAsync(0);

  expect(audio.getAudibleClips()).toEqual(['sound_a']);
});

test('a clip that never finishes is skipped after 5 seconds', async () => {
  audio.setFault('name_a', 'stall');

  expect(await measureStepDuration({ clipName: 'name_a' })).toBe(5000);
});

describe('a step with minDuration', () => {
  const STEP = { clipName: 'name_a', minDuration: 1200 };

  test('outlasts a shorter clip', async () => {
    expect(await measureStepDuration(STEP)).toBe(1200);
  });

  test('does not cut a longer clip', async () => {
    expect(await measureStepDuration({ ...STEP, minDuration: 1 })).toBe(
      CLIP_DURATION,
    );
  });

  test('lasts as long when muted', async () => {
    isMuted = true;

    expect(await measureStepDuration(STEP)).toBe(1200);
  });

  test('lasts as long when its clip fails', async () => {
    audio.setFault('name_a', 'fail');

    expect(await measureStepDuration(STEP)).toBe(1200);
  });

  test('is extended by a pause, even one longer than the clip timeout', async () => {
    setTimeout(() => queue.setPaused(true), 100);
    setTimeout(() => queue.setPaused(false), 60_100);

    expect(await measureStepDuration(STEP)).toBe(61_200);
  });
});

test('a step added during a pause starts when the pause ends', async () => {
  queue.setPaused(true);
  queue.replaceSteps(['name_a']);
  await jest.runAllTimersAsync();
  expect(audio.voice.getPlayedClips()).toEqual([]);

  queue.setPaused(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(audio.getAudibleClips()).toEqual(['name_a']);
});
