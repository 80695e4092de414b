import { useMemo, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { createPickerGrid } from '../../domain/pickerGrid';
import { getStarredItemIds } from '../../domain/starTotal';
import { useObservable } from '../../hooks/useObservable';
import { createObservable } from '../../services/observable';

/** The Picker's cells, and the link between its scroll position and its tabs. */
export function usePickerGrid(
  activity,
  { rect, columnCount, cellSize, bottomPadding },
) {
  const { progress, settings } = useServices();
  const caseMode = useObservable(settings, snapshot => snapshot.caseMode);
  const starredItemIds = getStarredItemIds(useObservable(progress), activity);
  const { cells, sections } = useMemo(
    () => createPickerGrid({ activity, caseMode, columnCount }),
    [activity, caseMode, columnCount],
  );
  const suggestedIndex = cells.findIndex(
    ({ itemId }) => itemId !== null && !starredItemIds.has(itemId),
  );

  const [initialRow] = useState(() => {
    const suggestedRow = Math.floor(suggestedIndex / columnCount);
    const isOnFirstPage =
      (suggestedRow + 1) * cellSize <= rect.height - bottomPadding;
    return isOnFirstPage ? 0 : suggestedRow;
  });
  // An observable, so that scrolling re-renders the tabs and not the list.
  const [topRow] = useState(() => createObservable(initialRow));
  const listRef = useRef(null);

  // Enough padding for the last section to reach the top, where its tab selects it.
  const lastSectionHeight =
    (cells.length / columnCount - sections.at(-1).firstRow) * cellSize;
  const paddingBottom = Math.max(
    bottomPadding,
    rect.height - lastSectionHeight,
  );

  return {
    sections,
    starredItemIds,
    suggestedIndex,
    topRow,
    scrollToRow: row =>
      listRef.current.scrollToOffset({
        offset: row * cellSize,
        animated: true,
      }),
    listProps: {
      ref: listRef,
      data: cells,
      numColumns: columnCount,
      initialScrollIndex: initialRow * columnCount,
      contentContainerStyle: { paddingBottom },
      onScroll: ({ nativeEvent }) =>
        topRow.setSnapshot(Math.round(nativeEvent.contentOffset.y / cellSize)),
    },
  };
}
