import { faPaintbrush } from '@fortawesome/free-solid-svg-icons/faPaintbrush';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Easel from '../../../../assets/images/easel.svg';
import Frame from '../../../components/Frame';
import Mascot from '../../../components/mascot/Mascot';
import GlyphOutline from '../../../components/painting/GlyphOutline';
import PillButton from '../../../components/PillButton';
import { ACTIVITY_PALETTES } from '../../../constants/activities';
import { COLORS, PILL_BUTTON_SIZE } from '../../../constants/tokens';
import {
  alignRect,
  createSquareAt,
  FLEX,
  insetRect,
  splitColumns,
  splitRows,
} from '../../../domain/rect';
import { useViewport } from '../../../hooks/useViewport';

const EASEL_ASPECT_RATIO = 2 / 3;
const MAX_EASEL_WIDTH_RATIO = 0.8;

function getEmptyLayout({
  body,
  content,
  isLandscape,
  scale,
  spacing,
  starCounter,
}) {
  const [easelArea, button] = isLandscape
    ? splitColumns(insetRect(content, starCounter.width / 2, 0), [FLEX, FLEX])
    : splitRows(body, [FLEX, PILL_BUTTON_SIZE.height * scale + 3 * spacing]);
  const width = Math.min(
    easelArea.width * MAX_EASEL_WIDTH_RATIO,
    easelArea.height * EASEL_ASPECT_RATIO,
  );
  const easel = alignRect(easelArea, {
    width,
    height: width / EASEL_ASPECT_RATIO,
  });
  const mascotSize = width * 0.46;
  const mascot = createSquareAt(
    {
      x: easel.left + width * 0.1,
      y: easel.top + easel.height - mascotSize / 2,
    },
    mascotSize,
  );
  return { easel, mascot, button };
}

const EmptyGallery = ({ onPaint }) => {
  const { t } = useTranslation();
  const { easel, mascot, button } = getEmptyLayout(useViewport());

  return (
    <>
      <Frame rect={easel} accessible role="img" aria-label={t('gallery.empty')}>
        <Easel width="100%" height="100%" />
        <View className="absolute left-[19%] top-[17.5%] aspect-square w-[62%]">
          <GlyphOutline itemId="A" color={COLORS.ink.faint} />
        </View>
      </Frame>
      <Mascot rect={mascot} />
      <Frame rect={button} className="items-center justify-center">
        <PillButton
          icon={faPaintbrush}
          label={t('activities.paint')}
          palette={ACTIVITY_PALETTES.paint}
          onPress={onPaint}
        />
      </Frame>
    </>
  );
};

export default EmptyGallery;
