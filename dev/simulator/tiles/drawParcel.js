import { TRAMLINE_WIDTH_M } from '../../demoFarm/demoFields';
import {
  computeBounds,
  fillPolygon,
  listEdges,
  measureEdgeM,
  strokeLayers,
  tracePath,
} from './drawingTools';
import { createRandom, createRandomAt } from './random';

const TRACK_GAUGE_M = 1.9;
const TIRE_WIDTH_M = 0.5;
const DRILL_WIDTH_M = 3;
const ROW_SPACING_M = 0.75;
const MARGIN_STYLE = '#55663a';
const MAX_DETAIL_METERS_PER_PIXEL = 4;

/** `color` is hue, saturation and lightness; `banding` and `rows` are the opacity of stripes. */
const CROP_STYLES = {
  youngWheat: { color: [80, 26, 36], track: '#4e5232', banding: 0.045, rows: 0.06 },
  barley: { color: [72, 27, 41], track: '#66663f', banding: 0.04, rows: 0.04 },
  maize: { color: [100, 24, 29], track: '#5c5c40', banding: 0.04, rows: 0.2 },
  rapeseed: { color: [60, 38, 45], track: '#5f6b38', banding: 0.03, rows: 0 },
  stubble: { color: [44, 28, 55], track: '#8a7c58', banding: 0.08, rows: 0.08 },
  tilledSoil: { color: [34, 23, 42], track: '#6e5c45', banding: 0.07, rows: 0.1 },
  meadow: { color: [82, 27, 38], banding: 0.06, rows: 0 },
  pasture: { color: [90, 26, 33], banding: 0, rows: 0 },
  woodland: { color: [105, 27, 18], banding: 0, rows: 0 },
};

/** Returns a function that adds lines parallel to the ring's longest edge to the current path. */
function createRowTracer({ context, bounds }, ring) {
  const [edge] = listEdges([...ring, ring[0]]).sort(
    (first, second) => measureEdgeM(second) - measureEdgeM(first),
  );
  const [[startU, startV], [endU, endV]] = edge;
  const [alongU, alongV] = [endU - startU, endV - startV].map(
    (deltaM) => deltaM / measureEdgeM(edge),
  );
  const toEdgeFrame = ([u, v]) => [
    (u - startU) * alongU + (v - startV) * alongV,
    (v - startV) * alongU - (u - startU) * alongV,
  ];
  const viewCorners = [bounds.minU, bounds.maxU].flatMap((u) => [
    [u, bounds.minV],
    [u, bounds.maxV],
  ]);
  const [viewExtent, ringExtent] = [viewCorners, ring].map((points) =>
    computeBounds(points.map(toEdgeFrame)),
  );
  const minAcrossM = Math.max(viewExtent.minV, ringExtent.minV);
  const maxAcrossM = Math.min(viewExtent.maxV, ringExtent.maxV);

  return (spacingM, offsetM, onRow) => {
    for (
      let index = Math.floor((minAcrossM - offsetM) / spacingM);
      (index - 1) * spacingM + offsetM < maxAcrossM;
      index += 1
    ) {
      const acrossM = index * spacingM + offsetM;
      const ends = [viewExtent.minU, viewExtent.maxU].map((alongM) => [
        startU + alongM * alongU - acrossM * alongV,
        startV + alongM * alongV + acrossM * alongU,
      ]);
      tracePath(context, ends);
      onRow(index);
    }
  };
}

function drawTramlines(context, ring, traceRows, { track, baseStyle }) {
  const offsetsM = [1, -1].map((side) => (TRAMLINE_WIDTH_M + side * TRACK_GAUGE_M) / 2);
  offsetsM.forEach((offsetM) =>
    traceRows(TRAMLINE_WIDTH_M, offsetM, () => strokeLayers(context, [[TIRE_WIDTH_M, track]])),
  );
  // Ever narrower strokes of the clipped outline leave two tracks around the headland.
  tracePath(context, ring, true);
  strokeLayers(
    context,
    offsetsM.flatMap((offsetM) => [
      [2 * offsetM + TIRE_WIDTH_M, track],
      [2 * offsetM - TIRE_WIDTH_M, baseStyle],
    ]),
  );
}

function drawStripes({ context, metersPerPixel }, traceRows, { banding, rows }, seed) {
  if (banding > 0) {
    traceRows(DRILL_WIDTH_M, 0, (index) => {
      const shade = index % 2 ? '255, 246, 214' : '20, 24, 8';
      strokeLayers(context, [
        [DRILL_WIDTH_M, `rgba(${shade}, ${(banding * createRandom(seed, index)()).toFixed(3)})`],
      ]);
    });
  }
  if (rows > 0 && metersPerPixel < ROW_SPACING_M / 3) {
    traceRows(ROW_SPACING_M, 0, () =>
      strokeLayers(context, [[ROW_SPACING_M / 3, `rgba(48, 36, 18, ${rows})`]]),
    );
  }
}

/** Draws a field: its crop colour, drill passes, rows and tramlines. */
export function drawParcel(view, { crop, ring, hasMargin }) {
  const { context } = view;
  const style = CROP_STYLES[crop];
  const random = createRandomAt(ring[2]);
  const [hue, saturation, lightness] = style.color.map((value) =>
    Math.round(value + 6 * (random() - 0.5)),
  );
  const baseStyle = `hsl(${hue}, ${saturation}%, ${lightness}%)`;
  fillPolygon(context, ring, baseStyle);
  if (view.metersPerPixel > MAX_DETAIL_METERS_PER_PIXEL) return;

  context.save();
  context.clip();
  const traceRows = createRowTracer(view, ring);
  if (style.track) drawTramlines(context, ring, traceRows, { ...style, baseStyle });
  drawStripes(view, traceRows, style, hue);
  tracePath(context, ring, true);
  if (hasMargin) strokeLayers(context, [[5, MARGIN_STYLE]]);
  context.restore();
}
