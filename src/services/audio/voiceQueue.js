import { createPausableTimers } from './pausableTimers';

// A native player can stall without an event, for example after a phone call.
const CLIP_TIMEOUT = 5000;

const normalizeStep = step =>
  typeof step === 'string' ? { clipName: step } : step;

/**
 * Plays steps in order on one AudioPlayer. A step is a clip name or
 * { clipName, minDuration, onStart, onEnd }. A muted or failing step still
 * lasts minDuration and calls both callbacks; a cancelled step skips onEnd.
 */
export function createVoiceQueue({ player, isMuted, onBusyChange }) {
  const timers = createPausableTimers();
  // Cancelling replaces this array, which ends the loop that was reading it.
  let activeSteps = [];

  async function playClip(clipName) {
    if (!isMuted()) {
      const playback = Promise.allSettled([player.play(clipName)]);
      await Promise.race([playback, timers.waitFor(CLIP_TIMEOUT)]);
    }
  }

  function stopClip() {
    timers.clearTimers();
    player.stop();
  }

  async function playSteps(steps) {
    onBusyChange(true);
    while (steps === activeSteps && steps.length > 0) {
      const { clipName, minDuration = 0, onStart, onEnd } = steps[0];
      if (timers.isPaused()) {
        // Resolves when the pause ends.
        await timers.waitFor(0);
      }
      onStart?.();
      await Promise.all([playClip(clipName), timers.waitFor(minDuration)]);
      if (steps === activeSteps) {
        stopClip();
        // onEnd precedes shift so that steps it enqueues join this loop.
        onEnd?.();
        steps.shift();
      }
    }
    if (steps === activeSteps) {
      onBusyChange(false);
    }
  }

  function replaceSteps(steps) {
    stopClip();
    activeSteps = steps.map(normalizeStep);
    playSteps(activeSteps);
  }

  return {
    replaceSteps,

    appendSteps(steps) {
      if (activeSteps.length === 0) {
        replaceSteps(steps);
      } else {
        activeSteps.push(...steps.map(normalizeStep));
      }
    },

    cancelSteps() {
      stopClip();
      activeSteps = [];
      onBusyChange(false);
    },

    setPaused(isPaused) {
      timers.setPaused(isPaused);
      if (isPaused) {
        player.pause();
      } else if (activeSteps.length > 0) {
        player.resume();
      } else {
        // The OS resumes a player on foreground even if it was stopped since.
        player.stop();
      }
    },
  };
}
