import { test as baseTest } from '@playwright/test';
import { createAppDriver } from './appDriver';

export { expect } from '@playwright/test';

export const test = baseTest.extend({
  app: async ({ page, context }, provideFixture) => {
    await provideFixture(
      createAppDriver(page, await context.newCDPSession(page)),
    );
  },
});
