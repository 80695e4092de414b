/** How long every clip lasts, in ms. A looping player never finishes. */
export const CLIP_DURATION = 500;

/** In place of a clipName: every clip. */
export const ALL_CLIPS = '*';

/**
 * The AudioPlayer of src/adapters/audioPlayer.js, on timers. `getFault(clipName)`
 * returns 'fail', 'stall' or null.
 */
function createFakeAudioPlayer({ isLooping, getFault }) {
  const playedClips = [];
  let playback = null;
  let volume = 1;

  function pause() {
    if (playback?.isPlaying) {
      clearTimeout(playback.timeoutId);
      playback.remainingDuration -= performance.now() - playback.startTime;
      playback.isPlaying = false;
    }
  }

  function resume() {
    if (!playback || playback.isPlaying) {
      return;
    }
    playback.isPlaying = true;
    playback.startTime = performance.now();
    if (!isLooping && getFault(playback.clipName) !== 'stall') {
      playback.timeoutId = setTimeout(stop, playback.remainingDuration);
    }
  }

  function stop() {
    pause();
    playback?.resolve();
    playback = null;
  }

  function play(clipName) {
    stop();
    playedClips.push(clipName);
    if (getFault(clipName) === 'fail') {
      return Promise.reject(new Error(`Clip "${clipName}" failed.`));
    }
    return new Promise(resolve => {
      playback = { clipName, resolve, remainingDuration: CLIP_DURATION };
      resume();
    });
  }

  return {
    play,
    stop,
    pause,
    resume,
    setVolume(nextVolume) {
      volume = nextVolume;
    },

    /** The clipName of every call to `play`, in order, failed calls included. */
    playedClips,
    getVolume: () => volume,
    /** Returns null while the player is idle or paused. */
    getAudibleClip: () => (playback?.isPlaying ? playback.clipName : null),
  };
}

function getChannelName({ isLooping, preloadedClipName }) {
  if (isLooping) {
    return 'music';
  }
  return preloadedClipName ? 'effects' : 'voice';
}

function createChannel() {
  const players = [];
  return {
    players,
    getPlayedClips: () => players.flatMap(player => player.playedClips),
    getAudibleClips: () =>
      players.flatMap(player => player.getAudibleClip() ?? []),
  };
}

/** Provides the `createAudioPlayer` adapter, and groups its players by channel. */
export function createFakeAudio() {
  const channels = {
    music: createChannel(),
    effects: createChannel(),
    voice: createChannel(),
  };
  const faults = new Map();
  const getFault = clipName =>
    faults.get(clipName) ?? faults.get(ALL_CLIPS) ?? null;
  const getPlayers = () =>
    Object.values(channels).flatMap(channel => channel.players);

  return {
    ...channels,
    getPlayers,

    createAudioPlayer(options = {}) {
      const player = createFakeAudioPlayer({ ...options, getFault });
      channels[getChannelName(options)].players.push(player);
      return player;
    },

    /** `fault` is 'fail' (play rejects), 'stall' (play never settles) or null. */
    setFault(clipName, fault) {
      faults.set(clipName, fault);
    },

    getMusicVolume: () => channels.music.players[0].getVolume(),
    getAudibleClips: () =>
      Object.values(channels).flatMap(channel => channel.getAudibleClips()),

    clearPlayedClips() {
      for (const player of getPlayers()) {
        player.playedClips.length = 0;
      }
    },
  };
}
