import { TRAMLINE_WIDTH_M } from './demoFields';
import { convertToPosition, parsePoints, sampleBrook } from './farmLayout';

function defineLine(fieldKey, name, farmPoints) {
  return {
    fieldKey,
    name,
    kind: farmPoints.length === 2 ? 'straight' : 'curve',
    widthM: TRAMLINE_WIDTH_M,
    points: farmPoints.map(convertToPosition).map(({ lat, lon }) => [lat, lon]),
  };
}

/** Each line lies half a working width inside a field edge, on the tramline that the tractor drives. */
export const DEMO_GUIDANCE_LINES = [
  defineLine('homeField', 'Yard hedge', parsePoints('-96,-110 -96,160')),
  defineLine('homeField', 'Lane headland', parsePoints('-90,-128 90,-128')),
  defineLine('longAcre', 'East hedge', parsePoints('324.82,-110 339.17,410')),
  defineLine(
    'brookSide',
    'Along the brook',
    sampleBrook({ offsetM: -24, startV: -125, endV: 425, stepM: 5 }),
  ),
];
