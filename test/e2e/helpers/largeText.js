/** Both functions run in the page, through locator.evaluateAll. */

/** Doubles the font size and line height of each element, as a 200% font scale does. */
export function doubleFontSizes(elements) {
  const doubleLength = length =>
    length === 'normal' ? length : `${2 * parseFloat(length)}px`;
  // Read before any write, because nested text inherits its size.
  const styles = elements.map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      fontSize: doubleLength(fontSize),
      lineHeight: doubleLength(lineHeight),
    };
  });
  elements.forEach((element, index) =>
    Object.assign(element.style, styles[index]),
  );
}

/** Returns the text of each element that is truncated, clipped or off screen. */
export function findClippedTexts(elements) {
  const TOLERANCE = 1;

  function isClippedBy(ancestor, rect) {
    if (ancestor === null) {
      return false;
    }
    const { overflowY } = getComputedStyle(ancestor);
    if (overflowY === 'visible' && ancestor !== document.body) {
      return isClippedBy(ancestor.parentElement, rect);
    }
    const bounds = ancestor.getBoundingClientRect();
    const isScrollable = ['auto', 'scroll'].includes(overflowY);
    const top = bounds.top - ancestor.scrollTop;
    const bottom = isScrollable ? top + ancestor.scrollHeight : bounds.bottom;
    const overflow = Math.max(
      bounds.left - rect.left,
      top - rect.top,
      rect.right - bounds.right,
      rect.bottom - bottom,
    );
    return (
      overflow > TOLERANCE ||
      isClippedBy(ancestor.parentElement, isScrollable ? bounds : rect)
    );
  }

  function isClipped(element) {
    const rect = element.getBoundingClientRect();
    const parentRect = element.parentElement.getBoundingClientRect();
    const overflow = Math.max(
      element.scrollWidth - element.clientWidth,
      rect.width - parentRect.width,
      rect.height - parentRect.height,
    );
    return overflow > TOLERANCE || isClippedBy(element.parentElement, rect);
  }

  return elements.filter(isClipped).map(element => element.textContent);
}
