import { faEarListen } from '@fortawesome/free-solid-svg-icons/faEarListen';
import { faPaintbrush } from '@fortawesome/free-solid-svg-icons/faPaintbrush';
import { faPencil } from '@fortawesome/free-solid-svg-icons/faPencil';
import { faPuzzlePiece } from '@fortawesome/free-solid-svg-icons/faPuzzlePiece';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { ACTIVITY_PALETTES } from '../../../constants/activities';
import { COLORS } from '../../../constants/tokens';

const ICONS = {
  look: faEarListen,
  trace: faPencil,
  paint: faPaintbrush,
  match: faPuzzlePiece,
};

const ActivityIcon = ({ activity, isPlayed = true }) => (
  <FontAwesomeIcon
    icon={ICONS[activity]}
    size={15}
    color={isPlayed ? ACTIVITY_PALETTES[activity].edge : COLORS.ink.faint}
  />
);

export default ActivityIcon;
