import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useTranslation } from 'react-i18next';
import BackButton from '../../components/BackButton';
import CardNotice from '../../components/CardNotice';
import HintHand from '../../components/HintHand';
import IconButton from '../../components/IconButton';
import Mascot from '../../components/mascot/Mascot';
import RewardOverlay from '../../components/reward/RewardOverlay';
import ScreenLayout from '../../components/ScreenLayout';
import StarCounter from '../../components/StarCounter';
import { ACTIVITY_PALETTES } from '../../constants/activities';
import { COLORS } from '../../constants/tokens';
import { getItem } from '../../content/items';
import { useViewport } from '../../hooks/useViewport';
import CanvasAction from './components/CanvasAction';
import PaintCanvas from './components/PaintCanvas';
import Palette from './components/Palette';
import SavedPainting from './components/SavedPainting';
import { getHintPoints, getPaintLayout } from './paintLayout';
import { usePaintActivity } from './usePaintActivity';

const PaintScreen = ({ route }) => {
  const { t } = useTranslation();
  const layout = getPaintLayout(useViewport());
  const item = getItem(route.params.itemId);
  const {
    draftState,
    canvasRef,
    tool,
    hasPaint,
    lastSave,
    celebration,
    isHintVisible,
    selectTool,
    handlePointerEvent,
    savePainting,
    clearCanvas,
    restoreCanvas,
  } = usePaintActivity(item);
  const isSaved = lastSave?.isSaved === true;

  return (
    <ScreenLayout palette={ACTIVITY_PALETTES.paint} isHeaderFull>
      <PaintCanvas
        ref={canvasRef}
        item={item}
        rect={layout.card}
        draftState={draftState}
        onPointerEvent={handlePointerEvent}
      />
      <BackButton />
      <StarCounter rect={layout.starCounter} />
      <IconButton
        rect={layout.doneButton}
        icon={faCheck}
        palette={COLORS.green}
        label={t('paint.done')}
        isDisabled={!hasPaint}
        onPress={savePainting}
      />
      <Palette layout={layout} selectedTool={tool} onSelectTool={selectTool} />
      <CanvasAction
        rect={layout.actionCell}
        draftState={draftState}
        isSaved={isSaved}
        onClear={clearCanvas}
        onUndo={restoreCanvas}
      />
      {layout.mascot && (
        <Mascot
          rect={layout.mascot}
          isStill={hasPaint}
          isCheering={celebration !== null}
        />
      )}
      {isSaved && celebration && (
        <SavedPainting item={item} strokes={lastSave.strokes} layout={layout} />
      )}
      {lastSave && !isSaved && (
        <CardNotice
          card={layout.card}
          title={t('paint.notSavedTitle')}
          message={t('common.storageFull')}
        />
      )}
      {isHintVisible && (
        <HintHand points={getHintPoints(item.id, layout, hasPaint)} />
      )}
      <RewardOverlay
        celebration={celebration}
        card={layout.card}
        starCounter={layout.starCounter}
      />
    </ScreenLayout>
  );
};

export default PaintScreen;
