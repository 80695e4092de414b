import { getObjectRects } from '../domain/objectGrid';
import Frame from './Frame';
import Picture from './Picture';

const PICTURE_RATIO = 0.9;

/** A letter's picture, or as many objects as a number counts, fitted to `rect`. */
const ItemPicture = ({ item, rect }) =>
  getObjectRects(rect, item.count ?? 1).map((objectRect, index) => (
    <Frame
      key={index}
      rect={objectRect}
      className="items-center justify-center"
      testID="item-picture"
    >
      <Picture
        name={item.pictureAsset}
        size={objectRect.width * PICTURE_RATIO}
      />
    </Frame>
  ));

export default ItemPicture;
