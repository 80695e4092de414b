import { resamplePoints } from '../../src/domain/geometry';
import { expect, test } from './helpers/fixtures';
import {
  getPaintedBandCenters,
  readCanvasSamples,
} from './helpers/paintPixels';

const LINE_X_VALUES = [0.25, 0.35, 0.45, 0.55, 0.65, 0.75];
// In dp. One step takes a finger further than a settling thumb slides.
const LONG_DRAG_STEP = 40;
// The first screen then takes longer to mount than taps are ignored for.
const SLOW_PHONE_CPU_RATE = 8;

const setCpuSlowdown = (app, rate) =>
  app.session.send('Emulation.setCPUThrottlingRate', { rate });

/** Moves one finger along each path, in alternate steps, and lifts them together. */
async function dragTogether(app, paths) {
  const stepCount = Math.max(...paths.map(path => path.length));
  for (const [fingerId, [start]] of paths.entries()) {
    await app.pressFinger(start, fingerId);
  }
  for (let index = 1; index < stepCount; index++) {
    for (const [fingerId, path] of paths.entries()) {
      await app.moveFinger(path.slice(index, index + 1), fingerId);
    }
  }
  await app.liftAllFingers();
  await app.waitForRender();
}

const getLinePath = (app, y) =>
  app.getCanvasPoints(LINE_X_VALUES.map(x => ({ x, y })));

test.beforeEach(({ app }) => app.launchApp('match-letter'));

test('a second moving finger paints nothing and joins no line to the first', async ({
  app,
}) => {
  await app.openItem('Paint', 'B');

  await dragTogether(app, [
    await getLinePath(app, 0.3),
    await getLinePath(app, 0.7),
  ]);

  const samples = await readCanvasSamples(app, 'B');
  expect(getPaintedBandCenters(samples)).toEqual([0.3]);
});

test('a second moving finger does not disturb a traced stroke', async ({
  app,
}) => {
  await app.openItem('Trace', 'L');
  const stem = resamplePoints(await app.getStrokePath('L', 0), LONG_DRAG_STEP);
  const strayPath = (await getLinePath(app, 0.4)).reverse();

  await dragTogether(app, [stem, strayPath]);

  await expect(app.findByLabel('Trace L: 1 of 2 strokes done')).toBeVisible();
});

test('two tiles pressed together open one screen', async ({ app }) => {
  await app.pressFinger(await app.getCenter('Trace'), 0);
  await app.pressFinger(await app.getCenter('Match'), 1);

  await setCpuSlowdown(app, SLOW_PHONE_CPU_RATE);
  await app.liftAllFingers();
  await app.waitForRender();
  await setCpuSlowdown(app, 1);

  await app.waitForTapGuard();
  await app.tapControl('Back');
  await expect(app.findByLabel('For grown-ups')).toBeVisible();
});

test('two choices dragged together earn one star', async ({ app }) => {
  await app.tapControl('Match');

  await dragTogether(app, [
    await app.getChoicePath('S'),
    await app.getChoicePath('L'),
  ]);

  await expect(app.findByLabel('4 stars')).toBeVisible();
});
