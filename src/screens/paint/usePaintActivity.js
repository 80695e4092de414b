import { useEffect, useRef, useState } from 'react';
import {
  PAINT_TOOL_CLIPS,
  PRAISE_CLIPS,
  PROMPT_CLIPS,
} from '../../content/clipNames';
import { useServices } from '../../context/ServicesContext';
import {
  applyPaintEvent,
  clearDraft,
  EMPTY_DRAFT,
  ERASER,
  getDraftStrokes,
  isDraftFull,
  undoClear,
} from '../../domain/paintDraft';
import { useCelebration } from '../../hooks/useCelebration';
import { useIdleHint } from '../../hooks/useIdleHint';
import { useObservable } from '../../hooks/useObservable';

const DEFAULT_CRAYON = 'red';

/**
 * `draftState` is an observable of the draft, and outlives the screen. `lastSave`
 * is { isSaved, strokes } from a tap on the tick until the next stroke.
 */
export function usePaintActivity(item) {
  const { audio, captureThumbnail, paintDrafts, paintings, progress } =
    useServices();
  const draftState = paintDrafts.get(item.id);
  const hasPaint = useObservable(draftState, snapshot => snapshot.hasPaint);
  const canvasRef = useRef(null);
  const [tool, setTool] = useState(DEFAULT_CRAYON);
  const [lastSave, setLastSave] = useState(null);

  const { celebration, startCelebration } = useCelebration();
  const { isHintVisible, showHint } = useIdleHint({
    clipName: hasPaint ? PROMPT_CLIPS.tapTick : PROMPT_CLIPS.paintGlyph,
    isEnabled: !celebration,
  });

  useEffect(() => {
    audio.playSpeech([item.nameAudio, PROMPT_CLIPS.paintGlyph]);
  }, [audio, item]);

  const selectTool = selectedTool => {
    setTool(selectedTool);
    audio.playSpeech([PAINT_TOOL_CLIPS[selectedTool]]);
  };

  // On an empty canvas, a selected eraser would look like a broken crayon.
  const resetCanvas = emptyDraft => {
    draftState.setSnapshot(emptyDraft);
    setTool(currentTool =>
      currentTool === ERASER ? DEFAULT_CRAYON : currentTool,
    );
  };

  const handlePointerEvent = event => {
    draftState.setSnapshot(
      applyPaintEvent(draftState.getSnapshot(), event, {
        tool,
        itemId: item.id,
      }),
    );
    if (event.type === 'down') {
      setLastSave(null);
    }
    if (event.type === 'up' && isDraftFull(draftState.getSnapshot())) {
      showHint();
    }
  };

  const savePainting = async () => {
    if (draftState.getSnapshot().isSaving) {
      return;
    }
    audio.stopSpeech();
    draftState.setSnapshot({ ...draftState.getSnapshot(), isSaving: true });
    const strokes = getDraftStrokes(draftState.getSnapshot());
    // Without a thumbnail, the Gallery draws the strokes.
    const thumbnailBase64 = await captureThumbnail(canvasRef).catch(() => null);
    const isSaved = await paintings.savePainting({
      itemId: item.id,
      strokes,
      thumbnailBase64,
    });

    if (isSaved) {
      resetCanvas(EMPTY_DRAFT);
    } else {
      draftState.setSnapshot({ ...draftState.getSnapshot(), isSaving: false });
    }
    setLastSave({ isSaved, strokes });
    startCelebration({
      isStarEarned: progress.awardStar(item.id, 'paint'),
      praiseClips: [PRAISE_CLIPS.paint, item.nameAudio],
    });
  };

  return {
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
    clearCanvas: () => resetCanvas(clearDraft(draftState.getSnapshot())),
    restoreCanvas: () =>
      draftState.setSnapshot(undoClear(draftState.getSnapshot())),
  };
}
