import { normalizeHeadingDeg } from '@drawbar/app/src/domain/geometry/angles';
import { offsetPosition } from '@drawbar/app/src/domain/geometry/localProjection';
import fc from 'fast-check';

const SIMULATOR_RATE_HZ = 10;
const NOISE_SAMPLES = fc.sample(fc.noBias(fc.integer({ min: -1000, max: 1000 })), {
  seed: 11783,
  numRuns: 3989,
});

/**
 * Makes the fixture's fixes less than ideal. Noise is seeded and uniform up to its amplitude. Each fix
 * is delayed by up to `jitterMs`, in order. `omittedFields` names frame fields that are left out.
 */
export function degradeReceiver(
  { clock, simulator: { gateway } },
  { rateHz = SIMULATOR_RATE_HZ, noiseM = 0, noiseDeg = 0, jitterMs = 0, omittedFields = [] },
) {
  const { broadcastFrame } = gateway;
  const pendingFrames = [];
  let frameCount = 0;
  let sampleCount = 0;

  function drawNoise(amplitude) {
    sampleCount += 1;
    return (amplitude * NOISE_SAMPLES[sampleCount % NOISE_SAMPLES.length]) / 1000;
  }

  gateway.broadcastFrame = (frame) => {
    frameCount += 1;
    if (frameCount % (SIMULATOR_RATE_HZ / rateHz) !== 0) return;
    pendingFrames.push({
      ...frame,
      ...offsetPosition(frame, 0, drawNoise(noiseM), drawNoise(noiseM)),
      hdg: normalizeHeadingDeg(frame.hdg + drawNoise(noiseDeg)),
      ...Object.fromEntries(omittedFields.map((name) => [name, null])),
    });
    clock.setTimeout(() => broadcastFrame(pendingFrames.shift()), Math.abs(drawNoise(jitterMs)));
  };
}
