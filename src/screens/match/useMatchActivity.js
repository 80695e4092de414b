import { useEffect, useState } from 'react';
import {
  ACTIVITY_CLIPS,
  EFFECT_CLIPS,
  PRAISE_CLIPS,
  PROMPT_CLIPS,
} from '../../content/clipNames';
import { getItem } from '../../content/items';
import { useServices } from '../../context/ServicesContext';
import { createMatchRound } from '../../domain/matchRound';
import { getOpenedCardIds } from '../../domain/starTotal';
import { useCelebration } from '../../hooks/useCelebration';
import { useIdleHint } from '../../hooks/useIdleHint';
import { useObservable } from '../../hooks/useObservable';
import { useTimeout } from '../../hooks/useTimeout';
import { createObservable } from '../../services/observable';

const WRONG_DROPS_BEFORE_HIGHLIGHT = 3;
const NEXT_ROUND_DELAY = 2800;
// Until the answer is highlighted, the idle hint starts here and reveals nothing.
const MIDDLE_SLOT_INDEX = 1;

function getPromptClips(round) {
  const target = getItem(round.targetId);
  return target.kind === 'number'
    ? [PROMPT_CLIPS.matchNumber]
    : [PROMPT_CLIPS.matchLetter, target.wordAudio, target.soundAudio];
}

export function useMatchActivity() {
  const { audio, getRandomNumber, progress, settings } = useServices();

  const createRoundState = previousRound => ({
    round: createMatchRound({
      openedCardIds: getOpenedCardIds(progress.getSnapshot()),
      caseMode: settings.getSnapshot().caseMode,
      previousRound,
      getRandomNumber,
    }),
    wrongDropCount: 0,
    isSolved: false,
    hintSlotIndex: MIDDLE_SLOT_INDEX,
  });

  // An observable, so that two drops within one render see each other's result.
  const [roundState] = useState(() => createObservable(createRoundState(null)));
  const { round, wrongDropCount, isSolved, hintSlotIndex } =
    useObservable(roundState);
  const updateRound = changes =>
    roundState.setSnapshot({ ...roundState.getSnapshot(), ...changes });

  const { celebration, startCelebration } = useCelebration();
  const { isHintVisible, showHint } = useIdleHint({
    clipName: PROMPT_CLIPS.dragChoice,
    isEnabled: !isSolved,
  });

  useEffect(() => {
    audio.playSpeech([
      ACTIVITY_CLIPS.match,
      ...getPromptClips(roundState.getSnapshot().round),
    ]);
  }, [audio, roundState]);

  const openNextRound = () => {
    roundState.setSnapshot(createRoundState(round));
    audio.enqueueSpeech(getPromptClips(roundState.getSnapshot().round));
  };
  useTimeout(openNextRound, isSolved ? NEXT_ROUND_DELAY : null);

  const playUnlessSolved = clipNames => {
    if (!roundState.getSnapshot().isSolved) {
      audio.playSpeech(clipNames);
    }
  };
  const repeatPrompt = () => playUnlessSolved(getPromptClips(round));
  const pickUpChoice = itemId => playUnlessSolved([getItem(itemId).nameAudio]);

  const tapChoice = slotIndex => {
    updateRound({ hintSlotIndex: slotIndex });
    showHint();
  };

  const dropChoice = itemId => {
    const state = roundState.getSnapshot();
    if (state.isSolved) {
      return;
    }
    if (itemId !== state.round.targetId) {
      updateRound({ wrongDropCount: state.wrongDropCount + 1 });
      audio.playEffect(EFFECT_CLIPS.choiceReturn);
      repeatPrompt();
      return;
    }
    updateRound({ isSolved: true });
    progress.recordMatch(itemId);
    audio.playEffect(EFFECT_CLIPS.choiceSnap);
    audio.stopSpeech();
    startCelebration({
      isStarEarned: true,
      praiseClips: [PRAISE_CLIPS.match, getItem(itemId).nameAudio],
    });
  };

  const isAnswerHighlighted =
    !isSolved && wrongDropCount >= WRONG_DROPS_BEFORE_HIGHLIGHT;
  const hintStartIndex = isAnswerHighlighted
    ? round.choiceIds.indexOf(round.targetId)
    : hintSlotIndex;

  return {
    round,
    isSolved,
    isAnswerHighlighted,
    hintSlotIndex: isHintVisible ? hintStartIndex : null,
    celebration,
    repeatPrompt,
    pickUpChoice,
    tapChoice,
    dropChoice,
  };
}
