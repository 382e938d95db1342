import { clamp } from '@drawbar/app/src/domain/clamp';
import svgpath from 'svgpath';

import { findNearestColorIndex, splitColor } from './palette';

const SCANLINES_PER_PIXEL = 4;
const CURVE_STEP_COUNT = 8;
const MAX_RUN_LENGTH = 255;

function interpolateCurve(points, fraction) {
  if (points.length === 1) return points[0];
  const reducedPoints = points
    .slice(1)
    .map((point, index) =>
      point.map((value, axis) => points[index][axis] * (1 - fraction) + value * fraction),
    );
  return interpolateCurve(reducedPoints, fraction);
}

/** Converts an SVG path to closed polygons of `[x, y]` points. */
function flattenPath(path, scale) {
  const polygons = [];
  const segments = svgpath(path).scale(scale).abs().unarc().unshort();
  segments.iterate(([command, ...values], _, x, y) => {
    if (command === 'M') polygons.push([]);
    const polygon = polygons[polygons.length - 1];
    const points = values.flatMap((value, index) =>
      index % 2 ? [[values[index - 1], value]] : [],
    );
    if (command === 'H') polygon.push([values[0], y]);
    else if (command === 'V') polygon.push([x, values[0]]);
    else if (points.length <= 1) polygon.push(...points);
    else {
      for (let step = 1; step <= CURVE_STEP_COUNT; step += 1) {
        polygon.push(interpolateCurve([[x, y], ...points], step / CURVE_STEP_COUNT));
      }
    }
  });
  return polygons;
}

function listCrossingsByScanline(polygons, scanlineCount) {
  const crossingsByScanline = Array.from({ length: scanlineCount }, () => []);
  const toScanline = (y) => clamp(Math.round(y * SCANLINES_PER_PIXEL), 0, scanlineCount);
  for (const polygon of polygons) {
    polygon.forEach(([startX, startY], index) => {
      const [endX, endY] = polygon[(index + 1) % polygon.length];
      const endScanline = toScanline(Math.max(startY, endY));
      for (
        let scanline = toScanline(Math.min(startY, endY));
        scanline < endScanline;
        scanline += 1
      ) {
        const fraction = ((scanline + 0.5) / SCANLINES_PER_PIXEL - startY) / (endY - startY);
        const x = startX + fraction * (endX - startX);
        crossingsByScanline[scanline].push({ x, winding: Math.sign(endY - startY) });
      }
    });
  }
  return crossingsByScanline;
}

/** Returns the fraction of each pixel that the polygons cover, by the non-zero winding rule. */
function computeCoverage(polygons, width, height) {
  const coverage = new Float32Array(width * height);
  listCrossingsByScanline(polygons, height * SCANLINES_PER_PIXEL).forEach((crossings, scanline) => {
    const rowStart = Math.floor(scanline / SCANLINES_PER_PIXEL) * width;
    let winding = 0;
    crossings.sort((first, second) => first.x - second.x);
    crossings.forEach((crossing, index) => {
      winding += crossing.winding;
      if (winding === 0) return;
      const endX = Math.min(width, crossings[index + 1].x);
      for (let column = Math.max(0, Math.floor(crossing.x)); column < endX; column += 1) {
        const spanLength = Math.min(endX, column + 1) - Math.max(crossing.x, column);
        coverage[rowStart + column] += spanLength / SCANLINES_PER_PIXEL;
      }
    });
  });
  return coverage;
}

function encodeRuns(pixels) {
  const bytes = [];
  for (const pixel of pixels) {
    const isSameRun = bytes[bytes.length - 1] === pixel && bytes[bytes.length - 2] < MAX_RUN_LENGTH;
    if (isSameRun) bytes[bytes.length - 2] += 1;
    else bytes.push(1, pixel);
  }
  return Uint8Array.from(bytes);
}

/**
 * Draws `layers` (`[svgPath, 0xRRGGBB]`, bottom first) with anti-aliasing, and returns run-length
 * encoded 8-bit picture data.
 */
export function rasterizePicture({ width, height, scale, background, layers }) {
  const channels = splitColor(background).map((value) =>
    new Float32Array(width * height).fill(value),
  );
  for (const [path, color] of layers) {
    const coverage = computeCoverage(flattenPath(path, scale), width, height);
    splitColor(color).forEach((value, channelIndex) => {
      const channel = channels[channelIndex];
      for (let index = 0; index < channel.length; index += 1) {
        channel[index] += (value - channel[index]) * coverage[index];
      }
    });
  }
  const [reds, greens, blues] = channels;
  return encodeRuns(
    reds.map((red, index) => findNearestColorIndex(red, greens[index], blues[index])),
  );
}
