import { faVolumeHigh } from '@fortawesome/free-solid-svg-icons/faVolumeHigh';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { View } from 'react-native';
import Glyph from '../../../../components/Glyph';
import Picture from '../../../../components/Picture';
import { COLORS } from '../../../../constants/tokens';

const LookArt = ({ size }) => (
  <>
    <View className="absolute left-[5%] top-[9%] -rotate-6">
      <Glyph itemId="A" capHeight={size * 0.44} color={COLORS.red.edge} />
    </View>
    <View className="absolute right-[13%] top-[11%]">
      <FontAwesomeIcon
        icon={faVolumeHigh}
        size={size * 0.25}
        color={COLORS.red.base}
      />
    </View>
    <View className="absolute bottom-[5%] right-[3%]">
      <Picture name="apple" size={size * 0.56} />
    </View>
  </>
);

export default LookArt;
