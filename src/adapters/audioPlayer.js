import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { AUDIO_FILES } from '../content/audioFiles';

/**
 * Plays one clip at a time. No method throws.
 *
 * @typedef {object} AudioPlayer
 * @property {(clipName: string) => Promise<void>} play Starts the clip from its
 *   beginning. Resolves when it finishes, is stopped or is replaced; rejects if
 *   clipName is unknown or playback fails.
 * @property {() => void} stop Ends the current clip. Also pauses an idle native
 *   player, which the system may have resumed on entering the foreground.
 * @property {() => void} pause Leaves the Promise from play pending.
 * @property {() => void} resume Continues the current clip, if there is one,
 *   whether pause or the system paused it.
 * @property {(volume: number) => void} setVolume From 0 to 1; outlasts the clip.
 */

/**
 * Makes iOS play with the silent switch on. Never rejects. Android's defaults
 * suffice, and the call would need MODIFY_AUDIO_SETTINGS there.
 */
export async function configureAudioSession() {
  if (Platform.OS !== 'ios') {
    return;
  }
  try {
    await setAudioModeAsync({
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    });
  } catch {
    // The default session still plays while the silent switch is off.
  }
}

function ignoreNativeError(nativeCall) {
  try {
    nativeCall();
  } catch {
    // For example, iOS throws during a phone call. A later call can succeed.
  }
}

/**
 * Wraps one native player, which lives as long as the app.
 *
 * @returns {AudioPlayer}
 */
export function createExpoAudioPlayer({
  preloadedClipName = null,
  isLooping = false,
} = {}) {
  // Otherwise iOS deactivates the session while the next clip is loading.
  const nativePlayer = createAudioPlayer(AUDIO_FILES[preloadedClipName], {
    keepAudioSessionActive: true,
  });
  let loadedClipName = preloadedClipName;
  let currentPlayback = null;
  let currentVolume = 1;

  function resolvePlayback() {
    currentPlayback?.resolve();
    currentPlayback = null;
  }

  function rejectPlayback(error) {
    // A failed native player recovers only when its source is replaced.
    loadedClipName = null;
    currentPlayback?.reject(error);
    currentPlayback = null;
  }

  // didJustFinish names no clip. Every clip reports another status before it
  // finishes, so an earlier didJustFinish was queued by the previous clip.
  function handleStatus(status) {
    if (status.error) {
      rejectPlayback(
        new Error(`Clip "${loadedClipName}" failed: ${status.error}`),
      );
    } else if (currentPlayback && !status.didJustFinish) {
      currentPlayback.hasReportedStatus = true;
    } else if (currentPlayback?.hasReportedStatus) {
      resolvePlayback();
    }
  }

  async function startPlayback(playback, clipName) {
    // replace and seekTo would restart an unpaused player by themselves.
    nativePlayer.pause();
    if (clipName === loadedClipName) {
      await nativePlayer.seekTo(0);
    } else {
      nativePlayer.replace(AUDIO_FILES[clipName]);
      loadedClipName = clipName;
      // expo-audio does not guarantee that these outlast replace.
      nativePlayer.loop = isLooping;
      nativePlayer.volume = currentVolume;
    }
    playback.isReady = true;
    if (playback === currentPlayback && !playback.isPaused) {
      nativePlayer.play();
    }
  }

  function play(clipName) {
    if (!Object.hasOwn(AUDIO_FILES, clipName)) {
      stop();
      return Promise.reject(new Error(`Unknown clipName "${clipName}"`));
    }
    resolvePlayback();
    return new Promise((resolve, reject) => {
      const playback = {
        resolve,
        reject,
        isReady: false,
        isPaused: false,
        hasReportedStatus: false,
      };
      currentPlayback = playback;
      startPlayback(playback, clipName).catch(error => {
        if (playback === currentPlayback) {
          rejectPlayback(error);
        }
      });
    });
  }

  function stop() {
    resolvePlayback();
    ignoreNativeError(() => nativePlayer.pause());
  }

  function pause() {
    if (currentPlayback) {
      currentPlayback.isPaused = true;
    }
    ignoreNativeError(() => nativePlayer.pause());
  }

  function resume() {
    if (!currentPlayback) {
      return;
    }
    currentPlayback.isPaused = false;
    if (currentPlayback.isReady) {
      ignoreNativeError(() => nativePlayer.play());
    }
  }

  function setVolume(volume) {
    currentVolume = volume;
    ignoreNativeError(() => {
      nativePlayer.volume = volume;
    });
  }

  nativePlayer.loop = isLooping;
  nativePlayer.addListener('playbackStatusUpdate', handleStatus);
  return { play, stop, pause, resume, setVolume };
}
