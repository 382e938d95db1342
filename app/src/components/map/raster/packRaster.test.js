import { RASTER_SIZE } from '../../../domain/coverage/createCoverageRasterizer';
import { encodeIndexedPng, encodePackedPng } from '../../../formats/png/encodeIndexedPng';
import { HATCHES, packRaster } from './packRaster';

const SIZE = { width: RASTER_SIZE, height: RASTER_SIZE };

/** Returns runs of 1 to 7 pixels with values from 0 to 9. */
const createPixels = () =>
  Uint8Array.from(
    { length: RASTER_SIZE ** 2 },
    (_, index) => Math.floor(index / (1 + ((index >> 9) % 7))) % 10,
  );

test.each([3, 10])('gives the same PNG as the general encoder with %i colors', (colorCount) => {
  const pixels = createPixels();
  const palette = Array.from({ length: colorCount }, (_, index) => [index, 0, 0]);
  const clampedPixels = pixels.map((value) => Math.min(value, colorCount - 1));

  const uri = encodePackedPng({ ...SIZE, ...packRaster(pixels, colorCount), palette });

  expect(uri).toBe(encodeIndexedPng({ ...SIZE, pixels: clampedPixels, palette }));
});

test('a hatch recolors covered pixels between its stripes and leaves gaps in coverage empty', () => {
  const pixels = createPixels();
  const palette = [0, 1, 2, 3].map((index) => [index, 0, 0]);
  const isOnStripe = (index) => ((index % RASTER_SIZE) + Math.floor(index / RASTER_SIZE)) % 8 < 3;
  const expectedPixels = pixels.map((value, index) =>
    value === 0 || isOnStripe(index) ? Math.min(value, 2) : 3,
  );

  const uri = encodePackedPng({ ...SIZE, ...packRaster(pixels, 3, null, HATCHES[0]), palette });

  expect(uri).toBe(encodeIndexedPng({ ...SIZE, pixels: expectedPixels, palette }));
});

test('reports a change only when a color changed', () => {
  const pixels = new Uint8Array(RASTER_SIZE ** 2).fill(2);
  const { scanlines } = packRaster(pixels, 3);

  pixels[5] = 7;
  expect(packRaster(pixels, 3, scanlines).hasChanged).toBe(false);
  pixels[5] = 1;
  expect(packRaster(pixels, 3, scanlines).hasChanged).toBe(true);
});
