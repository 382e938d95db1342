// A `view` is `{context, bounds, metersPerPixel}`, with `context` transformed to farm coordinates.

/** Returns the bounds of `[u, v]` points. */
export function computeBounds(points) {
  const [valuesU, valuesV] = [0, 1].map((axis) => points.map((point) => point[axis]));
  return {
    minU: Math.min(...valuesU),
    maxU: Math.max(...valuesU),
    minV: Math.min(...valuesV),
    maxV: Math.max(...valuesV),
  };
}

/** Returns whether the bounds of `points`, grown by `marginM`, reach into the view. */
export function isVisible({ bounds }, points, marginM = 0) {
  const { minU, maxU, minV, maxV } = computeBounds(points);
  return (
    maxU + marginM > bounds.minU &&
    minU - marginM < bounds.maxU &&
    maxV + marginM > bounds.minV &&
    minV - marginM < bounds.maxV
  );
}

/** Makes `points` the current path. */
export function tracePath(context, points, isClosed = false) {
  context.beginPath();
  points.forEach(([u, v]) => context.lineTo(u, v));
  if (isClosed) context.closePath();
}

/** Strokes the current path once for each `[widthM, style]`. */
export function strokeLayers(context, layers) {
  for (const [widthM, style] of layers) {
    context.lineWidth = widthM;
    context.strokeStyle = style;
    context.stroke();
  }
}

/** Fills a polygon and leaves it as the current path. */
export function fillPolygon(context, points, style) {
  tracePath(context, points, true);
  context.fillStyle = style;
  context.fill();
}

/** Lists the `[start, end]` point pairs of a polyline. */
export const listEdges = (points) => points.slice(1).map((end, index) => [points[index], end]);

/** Returns the length of an edge. */
export const measureEdgeM = ([start, end]) => Math.hypot(end[0] - start[0], end[1] - start[1]);
