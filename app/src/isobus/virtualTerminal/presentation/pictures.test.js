import { toByteArray } from 'base64-js';
import fc from 'fast-check';
import { createColorTable, STANDARD_COLOR_TABLE } from './colors';
import {
  decodePicture,
  encodePictureUri,
  getCachedPictureUri,
  MAX_PICTURE_BYTES,
  MAX_PICTURE_SIDE_PX,
  measurePicture,
} from './pictures';
import { getGraphicDataImage, layOutScaledGraphic } from './scaledGraphics';

const RUN_LENGTH = 0x04;

function createPicture(data, attributes) {
  const defaults = { width: 2, actualWidth: 2, actualHeight: 2, format: 2, options: 0 };
  return { ...defaults, transparencyColor: 0, data: Uint8Array.from(data), ...attributes };
}

function decodeScanlines(picture) {
  return Array.from(decodePicture(picture, STANDARD_COLOR_TABLE).scanlines);
}

test('each row of a monochrome picture starts on a byte boundary', () => {
  const picture = createPicture([0xff, 0x80, 0x01, 0x00], { format: 0, actualWidth: 9 });
  expect(decodeScanlines(picture)).toEqual([0, 0xff, 0x80, 0, 0x01, 0x00]);
});

test('a run continues into the next row', () => {
  const picture = createPicture([3, 7, 1, 9], { options: RUN_LENGTH });
  expect(decodeScanlines(picture)).toEqual([0, 7, 7, 0, 7, 9]);
});

test('runs that expand past the stated size are clipped', () => {
  const picture = createPicture([255, 7, 255, 9], { options: RUN_LENGTH });
  expect(decodeScanlines(picture)).toEqual([0, 7, 7, 0, 7, 7]);
});

test('only the transparency colour of a transparent picture loses its alpha', () => {
  const picture = createPicture([0x80, 0x40], { format: 0, options: 1, transparencyColor: 1 });
  const { palette } = decodePicture(picture, STANDARD_COLOR_TABLE);
  expect(palette.map((color) => color[3])).toEqual([255, 0]);
});

test('the displayed height is scaled like the width', () => {
  const picture = createPicture([], { width: 30, actualWidth: 20, actualHeight: 10 });
  expect(measurePicture(picture)).toEqual({ width: 30, height: 15 });
});

test('decoded size is bounded for any attributes and data', () => {
  const attributes = fc.record({
    actualWidth: fc.nat(0xffff),
    actualHeight: fc.nat(0xffff),
    format: fc.nat(3),
    options: fc.nat(7),
  });
  const property = fc.property(fc.uint8Array(), attributes, (data, overrides) => {
    const decoded = decodePicture(createPicture(data, overrides), STANDARD_COLOR_TABLE);
    const byteCount = decoded?.scanlines.length ?? 0;
    expect(byteCount).toBeLessThanOrEqual(MAX_PICTURE_BYTES + MAX_PICTURE_SIDE_PX);
  });
  fc.assert(property, { seed: 3, numRuns: 40 });
});

test('a change of width keeps the cached image', () => {
  const picture = createPicture([1, 2, 3, 4]);
  const uri = encodePictureUri(picture, STANDARD_COLOR_TABLE);
  expect(getCachedPictureUri({ ...picture, width: 8 }, STANDARD_COLOR_TABLE)).toBe(uri);
});

test('a change of colour table encodes the picture again', () => {
  const picture = createPicture([0, 1, 0, 1]);
  const uri = encodePictureUri(picture, STANDARD_COLOR_TABLE);
  expect(encodePictureUri(picture, createColorTable({ mappedIndexes: [1, 0] }))).not.toBe(uri);
});

test('graphic data that is not a PNG has no image', () => {
  expect(getGraphicDataImage({ data: new Uint8Array(40) })).toBeNull();
});

test('graphic data takes its size from the PNG header', () => {
  const uri = encodePictureUri(createPicture([], { actualWidth: 5 }), STANDARD_COLOR_TABLE);
  const data = toByteArray(uri.split(',')[1]);
  expect(getGraphicDataImage({ data })).toEqual({ width: 5, height: 2, uri });
});

test('a scaled graphic fits its box and centres the remainder', () => {
  const fitAndCenter = 4 | (1 << 3) | (1 << 5);
  const graphic = { width: 100, height: 100, scaleType: fitAndCenter };
  const box = layOutScaledGraphic(graphic, { width: 20, height: 10 });
  expect(box).toEqual({ x: 0, y: 25, width: 100, height: 50 });
});
