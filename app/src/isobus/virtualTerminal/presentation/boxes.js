export const Alignment = { START: 0, MIDDLE: 1, END: 2 };

/** Returns the offset that aligns `contentLength` within `length`. It is negative on overflow. */
export function alignWithin(length, contentLength, alignment) {
  if (alignment === Alignment.MIDDLE) return Math.floor((length - contentLength) / 2);
  return alignment === Alignment.END ? length - contentLength : 0;
}

/** Returns the common part of two `{x, y, width, height}` boxes, or null if there is none. */
export function intersectBoxes(first, second) {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

/** Returns the smallest box that contains all of `boxes`, or null for none. */
export function uniteBoxes(boxes) {
  if (boxes.length === 0) return null;
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const width = Math.max(...boxes.map((box) => box.x + box.width)) - x;
  const height = Math.max(...boxes.map((box) => box.y + box.height)) - y;
  return { x, y, width, height };
}
