import { fromByteArray } from 'base64-js';
import { alignWithin } from './boxes';
import { MAX_PICTURE_SIDE_PX } from './pictures';

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];
const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;
const PNG_HEADER_LENGTH = 24;
const ScaleMode = { TO_WIDTH: 1, TO_HEIGHT: 2, STRETCH: 3, FIT: 4 };

const imagesByData = new WeakMap();

function readPngImage(data) {
  const hasSignature = PNG_SIGNATURE.every((byte, index) => data[index] === byte);
  if (!hasSignature || data.length < PNG_HEADER_LENGTH) return null;
  const view = new DataView(data.buffer, data.byteOffset, data.length);
  const width = view.getUint32(PNG_WIDTH_OFFSET);
  const height = view.getUint32(PNG_HEIGHT_OFFSET);
  if (Math.min(width, height) === 0 || Math.max(width, height) > MAX_PICTURE_SIDE_PX) return null;
  return { width, height, uri: `data:image/png;base64,${fromByteArray(data)}` };
}

/** Returns `{width, height, uri}` of a Graphic Data object, or null unless it is a PNG in limits. */
export function getGraphicDataImage({ data }) {
  if (!imagesByData.has(data)) imagesByData.set(data, readPngImage(data));
  return imagesByData.get(data);
}

function computeScaleFactors(mode, widthFactor, heightFactor) {
  const fitFactor = Math.min(widthFactor, heightFactor);
  if (mode === ScaleMode.TO_WIDTH) return [widthFactor, widthFactor];
  if (mode === ScaleMode.TO_HEIGHT) return [heightFactor, heightFactor];
  if (mode === ScaleMode.STRETCH) return [widthFactor, heightFactor];
  return mode === ScaleMode.FIT ? [fitFactor, fitFactor] : [1, 1];
}

/** Returns the box that an image of `sourceSize` occupies within a Scaled Graphic object. */
export function layOutScaledGraphic({ width, height, scaleType }, sourceSize) {
  const [factorX, factorY] = computeScaleFactors(
    scaleType & 0x07,
    width / sourceSize.width,
    height / sourceSize.height,
  );
  const imageWidth = Math.round(sourceSize.width * factorX);
  const imageHeight = Math.round(sourceSize.height * factorY);
  return {
    x: alignWithin(width, imageWidth, (scaleType >> 3) & 0x03),
    y: alignWithin(height, imageHeight, (scaleType >> 5) & 0x03),
    width: imageWidth,
    height: imageHeight,
  };
}
