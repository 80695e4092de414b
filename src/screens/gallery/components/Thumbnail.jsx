import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import StoredPainting from './StoredPainting';

/** Fills a square parent with a painting's PNG, or else with its strokes. */
const Thumbnail = ({ painting }) => {
  // Holds a URI, not a flag, because the list recycles tiles between paintings.
  const [failedUri, setFailedUri] = useState(null);
  const uri = painting.thumbnailUri;

  if (uri === null || uri === failedUri) {
    return <StoredPainting painting={painting} />;
  }
  return (
    <Image
      source={{ uri }}
      style={StyleSheet.absoluteFill}
      onError={() => setFailedUri(uri)}
      testID="thumbnail"
    />
  );
};

export default Thumbnail;
