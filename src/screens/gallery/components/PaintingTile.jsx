import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Frame from '../../../components/Frame';
import ScaleIn from '../../../components/motion/ScaleIn';
import RaisedButton from '../../../components/RaisedButton';
import { PAINTING_RADIUS_RATIO } from '../galleryLayout';
import Thumbnail from './Thumbnail';

const TILT_ANGLES = ['-1.5deg', '1deg', '1.5deg', '-1deg', '0.5deg'];
const MAX_STAGGER_INDEX = 8;

const PaintingTile = ({ painting, index, rect, onPress }) => {
  const { t } = useTranslation();

  return (
    <Frame
      rect={rect}
      style={{
        transform: [{ rotate: TILT_ANGLES[index % TILT_ANGLES.length] }],
      }}
    >
      <ScaleIn staggerIndex={Math.min(index, MAX_STAGGER_INDEX)}>
        <RaisedButton
          style={StyleSheet.absoluteFill}
          borderRadius={rect.width * PAINTING_RADIUS_RATIO}
          label={t('gallery.painting', { name: painting.itemId })}
          onPress={onPress}
        >
          <View className="aspect-square w-4/5">
            <Thumbnail painting={painting} />
          </View>
        </RaisedButton>
      </ScaleIn>
    </Frame>
  );
};

export default PaintingTile;
