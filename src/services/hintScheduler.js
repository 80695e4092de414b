import { HINT_DURATION } from '../constants/motion';

const IDLE_TIMEOUT = 7000;
const MAX_CONSECUTIVE_HINT_COUNT = 2;

/** Times the idle hint, and calls onVisibilityChange(isVisible) on each change. */
export function createHintScheduler(onVisibilityChange) {
  let timeoutId;
  let hintCount = 0;
  let isVisible = false;

  function setVisibility(shouldShow) {
    if (shouldShow !== isVisible) {
      isVisible = shouldShow;
      onVisibilityChange(isVisible);
    }
  }

  function cancelHint() {
    clearTimeout(timeoutId);
    setVisibility(false);
  }

  function scheduleHint() {
    cancelHint();
    if (hintCount < MAX_CONSECUTIVE_HINT_COUNT) {
      timeoutId = setTimeout(showHint, IDLE_TIMEOUT);
    }
  }

  function showHint() {
    clearTimeout(timeoutId);
    hintCount += 1;
    setVisibility(true);
    timeoutId = setTimeout(scheduleHint, HINT_DURATION);
  }

  function restartCountdown() {
    hintCount = 0;
    scheduleHint();
  }

  return { showHint, cancelHint, restartCountdown };
}
