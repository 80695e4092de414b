import { selectRandomElement } from '../../src/domain/random';
import { expect, test } from './helpers/fixtures';
import {
  createRandomGenerator,
  createRandomInput,
} from './helpers/randomInput';
import { findStorageViolations } from './helpers/storedData';

const ACTION_COUNT = Number(process.env.RANDOM_ACTION_COUNT ?? 300);
const SEED = Number(process.env.RANDOM_SEED ?? 20270110);
const ACTIONS_PER_ROUND = 50;
const PROGRESS_LOG_INTERVAL = 500;
const TIMEOUT_PER_ACTION = 3000;

// The first pattern that matches a visible accessibility label names the screen.
const LABEL_PATTERNS = {
  home: /^For grown-ups$/,
  picker: /^Numbers$/,
  look: /^Previous$/,
  trace: /^Show me again$/,
  paint: /^Eraser$/,
  match: /^Find the match/,
  painting: /^Delete painting$/,
  gallery: /^(Painting of|No paintings yet)/,
  settings: /^Reset stars$/,
};

async function getScreenName(page) {
  const labels = await page.evaluate(() =>
    [...document.querySelectorAll('[aria-label]')]
      .filter(element => element.checkVisibility())
      .map(element => element.ariaLabel),
  );
  const screenName = Object.keys(LABEL_PATTERNS).find(name =>
    labels.some(label => LABEL_PATTERNS[name].test(label)),
  );
  return screenName ?? 'other';
}

/** Fails if the random input has left a screen that Back cannot leave. */
async function returnHome(app) {
  await app.waitForTapGuard();
  await expect(async () => {
    if ((await getScreenName(app.page)) !== 'home') {
      await app.tapControl('Back');
    }
    expect(await getScreenName(app.page)).toBe('home');
  }).toPass({ intervals: [0], timeout: 60_000 });
}

async function openRandomItem(activityLabel, { app, getRandomNumber }) {
  const grid = app.findByTestId('picker-grid');
  const tiles = grid.getByRole('button');
  await app.tapControl(activityLabel);
  await tiles.first().waitFor();
  await grid.evaluate((element, fraction) => {
    element.scrollTop = element.scrollHeight * fraction;
  }, getRandomNumber());
  await app.waitForRender();
  const labels = await tiles.evaluateAll(elements =>
    elements.map(element => element.ariaLabel),
  );
  await app.openTile(selectRandomElement(labels, getRandomNumber));
}

// Rounds start on each of these screens in turn, and go wherever the input leads.
const SCREEN_OPENERS = {
  look: run => openRandomItem('Look & Listen', run),
  trace: run => openRandomItem('Trace', run),
  paint: run => openRandomItem('Paint', run),
  match: ({ app }) => app.tapControl('Match'),
  gallery: ({ app }) => app.tapControl('Gallery'),
  settings: ({ app }) => app.holdControl('For grown-ups'),
};

/** Returns the number of actions that each screen received. */
async function runRandomInput(app) {
  const getRandomNumber = createRandomGenerator(SEED);
  const performRandomAction = createRandomInput(app, getRandomNumber);
  const openers = Object.values(SCREEN_OPENERS);
  const actionCounts = {};

  async function runRound(startIndex, endIndex) {
    const roundIndex = startIndex / ACTIONS_PER_ROUND;
    const openScreen = openers[roundIndex % openers.length];
    await openScreen({ app, getRandomNumber });
    for (let index = startIndex; index < endIndex; index++) {
      const screenName = await getScreenName(app.page);
      actionCounts[screenName] = (actionCounts[screenName] ?? 0) + 1;
      await performRandomAction();
    }
    await returnHome(app);
  }

  for (let index = 0; index < ACTION_COUNT; index += ACTIONS_PER_ROUND) {
    const endIndex = Math.min(index + ACTIONS_PER_ROUND, ACTION_COUNT);
    // Outside a step, each Playwright call scans all of the test's earlier calls.
    await test.step(`actions ${index + 1} to ${endIndex}`, () =>
      runRound(index, endIndex));
    if (endIndex % PROGRESS_LOG_INTERVAL === 0) {
      console.log(`Performed ${endIndex} of ${ACTION_COUNT} actions.`);
    }
  }
  return actionCounts;
}

test(`the app survives ${ACTION_COUNT} random actions with seed ${SEED}`, async ({
  app,
  audioLog,
  page,
}) => {
  test.setTimeout(test.info().timeout + ACTION_COUNT * TIMEOUT_PER_ACTION);
  await app.launchApp();

  const actionCounts = await runRandomInput(app);

  const stars = await app
    .findByLabel(/^\d+ stars?$/)
    .getAttribute('aria-label');
  console.log(`Earned ${stars}. Actions per screen:`, actionCounts);
  expect(Object.keys(actionCounts)).toEqual(
    expect.arrayContaining(Object.keys(SCREEN_OPENERS)),
  );
  expect(await audioLog.getMaxVoiceCount()).toBe(1);
  // A save that the last actions started can still be between its writes.
  await expect.poll(() => findStorageViolations(page)).toEqual([]);
});
