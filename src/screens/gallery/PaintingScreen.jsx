import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import BackButton from '../../components/BackButton';
import Card from '../../components/Card';
import CardNotice from '../../components/CardNotice';
import Frame from '../../components/Frame';
import Mascot from '../../components/mascot/Mascot';
import Painting from '../../components/painting/Painting';
import ScreenLayout from '../../components/ScreenLayout';
import { COLORS } from '../../constants/tokens';
import { PRAISE_CLIPS } from '../../content/clipNames';
import { getItem } from '../../content/items';
import { useServices } from '../../context/ServicesContext';
import { fitGlyphBox } from '../../domain/glyphGeometry';
import { FLEX, getLocalRect, splitRows } from '../../domain/rect';
import { getCardLayout } from '../../domain/viewport';
import { useViewport } from '../../hooks/useViewport';
import DeleteButton from './components/DeleteButton';
import Thumbnail from './components/Thumbnail';
import { useStoredStrokes } from './useStoredStrokes';

const CAPTION_HEIGHT = 40;
const CAPTION_FONT_SIZE = 16;

/** One painting at full size, with the grown-up's delete button. */
const PaintingScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { painting } = route.params;
  const { audio, paintings } = useServices();
  const strokes = useStoredStrokes(painting.id);
  const [hasDeleteFailed, setHasDeleteFailed] = useState(false);

  const viewport = useViewport();
  const { card, mascot } = getCardLayout(viewport);
  const [artArea, caption] = splitRows(getLocalRect(card), [
    FLEX,
    CAPTION_HEIGHT * viewport.scale,
  ]);

  useEffect(() => {
    audio.playSpeech([PRAISE_CLIPS.paint, getItem(painting.itemId).nameAudio]);
  }, [audio, painting]);

  const deletePainting = async () => {
    const isDeleted = await paintings.deletePainting(painting.id);
    setHasDeleteFailed(!isDeleted);
    if (isDeleted && navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <ScreenLayout palette={COLORS.pink}>
      <Card rect={card} isClipping>
        <Frame
          rect={fitGlyphBox(painting.itemId, artArea)}
          accessible
          role="img"
          aria-label={t('gallery.painting', { name: painting.itemId })}
        >
          {strokes ? (
            <Painting itemId={painting.itemId} strokes={strokes} />
          ) : (
            <Thumbnail painting={painting} />
          )}
        </Frame>
        <Frame rect={caption}>
          <Text
            className="text-center font-body text-ink-soft"
            style={{ fontSize: CAPTION_FONT_SIZE * viewport.scale }}
            maxFontSizeMultiplier={1.6}
          >
            {dayjs(painting.createdAt).format(t('gallery.dateFormat'))}
          </Text>
        </Frame>
      </Card>
      <BackButton />
      <Mascot rect={mascot} />
      {hasDeleteFailed && (
        <CardNotice
          card={card}
          title={t('gallery.notDeleted')}
          message={t('common.tryAgainLater')}
        />
      )}
      {!strokes && !hasDeleteFailed && (
        <CardNotice
          card={card}
          title={t('gallery.damagedTitle')}
          message={t('gallery.damagedMessage')}
        />
      )}
      <DeleteButton onDelete={deletePainting} />
    </ScreenLayout>
  );
};

export default PaintingScreen;
