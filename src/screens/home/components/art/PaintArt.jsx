import { View } from 'react-native';
import Crayon from '../../../../components/Crayon';
import Painting from '../../../../components/painting/Painting';
import { COLORS, CRAYON_COLORS } from '../../../../constants/tokens';

const STRIPES = [
  { color: COLORS.white, width: 1000, points: [0, 500, 1000, 500] },
  { color: CRAYON_COLORS.red, width: 230, points: [0, 130, 1000, 30] },
  { color: CRAYON_COLORS.orange, width: 180, points: [0, 310, 1000, 210] },
  { color: CRAYON_COLORS.yellow, width: 180, points: [0, 480, 1000, 380] },
  { color: CRAYON_COLORS.green, width: 180, points: [0, 650, 1000, 550] },
  { color: CRAYON_COLORS.blue, width: 180, points: [0, 820, 1000, 720] },
];

const PaintArt = ({ size }) => (
  <>
    <View className="absolute -left-[3%] top-[10%] h-[80%] w-[80%]">
      <Painting itemId="B" strokes={STRIPES} />
    </View>
    <View className="absolute -right-[4%] top-[43%] rotate-180">
      <Crayon color={CRAYON_COLORS.pink} size={size * 0.52} />
    </View>
  </>
);

export default PaintArt;
