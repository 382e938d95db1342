import { createMapCamera, MAX_ZOOM } from './createMapCamera';
import { updateScene } from './updateScene';

const POSITION = { lat: 48.11, lon: -1.68 };

function createCamera({ bearingDeg = 0, insets } = {}) {
  const camera = createMapCamera();
  camera.setViewport({ width: 800, height: 400 }, insets);
  camera.moveTo(POSITION, { zoom: 18, bearingDeg });
  return camera;
}

function expectSamePosition(actual, expected) {
  expect(actual.lat).toBeCloseTo(expected.lat, 8);
  expect(actual.lon).toBeCloseTo(expected.lon, 8);
}

describe('camera', () => {
  test('centers the position in the area that the insets leave', () => {
    const camera = createCamera({ insets: { right: 200, bottom: 100 } });

    expectSamePosition(camera.getPositionAt(300, 150), POSITION);
  });

  test('puts east at the top of the screen at a bearing of 90°', () => {
    const top = createCamera({ bearingDeg: 90 }).getPositionAt(400, 0);

    expect(top.lon).toBeGreaterThan(POSITION.lon);
    expect(top.lat).toBeCloseTo(POSITION.lat, 8);
  });

  test('keeps the ground under the finger during a pan of a rotated map', () => {
    const camera = createCamera({ bearingDeg: 130 });
    const touched = camera.getPositionAt(100, 100);

    camera.applyGesture({ offsetX: 40, offsetY: -25, scale: 1 });

    expectSamePosition(camera.getPositionAt(140, 75), touched);
  });

  test('scales about the center of the viewport, whatever the insets', () => {
    const camera = createCamera({ bearingDeg: 30, insets: { left: 300 } });
    const center = camera.getPositionAt(400, 200);

    camera.applyGesture({ offsetX: 0, offsetY: 0, scale: 2 });

    expect(camera.getView().zoom).toBe(19);
    expectSamePosition(camera.getPositionAt(400, 200), center);
  });

  test('does not slide when a pinch continues at the zoom limit', () => {
    const camera = createCamera();
    camera.setZoom(MAX_ZOOM);

    camera.applyGesture({ offsetX: 30, offsetY: 0, scale: 1.2 });

    expectSamePosition(camera.getCenter(), POSITION);
  });

  test('shows all of a fitted bounding box', () => {
    const camera = createCamera({ bearingDeg: 45 });

    camera.fitBbox([151, -33.9, 151.02, -33.89]);

    const [west, south, east, north] = camera.getViewport().bbox;
    expect([west < 151, south < -33.9, east > 151.02, north > -33.89]).not.toContain(false);
    expect(north - south).toBeLessThan(0.012);
  });
});

describe('scene', () => {
  function panAndUpdate(offsetX) {
    const camera = createCamera();
    const before = updateScene(null, camera.getView());
    camera.applyGesture({ offsetX, offsetY: 0, scale: 1 });
    return { before, after: updateScene(before, camera.getView()) };
  }

  test('stays the same while the view moves within its margin', () => {
    const { before, after } = panAndUpdate(50);

    expect(after).toBe(before);
  });

  test('moves its region but keeps its plane when the view leaves the margin', () => {
    const { before, after } = panAndUpdate(300);

    expect(after.region).not.toBe(before.region);
    expect(after.plane).toBe(before.plane);
  });

  test('takes a new origin far from the old one', () => {
    const { before, after } = panAndUpdate(20_000);

    expect(after.plane).not.toBe(before.plane);
  });
});
