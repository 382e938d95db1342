import fc from 'fast-check';
import { PNG } from 'pngjs';

import { encodeIndexedPng } from './encodeIndexedPng';

const byteArbitrary = fc.integer({ min: 0, max: 255 });
const imageArbitrary = fc
  .record({
    width: fc.integer({ min: 1, max: 19 }),
    height: fc.integer({ min: 1, max: 5 }),
    colorCount: fc.constantFrom(1, 2, 3, 4, 5, 16, 17, 256),
  })
  .chain(({ width, height, colorCount }) =>
    fc.record({
      width: fc.constant(width),
      height: fc.constant(height),
      palette: fc.array(fc.array(byteArbitrary, { minLength: 4, maxLength: 4 }), {
        minLength: colorCount,
        maxLength: colorCount,
      }),
      pixels: fc.uint8Array({
        max: colorCount - 1,
        minLength: width * height,
        maxLength: width * height,
      }),
    }),
  );

describe('encodeIndexedPng', () => {
  test('an independent decoder reads the same colors at every bit depth', () => {
    const property = fc.property(imageArbitrary, (image) => {
      const decoded = PNG.sync.read(Buffer.from(encodeIndexedPng(image).split(',')[1], 'base64'));

      expect([...decoded.data]).toEqual([...image.pixels].flatMap((index) => image.palette[index]));
    });
    fc.assert(property, { seed: 1, numRuns: 40 });
  });

  test('rejects pixels that do not fill the image', () => {
    const image = { width: 2, height: 2, pixels: new Uint8Array(3), palette: [[0, 0, 0, 0]] };

    expect(() => encodeIndexedPng(image)).toThrow('pixels.length 3 does not fill 2 x 2');
  });
});
