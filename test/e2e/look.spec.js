import { createDragPath } from './helpers/appDriver';
import { expect, test } from './helpers/fixtures';
import { getTargets } from './helpers/targets';

// The start and end of a swipe, as shares of the screen's width.
const LEFTWARD = [0.85, 0.1];
const RIGHTWARD = [0.15, 0.9];

async function swipeCard(app, widthFractions) {
  const { width, height } = app.page.viewportSize();
  const corners = widthFractions.map(fraction => ({
    x: width * fraction,
    y: height / 2,
  }));
  await app.dragThrough(createDragPath(corners));
}

/** Waits until the carousel shows no card but the one with expectedLabel. */
async function expectCard(app, expectedLabel) {
  const getCardLabels = async () =>
    (await getTargets(app.page))
      .map(target => target.label)
      .filter(label => /^(Letter|Number) /.test(label));
  await expect.poll(getCardLabels).toEqual([expectedLabel]);
}

test.beforeEach(async ({ app }) => {
  await app.launchApp('first-launch');
  await app.openItem('Look & Listen', 'Bb');
});

test('swiping left shows the next card', async ({ app }) => {
  await swipeCard(app, LEFTWARD);

  await expectCard(app, 'Letter C');
});

test('swiping right shows the previous card', async ({ app }) => {
  await swipeCard(app, RIGHTWARD);

  await expectCard(app, 'Letter A');
});

test('a rotation keeps the card that was swiped to', async ({ app }) => {
  await swipeCard(app, LEFTWARD);
  await expectCard(app, 'Letter C');

  await app.rotateScreen();

  await expectCard(app, 'Letter C');
});

test('swiping through several cards never overlaps two voices', async ({
  app,
  audioLog,
}) => {
  await swipeCard(app, LEFTWARD);
  await swipeCard(app, LEFTWARD);
  await swipeCard(app, LEFTWARD);

  await expect
    .poll(() => audioLog.getStartedClipNames('voice'))
    .toContainEqual(expect.stringMatching(/^name_[de]$/));
  expect(await audioLog.getMaxVoiceCount()).toBe(1);
});
