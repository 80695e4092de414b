// One frame delivers an event to React, and the next follows its effects.
const RENDER_FRAME_COUNT = 2;
// pauseAt rejects a time that the page's clock has already passed.
const CLOCK_PAUSE_OFFSET = 60_000;

/** Runs in the page. It uses no timer, so it also resolves on a paused clock. */
async function waitForFrames(frameCount) {
  for (let index = 0; index < frameCount; index++) {
    await document.documentElement.animate(null, 1).finished;
    // The app learns of new safe-area insets through a CSS transition.
    await Promise.allSettled(
      document.getAnimations().map(animation => animation.finished),
    );
    await window.scheduler.postTask(() => {});
  }
}

/** Runs in the page, where AppState follows document.visibilityState. */
function setVisibilityState(visibilityState) {
  Object.defineProperty(document, 'visibilityState', {
    value: visibilityState,
    configurable: true,
  });
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Controls the screen size, the foreground state and the clock of `page`. */
export function createDevice(page, session) {
  const waitForRender = () => page.evaluate(waitForFrames, RENDER_FRAME_COUNT);

  /** Uses a page timer, so every shorter timer of the app fires first. */
  async function waitForDuration(duration) {
    await page.evaluate(async delay => {
      await new Promise(requestAnimationFrame);
      await new Promise(resolve => setTimeout(resolve, delay));
    }, duration);
  }

  async function setScreen({ width, height, insets = {} }) {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    // onLayout first reports the size, and only then does the app render for it.
    await waitForRender();
    await waitForRender();
  }

  async function rotateScreen() {
    const { width, height } = page.viewportSize();
    await setScreen({ width: height, height: width });
  }

  async function enterBackground() {
    await page.evaluate(setVisibilityState, 'hidden');
    await waitForRender();
  }

  async function enterForeground() {
    await page.evaluate(setVisibilityState, 'visible');
    await waitForRender();
  }

  /** Requires page.clock.install() before the app is launched. */
  async function pauseClock() {
    const pageTime = await page.evaluate(() => Date.now());
    await page.clock.pauseAt(pageTime + CLOCK_PAUSE_OFFSET);
  }

  /** Fires the timers and animation frames of the next `duration` ms. */
  async function advanceClock(duration) {
    await page.clock.runFor(duration);
    await waitForRender();
  }

  /** On a paused clock, fires the zero-delay timer through which onLayout reports. */
  const flushLayout = () => advanceClock(1);

  return {
    waitForRender,
    waitForDuration,
    setScreen,
    rotateScreen,
    enterBackground,
    enterForeground,
    pauseClock,
    advanceClock,
    flushLayout,
  };
}
