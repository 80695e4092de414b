import { CHEER_CLIPS, EFFECT_CLIPS } from '../../content/clipNames';
import { selectRandomElement } from '../../domain/random';
import { createObservable } from '../observable';
import { createVoiceQueue } from './voiceQueue';

const MUSIC_VOLUME = 0.3;
const DUCKED_MUSIC_VOLUME = 0.1;

/**
 * Owns every AudioPlayer: one for music, one for the voice and one per effect.
 * It follows the `settings` and `foregroundState` observables by itself.
 */
export function createAudioController({
  createAudioPlayer,
  settings,
  foregroundState,
  getRandomNumber,
}) {
  const musicPlayer = createAudioPlayer({ isLooping: true });
  const effectPlayers = new Map(
    Object.values(EFFECT_CLIPS).map(clipName => [
      clipName,
      createAudioPlayer({ preloadedClipName: clipName }),
    ]),
  );
  const speakingState = createObservable(false);
  const isVoiceMuted = () => !settings.getSnapshot().voiceOn;
  const voiceQueue = createVoiceQueue({
    player: createAudioPlayer(),
    isMuted: isVoiceMuted,
    onBusyChange: isBusy =>
      speakingState.setSnapshot(isBusy && !isVoiceMuted()),
  });
  let loadedTrack = null;
  let previousCheerClip = null;

  function updateMusicVolume() {
    const isSpeaking = speakingState.getSnapshot();
    musicPlayer.setVolume(isSpeaking ? DUCKED_MUSIC_VOLUME : MUSIC_VOLUME);
  }

  function updateMusic() {
    const { musicOn, track } = settings.getSnapshot();
    if (!musicOn || !foregroundState.getSnapshot()) {
      musicPlayer.pause();
    } else if (track === loadedTrack) {
      musicPlayer.resume();
    } else {
      loadedTrack = track;
      musicPlayer.play(track).catch(() => {
        loadedTrack = null;
      });
    }
  }

  function updateEffects() {
    for (const player of effectPlayers.values()) {
      if (!settings.getSnapshot().sfxOn) {
        player.stop();
      } else if (foregroundState.getSnapshot()) {
        player.resume();
      } else {
        player.pause();
      }
    }
  }

  function updatePlayers() {
    updateMusic();
    updateEffects();
    voiceQueue.setPaused(!foregroundState.getSnapshot());
  }

  updateMusicVolume();
  speakingState.subscribe(updateMusicVolume);
  settings.subscribe(updatePlayers);
  foregroundState.subscribe(updatePlayers);

  return {
    /** Observable that is true while an audible voice sequence runs. */
    speakingState,
    /** These take the steps that createVoiceQueue describes. */
    playSpeech: voiceQueue.replaceSteps,
    enqueueSpeech: voiceQueue.appendSteps,

    stopSpeech: voiceQueue.cancelSteps,

    /** Starts the music if it is enabled and not playing. */
    updateMusic,

    playEffect(clipName) {
      if (settings.getSnapshot().sfxOn && foregroundState.getSnapshot()) {
        const player = effectPlayers.get(clipName);
        player.play(clipName).catch(player.stop);
      }
    },

    /** Returns a random cheer that differs from the previous one. */
    selectCheerClip() {
      const candidates = CHEER_CLIPS.filter(clip => clip !== previousCheerClip);
      previousCheerClip = selectRandomElement(candidates, getRandomNumber);
      return previousCheerClip;
    },
  };
}
