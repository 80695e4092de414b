import { expect, test } from './helpers/fixtures';
import { doubleFontSizes, findClippedTexts } from './helpers/largeText';
import { findLayoutViolations } from './helpers/layoutRules';
import { SCREEN_SIZES } from './helpers/screenSizes';
import { getTargets } from './helpers/targets';

// react-native-web sets this attribute on each outermost Text.
const TEXT_SELECTOR = '[dir="auto"]:visible';

/**
 * From Home, a screen is reached by opening `item` or by tapping `taps`.
 * targetLabel is one of its targets, and proves that it has been laid out.
 */
const CHILD_SCREENS = {
  Home: { scenario: 'all-stars', targetLabel: 'Match' },
  'the Look & Listen Picker': { taps: ['Look & Listen'], targetLabel: 'Aa' },
  'the Trace Picker': { taps: ['Trace'], targetLabel: 'A' },
  'a letter card': { item: ['Look & Listen', 'Ww'], targetLabel: 'Letter W' },
  'counting 1': { item: ['Look & Listen', '1'], targetLabel: 'balloon 1' },
  'counting 10': { item: ['Look & Listen', '10'], targetLabel: 'carrot 10' },
  Trace: { item: ['Trace', 'A'], targetLabel: 'Show me again' },
  Paint: { item: ['Paint', 'A'], targetLabel: 'Eraser' },
  'Match with a letter': {
    scenario: 'match-letter',
    taps: ['Match'],
    targetLabel: 'Choice L',
  },
  'Match with 10': {
    scenario: 'match-ten',
    taps: ['Match'],
    targetLabel: 'Choice 10',
  },
  'the empty Gallery': { taps: ['Gallery'], targetLabel: 'Back' },
  'the full Gallery': {
    scenario: 'full-gallery',
    taps: ['Gallery'],
    targetLabel: 'Painting of B',
  },
  'a full-size painting': {
    scenario: 'one-painting',
    taps: ['Gallery', 'Painting of B'],
    targetLabel: 'Delete painting',
  },
  'the error screen': {
    scenario: 'render-error',
    taps: ['Match'],
    targetLabel: 'Home',
  },
};

// `taps` start from Settings.
const GROWN_UP_SCREENS = {
  Settings: { title: 'Grown-up settings', taps: [] },
  Progress: { title: 'What we’ve played', taps: ['What we’ve played'] },
  Privacy: { title: 'Privacy and credits', taps: ['Privacy and credits'] },
};

async function tapControls(app, labels) {
  for (const label of labels) {
    await app.tapControl(label);
  }
}

/** Polls, because lists and the carousel measure themselves after a resize. */
async function expectNoViolations(app, findViolations) {
  for (const screenSize of SCREEN_SIZES) {
    await app.setScreen(screenSize);
    const message = `violations at ${screenSize.width}x${screenSize.height}`;
    await expect.poll(() => findViolations(screenSize), message).toEqual([]);
  }
}

function expectUsableTargets(app, targetLabel) {
  return expectNoViolations(app, async screenSize => {
    const targets = await getTargets(app.page);
    return targets.some(target => target.label === targetLabel)
      ? findLayoutViolations(targets, screenSize)
      : [`"${targetLabel}" is missing`];
  });
}

// Without entrance animations, every target is at its resting size.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [name, screen] of Object.entries(CHILD_SCREENS)) {
  test(`${name}: targets are large, on screen and apart at every size`, async ({
    app,
  }) => {
    await app.launchApp(screen.scenario ?? 'first-launch');
    if (screen.item) {
      await app.openItem(...screen.item);
    }
    await tapControls(app, screen.taps ?? []);

    await expectUsableTargets(app, screen.targetLabel);
  });
}

for (const [name, { title, taps }] of Object.entries(GROWN_UP_SCREENS)) {
  test.describe(name, () => {
    test.beforeEach(async ({ app }) => {
      await app.launchApp('all-stars,one-painting');
      await app.holdControl('For grown-ups');
      await tapControls(app, taps);
      await app.page.getByRole('heading', { name: title }).waitFor();
    });

    test('targets are large, on screen and apart at every size', async ({
      app,
    }) => {
      await expectUsableTargets(app, 'Back');
    });

    test('text at 200% is whole at every size', async ({ app, page }) => {
      const texts = page.locator(TEXT_SELECTOR);

      // A phone shrinks the title to fit; the browser has no adjustsFontSizeToFit.
      await texts.filter({ hasNotText: title }).evaluateAll(doubleFontSizes);

      await expect(texts).not.toHaveCount(0);
      await expectNoViolations(app, () => texts.evaluateAll(findClippedTexts));
    });
  });
}

test('the Gate’s instruction at 200% is whole at every size', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.launchApp('first-launch');
  // A resize cancels the hold, and the paused clock stops its text from fading.
  await app.pauseClock();
  await app.pressFinger(await app.getCenter('For grown-ups'));
  const instruction = app.findByText('Hold the button for 3 seconds');
  await instruction.waitFor();

  await instruction.evaluateAll(doubleFontSizes);

  await expectNoViolations(app, async () => {
    await app.flushLayout();
    return instruction.evaluateAll(findClippedTexts);
  });
  await expect(instruction).toBeVisible();
});
