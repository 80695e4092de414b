import { memo } from 'react';
import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';
import { COLORS } from '../constants/tokens';

const Crayon = ({ color, size }) => (
  <Svg width={size} height={size} viewBox="0 0 100 100">
    <G transform="rotate(32 50 50)">
      <Path d="M45 5Q50 -1 55 5L67 29H33Z" fill={color} />
      <Rect x={30} y={27} width={40} height={67} rx={7} fill={color} />
      <Rect
        x={30}
        y={40}
        width={40}
        height={42}
        fill={COLORS.white}
        fillOpacity={0.14}
      />
      <Path
        d="M30 37q5 -4 10 0t10 0t10 0t10 0v6q-5 4 -10 0t-10 0t-10 0t-10 0ZM30 78q5 -4 10 0t10 0t10 0t10 0v6q-5 4 -10 0t-10 0t-10 0t-10 0Z"
        fill={COLORS.ink.DEFAULT}
        fillOpacity={0.3}
      />
      <Ellipse
        cx={50}
        cy={61}
        rx={8}
        ry={11}
        fill={COLORS.white}
        fillOpacity={0.75}
      />
      <Path
        d="M48 10L42 22"
        stroke={COLORS.white}
        strokeOpacity={0.5}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </G>
  </Svg>
);

export default memo(Crayon);
