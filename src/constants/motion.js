/** Durations are in ms. */
export const CELEBRATION_DURATION = 2400;
export const STAR_FLIGHT_DURATION = 1200;
export const HINT_DURATION = 4000;
/** How long the instruction for a hold stays readable after a release. */
export const HOLD_TEXT_FADE_DURATION = 1600;

export const SPRING = {
  damping: 13,
  stiffness: 220,
  mass: 0.8,
  // Ends within 0.5% of the distance. The default adds 0.5 s of invisible frames.
  energyThreshold: 0.005 ** 2,
};

/** The repetition count with which withRepeat never ends. */
export const INFINITE_REPETITIONS = -1;

/** The scale of a pressed control that spans the screen. */
export const WIDE_PRESSED_SCALE = 0.98;
