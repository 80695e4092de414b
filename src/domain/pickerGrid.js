import { ITEMS_BY_KIND, KINDS_BY_CASE_MODE } from '../content/items';

function getSections(activity, caseMode) {
  if (activity !== 'look') {
    return KINDS_BY_CASE_MODE[caseMode].map(kind => ({
      name: kind,
      items: ITEMS_BY_KIND[kind],
    }));
  }
  // A letter has one card, so caseMode changes only the form on its tile.
  return [
    { name: caseMode, items: ITEMS_BY_KIND.upper },
    { name: 'number', items: ITEMS_BY_KIND.number },
  ];
}

function getGlyphIds(itemId, sectionName) {
  if (sectionName === 'both') {
    return [itemId, itemId.toLowerCase()];
  }
  return [sectionName === 'lower' ? itemId.toLowerCase() : itemId];
}

/**
 * Returns the Picker's `cells`, each { itemId, glyphIds }, and its `sections`,
 * each { name, firstRow }. Cells with a null itemId fill a section's last row.
 */
export function createPickerGrid({ activity, caseMode, columnCount }) {
  const cells = [];
  const sections = [];
  for (const { name, items } of getSections(activity, caseMode)) {
    sections.push({ name, firstRow: cells.length / columnCount });
    cells.push(
      ...items.map(({ id }) => ({
        itemId: id,
        glyphIds: getGlyphIds(id, name),
      })),
    );
    while (cells.length % columnCount !== 0) {
      cells.push({ itemId: null });
    }
  }
  return { cells, sections };
}

/** Returns the item after itemId in Trace's Picker order, wrapping at the end. */
export function getNextItemId(itemId, caseMode) {
  const itemIds = KINDS_BY_CASE_MODE[caseMode]
    .flatMap(kind => ITEMS_BY_KIND[kind])
    .map(item => item.id);
  return itemIds[(itemIds.indexOf(itemId) + 1) % itemIds.length];
}
