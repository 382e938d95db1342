const MAX_TRAIL_SAMPLE_COUNT = 4000;
const roundToCentimeters = (valueM) => Math.round(valueM * 100) / 100;

const describePose = ({ eastM, northM, headingRad }) => [
  roundToCentimeters(eastM),
  roundToCentimeters(northM),
  Math.round(headingRad * 1e4) / 1e4,
];

function describeImplement({ id, config, applicationRecord, getHitchPose }) {
  const samples = applicationRecord.getSamples().slice(-MAX_TRAIL_SAMPLE_COUNT);
  return {
    id,
    kind: config.kind,
    hitchPose: describePose(getHitchPose()),
    sections: config.sections.map(({ boomIndex, offsetYM, widthM }) => ({
      offsetXM: config.booms[boomIndex].offsetXM,
      offsetYM,
      widthM,
    })),
    trail: samples.map(({ pose, states, isConnected }) => [
      describePose(pose),
      states.join(''),
      isConnected,
    ]),
  };
}

/** Returns what the control page's map draws. A pose is `[eastM, northM, headingRad]`. */
export function describeMap(simulator) {
  const { tractor } = simulator;
  const { origin, metersPerDegreeLat, metersPerDegreeLon } = tractor.getProjection();
  return {
    plane: { origin, metersPerDegreeLat, metersPerDegreeLon },
    tractorPose: describePose(tractor.updatePose()),
    route: tractor.sampleRoute().map(describePose),
    implementList: simulator
      .listImplements()
      .filter((implement) => implement.applicationRecord)
      .map(describeImplement),
  };
}
