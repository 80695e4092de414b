import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import Frame from '../../../components/Frame';
import Mascot from '../../../components/mascot/Mascot';
import { getCardLayout, getScrollGridLayout } from '../../../domain/viewport';
import { useViewport } from '../../../hooks/useViewport';
import PaintingTile from './PaintingTile';

const PREFERRED_CELL_SIZE = 180;
// A deletion must close the gap, not hold the scroll position on a neighbour.
const NO_POSITION_MAINTENANCE = { disabled: true };

const PaintingGrid = ({ paintings, onSelect }) => {
  const viewport = useViewport();
  const grid = getScrollGridLayout(
    viewport,
    viewport.body,
    PREFERRED_CELL_SIZE,
  );
  const { mascot } = getCardLayout(viewport);
  const rowCount = Math.ceil(paintings.length / grid.columnCount);
  const isMascotBelowTiles =
    grid.rect.top + rowCount * grid.cellSize <= mascot.top;
  const isMascotBesideTiles =
    grid.rect.left + paintings.length * grid.cellSize <= mascot.left;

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
      {(isMascotBelowTiles || isMascotBesideTiles) && <Mascot rect={mascot} />}
    </>
  );
};

export default PaintingGrid;
