import Overlay from '../Overlay';
import Confetti from './Confetti';
import FlyingStar from './FlyingStar';

/** Draws the `celebration` of useCelebration, with a star from card to counter. */
const RewardOverlay = ({ celebration, card, starCounter }) =>
  celebration && (
    <Overlay key={celebration.id} testID="celebration">
      <Confetti />
      {celebration.isStarEarned && (
        <FlyingStar card={card} starCounter={starCounter} />
      )}
    </Overlay>
  );

export default RewardOverlay;
