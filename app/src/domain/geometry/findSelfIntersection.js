const LEAF_SEGMENT_COUNT = 12;

/** Positive when `point` is left of the line from `start` to `end`, zero when it is on it. */
function computeSide(start, end, point) {
  return (end[0] - start[0]) * (point[1] - start[1]) - (end[1] - start[1]) * (point[0] - start[0]);
}

const isSamePoint = (first, second) => first[0] === second[0] && first[1] === second[1];

/** Returns the ring without repeated points, with its first point appended. */
function listDistinctVertices(ring) {
  const vertices = [];
  for (let index = 0; index < ring.length; index++) {
    if (index === 0 || !isSamePoint(ring[index], ring[index - 1])) vertices.push(ring[index]);
  }
  if (vertices.length > 1 && !isSamePoint(vertices[0], vertices[vertices.length - 1])) {
    vertices.push(vertices[0]);
  }
  return vertices;
}

/** 1 when `point` is left of the path `previous`, `corner`, `next`; -1 when right; 0 when on it. */
function computeCornerSide(previous, corner, next, point) {
  const incomingSide = Math.sign(computeSide(previous, corner, point));
  const outgoingSide = Math.sign(computeSide(corner, next, point));
  const isLeftTurn = computeSide(previous, corner, next) > 0;
  return isLeftTurn ? Math.min(incomingSide, outgoingSide) : Math.max(incomingSide, outgoingSide);
}

function getPreviousVertex(vertices, index) {
  return vertices[index === 0 ? vertices.length - 2 : index - 1];
}

/** Whether the ring passes through the segment at the vertex, which is collinear with the segment. */
function crossesAtVertex(vertices, vertexIndex, segmentIndex) {
  const vertex = vertices[vertexIndex];
  const start = vertices[segmentIndex];
  const end = vertices[segmentIndex + 1];
  const isAtStart = isSamePoint(vertex, start);
  const isBetweenEnds =
    (vertex[0] - start[0]) * (vertex[0] - end[0]) + (vertex[1] - start[1]) * (vertex[1] - end[1]) <
    0;
  if (!isAtStart && !isBetweenEnds) return false;

  const previous = isAtStart ? getPreviousVertex(vertices, segmentIndex) : start;
  const entrySide = computeCornerSide(
    previous,
    vertex,
    end,
    getPreviousVertex(vertices, vertexIndex),
  );
  const exitSide = computeCornerSide(previous, vertex, end, vertices[vertexIndex + 1]);
  return entrySide * exitSide < 0;
}

function findSegmentCrossing(vertices, firstIndex, secondIndex) {
  const firstStart = vertices[firstIndex];
  const firstEnd = vertices[firstIndex + 1];
  const secondStart = vertices[secondIndex];
  const secondEnd = vertices[secondIndex + 1];

  const secondStartSide = computeSide(firstStart, firstEnd, secondStart);
  const secondEndSide = computeSide(firstStart, firstEnd, secondEnd);
  if (secondStartSide * secondEndSide > 0) return null;
  const firstStartSide = computeSide(secondStart, secondEnd, firstStart);
  const firstEndSide = computeSide(secondStart, secondEnd, firstEnd);

  if (secondStartSide * secondEndSide < 0 && firstStartSide * firstEndSide < 0) {
    const fraction = firstStartSide / (firstStartSide - firstEndSide);
    return [0, 1].map((axis) => firstStart[axis] + fraction * (firstEnd[axis] - firstStart[axis]));
  }
  if (secondStartSide === 0 && crossesAtVertex(vertices, secondIndex, firstIndex))
    return secondStart;
  if (firstStartSide === 0 && crossesAtVertex(vertices, firstIndex, secondIndex)) return firstStart;
  return null;
}

/** Consecutive segments lie close together, so halving the index range gives tight boxes unsorted. */
function buildBoxTree(vertices, start, end) {
  const node = {
    start,
    end,
    west: Infinity,
    south: Infinity,
    east: -Infinity,
    north: -Infinity,
    low: null,
    high: null,
  };
  if (end - start > LEAF_SEGMENT_COUNT) {
    const middle = (start + end) >> 1;
    node.low = buildBoxTree(vertices, start, middle);
    node.high = buildBoxTree(vertices, middle, end);
    node.west = Math.min(node.low.west, node.high.west);
    node.south = Math.min(node.low.south, node.high.south);
    node.east = Math.max(node.low.east, node.high.east);
    node.north = Math.max(node.low.north, node.high.north);
    return node;
  }
  for (let index = start; index <= end; index++) {
    const x = vertices[index][0];
    const y = vertices[index][1];
    if (x < node.west) node.west = x;
    if (x > node.east) node.east = x;
    if (y < node.south) node.south = y;
    if (y > node.north) node.north = y;
  }
  return node;
}

function findCrossingInLeaves(vertices, first, second) {
  for (let firstIndex = first.start; firstIndex < first.end; firstIndex++) {
    const start = vertices[firstIndex];
    const end = vertices[firstIndex + 1];
    const west = start[0] < end[0] ? start[0] : end[0];
    const east = start[0] < end[0] ? end[0] : start[0];
    const south = start[1] < end[1] ? start[1] : end[1];
    const north = start[1] < end[1] ? end[1] : start[1];
    // A segment cannot cross its neighbour, and a ring's last segment is the neighbour of its first.
    const startsRing = firstIndex === 0 && isSamePoint(start, vertices[vertices.length - 1]);
    const endIndex = startsRing ? Math.min(second.end, vertices.length - 2) : second.end;
    for (
      let index = firstIndex + 2 > second.start ? firstIndex + 2 : second.start;
      index < endIndex;
      index++
    ) {
      const from = vertices[index];
      const to = vertices[index + 1];
      if ((from[0] < west && to[0] < west) || (from[0] > east && to[0] > east)) continue;
      if ((from[1] < south && to[1] < south) || (from[1] > north && to[1] > north)) continue;
      const point = findSegmentCrossing(vertices, firstIndex, index);
      if (point) return { point, firstIndex, secondIndex: index };
    }
  }
  return null;
}

function findCrossingBetween(vertices, first, second) {
  if (first.west > second.east || first.east < second.west) return null;
  if (first.south > second.north || first.north < second.south) return null;
  if (first.low && (!second.low || first.end - first.start >= second.end - second.start)) {
    return (
      findCrossingBetween(vertices, first.low, second) ??
      findCrossingBetween(vertices, first.high, second)
    );
  }
  if (second.low) {
    return (
      findCrossingBetween(vertices, first, second.low) ??
      findCrossingBetween(vertices, first, second.high)
    );
  }
  return findCrossingInLeaves(vertices, first, second);
}

function findCrossingWithin(vertices, node) {
  if (!node.low) return findCrossingInLeaves(vertices, node, node);
  return (
    findCrossingWithin(vertices, node.low) ??
    findCrossingWithin(vertices, node.high) ??
    findCrossingBetween(vertices, node.low, node.high)
  );
}

/**
 * Returns `{point, firstIndex, secondIndex}` for two segments of the path through `vertices` that
 * cross, or null. Segment i starts at vertex i; consecutive vertices must differ.
 */
export function findPathCrossing(vertices) {
  return findCrossingWithin(vertices, buildBoxTree(vertices, 0, vertices.length - 1));
}

/**
 * Returns an [x, y] point at which `ring` (closed or not) crosses itself, or null.
 * A ring that only touches itself, as the outline of raster cells does, has no crossing.
 */
export function findSelfIntersection(ring) {
  const vertices = listDistinctVertices(ring);
  const segmentCount = vertices.length - 1;
  if (segmentCount < 4) return null;
  return findPathCrossing(vertices)?.point ?? null;
}

/** Whether `ring`, an array of [x, y] points, crosses itself. */
export function hasSelfIntersection(ring) {
  return findSelfIntersection(ring) !== null;
}
