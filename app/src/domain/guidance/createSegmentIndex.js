/** Describes the straight line between two vertices, which stands for every vertex between them. */
function createChord(eastsM, northsM, firstIndex, lastIndex) {
  const deltaEastM = eastsM[lastIndex] - eastsM[firstIndex];
  const deltaNorthM = northsM[lastIndex] - northsM[firstIndex];
  return {
    firstIndex,
    eastM: eastsM[firstIndex],
    northM: northsM[firstIndex],
    deltaEastM,
    deltaNorthM,
    inverseSquaredLength: 1 / (deltaEastM * deltaEastM + deltaNorthM * deltaNorthM || Infinity),
    radiusM: 0,
    left: null,
    right: null,
  };
}

/** Returns where along `chord`, from 0 to 1, it is nearest to a point. */
function computeFraction(chord, eastM, northM) {
  const fraction =
    ((eastM - chord.eastM) * chord.deltaEastM + (northM - chord.northM) * chord.deltaNorthM) *
    chord.inverseSquaredLength;
  if (fraction < 0) return 0;
  return fraction > 1 ? 1 : fraction;
}

function computeChordDistanceM(chord, eastM, northM) {
  const fraction = computeFraction(chord, eastM, northM);
  const offsetEastM = eastM - chord.eastM - fraction * chord.deltaEastM;
  const offsetNorthM = northM - chord.northM - fraction * chord.deltaNorthM;
  return Math.sqrt(offsetEastM * offsetEastM + offsetNorthM * offsetNorthM);
}

function buildTree(eastsM, northsM, firstIndex, lastIndex) {
  const node = createChord(eastsM, northsM, firstIndex, lastIndex);
  if (lastIndex - firstIndex === 1) return node;
  const middleIndex = (firstIndex + lastIndex) >> 1;
  node.left = buildTree(eastsM, northsM, firstIndex, middleIndex);
  node.right = buildTree(eastsM, northsM, middleIndex, lastIndex);
  // Both halves' chords lie within the middle vertex's distance of this chord.
  node.radiusM =
    computeChordDistanceM(node, eastsM[middleIndex], northsM[middleIndex]) +
    Math.max(node.left.radiusM, node.right.radiusM);
  return node;
}

/**
 * Indexes a polyline and returns `findNearest(eastM, northM)`, which gives `{segmentIndex,
 * fraction}`. The index is a tree of capsules: unlike bounding boxes, they stay tight around a
 * diagonal line, so a search from 500 m away is as fast as one from beside it.
 */
export function createSegmentIndex(eastsM, northsM) {
  const root = buildTree(eastsM, northsM, 0, eastsM.length - 1);
  let nearestSegment = root;
  let nearestDistanceM = Infinity;

  function searchNode(node, lowerBoundM, eastM, northM) {
    const { left, right } = node;
    if (left === null) {
      nearestSegment = node;
      nearestDistanceM = lowerBoundM;
      return;
    }
    const leftBoundM = computeChordDistanceM(left, eastM, northM) - left.radiusM;
    const rightBoundM = computeChordDistanceM(right, eastM, northM) - right.radiusM;
    if (leftBoundM <= rightBoundM) {
      if (leftBoundM < nearestDistanceM) searchNode(left, leftBoundM, eastM, northM);
      if (rightBoundM < nearestDistanceM) searchNode(right, rightBoundM, eastM, northM);
    } else {
      if (rightBoundM < nearestDistanceM) searchNode(right, rightBoundM, eastM, northM);
      if (leftBoundM < nearestDistanceM) searchNode(left, leftBoundM, eastM, northM);
    }
  }

  return function findNearest(eastM, northM) {
    nearestDistanceM = Infinity;
    searchNode(root, 0, eastM, northM);
    return {
      segmentIndex: nearestSegment.firstIndex,
      fraction: computeFraction(nearestSegment, eastM, northM),
    };
  };
}
