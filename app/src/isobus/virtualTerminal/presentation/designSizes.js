import { DATA_MASK_SIZE_PX, SOFT_KEY_HEIGHT_PX, SOFT_KEY_WIDTH_PX } from '../capabilities';
import { measureChild } from './objectSizes';

// An implement should scale its pool to the sizes that the terminal reports. One that does not
// would fill a corner of a phone's screen, so the size that it was designed for is estimated.

const SMALL_MASK_SIZES_PX = [200, 240];
const SMALL_KEY_WIDTHS_PX = [60, 64, 72];
const SMALL_KEY_HEIGHTS_PX = [32, 48, 60, 64, 72];

/** Returns the edges around the children of `objectIds`, or null once one passes `limit` pixels. */
function measureEdges(getObject, objectIds, limit) {
  const edges = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  for (const id of objectIds) {
    for (const child of getObject(id)?.children ?? []) {
      const box = measureChild(getObject, child);
      if (!box) continue;
      edges.left = Math.min(edges.left, Math.max(0, box.x));
      edges.top = Math.min(edges.top, Math.max(0, box.y));
      edges.right = Math.max(edges.right, box.x + box.width);
      edges.bottom = Math.max(edges.bottom, box.y + box.height);
      if (Math.max(edges.right, edges.bottom) > limit) return null;
    }
  }
  return edges.right > 0 ? edges : null;
}

const roundUpTo = (sizes, length) => sizes.find((size) => size >= length);

/** Returns the side of the smallest common mask that holds the content of all `maskIds`. */
export function estimateMaskSize(getObject, maskIds) {
  const edges = measureEdges(getObject, maskIds, SMALL_MASK_SIZES_PX.at(-1));
  if (!edges) return DATA_MASK_SIZE_PX;
  return roundUpTo(SMALL_MASK_SIZES_PX, Math.max(edges.right, edges.bottom));
}

export const FULL_KEY_SIZE = { width: SOFT_KEY_WIDTH_PX, height: SOFT_KEY_HEIGHT_PX };

/** Returns the smallest common designator that holds all `keyIds` with equal opposite margins. */
export function estimateKeySize(getObject, keyIds) {
  const edges = measureEdges(getObject, keyIds, SMALL_KEY_WIDTHS_PX.at(-1));
  const width = edges && roundUpTo(SMALL_KEY_WIDTHS_PX, edges.left + edges.right);
  const height = edges && roundUpTo(SMALL_KEY_HEIGHTS_PX, edges.top + edges.bottom);
  return width && height ? { width, height } : FULL_KEY_SIZE;
}
