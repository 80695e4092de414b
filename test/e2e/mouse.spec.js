import { expect, test } from './helpers/fixtures';
import {
  getPaintedBandCenters,
  readCanvasSamples,
} from './helpers/paintPixels';

async function clickControl(app, label) {
  const { x, y } = await app.getCenter(label);
  await app.page.mouse.click(x, y);
  await app.waitForTapGuard();
}

async function dragMouse({ mouse }, [start, ...points]) {
  await mouse.move(start.x, start.y);
  await mouse.down();
  for (const { x, y } of points) {
    await mouse.move(x, y);
  }
  await mouse.up();
}

test.use({ hasTouch: false, viewport: { width: 1024, height: 768 } });

test.beforeEach(({ app }) => app.launchApp('match-letter'));

test('a mouse traces a letter', async ({ app, page }) => {
  await clickControl(app, 'Trace');
  await clickControl(app, 'C');

  await dragMouse(page, await app.getStrokePath('C', 0));

  await expect(app.findByLabel('4 stars')).toBeVisible();
});

test('a mouse paints only while its button is down', async ({ app, page }) => {
  await clickControl(app, 'Paint');
  await clickControl(app, 'B');
  const [start, end, hoverPoint] = await app.getCanvasPoints([
    { x: 0.2, y: 0.3 },
    { x: 0.8, y: 0.3 },
    { x: 0.2, y: 0.8 },
  ]);

  await dragMouse(page, [start, end]);
  await page.mouse.move(hoverPoint.x, hoverPoint.y);

  const samples = await readCanvasSamples(app, 'B');
  expect(getPaintedBandCenters(samples)).toEqual([0.3]);
});

test('a mouse drags a choice onto the target', async ({ app, page }) => {
  await clickControl(app, 'Match');

  await dragMouse(page, await app.getChoicePath('L'));

  await expect(app.findByLabel('4 stars')).toBeVisible();
});

test('a mouse holds the gear to open Settings', async ({ app, page }) => {
  const { x, y } = await app.getCenter('For grown-ups');

  await page.mouse.move(x, y);
  await page.mouse.down();

  await expect(app.findByText('Grown-up settings')).toBeVisible();
});
