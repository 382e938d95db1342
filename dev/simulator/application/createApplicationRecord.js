import { computePlanarDistanceM } from '@drawbar/app/src/domain/geometry/localProjection';

import { translatePose, wrapSignedAngle } from '../tractor/planarGeometry';

const MAX_SAMPLE_SPACING_M = 4;
const MAX_SAMPLE_TURN_RAD = 0.03;
/** Bounds memory in long runs: beyond this count the older half is dropped. */
const MAX_ENTRY_COUNT = 60_000;

function appendBounded(entries, entry) {
  if (entries.length >= MAX_ENTRY_COUNT) entries.splice(0, MAX_ENTRY_COUNT / 2);
  entries.push(entry);
}

/**
 * Records where an implement really was and which valves were open, independently of the app.
 * A sample holds the hitch pose and the valve states from there to the next sample.
 */
export function createApplicationRecord({ config, getProjection }) {
  const { sections, booms } = config;
  let projection = getProjection();
  let samples = [];
  let switches = [];
  let states = new Uint8Array(sections.length);
  let rates = [];
  let currentPose = null;

  function addSample(isConnected) {
    appendBounded(samples, { pose: currentPose, states, rates, isConnected });
  }

  /** `side` is -1 for the left end of the section, 0 for its centre and 1 for its right end. */
  function locateSection(pose, sectionIndex, side) {
    const { boomIndex, offsetYM, widthM } = sections[sectionIndex];
    return translatePose(pose, booms[boomIndex].offsetXM, offsetYM + (side * widthM) / 2);
  }

  function clear() {
    samples = [];
    switches = [];
    addSample(false);
  }

  function listStrips({ includesClosedSections = false } = {}) {
    const trail = [...samples, { pose: currentPose, isConnected: true }];
    return samples.flatMap((start, sampleIndex) => {
      const end = trail[sampleIndex + 1];
      if (!end.isConnected || end.pose === start.pose) return [];
      return sections.flatMap(({ boomIndex }, sectionIndex) => {
        const isOn = start.states[sectionIndex] === 1;
        if (!isOn && !includesClosedSections) return [];
        const corners = [
          locateSection(start.pose, sectionIndex, -1),
          locateSection(end.pose, sectionIndex, -1),
          locateSection(end.pose, sectionIndex, 1),
          locateSection(start.pose, sectionIndex, 1),
        ];
        return { sectionIndex, boomIndex, isOn, rates: start.rates, corners };
      });
    });
  }

  return {
    clear,
    getProjection: () => projection,
    getSamples: () => samples,

    /** Starts a new trail. A trail on an earlier local plane is dropped. */
    jumpTo(pose, meteringUnits) {
      if (currentPose) addSample(true);
      currentPose = pose;
      rates = meteringUnits.map((unit) => unit.meteredRate);
      if (projection === getProjection()) addSample(false);
      else clear();
      projection = getProjection();
    },

    moveTo(pose, meteringUnits) {
      currentPose = pose;
      const lastPose = samples[samples.length - 1].pose;
      const turnRad = Math.abs(wrapSignedAngle(pose.headingRad - lastPose.headingRad));
      if (
        turnRad < MAX_SAMPLE_TURN_RAD &&
        computePlanarDistanceM(lastPose, pose) < MAX_SAMPLE_SPACING_M
      )
        return;
      rates = meteringUnits.map((unit) => unit.meteredRate);
      addSample(true);
    },

    switchSections(pose, nextStates, timeMs) {
      nextStates.forEach((state, sectionIndex) => {
        if (state === states[sectionIndex]) return;
        appendBounded(switches, { timeMs, sectionIndex, isOn: state === 1, pose });
      });
      states = nextStates;
      addSample(true);
    },

    /** Lists each valve movement with the `{lat, lon}` of the section's ends and centre. */
    listSwitchEvents: () =>
      switches.map(({ pose, ...event }) => {
        const [left, center, right] = [-1, 0, 1].map((side) =>
          projection.toGeographic(locateSection(pose, event.sectionIndex, side)),
        );
        return { ...event, left, center, right };
      }),

    /** Lists the quadrilaterals that sections swept, with `corners` on the local plane. */
    listStrips,
  };
}
