import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import BackButton from '../../components/BackButton';
import HintHand from '../../components/HintHand';
import IconButton from '../../components/IconButton';
import Mascot from '../../components/mascot/Mascot';
import RewardOverlay from '../../components/reward/RewardOverlay';
import ScreenLayout from '../../components/ScreenLayout';
import StarCounter from '../../components/StarCounter';
import { ACTIVITY_PALETTES } from '../../constants/activities';
import { getCardLayout } from '../../domain/viewport';
import { useViewport } from '../../hooks/useViewport';
import CardCarousel from './components/CardCarousel';
import { getHintPoint } from './lookLayout';
import { useLookActivity } from './useLookActivity';

const PALETTE = ACTIVITY_PALETTES.look;

const LookScreen = ({ route }) => {
  const { t } = useTranslation();
  const viewport = useViewport();
  const layout = getCardLayout(viewport);
  const carouselRef = useRef(null);
  const { card, celebration, hint, selectItem, restartCard, countObject } =
    useLookActivity(route.params.itemId);

  return (
    <ScreenLayout palette={PALETTE}>
      <CardCarousel
        key={layout.card.width}
        ref={carouselRef}
        rect={layout.card}
        activeCard={card}
        onSelectItem={selectItem}
        onRestart={restartCard}
        onCountObject={countObject}
      />
      <BackButton />
      <StarCounter rect={viewport.starCounter} />
      <IconButton
        rect={layout.leftButton}
        icon={faChevronLeft}
        palette={PALETTE}
        label={t('common.previous')}
        onPress={() => carouselRef.current.prev()}
      />
      <IconButton
        rect={layout.rightButton}
        icon={faChevronRight}
        palette={PALETTE}
        label={t('common.next')}
        onPress={() => carouselRef.current.next()}
      />
      <Mascot rect={layout.mascot} isCheering={celebration !== null} />
      {hint && <HintHand points={[getHintPoint(hint, card.item, layout)]} />}
      <RewardOverlay
        celebration={celebration}
        card={layout.card}
        starCounter={viewport.starCounter}
      />
    </ScreenLayout>
  );
};

export default LookScreen;
