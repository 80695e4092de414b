import { captureRef } from 'react-native-view-shot';

const THUMBNAIL_SIZE_PX = 512;
const CAPTURE_TIMEOUT_MS = 3000;

/**
 * Resolves to a base64 PNG of a mounted, square, opaque View that has
 * `collapsable={false}`. Rejects if the capture fails or times out.
 */
export async function captureThumbnail(viewRef) {
  let timeoutId;
  const timeout = new Promise((resolve, reject) => {
    timeoutId = setTimeout(() => {
      reject(new Error(`captureRef timed out after ${CAPTURE_TIMEOUT_MS} ms`));
    }, CAPTURE_TIMEOUT_MS);
  });

  try {
    const capture = captureRef(viewRef, {
      format: 'png',
      result: 'base64',
      width: THUMBNAIL_SIZE_PX,
      height: THUMBNAIL_SIZE_PX,
      sizeUnit: 'px',
    });
    return await Promise.race([capture, timeout]);
  } finally {
    clearTimeout(timeoutId);
  }
}
