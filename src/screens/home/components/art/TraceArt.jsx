import { View } from 'react-native';
import TraceCurve from '../../../../../assets/images/trace_curve.svg';
import MascotFigure from '../../../../components/mascot/MascotFigure';

const TraceArt = ({ size }) => (
  <>
    <TraceCurve width={size} height={size} />
    <View className="absolute left-[2%] top-[24%]">
      <MascotFigure size={size * 0.46} />
    </View>
  </>
);

export default TraceArt;
