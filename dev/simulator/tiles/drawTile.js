import { TILE_SIZE_PX, computeTileBbox } from '@drawbar/app/src/domain/geometry/webMercator';
import { DOMMatrix, createCanvas } from '@napi-rs/canvas';

import { convertToFarmPoint } from '../../demoFarm/farmLayout';
import { generateCountryside } from './countryside';
import {
  drawBrook,
  drawBuilding,
  drawHedge,
  drawLanes,
  drawPond,
  drawSilo,
  drawTree,
  drawWoodland,
  drawYard,
} from './drawFeatures';
import { computeBounds, isVisible, measureEdgeM } from './drawingTools';
import { drawParcel } from './drawParcel';
import { FARM_SCENERY } from './farmScenery';
import { createRandomAt } from './random';
import { NOISE_TEXTURE } from './textures';

/** The landscape repeats at this distance, since the canvas calculates in single precision. */
const WORLD_PERIOD_M = 84_000;
const MAX_PARCEL_METERS_PER_PIXEL = 60;
const GROUND_STYLE = '#5c6c40';
const FEATURE_MARGIN_M = 40;
/** Metres per texel, opacity and rotation of each layer of mottling. */
const NOISE_LAYERS = [
  [1500, 0.3, 0.9],
  [90, 0.2, 0.2],
  [5.3, 0.2, 0.4],
  [0.83, 0.15, 1.3],
  [0.11, 0.12, 2.1],
  [0.04, 0.12, 0.7],
];
const VISIBLE_TEXEL_SIZE_PX = { min: 0.25, max: 120 };

function createView(tile) {
  const [west, south, east, north] = computeTileBbox(tile);
  const worldCorners = [
    [north, west],
    [north, east],
    [south, west],
    [south, east],
  ].map(([lat, lon]) => convertToFarmPoint({ lat, lon }));
  const shiftsM = worldCorners[0].map(
    (value) => WORLD_PERIOD_M * Math.round(value / WORLD_PERIOD_M),
  );
  const corners = worldCorners.map((corner) => corner.map((value, axis) => value - shiftsM[axis]));
  const [topLeft, topRight, bottomLeft] = corners;
  const toPixelStep = (corner) =>
    corner.map((value, axis) => (value - topLeft[axis]) / TILE_SIZE_PX);
  const canvas = createCanvas(TILE_SIZE_PX, TILE_SIZE_PX);
  const context = canvas.getContext('2d');
  context.fillStyle = GROUND_STYLE;
  context.fillRect(0, 0, TILE_SIZE_PX, TILE_SIZE_PX);
  context.setTransform(
    new DOMMatrix([...toPixelStep(topRight), ...toPixelStep(bottomLeft), ...topLeft]).inverse(),
  );
  context.lineJoin = 'round';
  context.lineCap = 'round';
  return {
    canvas,
    context,
    bounds: computeBounds(corners),
    metersPerPixel: measureEdgeM([topLeft, bottomLeft]) / TILE_SIZE_PX,
  };
}

/** Varies the brightness at every visible scale, as soil and growth do. */
function drawMottling({ context, bounds, metersPerPixel }) {
  context.save();
  context.globalCompositeOperation = 'overlay';
  for (const [metersPerTexel, opacity, angleRad] of NOISE_LAYERS) {
    const texelSizePx = metersPerTexel / metersPerPixel;
    if (texelSizePx < VISIBLE_TEXEL_SIZE_PX.min || texelSizePx > VISIBLE_TEXEL_SIZE_PX.max)
      continue;
    const [cosine, sine] = [Math.cos(angleRad), Math.sin(angleRad)].map(
      (value) => value * metersPerTexel,
    );
    const pattern = context.createPattern(NOISE_TEXTURE, 'repeat');
    pattern.setTransform(new DOMMatrix([cosine, sine, -sine, cosine, 0, 0]));
    context.fillStyle = pattern;
    context.globalAlpha = opacity;
    context.fillRect(
      bounds.minU,
      bounds.minV,
      bounds.maxU - bounds.minU,
      bounds.maxV - bounds.minV,
    );
  }
  context.restore();
}

function collectScenery(view) {
  const countryside = generateCountryside(view.bounds);
  const listVisibleFeatures = (kind, getPoints = (points) => points) =>
    [...(countryside[kind] ?? []), ...(FARM_SCENERY[kind] ?? [])].filter((item) =>
      isVisible(view, getPoints(item), FEATURE_MARGIN_M),
    );
  return {
    parcels: listVisibleFeatures('parcels', ({ ring }) => ring),
    buildings: listVisibleFeatures('buildings', ({ center }) => [center]),
    ...Object.fromEntries(
      ['lanes', 'yards', 'waters', 'brooks', 'hedges'].map((kind) => [
        kind,
        listVisibleFeatures(kind),
      ]),
    ),
    ...Object.fromEntries(
      ['silos', 'trees'].map((kind) => [kind, listVisibleFeatures(kind, (point) => [point])]),
    ),
  };
}

function drawScenery(view) {
  const scenery = collectScenery(view);
  scenery.parcels.forEach((parcel) => drawParcel(view, parcel));
  scenery.brooks.forEach((points) => drawBrook(view, points));
  drawLanes(view, scenery.lanes);
  scenery.yards.forEach((ring) => drawYard(view, ring));
  scenery.waters.forEach((ring) => drawPond(view, ring));
  drawMottling(view);
  scenery.parcels
    .filter(({ crop }) => crop === 'woodland')
    .forEach(({ ring }) => drawWoodland(view, ring));
  scenery.hedges.forEach((points) => drawHedge(view, points));
  scenery.buildings.forEach((building) => drawBuilding(view, building));
  scenery.silos.forEach((point) => drawSilo(view, point));
  scenery.trees.forEach((point) => drawTree(view, point, 4.5 + 3 * createRandomAt(point)()));
}

/** Draws the XYZ tile `{zoom, x, y}` of the generated landscape and returns its canvas. */
export function drawTile(tile) {
  const view = createView(tile);
  if (view.metersPerPixel > MAX_PARCEL_METERS_PER_PIXEL) drawMottling(view);
  else drawScenery(view);
  return view.canvas;
}
