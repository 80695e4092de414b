import { test as baseTest, expect } from '@playwright/test';
import { createAppDriver } from './appDriver';
import { createAudioLog } from './audioLog';

// Part of the message that the render-error scenario throws on purpose.
const SCENARIO_ERROR_TEXT = 'failed in the render-error scenario';

function collectErrors(page) {
  const errors = [];
  page.on('pageerror', error => errors.push(error.stack || error.message));
  page.on('console', message => {
    if (message.type() === 'error') {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });
  return errors;
}

export { expect };

export const test = baseTest.extend({
  /** The app's driver. Any console error or page error fails the test. */
  app: async ({ page, context }, provideFixture) => {
    const errors = collectErrors(page);
    await provideFixture(
      createAppDriver(page, await context.newCDPSession(page)),
    );
    expect(
      errors.filter(error => !error.includes(SCENARIO_ERROR_TEXT)),
      'console errors and page errors',
    ).toEqual([]);
  },

  // Automatic, so that it is installed before a beforeEach hook loads the page.
  audioLog: [
    async ({ page }, provideFixture) => {
      await provideFixture(await createAudioLog(page));
    },
    { auto: true },
  ],
});
