import { createSimulatedClock } from '@drawbar/testing/simulatedClock';

import { createMachineFollower } from './createMachineFollower';
import { createMapCamera } from './createMapCamera';

const POSE = { lat: 48.11, lon: -1.68, headingDeg: 350 };
const OPTIONS = { isHeadingUp: true, spanM: 100, zoom: null };

function startFollowing() {
  const camera = createMapCamera();
  const clock = createSimulatedClock();
  camera.setViewport({ width: 400, height: 300 });
  const followPose = createMachineFollower({ camera, clock });
  followPose(POSE, OPTIONS);
  return { camera, clock, followPose };
}

test('turns the short way across north', () => {
  const { camera, clock, followPose } = startFollowing();

  clock.advance(50);
  followPose({ ...POSE, headingDeg: 10 }, OPTIONS);

  expect(camera.getView().bearingDeg).toBeGreaterThan(350);
});

test('zooms out for a wider implement', () => {
  const { camera, followPose } = startFollowing();
  const { zoom } = camera.getView();

  followPose(POSE, { ...OPTIONS, spanM: 200 });

  expect(camera.getView().zoom).toBeCloseTo(zoom - 1);
});

test('keeps a zoom that the operator chose when the implement changes', () => {
  const { camera, followPose } = startFollowing();
  camera.setZoom(16);

  followPose(POSE, { ...OPTIONS, spanM: 200 });

  expect(camera.getView().zoom).toBe(16);
});
