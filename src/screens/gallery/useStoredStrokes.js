import { useMemo } from 'react';
import { useServices } from '../../context/ServicesContext';

/** Reads a painting's strokes once. Returns null if they are missing or invalid. */
export function useStoredStrokes(paintingId) {
  const { paintings } = useServices();
  return useMemo(
    () => paintings.readStrokes(paintingId),
    [paintingId, paintings],
  );
}
