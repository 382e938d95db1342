import { encodePackedPng } from '../../../formats/png/encodeIndexedPng';

const BIT_DEPTH_BY_FORMAT = [1, 4, 8];
const TRANSPARENT_OPTION = 0x01;
const RUN_LENGTH_OPTION = 0x04;

/** Rows and columns beyond these limits are clipped, which bounds decoding time and memory. */
export const MAX_PICTURE_BYTES = 1024 * 1024;
export const MAX_PICTURE_SIDE_PX = 4096;

/** Expands (count, byte) pairs up to `maxLength` bytes. Surplus data is ignored. */
function expandRunLengths(data, maxLength) {
  const bytes = new Uint8Array(maxLength);
  let length = 0;
  for (let index = 0; index + 1 < data.length && length < maxLength; index += 2) {
    const count = data[index];
    if (count === 1) bytes[length] = data[index + 1];
    else bytes.fill(data[index + 1], length, length + count);
    length += count;
  }
  return bytes;
}

/** Returns the layout of the decoded part of a Picture Graphic, or null if it has no pixels. */
export function measureBitmap({ format, actualWidth, actualHeight }) {
  const bitDepth = BIT_DEPTH_BY_FORMAT[format];
  if (bitDepth === undefined || actualWidth === 0 || actualHeight === 0) return null;
  const sourceStride = Math.ceil((actualWidth * bitDepth) / 8);
  const maxRowCount = Math.min(MAX_PICTURE_SIDE_PX, Math.floor(MAX_PICTURE_BYTES / sourceStride));
  return {
    bitDepth,
    sourceStride,
    width: Math.min(actualWidth, MAX_PICTURE_SIDE_PX),
    height: Math.min(actualHeight, maxRowCount),
  };
}

/** Returns the displayed size of a Picture Graphic: its height follows its width attribute. */
export function measurePicture(picture) {
  const bitmap = measureBitmap(picture);
  if (!bitmap) return { width: 0, height: 0 };
  const factor = picture.width / picture.actualWidth;
  return { width: Math.round(bitmap.width * factor), height: Math.round(bitmap.height * factor) };
}

/**
 * Decodes a Picture Graphic to PNG scanlines and a palette, or returns null if it has no pixels.
 * Both formats pack pixels alike, so rows are copied without unpacking. Missing data is colour 0.
 */
export function decodePicture(picture, colorTable) {
  const bitmap = measureBitmap(picture);
  if (!bitmap) return null;
  const { bitDepth, sourceStride, width, height } = bitmap;
  const source =
    picture.options & RUN_LENGTH_OPTION
      ? expandRunLengths(picture.data, sourceStride * height)
      : picture.data;
  const rowLength = Math.ceil((width * bitDepth) / 8);
  const scanlines = new Uint8Array((rowLength + 1) * height);
  for (let row = 0; row < height; row++) {
    const start = row * sourceStride;
    scanlines.set(source.subarray(start, start + rowLength), row * (rowLength + 1) + 1);
  }
  const palette = colorTable.components.slice(0, 2 ** bitDepth);
  if (picture.options & TRANSPARENT_OPTION && picture.transparencyColor < palette.length) {
    palette[picture.transparencyColor] = [0, 0, 0, 0];
  }
  return { width, height, bitDepth, scanlines, palette };
}

const imagesByData = new WeakMap();

function computeVariantKey(picture) {
  const options = picture.options & (TRANSPARENT_OPTION | RUN_LENGTH_OPTION);
  return `${options}:${picture.transparencyColor}`;
}

/** Returns the data URI that `encodePictureUri` last produced for this picture, or undefined. */
export function getCachedPictureUri(picture, colorTable) {
  const image = imagesByData.get(picture.data);
  const isCurrent =
    image?.variantKey === computeVariantKey(picture) && image.signature === colorTable.signature;
  return isCurrent ? image.uri : undefined;
}

/**
 * Returns a Picture Graphic as a PNG data URI, or null if it has no pixels. One URI is cached per
 * picture, and is freed with the picture's data.
 */
export function encodePictureUri(picture, colorTable) {
  const cachedUri = getCachedPictureUri(picture, colorTable);
  if (cachedUri !== undefined) return cachedUri;
  const decoded = decodePicture(picture, colorTable);
  const uri = decoded && encodePackedPng(decoded);
  imagesByData.set(picture.data, {
    uri,
    variantKey: computeVariantKey(picture),
    signature: colorTable.signature,
  });
  return uri;
}
