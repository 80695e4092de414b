import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import Frame from '../../../components/Frame';
import Mascot from '../../../components/mascot/Mascot';
import { useViewport } from '../../../hooks/useViewport';
import { getGridLayout, PAINTING_RADIUS_RATIO } from '../galleryLayout';
import PaintingTile from './PaintingTile';

// A deletion must close the gap, not hold the scroll position on a neighbour.
const NO_POSITION_MAINTENANCE = { disabled: true };

const PaintingGrid = ({ paintings, onSelect }) => {
  const { grid, mascot, firstTiles } = getGridLayout(useViewport());

  const renderCell = ({ item: painting, index }) => (
    <View style={{ height: grid.cellSize }}>
      <PaintingTile
        painting={painting}
        index={index}
        rect={grid.tile}
        onPress={() => onSelect(painting)}
      />
    </View>
  );

  return (
    <>
      {firstTiles.slice(paintings.length).map((emptyTile, index) => (
        <Frame
          key={index}
          rect={emptyTile}
          className="border-[3px] border-dashed border-pink-base/20 bg-white/40"
          style={{ borderRadius: emptyTile.width * PAINTING_RADIUS_RATIO }}
        />
      ))}
      <Frame rect={grid.rect}>
        <FlashList
          data={paintings}
          keyExtractor={painting => painting.id}
          renderItem={renderCell}
          numColumns={grid.columnCount}
          contentContainerStyle={{ paddingBottom: grid.bottomPadding }}
          maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
          showsVerticalScrollIndicator={false}
        />
      </Frame>
      {paintings.length <= firstTiles.length && <Mascot rect={mascot} />}
    </>
  );
};

export default PaintingGrid;
