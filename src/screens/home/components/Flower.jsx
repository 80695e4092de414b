import { memo } from 'react';
import Daisy from '../../../../assets/images/flowers/daisy.svg';
import Primrose from '../../../../assets/images/flowers/primrose.svg';
import Tulip from '../../../../assets/images/flowers/tulip.svg';
import { COLORS, CRAYON_COLORS } from '../../../constants/tokens';

const SHAPES = [Primrose, Daisy, Tulip];
const PETAL_COLORS = [
  CRAYON_COLORS.pink,
  COLORS.white,
  CRAYON_COLORS.red,
  CRAYON_COLORS.blue,
  CRAYON_COLORS.purple,
];

const Flower = ({ index, size }) => {
  const Shape = SHAPES[index % SHAPES.length];
  return (
    <Shape
      width={size}
      height={size}
      color={PETAL_COLORS[index % PETAL_COLORS.length]}
      testID="flower"
    />
  );
};

export default memo(Flower);
