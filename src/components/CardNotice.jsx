import Frame from './Frame';
import Notice from './Notice';
import Overlay from './Overlay';

/** A Notice over the top edge of a card. Play continues beneath it. */
const CardNotice = ({ card, title, message }) => (
  <Overlay>
    <Frame rect={card} className="-mt-2 items-center px-3">
      <Notice title={title} message={message} />
    </Frame>
  </Overlay>
);

export default CardNotice;
