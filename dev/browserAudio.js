const EXPECTED_ERROR_NAMES = ['NotAllowedError', 'AbortError'];

/**
 * A browser rejects play() before the first touch and when pause() interrupts
 * it, and expo-audio leaves both unhandled. The app restarts its music on a tap.
 */
export function ignoreInterruptedPlayback() {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    return play.call(this).catch(error => {
      if (!EXPECTED_ERROR_NAMES.includes(error.name)) {
        throw error;
      }
    });
  };
}
