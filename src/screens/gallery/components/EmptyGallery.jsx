import { faPaintbrush } from '@fortawesome/free-solid-svg-icons/faPaintbrush';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Easel from '../../../../assets/images/easel.svg';
import Frame from '../../../components/Frame';
import Mascot from '../../../components/mascot/Mascot';
import GlyphOutline from '../../../components/painting/GlyphOutline';
import PillButton from '../../../components/PillButton';
import { ACTIVITY_PALETTES } from '../../../constants/activities';
import { COLORS } from '../../../constants/tokens';
import { useViewport } from '../../../hooks/useViewport';
import { getEmptyLayout } from '../galleryLayout';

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
