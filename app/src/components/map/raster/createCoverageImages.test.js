import { paintPositions } from '@drawbar/testing/coverageFixtures';
import { createSimulatedClock } from '@drawbar/testing/simulatedClock';

import { TaskCoverage } from '../../../domain/coverage/TaskCoverage';
import { createLocalProjection } from '../../../domain/geometry/localProjection';
import { PASS_COUNT_PALETTE } from './colorScales';
import { createCoverageImages, REDRAW_INTERVAL_MS } from './createCoverageImages';

const projection = createLocalProjection({ lat: 48.11, lon: -1.68 });
const toPosition = ([eastM, northM]) => projection.toGeographic({ eastM, northM });
const [low, high] = [
  [-150, -150],
  [150, 150],
].map(toPosition);
const BBOX = [low.lon, low.lat, high.lon, high.lat];

/** Returns the images of a layer in which a 100 m square is covered, drawn at 4 px/m. */
function createDrawnLayer({ timerLatenessMs = 0 } = {}) {
  const coverage = new TaskCoverage('task');
  const layer = coverage.getOrCreateLayer('sprayer', []);
  const clock = createSimulatedClock();
  const updates = [];
  const paintSquare = (start, end) =>
    paintPositions(
      coverage,
      layer,
      [
        [start, start],
        [end, start],
        [end, end],
        [start, end],
      ].map(toPosition),
    );
  const images = createCoverageImages({
    layer,
    palette: PASS_COUNT_PALETTE,
    clock: {
      ...clock,
      setTimeout: (callback, delayMs) => clock.setTimeout(callback, delayMs + timerLatenessMs),
    },
    onChange: (list) => updates.push(list),
  });
  paintSquare(0, 100);
  images.setView({ bbox: BBOX, pixelsPerMeter: 4 });
  clock.advance(1000);
  return { clock, images, updates, paintSquare, drawnImages: updates.splice(0).pop() };
}

test('new coverage shows within one redraw interval, in only the image that it touches', () => {
  const { clock, updates, paintSquare, drawnImages } = createDrawnLayer();

  paintSquare(50, 50.7);
  clock.advance(REDRAW_INTERVAL_MS);

  expect(drawnImages.length).toBeGreaterThan(3);
  expect(updates).toHaveLength(1);
  expect(updates[0].filter((image) => !drawnImages.includes(image))).toHaveLength(1);
});

test.each([
  [0, 20],
  [20, 10],
])('with timers %i ms late, redraws about %i times in 4 s', (timerLatenessMs, expectedCount) => {
  const { clock, updates, paintSquare } = createDrawnLayer({ timerLatenessMs });

  for (let startM = 0; startM < 40; startM++) {
    paintSquare(startM, startM + 1);
    clock.advance(100);
  }

  expect(Math.abs(updates.length - expectedCount)).toBeLessThanOrEqual(1);
});

test('nothing is published while the coverage does not change', () => {
  const { clock, updates } = createDrawnLayer();

  clock.advance(2000);

  expect(updates).toEqual([]);
});

test('after a zoom the new resolution appears complete, in one update', () => {
  const { clock, images, updates, drawnImages } = createDrawnLayer();

  images.setView({ bbox: BBOX, pixelsPerMeter: 8 });
  clock.advance(1000);

  expect(updates).toHaveLength(1);
  expect(updates[0].length).toBeGreaterThan(drawnImages.length);
});

test('stops drawing once disposed', () => {
  const { clock, images, updates, paintSquare } = createDrawnLayer();

  images.dispose();
  paintSquare(-20, -10);
  clock.advance(1000);

  expect(updates).toEqual([]);
});
