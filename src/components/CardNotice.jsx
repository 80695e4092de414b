import { StyleSheet, View } from 'react-native';
import { useViewport } from '../hooks/useViewport';
import Frame from './Frame';
import Notice from './Notice';
import Overlay from './Overlay';

/** A Notice over the top edge of a card. Play continues beneath it. */
const CardNotice = ({ card, title, message }) => {
  const { scale } = useViewport();

  return (
    <Overlay>
      <Frame rect={card} className="-mt-2 items-center">
        <View
          style={[
            styles.scaled,
            { maxWidth: card.width / scale, transform: [{ scale }] },
          ]}
        >
          <Notice title={title} message={message} />
        </View>
      </Frame>
    </Overlay>
  );
};

const styles = StyleSheet.create({ scaled: { transformOrigin: 'top' } });

export default CardNotice;
