import { memo } from 'react';
import { CELEBRATION_DURATION } from '../../constants/motion';
import { getScatterPoints } from '../../domain/scatter';
import { useTimeline } from '../../hooks/useTimeline';
import { useViewport } from '../../hooks/useViewport';
import ConfettiPiece from './ConfettiPiece';

const PIECE_POSITIONS = getScatterPoints(28);

const Confetti = () => {
  const viewport = useViewport();
  const progress = useTimeline(CELEBRATION_DURATION);

  return PIECE_POSITIONS.map((position, index) => (
    <ConfettiPiece
      key={index}
      index={index}
      position={position}
      progress={progress}
      viewport={viewport}
    />
  ));
};

export default memo(Confetti);
