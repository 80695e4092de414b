import { useEffect } from 'react';
import BackButton from '../../components/BackButton';
import ScreenLayout from '../../components/ScreenLayout';
import StarCounter from '../../components/StarCounter';
import { ROUTES } from '../../constants/routes';
import { COLORS } from '../../constants/tokens';
import { PROMPT_CLIPS } from '../../content/clipNames';
import { useServices } from '../../context/ServicesContext';
import { useObservable } from '../../hooks/useObservable';
import { useViewport } from '../../hooks/useViewport';
import EmptyGallery from './components/EmptyGallery';
import PaintingGrid from './components/PaintingGrid';

const EMPTY_HORIZON_RATIO = 0.54;

const GalleryScreen = ({ navigation }) => {
  const { audio, paintings } = useServices();
  const viewport = useViewport();
  const savedPaintings = useObservable(paintings);
  const isEmpty = savedPaintings.length === 0;

  useEffect(() => {
    const hasPaintings = paintings.getSnapshot().length > 0;
    audio.playSpeech([
      hasPaintings ? PROMPT_CLIPS.gallery : PROMPT_CLIPS.emptyGallery,
    ]);
  }, [audio, paintings]);

  const openPaintPicker = () => {
    navigation.popToTop();
    navigation.navigate(ROUTES.picker, { activity: 'paint' });
  };

  return (
    <ScreenLayout
      palette={COLORS.pink}
      horizonY={isEmpty ? viewport.height * EMPTY_HORIZON_RATIO : undefined}
    >
      {isEmpty ? (
        <EmptyGallery onPaint={openPaintPicker} />
      ) : (
        <PaintingGrid
          paintings={savedPaintings}
          onSelect={painting =>
            navigation.navigate(ROUTES.painting, { painting })
          }
        />
      )}
      <BackButton />
      <StarCounter rect={viewport.starCounter} />
    </ScreenLayout>
  );
};

export default GalleryScreen;
