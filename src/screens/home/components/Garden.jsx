import { useIsFocused } from '@react-navigation/native';
import ScaleIn from '../../../components/motion/ScaleIn';
import Overlay from '../../../components/Overlay';
import { useServices } from '../../../context/ServicesContext';
import { getFlowerCount, getFlowerRects } from '../../../domain/garden';
import { getStarTotal } from '../../../domain/starTotal';
import { useDelayedValue } from '../../../hooks/useDelayedValue';
import { useObservable } from '../../../hooks/useObservable';
import Flower from './Flower';

const GROWTH_DELAY = 300;
// The ground's area divided by the area of one flower's square.
const GROUND_TO_FLOWER_AREA_RATIO = 31;

/** Flowers that show a non-reader the star total. New ones grow in view. */
const Garden = ({ layout: { ground, mascot, galleryButton } }) => {
  const earnedCount = useObservable(useServices().progress, progress =>
    getFlowerCount(getStarTotal(progress)),
  );
  const flowerCount = useDelayedValue(
    earnedCount,
    useIsFocused() ? GROWTH_DELAY : null,
  );
  const flowerSize = Math.sqrt(
    (ground.width * ground.height) / GROUND_TO_FLOWER_AREA_RATIO,
  );
  const flowerRects = getFlowerRects({
    area: ground,
    obstacles: [mascot, galleryButton],
    flowerSize,
    flowerCount,
  });
  // Sorted from the top down, so that nearer flowers overlap further ones.
  const flowers = flowerRects
    .map((rect, index) => ({ rect, index }))
    .sort((first, second) => first.rect.top - second.rect.top);

  return (
    <Overlay>
      {flowers.map(({ rect, index }) => (
        <ScaleIn
          key={index}
          rect={rect}
          staggerIndex={index}
          transformOrigin="bottom"
        >
          <Flower index={index} size={flowerSize} />
        </ScaleIn>
      ))}
    </Overlay>
  );
};

export default Garden;
