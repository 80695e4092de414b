import { containsPoint } from '../../src/domain/rect';
import { createDragPath, getRect } from './helpers/appDriver';
import { expect, test } from './helpers/fixtures';
import { expectChoiceAt } from './helpers/matchChoices';

// Long enough for a spring to settle, and shorter than the wait for a new round.
const SNAP_DURATION = 1000;

test.describe('dragging', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchApp('match-letter');
    await app.tapControl('Match');
  });

  test('a choice follows the finger', async ({ app }) => {
    const path = await app.getChoicePath('S');
    const end = path.at(-1);
    await app.startDrag(path);
    await app.waitForRender();
    const center = await app.getCenter('Choice S');

    await app.moveFinger([{ x: end.x + 40, y: end.y - 30 }]);

    await expectChoiceAt(app, 'S', { x: center.x + 40, y: center.y - 30 });
  });

  test('a wrong choice returns to its slot', async ({ app }) => {
    const slot = await app.getCenter('Choice S');

    await app.dropChoice('S');

    await expectChoiceAt(app, 'S', slot);
  });

  test('a wrong drop leaves the star count unchanged', async ({
    app,
    audioLog,
  }) => {
    await app.dropChoice('S');

    await expect
      .poll(() => audioLog.getStartedClipNames('effects'))
      .toContain('choice_return');
    await expect(app.findByLabel('3 stars')).toBeVisible();
  });

  test('the right drop earns a star', async ({ app }) => {
    await app.dropChoice('L');

    await expect(app.findByLabel('4 stars')).toBeVisible();
  });

  test('the right choice released off the target returns without a star', async ({
    app,
  }) => {
    const slot = await app.getCenter('Choice L');

    await app.dragThrough(
      createDragPath([slot, await app.getCenter('3 stars')]),
    );

    await expectChoiceAt(app, 'L', slot);
    await expect(app.findByLabel('3 stars')).toBeVisible();
  });
});

test('the right choice stays on the target after its drop', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.launchApp('match-letter');
  await app.tapControl('Match');
  const target = await getRect(app.findByLabel('Find the match for lion'));
  await app.startDrag(await app.getChoicePath('L'));
  await app.pauseClock();

  await app.liftFinger();
  await app.waitForRender();
  await app.advanceClock(SNAP_DURATION);

  expect(containsPoint(target, await app.getCenter('Choice L'))).toBe(true);
});
