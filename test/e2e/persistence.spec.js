import { expect, test } from './helpers/fixtures';

// Without a scenario, the preview keeps its data in localStorage.
test.beforeEach(({ app }) => app.launchApp());

test('a star survives a reload', async ({ app }) => {
  await app.openItem('Trace', 'C');
  await app.traceStroke('C', 0);
  await app.findByLabel('1 star').waitFor();

  await app.launchApp();

  await expect(app.findByLabel('1 star')).toBeVisible();
});

test('settings survive a reload', async ({ app }) => {
  await app.holdControl('For grown-ups');
  await app.tapControl('Voice');
  await app.tapControl('Kalimba');
  await app.tapControl('Small');

  await app.launchApp();

  await app.holdControl('For grown-ups');
  await expect(app.findByLabel('Voice')).not.toBeChecked();
  await expect(app.findByLabel('Kalimba')).toBeChecked();
  await expect(app.findByLabel('Small')).toBeChecked();
});

test('music that was switched off stays silent after a reload', async ({
  app,
  audioLog,
}) => {
  await app.holdControl('For grown-ups');
  await app.tapControl('Music');

  await app.launchApp();

  await app.tapControl('Trace');
  await expect
    .poll(() => audioLog.getStartedClipNames('voice'))
    .toContain('prompt_pick_item');
  expect(await audioLog.getStartedClipNames('music')).toEqual([]);
});

test('a painting survives a reload', async ({ app }) => {
  await app.openItem('Paint', 'B');
  await app.paintLine(0.3);
  await app.waitForRender();
  const expectedPath = await app
    .findByTestId('paint-box')
    .getByTestId('paint-stroke')
    .getAttribute('d');
  await app.tapControl('Done');
  await app.findByLabel('Gallery').waitFor();

  await app.launchApp();

  await app.tapControl('Gallery');
  await app.tapControl('Painting of B');
  await app.findByLabel('Delete painting').waitFor();
  await expect(
    app.findByLabel('Painting of B').getByTestId('paint-stroke'),
  ).toHaveAttribute('d', expectedPath);
});
