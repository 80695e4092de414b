import {
  CHEER_CLIPS,
  EFFECT_CLIPS,
  MUSIC_TRACKS,
} from '../../src/content/clipNames';
import { createAudioController } from '../../src/services/audio/audioController';
import { createObservable } from '../../src/services/observable';
import { CLIP_DURATION, createFakeAudio } from '../fakes/fakeAudioPlayer';

const CLIP_TIMEOUT = 5000;

let audio;
let foregroundState;
let settings;
let controller;

jest.useFakeTimers();

beforeEach(() => {
  jest.clearAllTimers();
  audio = createFakeAudio();
  foregroundState = createObservable(true);
  settings = createObservable({
    musicOn: true,
    sfxOn: true,
    voiceOn: true,
    track: 'musicbox',
  });
  controller = createAudioController({
    createAudioPlayer: audio.createAudioPlayer,
    settings,
    foregroundState,
    getRandomNumber: () => 0,
  });
  controller.updateMusic();
});

function updateSettings(changes) {
  settings.setSnapshot({ ...settings.getSnapshot(), ...changes });
}

function playEffectAndSpeech() {
  controller.playEffect('celebration');
  controller.playSpeech(['name_a']);
}

describe('the music volume', () => {
  test('is 30% without speech', () => {
    expect(audio.getMusicVolume()).toBe(0.3);
  });

  test('ducks to 10% once for a whole sequence', async () => {
    const setVolume = jest.spyOn(audio.music.players[0], 'setVolume');

    controller.playSpeech(['name_a', 'sound_a', 'word_apple']);
    await jest.advanceTimersByTimeAsync(3 * CLIP_DURATION);

    expect(setVolume.mock.calls).toEqual([[0.1], [0.3]]);
  });

  test.each([
    ['fail', 0],
    ['stall', CLIP_TIMEOUT],
  ])('returns to 30%% after a clip with the fault %s', async (fault, delay) => {
    audio.setFault('name_a', fault);

    controller.playSpeech(['name_a']);
    await jest.advanceTimersByTimeAsync(delay);

    expect(audio.getMusicVolume()).toBe(0.3);
  });

  test('returns to 30% when speech is stopped', () => {
    controller.playSpeech(['name_a']);

    controller.stopSpeech();

    expect(audio.getMusicVolume()).toBe(0.3);
  });

  test('is not raised by a cancelled sequence under its successor', async () => {
    controller.playSpeech(['name_a']);
    await jest.advanceTimersByTimeAsync(CLIP_DURATION / 2);

    controller.playSpeech(['name_b']);
    await jest.advanceTimersByTimeAsync(CLIP_DURATION - 1);

    expect(audio.getMusicVolume()).toBe(0.1);
  });

  test('does not duck while the voice is off', () => {
    updateSettings({ voiceOn: false });

    controller.playSpeech(['name_a']);

    expect(audio.getMusicVolume()).toBe(0.3);
  });
});

describe('the settings', () => {
  test.each([
    ['musicOn', ['celebration', 'name_a']],
    ['sfxOn', ['musicbox', 'name_a']],
    ['voiceOn', ['musicbox', 'celebration']],
  ])('%s false silences only its own channel', (field, expectedClips) => {
    updateSettings({ [field]: false });

    playEffectAndSpeech();

    expect(audio.getAudibleClips()).toEqual(expectedClips);
  });

  test('sfxOn false stops an effect that is playing', () => {
    controller.playEffect('celebration');

    updateSettings({ sfxOn: false });

    expect(audio.effects.getAudibleClips()).toEqual([]);
  });

  test('a track chosen with the music off plays once it is on', () => {
    updateSettings({ musicOn: false, track: 'kalimba' });
    expect(audio.getAudibleClips()).toEqual([]);

    updateSettings({ musicOn: true });

    expect(audio.getAudibleClips()).toEqual(['kalimba']);
  });

  test('a track that failed is tried again by the next update', async () => {
    audio.setFault('kalimba', 'fail');
    updateSettings({ track: 'kalimba' });
    await jest.advanceTimersByTimeAsync(0);

    audio.setFault('kalimba', null);
    controller.updateMusic();

    expect(audio.getAudibleClips()).toEqual(['kalimba']);
  });
});

describe('in the background', () => {
  beforeEach(() => {
    playEffectAndSpeech();
    foregroundState.setSnapshot(false);
    audio.clearPlayedClips();
  });

  test('every channel is paused', () => {
    expect(audio.getAudibleClips()).toEqual([]);
  });

  test('nothing new starts', async () => {
    playEffectAndSpeech();
    controller.updateMusic();
    await jest.advanceTimersByTimeAsync(0);

    expect(audio.getAudibleClips()).toEqual([]);
  });

  test('a return resumes every channel', () => {
    foregroundState.setSnapshot(true);

    expect(audio.getAudibleClips()).toEqual([
      'musicbox',
      'celebration',
      'name_a',
    ]);
  });

  test('a return does not restart the track', () => {
    foregroundState.setSnapshot(true);

    expect(audio.music.getPlayedClips()).toEqual([]);
  });

  test('a return leaves music that is off paused', () => {
    updateSettings({ musicOn: false });

    foregroundState.setSnapshot(true);

    expect(audio.music.getAudibleClips()).toEqual([]);
  });

  test('a return stops a stopped clip again, in case the OS resumed it', () => {
    controller.stopSpeech();
    const stop = jest.spyOn(audio.voice.players[0], 'stop');

    foregroundState.setSnapshot(true);

    expect(stop).toHaveBeenCalledTimes(1);
    expect(audio.voice.getAudibleClips()).toEqual([]);
  });
});

test('a cheer never repeats back to back, even with a constant random number', () => {
  const cheers = Array.from({ length: 3 }, controller.selectCheerClip);

  expect(cheers).toEqual([
    'cheer_well_done',
    'cheer_hooray',
    'cheer_well_done',
  ]);
});

test('playing every kind of clip creates no further player', async () => {
  const playerCount = audio.getPlayers().length;

  MUSIC_TRACKS.forEach(track => updateSettings({ track }));
  Object.values(EFFECT_CLIPS).forEach(controller.playEffect);
  controller.playSpeech(CHEER_CLIPS);
  await jest.runAllTimersAsync();

  expect(audio.getPlayers()).toHaveLength(playerCount);
});
