import { test } from '../../test/e2e/helpers/fixtures';
import { SCREEN_SIZES } from '../../test/e2e/helpers/screenSizes';
import { TOURS } from './tours';

const ANIMATION_SETTLE_DELAY = 700;

for (const screenSize of SCREEN_SIZES) {
  const sizeName = `${screenSize.width}x${screenSize.height}`;

  for (const [tourName, runTour] of Object.entries(TOURS)) {
    test(`captures ${tourName} at ${sizeName}`, async ({ app, page }) => {
      await app.setScreen(screenSize);
      await runTour(app, async (stateName, delay = ANIMATION_SETTLE_DELAY) => {
        await page.waitForTimeout(delay);
        await page.screenshot({
          path: `build/screenshots/${sizeName}/${tourName}-${stateName}.png`,
        });
      });
    });
  }
}
