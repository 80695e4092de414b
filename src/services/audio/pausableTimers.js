/** A group of timers that can be suspended while the app is in the background. */
export function createPausableTimers() {
  const timers = new Set();
  let isPaused = false;

  function startTimer(timer) {
    timer.startTime = performance.now();
    timer.timeoutId = setTimeout(() => {
      timers.delete(timer);
      timer.resolve();
    }, timer.remainingDuration);
  }

  function suspendTimer(timer) {
    clearTimeout(timer.timeoutId);
    timer.remainingDuration -= performance.now() - timer.startTime;
  }

  return {
    isPaused: () => isPaused,

    /** Resolves after `duration` ms of unpaused time. */
    waitFor(duration) {
      return new Promise(resolve => {
        const timer = { resolve, remainingDuration: duration };
        timers.add(timer);
        if (!isPaused) {
          startTimer(timer);
        }
      });
    },

    setPaused(shouldPause) {
      if (shouldPause !== isPaused) {
        isPaused = shouldPause;
        timers.forEach(isPaused ? suspendTimer : startTimer);
      }
    },

    /** Discards every pending timer. Their promises never settle. */
    clearTimers() {
      timers.forEach(timer => clearTimeout(timer.timeoutId));
      timers.clear();
    },
  };
}
