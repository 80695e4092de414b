import { expect, test } from './helpers/fixtures';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

// A stepped clock shows the middle of a motion however slow the machine is.
test.beforeEach(async ({ app, page }) => {
  await page.clock.install();
  await app.launchApp('first-launch');
});

test.describe('holding the gear under Reduce Motion', () => {
  test.beforeEach(async ({ app }) => {
    await app.pauseClock();
    await app.pressFinger(await app.getCenter('For grown-ups'));
    await app.waitForRender();
  });

  test('Settings opens only after the full 3 seconds', async ({ app }) => {
    await app.advanceClock(2900);
    await expect(app.findByTestId('gate-scrim')).toBeVisible();

    await app.advanceClock(200);
    await expect(app.findByText('Grown-up settings')).toBeVisible();
  });

  test('the ring is half full after 1.5 seconds', async ({ app, page }) => {
    await app.advanceClock(1500);

    const emptyFraction = await page
      .locator('circle[stroke-dashoffset]')
      .evaluate(
        ring => ring.getAttribute('stroke-dashoffset') / ring.getTotalLength(),
      );
    expect(emptyFraction).toBeCloseTo(0.5, 1);
  });
});

test.describe('the Trace demo of L under Reduce Motion', () => {
  test.beforeEach(async ({ app }) => {
    await app.openItem('Trace', 'L');
    await app.pauseClock();
    await app.tapControl('Show me again');
  });

  test('the pea is midway down the first stroke after 0.9 seconds', async ({
    app,
  }) => {
    const [upperLimit, lowerLimit] = await app.getCanvasPoints([
      { x: 0, y: 0.3 },
      { x: 0, y: 0.7 },
    ]);

    await app.advanceClock(900);

    const { y, height } = await app.findByTestId('demo-pea').boundingBox();
    expect(y + height / 2).toBeGreaterThan(upperLimit.y);
    expect(y + height / 2).toBeLessThan(lowerLimit.y);
  });

  test('the green dot appears only after more than 3 seconds', async ({
    app,
  }) => {
    // The second stroke starts its timer in a render, so it needs its own step.
    await app.advanceClock(2000);
    await app.advanceClock(1000);
    await expect(app.findByTestId('demo-pea')).toBeVisible();

    await app.advanceClock(1000);
    await expect(app.findByTestId('start-dot')).toBeVisible();
  });
});
