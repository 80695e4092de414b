import { alignRect, splitGrid } from './rect';

const ROW_COUNT_OPTIONS = [1, 2, 3];

/**
 * Returns one square per countable object, as large as `rect` allows, in
 * centred rows of near-equal length (ten objects in three rows are 4 + 3 + 3).
 */
export function getObjectRects(rect, objectCount) {
  const cellSizes = ROW_COUNT_OPTIONS.map(rowCount => {
    const columnCount = Math.ceil(objectCount / rowCount);
    return Math.min(rect.width / columnCount, rect.height / rowCount);
  });
  const cellSize = Math.max(...cellSizes);
  const rowCount = ROW_COUNT_OPTIONS[cellSizes.indexOf(cellSize)];
  const block = alignRect(rect, {
    width: rect.width,
    height: rowCount * cellSize,
  });

  return splitGrid(block, { columnCount: 1, rowCount }).flatMap(
    (row, rowIndex) => {
      const columnCount = Math.ceil((objectCount - rowIndex) / rowCount);
      const cells = alignRect(row, {
        width: columnCount * cellSize,
        height: cellSize,
      });
      return splitGrid(cells, { columnCount, rowCount: 1 });
    },
  );
}
