import { FULL_TURN_RAD } from './planarGeometry';

const FIX_INTERVAL_MS = 100;
const ALTITUDE_M = 41.6;
const DRIFT_PERIOD_MS = 97_000;

/** `driftM` is the radius of a slow position error; corrections arrive every `correctionPeriodS`. */
const FIX_QUALITIES = {
  rtkFixed: { hdop: 0.7, driftM: 0, correctionPeriodS: 1 },
  rtkFloat: { hdop: 0.9, driftM: 0.08, correctionPeriodS: 2 },
  dgps: { hdop: 1.2, driftM: 0.4, correctionPeriodS: 6 },
  gps: { hdop: 1.8, driftM: 1.5 },
};

export const FIX_TYPES = [...Object.keys(FIX_QUALITIES), 'none'];

const roundTo = (value, decimalCount) => Number(value.toFixed(decimalCount));

/** Creates a receiver that passes the tractor's pose to `sendFrame` as `gnss` frames at 10 Hz. */
export function createGnssReceiver({ clock, tractor, sendFrame }) {
  let fix = 'rtkFixed';
  let isEnabled = true;

  function createFrame() {
    const { headingDeg, speedKmh } = tractor.getState();
    const timestampMs = Math.round(clock.getEpochMs());
    if (fix === 'none') return { type: 'gnss', fix, timestampMs };
    const { hdop, driftM, correctionPeriodS } = FIX_QUALITIES[fix];
    const { eastM, northM } = tractor.updatePose();
    const driftRad = (FULL_TURN_RAD * timestampMs) / DRIFT_PERIOD_MS;
    const { lat, lon } = tractor.getProjection().toGeographic({
      eastM: eastM + driftM * Math.sin(driftRad),
      northM: northM + driftM * Math.cos(driftRad),
    });
    return {
      type: 'gnss',
      lat: roundTo(lat, 9),
      lon: roundTo(lon, 9),
      fix,
      speed: roundTo(speedKmh, 3),
      hdg: roundTo(headingDeg, 3) % 360,
      timestampMs,
      altM: ALTITUDE_M,
      hdop,
      correctionAgeS: correctionPeriodS && 1 + (Math.floor(timestampMs / 1000) % correctionPeriodS),
    };
  }

  const timer = clock.setInterval(() => {
    const frame = createFrame();
    if (isEnabled) sendFrame(frame);
  }, FIX_INTERVAL_MS);

  return {
    setFix(nextFix) {
      if (!FIX_TYPES.includes(nextFix)) {
        throw new RangeError(`fix="${nextFix}" is not one of ${FIX_TYPES.join(', ')}`);
      }
      fix = nextFix;
    },
    /** A disabled receiver sends nothing, as when its cable is unplugged. */
    setEnabled(nextIsEnabled) {
      isEnabled = nextIsEnabled;
    },
    getState: () => ({ fix, isEnabled }),
    dispose: () => clock.clearInterval(timer),
  };
}
