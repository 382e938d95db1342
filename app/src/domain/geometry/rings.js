/** Returns [west, south, east, north] of an array of [x, y] points. */
export function computeRingBounds(ring) {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  for (let index = 0; index < ring.length; index++) {
    const x = ring[index][0];
    const y = ring[index][1];
    if (x < west) west = x;
    if (x > east) east = x;
    if (y < south) south = y;
    if (y > north) north = y;
  }
  return [west, south, east, north];
}

/** Planar area of the closed `ring` in its own units; positive when it runs counter-clockwise. */
export function computeSignedRingArea(ring) {
  const originY = ring[0][1];
  let doubleArea = 0;
  for (let index = 1; index < ring.length; index++) {
    const from = ring[index - 1];
    const to = ring[index];
    doubleArea += (from[0] - to[0]) * (from[1] - originY + (to[1] - originY));
  }
  return doubleArea / 2;
}

/** Returns the [startX, endX] intervals in which the line at `y` is inside the closed `rings`. */
export function listScanlineSpans(rings, y) {
  const crossings = [];
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const from = ring[index - 1];
      const to = ring[index];
      if (from[1] > y === to[1] > y) continue;
      crossings.push(from[0] + ((y - from[1]) / (to[1] - from[1])) * (to[0] - from[0]));
    }
  }
  crossings.sort((first, second) => first - second);
  const spans = [];
  for (let index = 1; index < crossings.length; index += 2) {
    spans.push([crossings[index - 1], crossings[index]]);
  }
  return spans;
}

/** Returns the Polygon of a bounding box. */
export function createBoxGeometry([west, south, east, north]) {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Polygon', coordinates: [ring] };
}
