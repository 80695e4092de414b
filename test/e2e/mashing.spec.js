import { HOLD_DURATION } from './helpers/appDriver';
import { expect, test } from './helpers/fixtures';

// In the screen's margin, where there is no control.
const EDGE_POINT = { x: 4, y: 400 };
const MASH_COUNT = 6;
const FINGER_SPACING = 12;

/** Keeps one finger on a control for over 3 seconds while another one taps. */
async function mashDuringHold(app, label) {
  await app.pressFinger(await app.getCenter(label), 0);
  for (let index = 0; index < MASH_COUNT; index++) {
    await app.tapPoint(EDGE_POINT, 1);
    await app.waitForDuration(HOLD_DURATION / MASH_COUNT);
  }
  await app.liftAllFingers();
  await app.waitForTapGuard();
}

async function holdPoints(app, points) {
  for (const [fingerId, point] of points.entries()) {
    await app.pressFinger(point, fingerId);
  }
  await app.waitForDuration(HOLD_DURATION);
  await app.liftAllFingers();
  await app.waitForRender();
}

test.beforeEach(({ app }) => app.launchApp('twelve-stars,one-painting'));

test('holding the gear while another finger taps does not open Settings', async ({
  app,
}) => {
  await mashDuringHold(app, 'For grown-ups');

  await expect(app.findByLabel('Look & Listen')).toBeVisible();
});

test('holding the gear with a finger already down does not open Settings', async ({
  app,
}) => {
  await holdPoints(app, [EDGE_POINT, await app.getCenter('For grown-ups')]);

  await expect(app.findByLabel('Look & Listen')).toBeVisible();
});

test('two fingers on the gear do not open Settings', async ({ app }) => {
  const gear = await app.getCenter('For grown-ups');

  await holdPoints(app, [gear, { x: gear.x + FINGER_SPACING, y: gear.y }]);

  await expect(app.findByLabel('Look & Listen')).toBeVisible();
});

test('mashing on the trash icon keeps the painting', async ({ app }) => {
  await app.tapControl('Gallery');
  await app.tapControl('Painting of B');

  await mashDuringHold(app, 'Delete painting');

  await app.tapControl('Back');
  await expect(app.findByTestId('thumbnail')).toBeVisible();
});

test('mashing on Reset stars keeps the stars', async ({ app }) => {
  await app.holdControl('For grown-ups');

  await mashDuringHold(app, 'Reset stars');

  await app.tapControl('Back');
  await expect(app.findByLabel('12 stars')).toBeVisible();
});
