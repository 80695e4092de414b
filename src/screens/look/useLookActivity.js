import { useEffect, useEffectEvent, useState } from 'react';
import { PRAISE_CLIPS, PROMPT_CLIPS } from '../../content/clipNames';
import { getItem, ITEMS_BY_KIND } from '../../content/items';
import { useServices } from '../../context/ServicesContext';
import {
  addCountedObject,
  createCardState,
  getCardHint,
  getLetterCues,
} from '../../domain/lookCard';
import { useCelebration } from '../../hooks/useCelebration';
import { useIdleHint } from '../../hooks/useIdleHint';
import { useObservable } from '../../hooks/useObservable';
import { createObservable } from '../../services/observable';

export function useLookActivity(initialItemId) {
  const { audio, progress } = useServices();
  const { celebration, startCelebration } = useCelebration();
  // An observable, so that two taps within one render see each other's count.
  const [cardState] = useState(() =>
    createObservable(createCardState(getItem(initialItemId))),
  );
  const card = useObservable(cardState);
  const hint = getCardHint(card);
  const { isHintVisible } = useIdleHint({
    clipName: hint.clipName,
    isEnabled: !card.cue && !celebration,
  });

  const updateCard = changes =>
    cardState.setSnapshot({ ...cardState.getSnapshot(), ...changes });

  const narrateLetter = item => {
    const steps = getLetterCues(item).map(cue => ({
      ...cue,
      onStart: () => updateCard({ cue }),
    }));
    steps.at(-1).onEnd = () => {
      updateCard({ cue: null, isComplete: true });
      startCelebration({ isStarEarned: progress.awardStar(item.id, 'look') });
    };
    audio.playSpeech(steps);
  };

  const openCard = item => {
    cardState.setSnapshot(createCardState(item));
    progress.recordOpenedCard(item.id);
    if (item.kind === 'number') {
      audio.playSpeech([item.nameAudio, PROMPT_CLIPS.countObjects]);
    } else {
      narrateLetter(item);
    }
  };

  const restartCard = () => openCard(cardState.getSnapshot().item);

  const selectItem = item => {
    if (item !== cardState.getSnapshot().item) {
      openCard(item);
    }
  };

  const countObject = (item, objectIndex) => {
    const previousCard = cardState.getSnapshot();
    const nextCard = addCountedObject(previousCard, objectIndex);
    // A tap can land on a card that is sliding out.
    if (item !== previousCard.item || nextCard === previousCard) {
      return;
    }
    cardState.setSnapshot(nextCard);

    const numberIndex = previousCard.countedIndexes.length;
    if (numberIndex === 0) {
      audio.stopSpeech();
    }
    audio.enqueueSpeech([ITEMS_BY_KIND.number[numberIndex].nameAudio]);
    if (nextCard.isComplete) {
      startCelebration({
        isStarEarned: progress.awardStar(item.id, 'look'),
        praiseClips: [PRAISE_CLIPS.look, item.nameAudio],
      });
    }
  };

  const onMount = useEffectEvent(restartCard);
  useEffect(() => {
    onMount();
  }, []);

  return {
    card,
    celebration,
    hint: isHintVisible ? hint : null,
    selectItem,
    restartCard,
    countObject,
  };
}
