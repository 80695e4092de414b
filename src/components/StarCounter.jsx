import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { STAR_FLIGHT_DURATION } from '../constants/motion';
import { CARD_SHADOW, COLORS } from '../constants/tokens';
import { useServices } from '../context/ServicesContext';
import { formatStarTotal, getStarTotal } from '../domain/starTotal';
import { useDelayedValue } from '../hooks/useDelayedValue';
import { useObservable } from '../hooks/useObservable';
import DisplayText from './DisplayText';
import Frame from './Frame';
import Bounce from './motion/Bounce';

// Font size as a share of the counter's height, by character count.
const FONT_RATIOS = { 1: 0.5, 2: 0.5, 3: 0.42, 4: 0.35 };

const StarCounter = ({ rect }) => {
  const { t } = useTranslation();
  const starTotal = useObservable(useServices().progress, getStarTotal);
  const [initialTotal] = useState(starTotal);
  // The number changes when the flying star arrives.
  const shownTotal = useDelayedValue(
    starTotal,
    useIsFocused() ? STAR_FLIGHT_DURATION : 0,
  );
  const countSinceMount = shownTotal - initialTotal;
  const text = formatStarTotal(shownTotal);
  const { width, height } = rect;

  return (
    <Frame
      rect={rect}
      accessible
      role="status"
      aria-label={t('common.stars', { count: starTotal })}
    >
      <Bounce trigger={countSinceMount}>
        <View
          className="flex-row items-center justify-center gap-1 rounded-full bg-white"
          style={[CARD_SHADOW, { width, height }]}
        >
          <FontAwesomeIcon
            icon={faStar}
            size={height * 0.56}
            color={COLORS.amber.base}
          />
          <DisplayText size={height * FONT_RATIOS[text.length]}>
            {text}
          </DisplayText>
        </View>
      </Bounce>
    </Frame>
  );
};

export default StarCounter;
