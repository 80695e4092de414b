import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import Frame from '../../../components/Frame';
import ScaleIn from '../../../components/motion/ScaleIn';
import { ACTIVITY_PALETTES } from '../../../constants/activities';
import { clamp } from '../../../domain/rect';
import { usePickerGrid } from '../usePickerGrid';
import ItemTile from './ItemTile';
import SectionTabs from './SectionTabs';

const MAX_STAGGER_INDEX = 5;

const getCellType = cell => (cell.itemId === null ? 'spacer' : 'tile');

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
          <ScaleIn
            rect={grid.tile}
            index={clamp(visibleRow, 0, MAX_STAGGER_INDEX)}
          >
            <ItemTile
              glyphIds={cell.glyphIds}
              index={index}
              size={grid.tile.width}
              isStarred={starredItemIds.has(cell.itemId)}
              isSuggested={index === suggestedIndex}
              suggestionColor={palette.base}
              onPress={() => onSelect(cell.itemId)}
            />
          </ScaleIn>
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
          getItemType={getCellType}
          showsVerticalScrollIndicator={false}
          testID="picker-grid"
        />
      </Frame>
    </>
  );
};

export default ItemGrid;
