import { createDragPath, HOLD_DURATION } from './helpers/appDriver';
import { expect, test } from './helpers/fixtures';
import {
  getPaintedBandCenters,
  readCanvasSamples,
} from './helpers/paintPixels';

const INTERRUPTIONS = {
  rotating: app => app.rotateScreen(),
  async backgrounding(app) {
    await app.enterBackground();
    await app.enterForeground();
  },
};

for (const [name, interruptApp] of Object.entries(INTERRUPTIONS)) {
  test(`${name} during a hold cancels it`, async ({ app, page }) => {
    await page.clock.install();
    await app.launchApp('first-launch');
    // On a slow machine, the interruption itself could outlast the hold.
    await app.pauseClock();
    await app.pressFinger(await app.getCenter('For grown-ups'));
    await app.findByTestId('gate-scrim').waitFor();

    await interruptApp(app);
    await expect
      .poll(async () => {
        await app.flushLayout();
        return app.findByTestId('gate-scrim').isHidden();
      })
      .toBe(true);
    await page.clock.fastForward(HOLD_DURATION);

    await app.waitForRender();
    await expect(app.findByLabel('Look & Listen')).toBeVisible();
  });

  test(`${name} during a drag leaves the round to be played`, async ({
    app,
  }) => {
    await app.launchApp('match-letter');
    await app.tapControl('Match');
    await app.startDrag(await app.getChoicePath('L'));

    await interruptApp(app);
    await app.liftFinger();

    // A trial action waits until the choice has stopped moving.
    await app.findByLabel('Choice L').hover({ trial: true });
    await expect(app.findByLabel('3 stars')).toBeVisible();
    await app.dropChoice('L');
    await expect(app.findByLabel('4 stars')).toBeVisible();
  });

  test(`${name} during a traced stroke keeps its progress`, async ({ app }) => {
    await app.launchApp('first-launch');
    await app.openItem('Trace', 'L');
    const stem = await app.getStrokePath('L', 0);
    await app.startDrag(stem.slice(0, stem.length / 2));

    await interruptApp(app);
    await app.liftFinger();

    const currentStem = await app.getStrokePath('L', 0);
    await app.dragThrough(currentStem.slice(currentStem.length / 2));
    await expect(app.findByLabel('Trace L: 1 of 2 strokes done')).toBeVisible();
  });

  test(`${name} during a paint stroke ends it and allows the next`, async ({
    app,
  }) => {
    await app.launchApp('first-launch');
    await app.openItem('Paint', 'B');
    const corners = await app.getCanvasPoints([
      { x: 0.5, y: 0.3 },
      { x: 0.2, y: 0.3 },
    ]);
    await app.startDrag(createDragPath(corners));

    await interruptApp(app);
    await app.moveFinger(await app.getCanvasPoints([{ x: 0.25, y: 0.5 }]));
    await app.liftFinger();

    await app.paintLine(0.7);
    const samples = await readCanvasSamples(app, 'B');
    expect(getPaintedBandCenters(samples)).toEqual([0.3, 0.7]);
  });

  test(`${name} during a count keeps the objects counted`, async ({ app }) => {
    await app.launchApp('first-launch');
    await app.openItem('Look & Listen', '3');
    await app.tapControl('strawberry 1');
    await app.tapControl('strawberry 2');

    await interruptApp(app);

    await app.tapControl('strawberry 3');
    await expect(app.findByLabel('1 star')).toBeVisible();
  });
}
