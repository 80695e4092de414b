import { View } from 'react-native';

/** A view at `rect` in its parent's coordinates. */
const Frame = ({ rect, className = '', style, ...viewProps }) => (
  <View
    className={`absolute ${className}`}
    style={[rect, style]}
    {...viewProps}
  />
);

export default Frame;
