import { View } from 'react-native';
import Glyph from '../../../../components/Glyph';
import Picture from '../../../../components/Picture';
import RaisedSurface from '../../../../components/RaisedSurface';
import { COLORS } from '../../../../constants/tokens';

const MatchArt = ({ size }) => (
  <>
    <View className="absolute left-[2%] top-[8%]">
      <Picture name="dog" size={size * 0.7} />
    </View>
    <View className="absolute bottom-[8%] right-[7%] h-[40%] w-[38%] rotate-12">
      <RaisedSurface palette={COLORS.purple} borderRadius={size * 0.1}>
        <Glyph itemId="D" capHeight={size * 0.2} color={COLORS.white} />
      </RaisedSurface>
    </View>
  </>
);

export default MatchArt;
