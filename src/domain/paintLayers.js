/** Finished paint is a list of layers, each { strokes, pointCount } and one Svg. */

// A finished stroke redraws the top layer, and a full top layer redraws the one
// beneath. These limits bound both costs; lower ones would need more bitmaps.
const MAX_TOP_LAYER_POINT_COUNT = 500;
const MAX_LAYER_POINT_COUNT = 5000;

export const getPointCount = stroke => stroke.points.length / 2;

/** Joins the top layer to the one beneath, unless that has maxPointCount points. */
function mergeTopLayer(layers, maxPointCount) {
  const [lowerLayer, topLayer] = layers.slice(-2);
  if (!topLayer || lowerLayer.pointCount >= maxPointCount) {
    return layers;
  }
  const strokes = [...lowerLayer.strokes, ...topLayer.strokes];
  const pointCount = lowerLayer.pointCount + topLayer.pointCount;
  return [...layers.slice(0, -2), { strokes, pointCount }];
}

export function appendStroke(layers, stroke) {
  const strokeLayer = { strokes: [stroke], pointCount: getPointCount(stroke) };
  const nextLayers = mergeTopLayer(
    [...layers, strokeLayer],
    MAX_TOP_LAYER_POINT_COUNT,
  );
  const isTopLayerFull =
    nextLayers.at(-1).pointCount >= MAX_TOP_LAYER_POINT_COUNT;
  return isTopLayerFull
    ? mergeTopLayer(nextLayers, MAX_LAYER_POINT_COUNT)
    : nextLayers;
}
