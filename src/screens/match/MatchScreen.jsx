import { useSharedValue } from 'react-native-reanimated';
import BackButton from '../../components/BackButton';
import Frame from '../../components/Frame';
import HintHand from '../../components/HintHand';
import Mascot from '../../components/mascot/Mascot';
import RewardOverlay from '../../components/reward/RewardOverlay';
import ScreenLayout from '../../components/ScreenLayout';
import StarCounter from '../../components/StarCounter';
import { ACTIVITY_PALETTES } from '../../constants/activities';
import { getItem } from '../../content/items';
import { getCenter } from '../../domain/rect';
import { useViewport } from '../../hooks/useViewport';
import Choice from './components/Choice';
import TargetCard from './components/TargetCard';
import { getMatchLayout } from './matchLayout';
import { useMatchActivity } from './useMatchActivity';

const MatchScreen = () => {
  const viewport = useViewport();
  const layout = getMatchLayout(viewport);
  const {
    round,
    isSolved,
    isAnswerHighlighted,
    hintSlotIndex,
    celebration,
    repeatPrompt,
    pickUpChoice,
    tapChoice,
    dropChoice,
  } = useMatchActivity();
  const isTargetHovered = useSharedValue(false);
  const isAnyChoiceHeld = useSharedValue(false);

  return (
    <ScreenLayout
      palette={ACTIVITY_PALETTES.match}
      horizonY={layout.horizonY}
      isHeaderFull
    >
      <BackButton />
      <StarCounter rect={viewport.starCounter} />
      <Mascot rect={layout.mascot} isCheering={celebration !== null} />
      <TargetCard
        item={getItem(round.targetId)}
        layout={layout}
        isHovered={isTargetHovered}
        onPress={repeatPrompt}
      />
      {layout.slots.map((slot, slotIndex) => (
        <Frame
          key={slotIndex}
          rect={slot}
          className="bg-ink/10"
          style={{ borderRadius: layout.choiceRadius }}
        />
      ))}
      {round.choiceIds.map((itemId, slotIndex) => {
        const isAnswer = itemId === round.targetId;
        return (
          <Choice
            key={`${round.targetId}-${itemId}`}
            itemId={itemId}
            slotIndex={slotIndex}
            layout={layout}
            isTargetHovered={isTargetHovered}
            isAnyChoiceHeld={isAnyChoiceHeld}
            isAnswer={isAnswer}
            isSolved={isSolved}
            isHighlighted={isAnswer && isAnswerHighlighted}
            onPickUp={() => pickUpChoice(itemId)}
            onTap={() => tapChoice(slotIndex)}
            onDrop={() => dropChoice(itemId)}
          />
        );
      })}
      {hintSlotIndex !== null && (
        <HintHand
          points={[layout.slots[hintSlotIndex], layout.answerSlot].map(
            getCenter,
          )}
        />
      )}
      <RewardOverlay
        celebration={celebration}
        card={layout.card}
        starCounter={viewport.starCounter}
      />
    </ScreenLayout>
  );
};

export default MatchScreen;
