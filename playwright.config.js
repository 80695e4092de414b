const { defineConfig } = require('@playwright/test');
const which = require('which');

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const port = Number(process.env.PREVIEW_PORT ?? 4173);
const previewDirectory = process.env.PREVIEW_DIRECTORY ?? 'build/web';

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(command =>
      which.sync(command, { nothrow: true }),
    ).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set.');
  }
  return executablePath;
}

module.exports = defineConfig({
  outputDir: `build/playwright-${port}`,
  reporter: 'dot',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 45_000,
    launchOptions: {
      executablePath: findChromium(),
      // Without a GPU, software compositing is cheaper than emulating one.
      args: ['--disable-background-networking', '--disable-gpu'],
    },
  },
  webServer: {
    command: `npx sirv ${previewDirectory} --host 127.0.0.1 --port ${port} --quiet`,
    port,
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'scripts/screenshots' },
  ],
});
