const TARGET_SELECTOR = ['button', 'checkbox', 'radio', 'switch', 'tab']
  .map(role => `[role="${role}"]`)
  .join(',');

/** Runs in the page. */
function measureTargets(selector) {
  const MIN_VISIBLE_OPACITY = 0.01;

  function findScrollArea(element) {
    if (element === null) {
      return null;
    }
    if (!['auto', 'scroll'].includes(getComputedStyle(element).overflowY)) {
      return findScrollArea(element.parentElement);
    }
    const { scrollTop, scrollHeight, clientHeight } = element;
    return {
      rect: element.getBoundingClientRect().toJSON(),
      overflowTop: scrollTop,
      overflowBottom: scrollHeight - clientHeight - scrollTop,
    };
  }

  // The carousel mounts the neighbours of its card at an opacity of about 0.
  function isTransparent(element) {
    return (
      element !== null &&
      (getComputedStyle(element).opacity < MIN_VISIBLE_OPACITY ||
        isTransparent(element.parentElement))
    );
  }

  return [...document.querySelectorAll(selector)]
    .filter(element => element.checkVisibility() && !isTransparent(element))
    .map(element => ({
      label: element.ariaLabel,
      rect: element.getBoundingClientRect().toJSON(),
      scrollArea: findScrollArea(element),
    }));
}

/**
 * Returns { label, rect, scrollArea } for each control of the current screen.
 * scrollArea is null, or { rect, overflowTop, overflowBottom } in dp.
 */
export const getTargets = page =>
  page.evaluate(measureTargets, TARGET_SELECTOR);
