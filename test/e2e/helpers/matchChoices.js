import { expect } from '@playwright/test';
import { getDistance } from '../../../src/domain/geometry';
import { getCenter } from '../../../src/domain/rect';
import { getRect } from './appDriver';

const MAX_RESTING_DISTANCE = 1;

/** Waits until the centre of a Match choice is at expectedCenter. */
export async function expectChoiceAt(app, itemId, expectedCenter) {
  const choice = app.findByLabel(`Choice ${itemId}`);
  const getOffset = async () =>
    getDistance(getCenter(await getRect(choice)), expectedCenter);
  await expect.poll(getOffset).toBeLessThan(MAX_RESTING_DISTANCE);
}
