import { expect } from '@playwright/test';
import { getDistance } from '../../../src/domain/geometry';

const MAX_RESTING_DISTANCE = 1;

/** Waits until the centre of a Match choice is at expectedCenter. */
export async function expectChoiceAt(app, itemId, expectedCenter) {
  const getOffset = async () =>
    getDistance(await app.getCenter(`Choice ${itemId}`), expectedCenter);
  await expect.poll(getOffset).toBeLessThan(MAX_RESTING_DISTANCE);
}
