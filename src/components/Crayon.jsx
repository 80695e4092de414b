import { memo } from 'react';
import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';
import { COLORS } from '../constants/tokens';

const Crayon = ({ color, size }) => (
  <Svg width={size} height={size} viewBox="0 0 100 100">
    <G transform="rotate(32 50 50)">
      <Path d="M46 4Q50 -1 54 4L63 27H37Z" fill={color} />
      <Rect x={34} y={26} width={32} height={70} rx={6} fill={color} />
      <Rect
        x={34}
        y={36}
        width={32}
        height={50}
        fill={COLORS.white}
        fillOpacity={0.22}
      />
      <Path
        d="M34 39q4 -4 8 0t8 0t8 0t8 0v5q-4 4 -8 0t-8 0t-8 0t-8 0ZM34 78q4 -4 8 0t8 0t8 0t8 0v5q-4 4 -8 0t-8 0t-8 0t-8 0Z"
        fill={COLORS.ink.DEFAULT}
        fillOpacity={0.32}
      />
      <Ellipse
        cx={50}
        cy={61}
        rx={7.5}
        ry={11}
        fill={COLORS.white}
        fillOpacity={0.8}
      />
      <Path
        d="M48 9L43 22"
        stroke={COLORS.white}
        strokeOpacity={0.5}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </G>
  </Svg>
);

export default memo(Crayon);
