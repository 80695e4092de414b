import { getDistance } from '../../src/domain/geometry';
import { expect, test } from './helpers/fixtures';
import {
  getPaintedBandCenters,
  getPaintedFraction,
  readCanvasSamples,
  readThumbnailSamples,
} from './helpers/paintPixels';

// In dp. The rows are closer than the crayon is wide.
const SCRIBBLE_ROW_SPACING = 30;
// In box units.
const HOLE_RADIUS = 80;
const HOLE_CENTERS = [
  { x: 480, y: 290 },
  { x: 500, y: 690 },
];
const CLOCK_STEP = 20;

/** Covers the whole canvas, inside and outside the letter, in one drag. */
async function scribbleOverCanvas(app) {
  const { x, y, width, height } = await app
    .findByLabel('Paint B')
    .boundingBox();
  const corners = [await app.getCenter('Paint B')];
  const edges = [x, x + width];
  for (let rowY = y; rowY < y + height; rowY += SCRIBBLE_ROW_SPACING) {
    corners.push(...edges.map(edgeX => ({ x: edgeX, y: rowY })));
    edges.reverse();
  }
  await app.dragThrough(corners);
}

async function openCanvas(app) {
  await app.launchApp('first-launch');
  await app.openItem('Paint', 'B');
}

test.describe('the canvas', () => {
  test.beforeEach(({ app }) => openCanvas(app));

  test('a scribble colours the whole inside of the outline', async ({
    app,
  }) => {
    await scribbleOverCanvas(app);

    const samples = await readCanvasSamples(app, 'B');
    const inside = samples.filter(sample => sample.isInside);
    expect(getPaintedFraction(inside)).toBe(1);
  });

  test('a scribble leaves no paint outside the outline', async ({ app }) => {
    await scribbleOverCanvas(app);

    await expect(app.findByLabel('Done')).toBeEnabled();
    const samples = await readCanvasSamples(app, 'B');
    const outside = samples.filter(sample => !sample.isInside);
    expect(getPaintedFraction(outside)).toBe(0);
  });

  test('a scribble leaves no paint in the holes of B', async ({ app }) => {
    await scribbleOverCanvas(app);

    await expect(app.findByLabel('Done')).toBeEnabled();
    const samples = await readCanvasSamples(app, 'B');
    const holes = HOLE_CENTERS.map(center =>
      samples.filter(sample => getDistance(sample, center) < HOLE_RADIUS),
    );
    expect(holes.map(getPaintedFraction)).toEqual([0, 0]);
  });

  test('the eraser removes only the paint that it crosses', async ({ app }) => {
    await app.paintLine(0.3);
    await app.paintLine(0.7);

    await app.tapControl('Eraser');
    await app.paintLine(0.3);

    const samples = await readCanvasSamples(app, 'B');
    expect(getPaintedBandCenters(samples)).toEqual([0.7]);
  });

  test('paint stays aligned with the letter after a rotation', async ({
    app,
  }) => {
    await app.paintLine(0.3);
    const portraitSamples = await readCanvasSamples(app, 'B');

    await app.rotateScreen();

    const samples = await readCanvasSamples(app, 'B');
    expect(getPaintedBandCenters(samples)).toEqual([0.3]);
    expect(samples.filter(sample => sample.isPainted)).toEqual(
      portraitSamples.filter(sample => sample.isPainted),
    );
  });
});

test.describe('saving', () => {
  test('the thumbnail shows the paint where it was drawn', async ({
    app,
    page,
  }) => {
    await page.clock.install();
    await openCanvas(app);
    await app.paintLine(0.3);

    // Small clock steps keep a slow machine within the capture's timeout.
    await app.pauseClock();
    await app.tapControl('Done');
    await expect(async () => {
      await app.advanceClock(CLOCK_STEP);
      expect(await app.findByLabel('Gallery').count()).toBe(1);
    }).toPass({ intervals: [250] });
    await page.clock.resume();
    await app.tapControl('Gallery');

    const samples = await readThumbnailSamples(app, 'B');
    expect(getPaintedBandCenters(samples)).toEqual([0.3]);
  });

  test('the tick accepts a tap in the frame that enables it', async ({
    app,
    page,
  }) => {
    await page.clock.install();
    await openCanvas(app);
    await app.pauseClock();

    await app.paintLine(0.3);
    await app.tapControl('Done');
    await page.clock.resume();

    await expect(app.findByLabel('Gallery')).toBeVisible();
  });

  test('double-tapping the tick saves one painting', async ({ app }) => {
    await openCanvas(app);
    await app.paintLine(0.3);
    const tick = await app.getCenter('Done');

    await app.tapPoint(tick);
    await app.tapPoint(tick);

    await app.tapControl('Gallery');
    await expect(app.findByLabel('Painting of B')).toHaveCount(1);
  });
});
