/**
 * Models expo-audio's AudioPlayer with the least convenient behaviour of each
 * implementation: a finished player stays unpaused at its end, replace keeps
 * playing and resets volume and loop, seekTo is asynchronous, and a failed
 * player is silent until its source is replaced.
 */
export function createFakeNativePlayer(initialSource = null, options = {}) {
  const listeners = {};
  const emitStatus = status =>
    listeners.playbackStatusUpdate({
      didJustFinish: false,
      error: null,
      ...status,
    });

  const player = {
    options,
    source: initialSource,
    currentTime: 0,
    paused: true,
    hasFailed: false,
    loop: false,
    volume: 1,

    addListener(eventName, listener) {
      listeners[eventName] = listener;
    },
    play: jest.fn(() => {
      player.paused = false;
    }),
    pause: jest.fn(() => {
      player.paused = true;
    }),
    replace: jest.fn(source => {
      Object.assign(player, {
        source,
        currentTime: 0,
        hasFailed: false,
        loop: false,
        volume: 1,
      });
    }),
    seekTo: jest.fn(async seconds => {
      await Promise.resolve();
      player.currentTime = seconds;
    }),

    /** Returns the source that a listener would hear, or null. */
    getAudibleSource() {
      const hasEnded = player.currentTime === Infinity;
      const isSilent = player.paused || player.hasFailed || hasEnded;
      return isSilent ? null : player.source;
    },
    simulateProgress(seconds) {
      player.currentTime = seconds;
      emitStatus({});
    },
    simulateFinish() {
      player.simulateProgress(Infinity);
      emitStatus({ didJustFinish: true });
    },
    simulateError(error) {
      player.hasFailed = true;
      emitStatus({ error });
    },
    emitStatus,
  };
  return player;
}
