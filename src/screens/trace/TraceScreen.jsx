import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { useTranslation } from 'react-i18next';
import BackButton from '../../components/BackButton';
import IconButton from '../../components/IconButton';
import Mascot from '../../components/mascot/Mascot';
import RewardOverlay from '../../components/reward/RewardOverlay';
import ScreenLayout from '../../components/ScreenLayout';
import StarCounter from '../../components/StarCounter';
import { ACTIVITY_PALETTES } from '../../constants/activities';
import { ROUTES } from '../../constants/routes';
import { COLORS } from '../../constants/tokens';
import { getItem } from '../../content/items';
import { useServices } from '../../context/ServicesContext';
import { getNextItemId } from '../../domain/pickerGrid';
import { getCardLayout } from '../../domain/viewport';
import { useViewport } from '../../hooks/useViewport';
import TraceCard from './components/TraceCard';
import TraceHint from './components/TraceHint';
import { useTraceActivity } from './useTraceActivity';

const PALETTE = ACTIVITY_PALETTES.trace;

const TraceScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { settings } = useServices();
  const viewport = useViewport();
  const layout = getCardLayout(viewport);
  const item = getItem(route.params.itemId);
  const activity = useTraceActivity(item);
  const { phase, traceState, celebration, isHintVisible, replayDemo } =
    activity;

  const openNextItem = () => {
    const itemId = getNextItemId(item.id, settings.getSnapshot().caseMode);
    navigation.replace(ROUTES.trace, { itemId });
  };

  return (
    <ScreenLayout palette={PALETTE}>
      <TraceCard item={item} rect={layout.card} activity={activity} />
      <BackButton />
      <StarCounter rect={viewport.starCounter} />
      <IconButton
        rect={layout.leftButton}
        icon={faRotateRight}
        label={t('trace.replay')}
        onPress={replayDemo}
      />
      <IconButton
        rect={layout.rightButton}
        icon={faChevronRight}
        palette={phase === 'complete' ? COLORS.green : PALETTE}
        label={t('common.next')}
        onPress={openNextItem}
      />
      <Mascot
        rect={layout.mascot}
        isStill={phase === 'trace'}
        isCheering={celebration !== null}
      />
      {isHintVisible && (
        <TraceHint itemId={item.id} layout={layout} traceState={traceState} />
      )}
      <RewardOverlay
        celebration={celebration}
        card={layout.card}
        starCounter={viewport.starCounter}
      />
    </ScreenLayout>
  );
};

export default TraceScreen;
