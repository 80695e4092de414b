import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import Frame from '../../../components/Frame';
import { ACTIVITY_PALETTES } from '../../../constants/activities';
import { clamp } from '../../../domain/rect';
import { usePickerGrid } from '../usePickerGrid';
import ItemTile from './ItemTile';
import SectionTabs from './SectionTabs';

const MAX_STAGGER_INDEX = 5;

const ItemGrid = ({ activity, layout: { tabBar, grid }, onSelect }) => {
  const {
    sections,
    starredItemIds,
    suggestedIndex,
    topRow,
    scrollToRow,
    listProps,
  } = usePickerGrid(activity, grid);
  const palette = ACTIVITY_PALETTES[activity];

  const renderCell = ({ item: cell, index }) => {
    const visibleRow = Math.floor(
      (index - listProps.initialScrollIndex) / grid.columnCount,
    );
    return (
      <View style={{ height: grid.cellSize }}>
        {cell.itemId !== null && (
          <ItemTile
            cell={cell}
            index={index}
            rect={grid.tile}
            staggerIndex={clamp(visibleRow, 0, MAX_STAGGER_INDEX)}
            isStarred={starredItemIds.has(cell.itemId)}
            ringColor={index === suggestedIndex ? palette.base : null}
            onSelect={onSelect}
          />
        )}
      </View>
    );
  };

  return (
    <>
      <SectionTabs
        rect={tabBar}
        sections={sections}
        topRow={topRow}
        palette={palette}
        onSelectRow={scrollToRow}
      />
      <Frame rect={grid.rect}>
        <FlashList
          {...listProps}
          renderItem={renderCell}
          showsVerticalScrollIndicator={false}
          testID="picker-grid"
        />
      </Frame>
    </>
  );
};

export default ItemGrid;
