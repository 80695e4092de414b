import { expect, test } from './helpers/fixtures';
import {
  getPaintedBandCenters,
  readCanvasSamples,
} from './helpers/paintPixels';

const THUMB_ID = 1;
// In the screen's margin, where there is no control.
const EDGE_POINT = { x: 4, y: 400 };
// In the glyph's box: clear of the strokes of L, and on the lower bowl of B.
const CANVAS_POINT = { x: 0.74, y: 0.66 };

const THUMB_POSITIONS = {
  'the edge of the screen': async () => EDGE_POINT,
  async 'the canvas'(app) {
    const [point] = await app.getCanvasPoints([CANVAS_POINT]);
    return point;
  },
};

test.beforeEach(({ app }) => app.launchApp('match-letter'));

test('taps work across screens with a thumb on the edge of the screen', async ({
  app,
}) => {
  await app.pressFinger(EDGE_POINT, THUMB_ID);

  await app.openItem('Paint', 'B');

  await expect(app.findByLabel('Paint B')).toBeVisible();
});

test('a crayon can be tapped with a thumb on the canvas', async ({ app }) => {
  await app.openItem('Paint', 'B');
  await app.pressFinger(await app.getCenter('Paint B'), THUMB_ID);

  await app.tapControl('Blue crayon');

  await expect(app.findByLabel('Blue crayon')).toBeChecked();
});

for (const [position, getThumbPoint] of Object.entries(THUMB_POSITIONS)) {
  test(`tracing works with a thumb on ${position}`, async ({ app }) => {
    await app.openItem('Trace', 'L');
    await app.pressFinger(await getThumbPoint(app), THUMB_ID);

    await app.traceStroke('L', 0);
    await app.traceStroke('L', 1);

    await expect(app.findByLabel('Trace L: 2 of 2 strokes done')).toBeVisible();
  });

  test(`painting works with a thumb on ${position}`, async ({ app }) => {
    await app.openItem('Paint', 'B');
    await app.pressFinger(await getThumbPoint(app), THUMB_ID);

    await app.paintLine(0.1);
    await app.paintLine(0.3);

    const samples = await readCanvasSamples(app, 'B');
    expect(getPaintedBandCenters(samples)).toEqual([0.1, 0.3]);
  });
}

test('dragging works with a thumb on the edge of the screen', async ({
  app,
}) => {
  await app.tapControl('Match');
  await app.pressFinger(EDGE_POINT, THUMB_ID);

  await app.dropChoice('L');

  await expect(app.findByLabel('4 stars')).toBeVisible();
});

test('dragging works with a thumb on the target', async ({ app }) => {
  await app.tapControl('Match');
  await app.pressFinger(await app.getCenter(/^Find the match/), THUMB_ID);

  await app.dropChoice('L');

  await expect(app.findByLabel('4 stars')).toBeVisible();
});
