import { createDragPath } from './helpers/appDriver';
import { expect, test } from './helpers/fixtures';

async function openTracePicker(app, scenario) {
  await app.launchApp(scenario);
  await app.tapControl('Trace');
}

test('a drag that starts on a tile scrolls the grid and opens nothing', async ({
  app,
}) => {
  await openTracePicker(app, 'first-launch');

  await app.dragThrough(
    createDragPath([await app.getCenter('K'), await app.getCenter('B')]),
  );

  await expect(app.findByLabel('A')).not.toBeInViewport();
  await expect(app.findByLabel('T')).toBeInViewport();
});

test('a tab scrolls the grid to its section', async ({ app }) => {
  await openTracePicker(app, 'first-launch');

  await app.tapControl('Numbers');

  await expect(app.findByLabel('1')).toBeInViewport();
  await expect(app.findByLabel('10')).toBeInViewport();
});

test('scrolling into a section selects its tab', async ({ app, page }) => {
  const selectedTab = page.getByRole('tab', { selected: true });
  await openTracePicker(app, 'traced-capitals');
  await expect(selectedTab).toHaveAccessibleName('Small letters');

  await app.dragThrough(
    createDragPath([await app.getCenter('b'), await app.getCenter('k')]),
  );

  await expect(selectedTab).toHaveAccessibleName('Capital letters');
});

test('the Picker opens at the first item without a star', async ({ app }) => {
  await openTracePicker(app, 'traced-capitals');

  await expect(app.findByLabel('a')).toBeInViewport({ ratio: 1 });
});
