import { HOLD_DURATION } from './helpers/appDriver';
import { expect, test } from './helpers/fixtures';

const SHORT_HOLD_DURATION = 1000;

/** Also outlasts the 3 seconds, in case the release left the timer running. */
async function holdBriefly(app, label) {
  await app.holdControl(label, SHORT_HOLD_DURATION);
  await app.waitForDuration(HOLD_DURATION - SHORT_HOLD_DURATION);
}

test.beforeEach(({ app }) => app.launchApp('twelve-stars,one-painting'));

test.describe('the gear', () => {
  test('a 1-second hold closes the Gate without opening Settings', async ({
    app,
  }) => {
    await holdBriefly(app, 'For grown-ups');

    await expect(app.findByText('Hold the button for 3 seconds')).toBeHidden();
    await expect(app.findByLabel('Look & Listen')).toBeVisible();
  });

  test('a 3-second hold opens Settings', async ({ app }) => {
    await app.holdControl('For grown-ups');

    await expect(app.findByText('Grown-up settings')).toBeVisible();
  });
});

test.describe('Settings', () => {
  test.beforeEach(({ app }) => app.holdControl('For grown-ups'));

  test('a 1-second hold on Reset stars keeps the stars', async ({ app }) => {
    await holdBriefly(app, 'Reset stars');

    await app.tapControl('Back');
    await expect(app.findByLabel('12 stars')).toBeVisible();
  });

  test('a 3-second hold on Reset stars leaves 0 stars', async ({ app }) => {
    await app.holdControl('Reset stars');

    await app.tapControl('Back');
    await expect(app.findByLabel('0 stars')).toBeVisible();
  });

  test('a 1-second hold on Delete all paintings keeps them', async ({
    app,
  }) => {
    await holdBriefly(app, 'Delete all paintings');

    await expect(app.findByText(/^1 of 100 paintings kept/)).toBeVisible();
  });

  test('a 3-second hold on Delete all paintings deletes them', async ({
    app,
  }) => {
    await app.holdControl('Delete all paintings');

    await expect(app.findByText(/^0 of 100 paintings kept/)).toBeVisible();
  });
});

test.describe('the trash icon', () => {
  test.beforeEach(async ({ app }) => {
    await app.tapControl('Gallery');
    await app.tapControl('Painting of B');
  });

  test('a 1-second hold keeps the painting', async ({ app }) => {
    await holdBriefly(app, 'Delete painting');

    await app.tapControl('Back');
    await expect(app.findByTestId('thumbnail')).toBeVisible();
  });

  test('a 3-second hold deletes the painting', async ({ app }) => {
    await app.holdControl('Delete painting');

    await expect(app.findByLabel('No paintings yet')).toBeVisible();
  });
});
