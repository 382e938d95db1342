import { DATA_MASK_SIZE_PX, SOFT_KEY_HEIGHT_PX, SOFT_KEY_WIDTH_PX } from '../capabilities';
import { measureChild } from './objectSizes';

// An implement should scale its pool to the sizes that the terminal reports. One that does not
// would fill a corner of a phone's screen, so the size that it was designed for is estimated.

const SMALL_MASK_SIZES_PX = [200, 240];
const SMALL_KEY_WIDTHS_PX = [60, 64, 72];
const SMALL_KEY_HEIGHTS_PX = [32, 48, 60, 64, 72];

/** Returns how far the children of `objectIds` reach. It stops reading beyond `limit` pixels. */
function measureExtent(getObject, objectIds, limit) {
  const extent = { width: 0, height: 0 };
  for (const id of objectIds) {
    for (const child of getObject(id)?.children ?? []) {
      const box = measureChild(getObject, child);
      if (!box) continue;
      extent.width = Math.max(extent.width, box.x + box.width);
      extent.height = Math.max(extent.height, box.y + box.height);
      if (Math.max(extent.width, extent.height) > limit) return null;
    }
  }
  return extent.width > 0 ? extent : null;
}

const roundUpTo = (sizes, length) => sizes.find((size) => size >= length);

/** Returns the side of the smallest common mask that holds the content of all `maskIds`. */
export function estimateMaskSize(getObject, maskIds) {
  const extent = measureExtent(getObject, maskIds, SMALL_MASK_SIZES_PX.at(-1));
  if (!extent) return DATA_MASK_SIZE_PX;
  return roundUpTo(SMALL_MASK_SIZES_PX, Math.max(extent.width, extent.height));
}

export const FULL_KEY_SIZE = { width: SOFT_KEY_WIDTH_PX, height: SOFT_KEY_HEIGHT_PX };

/** Returns the smallest common designator size that holds the content of all `keyIds`. */
export function estimateKeySize(getObject, keyIds) {
  const extent = measureExtent(getObject, keyIds, SMALL_KEY_WIDTHS_PX.at(-1));
  if (!extent) return FULL_KEY_SIZE;
  return {
    width: roundUpTo(SMALL_KEY_WIDTHS_PX, extent.width),
    height: roundUpTo(SMALL_KEY_HEIGHTS_PX, extent.height),
  };
}
