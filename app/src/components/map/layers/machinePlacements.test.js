import { computeImplementPlacement } from './machinePlacements';

const PLANE = { toPixelX: (lon) => lon, toPixelY: (lat) => -lat };

const createSnapshot = (headingDeg, hitch, implementHeadingDeg) => ({
  pose: { lat: 0, lon: 0, headingDeg },
  implementPoses: [{ implementId: 'drill', hitch, headingDeg: implementHeadingDeg }],
});

test.each([
  [0, { lat: -10, lon: 2 }, 350],
  [90, { lat: -2, lon: -10 }, 80],
  [180, { lat: 10, lon: -2 }, 170],
])('places a hitch behind and right of a tractor heading %i°', (...poses) => {
  const placement = computeImplementPlacement(PLANE, createSnapshot(...poses), 'drill');

  expect(placement).toEqual({ x: 2, y: 10, headingDeg: -10, opacity: 1 });
});

test('hides an implement that has no pose', () => {
  const snapshot = createSnapshot(0, { lat: 0, lon: 0 }, 0);

  expect(computeImplementPlacement(PLANE, snapshot, 'sprayer').opacity).toBe(0);
});
