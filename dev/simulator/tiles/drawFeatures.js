import { toRadians } from '@drawbar/app/src/domain/geometry/angles';
import { isInRing } from '@drawbar/app/src/domain/geometry/polygons';

import {
  computeBounds,
  fillPolygon,
  isVisible,
  listEdges,
  measureEdgeM,
  strokeLayers,
  tracePath,
} from './drawingTools';
import { createRandom, createRandomAt, pickItem } from './random';
import { TREE_SPRITES } from './textures';

const MAX_TREE_METERS_PER_PIXEL = 4;
const BUSH_SPACING_M = 2.4;
const WOODLAND_SPACING_M = 7.5;
const SHADOW_STYLE = 'rgba(10, 16, 20, 0.5)';
const SHADOW_OFFSET_M = [-2.2, 3.2];
const SILO_RADIUS_M = 3.6;
/** The sunlit and the shaded side of each kind of roof. */
const ROOF_STYLES = {
  slate: ['#6b717a', '#484e58'],
  steel: ['#c3c7c7', '#9aa0a3'],
  cement: ['#a5a39a', '#82827c'],
  green: ['#687d6c', '#4c5f53'],
  tile: ['#a5694d', '#7d4c39'],
};

/** Draws one tree, or nothing outside the view. */
export function drawTree(
  { context, bounds },
  [u, v],
  radiusM,
  sprite = pickItem(createRandomAt([u, v]), TREE_SPRITES),
) {
  const reachM = 2 * radiusM;
  if (
    u + reachM < bounds.minU ||
    u - reachM > bounds.maxU ||
    v + reachM < bounds.minV ||
    v - reachM > bounds.maxV
  )
    return;
  context.drawImage(sprite, u - reachM, v - reachM, 2 * reachM, 2 * reachM);
}

/** Draws a line of bushes with an occasional large tree. */
export function drawHedge(view, points) {
  tracePath(view.context, points);
  if (view.metersPerPixel > MAX_TREE_METERS_PER_PIXEL) {
    strokeLayers(view.context, [[8, '#2c3f24']]);
    return;
  }
  strokeLayers(view.context, [[2.4, '#2c3f24']]);
  for (const edge of listEdges(points).filter((ends) => isVisible(view, ends, 16))) {
    const [start, end] = edge;
    const random = createRandomAt(start);
    const bushCount = Math.ceil(measureEdgeM(edge) / BUSH_SPACING_M);
    const plants = Array.from({ length: bushCount }, (_, index) => ({
      point: start.map(
        (value, axis) => value + ((end[axis] - value) * index) / bushCount + 1.4 * (random() - 0.5),
      ),
      radiusM: random() < 0.09 ? 3.5 + 3.5 * random() : 1.5 + 1.1 * random(),
    }));
    plants.sort((first, second) => first.radiusM - second.radiusM);
    plants.forEach(({ point, radiusM }) => drawTree(view, point, radiusM));
  }
}

/** Fills a ring with trees. */
export function drawWoodland(view, ring) {
  if (view.metersPerPixel > MAX_TREE_METERS_PER_PIXEL) return;
  const extent = computeBounds(ring);
  const toRange = (axis) => [
    Math.floor(Math.max(extent[`min${axis}`], view.bounds[`min${axis}`] - 20) / WOODLAND_SPACING_M),
    Math.ceil(Math.min(extent[`max${axis}`], view.bounds[`max${axis}`] + 20) / WOODLAND_SPACING_M),
  ];
  const [[minColumn, maxColumn], [minRow, maxRow]] = [toRange('U'), toRange('V')];
  for (let row = minRow; row <= maxRow; row += 1) {
    for (let column = maxColumn; column >= minColumn; column -= 1) {
      const random = createRandom(column, row, 3);
      const point = [column, row].map((index) => (index + random()) * WOODLAND_SPACING_M);
      if (isInRing(ring, ...point)) drawTree(view, point, 4 + 3.5 * random());
    }
  }
}

/** Draws a building with a gabled roof and its shadow. */
export function drawBuilding({ context }, { center: [u, v], lengthM, widthM, roof, angleDeg }) {
  const [sunlitStyle, shadedStyle] = ROOF_STYLES[roof];
  const drawAt = (fraction, draw) => {
    context.save();
    context.translate(u + fraction * SHADOW_OFFSET_M[0], v + fraction * SHADOW_OFFSET_M[1]);
    context.rotate(toRadians(angleDeg));
    context.translate(-lengthM / 2, -widthM / 2);
    draw();
    context.restore();
  };
  const fillBox = (style, ...box) => {
    context.fillStyle = style;
    context.fillRect(...box);
  };
  [0.5, 1].forEach((fraction) =>
    drawAt(fraction, () => fillBox(SHADOW_STYLE, 0, 0, lengthM, widthM)),
  );
  drawAt(0, () => {
    fillBox(sunlitStyle, 0, 0, lengthM, widthM);
    fillBox(shadedStyle, 0, widthM / 2, lengthM, widthM / 2);
    for (let seamM = 3; seamM < lengthM; seamM += 3)
      fillBox('rgba(0, 0, 0, 0.1)', seamM, 0, 0.25, widthM);
    fillBox('rgba(255, 255, 255, 0.3)', 0, widthM / 2 - 0.2, lengthM, 0.4);
  });
}

/** Draws a grain silo with its shadow. */
export function drawSilo({ context }, [u, v]) {
  tracePath(context, [
    [u, v],
    [u + 2 * SHADOW_OFFSET_M[0], v + 2 * SHADOW_OFFSET_M[1]],
  ]);
  strokeLayers(context, [[2 * SILO_RADIUS_M, SHADOW_STYLE]]);
  const gradient = context.createLinearGradient(u + 2, v - 3, u - 2, v + 3);
  gradient.addColorStop(0, '#e2e4e2');
  gradient.addColorStop(1, '#858b90');
  context.fillStyle = gradient;
  context.beginPath();
  context.arc(u, v, SILO_RADIUS_M, 0, 2 * Math.PI);
  context.fill();
}

/** Draws all lanes, layer by layer, so that they merge at junctions. */
export function drawLanes({ context }, lanes) {
  for (const layer of [
    [11, '#5d6b3e'],
    [6, '#8b866f'],
    [4.6, '#8c8c88'],
  ]) {
    lanes.forEach((lane) => {
      tracePath(context, lane);
      strokeLayers(context, [layer]);
    });
  }
}

/** Draws a gravel yard. */
export function drawYard({ context }, ring) {
  fillPolygon(context, ring, '#a39c8a');
  strokeLayers(context, [[2, 'rgba(150, 143, 115, 0.6)']]);
}

/** Draws a pond with its bank. */
export function drawPond({ context }, ring) {
  fillPolygon(context, ring, '#2f4744');
  strokeLayers(context, [
    [4, 'rgba(74, 88, 52, 0.6)'],
    [1.2, '#6f7050'],
  ]);
}

/** Draws a brook between its banks. */
export function drawBrook({ context }, points) {
  tracePath(context, points);
  strokeLayers(context, [
    [8, '#465a33'],
    [2.8, '#2f4744'],
  ]);
}
