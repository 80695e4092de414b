import { CELEBRATION_DURATION } from '../../src/constants/motion';

const MID_HOLD_DURATION = 1500;
const MID_CELEBRATION_DELAY = 450;
const MID_DEMO_DELAY = 400;
const MID_PULSE_DELAY = 1800;
// Each outlasts the animation or timer that it names.
const GARDEN_GROWTH_DELAY = 1400;
const CHOICE_RETURN_DELAY = 900;
const HOLD_REMAINDER_DELAY = 2000;
const SAVE_CELEBRATION_DELAY = 3000;
// In box heights.
const FIRST_STRIPE_Y = 0.08;
const STRIPE_SPACING = 0.115;

async function paintStripes(app) {
  const crayons = ['Red', 'Orange', 'Yellow', 'Green', 'Blue', 'Purple'];
  for (const [index, crayon] of crayons.entries()) {
    await app.tapControl(`${crayon} crayon`);
    await app.paintLine(FIRST_STRIPE_Y + index * STRIPE_SPACING);
  }
}

function createPickerTour(scenario) {
  return async (app, captureScreen) => {
    await app.launchApp(scenario);
    for (const activity of ['Look & Listen', 'Trace', 'Paint']) {
      await app.tapControl(activity);
      await captureScreen(activity.split(' ')[0].toLowerCase());
      await app.tapControl('Back');
    }
  };
}

/** Each tour plays the app and calls captureScreen(stateName, delay) on the way. */
export const TOURS = {
  async home(app, captureScreen) {
    for (const scenario of ['first-launch', 'all-stars', 'twelve-stars']) {
      await app.launchApp(scenario);
      await captureScreen(scenario, GARDEN_GROWTH_DELAY);
    }
    await app.startHold('For grown-ups', MID_HOLD_DURATION);
    await captureScreen('gate', 0);
  },

  'picker-both': createPickerTour('first-launch'),
  'picker-both-badges': createPickerTour('twelve-stars'),
  'picker-capitals': createPickerTour('capitals'),
  'picker-capitals-badges': createPickerTour('capitals,twelve-stars'),
  'picker-small': createPickerTour('small-letters'),
  'picker-small-badges': createPickerTour('small-letters,twelve-stars'),

  async look(app, captureScreen) {
    await app.launchApp('twelve-stars');
    await app.openItem('Look & Listen', 'Ww');
    await app.findByTestId('celebration').waitFor();
    await app.findByTestId('celebration').waitFor({ state: 'detached' });
    await captureScreen('letter');
    await app.launchApp('twelve-stars');
    await app.openItem('Look & Listen', '1');
    await app.findByTestId('hint-hand').waitFor();
    await captureScreen('count-1-hint');
    await app.launchApp('twelve-stars');
    await app.openItem('Look & Listen', '10');
    for (const position of [1, 2, 3, 4]) {
      await app.tapControl(`carrot ${position}`);
    }
    await captureScreen('count-10');
  },

  async trace(app, captureScreen) {
    await app.launchApp('first-launch');
    await app.openItem('Trace', 'A');
    await captureScreen('demo', MID_DEMO_DELAY);
    await app.traceStroke('A', 0);
    const path = await app.getStrokePath('A', 1);
    await app.dragThrough(path.slice(0, path.length / 3));
    await captureScreen('mid-stroke');
    await app.traceStroke('A', 1);
    await app.traceStroke('A', 2);
    await captureScreen('celebration', MID_CELEBRATION_DELAY);
    await captureScreen('complete');
  },

  async glyph(app, captureScreen) {
    for (const itemId of ['W', '10', 'i']) {
      await app.launchApp('twelve-stars');
      await app.openItem('Paint', itemId);
      await captureScreen(`paint-${itemId}`);
      await app.launchApp('twelve-stars');
      await app.openItem('Trace', itemId);
      await app.findByTestId('start-dot').waitFor();
      await captureScreen(`trace-${itemId}`);
    }
  },

  async paint(app, captureScreen) {
    await app.launchApp('twelve-stars');
    await app.openItem('Paint', 'B');
    await captureScreen('empty');
    await paintStripes(app);
    await captureScreen('painted');
    await app.tapControl('Eraser');
    await app.paintLine(0.3);
    await captureScreen('erasing');
    await app.tapControl('Clear');
    await captureScreen('cleared');
    await app.tapControl('Undo');
    await app.tapControl('Done');
    await app.findByTestId('celebration').waitFor();
    await captureScreen('celebration', MID_CELEBRATION_DELAY);
    await captureScreen('saved', CELEBRATION_DURATION);
  },

  async fault(app, captureScreen) {
    await app.launchApp('storage-full,twelve-stars');
    await app.openItem('Paint', 'B');
    await app.paintLine(0.5);
    await app.tapControl('Done');
    await captureScreen('storage-full', SAVE_CELEBRATION_DELAY);
    await app.launchApp('damaged-painting');
    await app.tapControl('Gallery');
    await app.tapControl('Painting of B');
    await captureScreen('damaged-painting');
    await app.launchApp('render-error');
    await app.tapControl('Match');
    await captureScreen('render-error');
  },

  async match(app, captureScreen) {
    await app.launchApp('match-ten,voice-off');
    await app.tapControl('Match');
    await captureScreen('ten-voice-off');
    await app.launchApp('match-letter');
    await app.tapControl('Match');
    await captureScreen('letter');
    for (const itemId of ['S', 'B', 'S']) {
      await app.page.waitForTimeout(CHOICE_RETURN_DELAY);
      await app.dropChoice(itemId);
    }
    await captureScreen('wrong', 0);
    await captureScreen('pulsing', MID_PULSE_DELAY);
    const [start, ...path] = await app.getChoicePath('L');
    await app.pressFinger(start);
    await app.moveFinger(path.slice(0, path.length * 0.7));
    await captureScreen('dragging');
    await app.liftFinger();
    await captureScreen('correct', MID_CELEBRATION_DELAY);
  },

  async gallery(app, captureScreen) {
    for (const scenario of ['first-launch', 'one-painting', 'full-gallery']) {
      await app.launchApp(`${scenario},twelve-stars`);
      await app.tapControl('Gallery');
      await captureScreen(scenario);
    }
    await app.tapControl('Painting of B');
    await captureScreen('full-size');
    await app.startHold('Delete painting', MID_HOLD_DURATION);
    await captureScreen('mid-delete', 0);
  },

  async settings(app, captureScreen) {
    await app.launchApp('twelve-stars,one-painting');
    await app.holdControl('For grown-ups');
    await captureScreen('top');
    await app.tapControl('What we’ve played');
    await captureScreen('progress');
    await app.tapControl('Back');
    await app.tapControl('Privacy and credits');
    await captureScreen('privacy');
    await app.tapControl('Back');
    await app.findByText('Once').scrollIntoViewIfNeeded();
    await app.startHold('Reset stars', MID_HOLD_DURATION);
    await captureScreen('mid-hold', 0);
    await captureScreen('confirmed', HOLD_REMAINDER_DELAY);
    await app.liftFinger();
    await app.holdControl('Delete all paintings');
    await captureScreen('nothing-to-delete');
    await app.tapControl('What we’ve played');
    await captureScreen('progress-empty');
  },
};
