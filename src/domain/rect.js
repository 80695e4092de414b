/** A rect is { left, top, width, height } in dp, so it is also a view style. */

/** In splitRows and splitColumns: an equal share of the remaining length. */
export const FLEX = 'flex';

export const ALIGN = {
  center: { x: 0.5, y: 0.5 },
  top: { x: 0.5, y: 0 },
  bottom: { x: 0.5, y: 1 },
  left: { x: 0, y: 0.5 },
  right: { x: 1, y: 0.5 },

  bottomLeft: { x: 0, y: 1 },
  bottomRight: { x: 1, y: 1 },
};

export function clamp(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

/** Returns rect in its own coordinates, as its children see it. */
export function getLocalRect({ width, height }) {
  return { left: 0, top: 0, width, height };
}

/** Returns rect as the children of `parent` see it. */
export function getRelativeRect(rect, parent) {
  return { ...rect, left: rect.left - parent.left, top: rect.top - parent.top };
}

export function getCenter({ left, top, width, height }) {
  return { x: left + width / 2, y: top + height / 2 };
}

export function getShortSide({ width, height }) {
  return Math.min(width, height);
}

export function containsPoint({ left, top, width, height }, { x, y }) {
  'worklet';
  return x >= left && x <= left + width && y >= top && y <= top + height;
}

export function insetRect(rect, insetX, insetY = insetX) {
  return {
    left: rect.left + insetX,
    top: rect.top + insetY,
    width: Math.max(0, rect.width - 2 * insetX),
    height: Math.max(0, rect.height - 2 * insetY),
  };
}

export function createSquareAt({ x, y }, size) {
  return { left: x - size / 2, top: y - size / 2, width: size, height: size };
}

export function alignRect(
  container,
  { width, height },
  alignment = ALIGN.center,
) {
  return {
    left: container.left + (container.width - width) * alignment.x,
    top: container.top + (container.height - height) * alignment.y,
    width,
    height,
  };
}

export function alignSquare(container, size, alignment) {
  return alignRect(container, { width: size, height: size }, alignment);
}

/** Returns the largest square that fits in container. */
export function fitSquare(container, alignment) {
  return alignSquare(container, getShortSide(container), alignment);
}

function splitLength(totalLength, lengths, gap) {
  const fixedLengths = lengths.filter(length => length !== FLEX);
  const fixedTotal = fixedLengths.reduce((sum, length) => sum + length, 0);
  const flexTotal = totalLength - fixedTotal - gap * (lengths.length - 1);
  const flexLength =
    Math.max(0, flexTotal) / (lengths.length - fixedLengths.length);

  const segments = [];
  let offset = 0;
  for (const requestedLength of lengths) {
    const length = requestedLength === FLEX ? flexLength : requestedLength;
    segments.push({ offset, length });
    offset += length + gap;
  }
  return segments;
}

export function splitRows(rect, heights, gap = 0) {
  return splitLength(rect.height, heights, gap).map(({ offset, length }) => ({
    ...rect,
    top: rect.top + offset,
    height: length,
  }));
}

export function splitColumns(rect, widths, gap = 0) {
  return splitLength(rect.width, widths, gap).map(({ offset, length }) => ({
    ...rect,
    left: rect.left + offset,
    width: length,
  }));
}

/** Returns equal cells in row-major order. */
export function splitGrid(rect, { columnCount, rowCount }, gap = 0) {
  return splitRows(rect, Array(rowCount).fill(FLEX), gap).flatMap(row =>
    splitColumns(row, Array(columnCount).fill(FLEX), gap),
  );
}
