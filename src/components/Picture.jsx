import { memo, useId } from 'react';
import { SvgXml } from 'react-native-svg';
import { PICTURES } from '../content/pictures';

const GRADIENT_ID_PATTERN = /(id="|url\(#)/g;

const Picture = ({ name, size }) => {
  const { width, height, body } = PICTURES[name];
  // Gradient ids must be unique when a picture is mounted more than once.
  const idPrefix = useId();
  const scopedBody = body.replace(GRADIENT_ID_PATTERN, `$1${idPrefix}`);

  return (
    <SvgXml
      xml={`<svg viewBox="0 0 ${width} ${height}">${scopedBody}</svg>`}
      width={size}
      height={size}
    />
  );
};

export default memo(Picture);
