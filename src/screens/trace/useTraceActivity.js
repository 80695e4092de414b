import { useEffect, useState } from 'react';
import {
  EFFECT_CLIPS,
  PRAISE_CLIPS,
  PROMPT_CLIPS,
} from '../../content/clipNames';
import { useServices } from '../../context/ServicesContext';
import { getGlyph } from '../../domain/glyphGeometry';
import { applyTraceEvent, createTraceState } from '../../domain/traceProgress';
import { useCelebration } from '../../hooks/useCelebration';
import { useIdleHint } from '../../hooks/useIdleHint';
import { useObservable } from '../../hooks/useObservable';
import { createObservable } from '../../services/observable';

// Both are true if Replay is tapped as the last stroke finishes.
function getPhase({ isDemoRunning, isComplete }) {
  if (isComplete) {
    return 'complete';
  }
  return isDemoRunning ? 'demo' : 'trace';
}

/**
 * `traceState` is an observable of the matcher's state. The screen follows only
 * its strokeIndex, so a move re-renders only the components that draw it.
 */
export function useTraceActivity(item) {
  const { audio, progress } = useServices();
  const { strokes } = getGlyph(item.id);
  const [traceState] = useState(() =>
    createObservable(createTraceState(strokes)),
  );
  const strokeIndex = useObservable(traceState, state => state.strokeIndex);
  const [isDemoRunning, setIsDemoRunning] = useState(true);
  const [replayCount, setReplayCount] = useState(0);
  const phase = getPhase({
    isDemoRunning,
    isComplete: strokeIndex === strokes.length,
  });

  const { celebration, startCelebration } = useCelebration();
  const { isHintVisible } = useIdleHint({
    clipName:
      phase === 'complete' ? PROMPT_CLIPS.tapArrow : PROMPT_CLIPS.followArrows,
    isEnabled: phase !== 'demo' && !celebration,
  });

  useEffect(() => {
    audio.playSpeech([item.nameAudio, PROMPT_CLIPS.watchDemo]);
  }, [audio, item, replayCount]);

  const finishDemo = () => {
    setIsDemoRunning(false);
    audio.enqueueSpeech([PROMPT_CLIPS.startTrace]);
  };

  const replayDemo = () => {
    if (phase === 'complete') {
      traceState.setSnapshot(createTraceState(strokes));
    }
    setReplayCount(replayCount + 1);
    setIsDemoRunning(true);
  };

  const rewardStroke = finishedStrokeCount => {
    audio.playEffect(EFFECT_CLIPS.strokeComplete);
    if (finishedStrokeCount === strokes.length) {
      audio.stopSpeech();
      startCelebration({
        isStarEarned: progress.awardStar(item.id, 'trace'),
        praiseClips: [PRAISE_CLIPS.trace, item.nameAudio],
      });
    }
  };

  const handlePointerEvent = event => {
    const previousState = traceState.getSnapshot();
    const state = applyTraceEvent(previousState, event);
    const isStrokeFinished = state.strokeIndex > previousState.strokeIndex;
    traceState.setSnapshot(state);
    if (isDemoRunning && (state.isContactActive || isStrokeFinished)) {
      setIsDemoRunning(false);
      audio.stopSpeech();
    }
    if (isStrokeFinished) {
      rewardStroke(state.strokeIndex);
    }
  };

  return {
    traceState,
    strokeIndex,
    phase,
    replayCount,
    celebration,
    isHintVisible,
    finishDemo,
    replayDemo,
    handlePointerEvent,
  };
}
