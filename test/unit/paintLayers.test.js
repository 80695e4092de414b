import { appendStroke } from '../../src/domain/paintLayers';

const POINTS_PER_STROKE = 100;

function createStrokes(strokeCount) {
  return Array.from({ length: strokeCount }, (_, index) => ({
    points: Array(2 * POINTS_PER_STROKE).fill(index),
  }));
}

test('layers keep strokes in drawing order', () => {
  const strokes = createStrokes(123);

  const layers = strokes.reduce(appendStroke, []);

  expect(layers.flatMap(layer => layer.strokes)).toEqual(strokes);
});

test('old paint fills large layers and the newest stays in a small one', () => {
  const layers = createStrokes(123).reduce(appendStroke, []);

  expect(layers.map(layer => layer.pointCount)).toEqual([
    5000, 5000, 2000, 300,
  ]);
});

test('a stroke that fits the top layer leaves the layer beneath unchanged', () => {
  const layers = createStrokes(12).reduce(appendStroke, []);

  const nextLayers = appendStroke(layers, { points: [1, 1] });

  expect(nextLayers[0]).toBe(layers[0]);
});
