import { expect } from '@playwright/test';
import { ITEMS } from '../../../src/content/items';

const POLL_OPTIONS = { intervals: [50], timeout: 60_000 };

/** Returns the index in ITEMS for a label such as "Aa", "10" or "b, starred". */
function getItemIndex(tileLabel) {
  const [itemId] = tileLabel.match(/^(\d+|.)/);
  return ITEMS.findIndex(item => item.id === itemId);
}

async function findNearestTileLabel(grid, tileLabel) {
  const getIndexDistance = label =>
    Math.abs(getItemIndex(label) - getItemIndex(tileLabel));
  const mountedLabels = await grid
    .getByRole('button')
    .evaluateAll(tiles => tiles.map(tile => tile.ariaLabel));
  return mountedLabels.sort(
    (first, second) => getIndexDistance(first) - getIndexDistance(second),
  )[0];
}

/**
 * The list mounts only the tiles near its viewport. Centring the mounted tile
 * nearest to tileLabel mounts the next rows, and cannot scroll past tileLabel.
 */
export async function scrollToTile(grid, tileLabel) {
  async function centerNearestTile() {
    const nearestLabel = await findNearestTileLabel(grid, tileLabel);
    return grid.evaluate((gridElement, label) => {
      const tile = gridElement.querySelector(`[aria-label="${label}"]`);
      tile?.scrollIntoView({ block: 'center' });
      return tile?.ariaLabel;
    }, nearestLabel);
  }

  await expect.poll(centerNearestTile, POLL_OPTIONS).toBe(tileLabel);
}
