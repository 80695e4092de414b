import { expect, test } from './helpers/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launchApp('first-launch');
  await app.openItem('Trace', 'L');
  await app.findByTestId('start-dot').waitFor();
});

test('following the first stroke of L turns it solid', async ({ app }) => {
  await app.traceStroke('L', 0);

  // A vertical path has no width, so Playwright does not count it as visible.
  await expect(app.page.getByTestId('finished-stroke')).toHaveCount(1);
});

test('tracing L in two strokes earns a star', async ({ app }) => {
  await app.traceStroke('L', 0);
  await app.traceStroke('L', 1);

  await expect(app.findByLabel('1 star')).toBeVisible();
});

test('tracing L in one movement earns a star', async ({ app }) => {
  const stem = await app.getStrokePath('L', 0);
  const base = await app.getStrokePath('L', 1);

  await app.dragThrough([...stem, ...base]);

  await expect(app.findByLabel('1 star')).toBeVisible();
});

test('a stroke that starts far from the green dot does not move it', async ({
  app,
}) => {
  const startDot = app.findByTestId('start-dot');
  const initialBox = await startDot.boundingBox();
  const stem = await app.getStrokePath('L', 0);

  await app.dragThrough(stem.slice(stem.length / 2));

  await app.waitForRender();
  expect(await startDot.boundingBox()).toEqual(initialBox);
});
