import { MILLIMETERS_PER_METER } from '@drawbar/app/src/domain/units/units';
import { millisecondsInSecond } from 'date-fns/constants';

import {
  ConnectorType,
  Ddi,
  ElementType,
  Property,
  RATE_DEFINITIONS,
  SECTIONS_PER_CONDENSED_STATE,
  Trigger,
  packWorkStates,
  unpackWorkStates,
} from '../isobus/dataDictionary';
import { serializeDeviceDescriptor } from '../isobus/serializeDeviceDescriptor';

const SOFTWARE_VERSION = '1.4.2';

const defineConstant = (ddi, label, value) => ({ ddi, label, value });

function defineVariable(ddi, label, readValue, writeValue) {
  return {
    ddi,
    label,
    readValue,
    writeValue,
    properties: writeValue ? Property.SETTABLE : Property.DEFAULT_SET,
    triggers: Trigger.TIME | Trigger.DISTANCE | Trigger.CHANGE,
  };
}

function defineTotal(ddi, label, readValue, writeValue) {
  return {
    ...defineVariable(ddi, label, readValue, writeValue),
    properties: Property.SETTABLE | Property.DEFAULT_SET,
    triggers: Trigger.TIME | Trigger.DISTANCE | Trigger.TOTAL,
  };
}

function defineCounter(ddi, label, counters, key, countsPerUnit) {
  return defineTotal(
    ddi,
    label,
    () => counters[key] * countsPerUnit,
    (value) => Object.assign(counters, { [key]: value / countsPerUnit }),
  );
}

/** The device reference point of a trailed implement is its axle, of a mounted one the hitch. */
function defineOffsets({ mounting, hitchToAxleM }, offsetXM, offsetYM) {
  const referenceXM = mounting === 'trailed' ? -hitchToAxleM : 0;
  return [
    defineConstant(Ddi.OFFSET_X, 'Offset X', (offsetXM - referenceXM) * MILLIMETERS_PER_METER),
    defineConstant(Ddi.OFFSET_Y, 'Offset Y', offsetYM * MILLIMETERS_PER_METER),
  ];
}

function describeConnector(config) {
  const type =
    config.mounting === 'trailed' ? ConnectorType.DRAWBAR : ConnectorType.THREE_POINT_MOUNTED;
  return {
    type: ElementType.CONNECTOR,
    label: 'Hitch',
    attributes: [
      ...defineOffsets(config, 0, 0),
      defineConstant(Ddi.CONNECTOR_TYPE, 'Connector type', type),
    ],
  };
}

function describeBins({ config, applicator }, boomIndex) {
  const units = applicator.meteringUnits.filter((unit) => unit.boomIndex === boomIndex);
  return units.map((unit) => {
    const { setpointDdi, actualDdi, defaultDdi, totalDdi, countsPerUnit } =
      RATE_DEFINITIONS[unit.unit];
    return {
      type: ElementType.BIN,
      label: unit.name,
      attributes: [
        defineVariable(
          setpointDdi,
          'Target rate',
          () => unit.setpointRate * countsPerUnit,
          (value) => Object.assign(unit, { setpointRate: value / countsPerUnit }),
        ),
        defineVariable(
          actualDdi,
          'Actual rate',
          () => applicator.getActualRate(unit) * countsPerUnit,
        ),
        defineVariable(
          Ddi.PRESCRIPTION_CONTROL_STATE,
          'Prescription control',
          () => Number(unit.isPrescriptionEnabled),
          (value) => Object.assign(unit, { isPrescriptionEnabled: value === 1 }),
        ),
        defineConstant(defaultDdi, 'Default rate', unit.defaultRate * countsPerUnit),
        defineCounter(totalDdi, 'Total applied', unit, 'appliedTotal', 1),
        defineConstant(
          Ddi.SETPOINT_LATENCY,
          'Rate latency',
          config.meteringLagS * millisecondsInSecond,
        ),
      ],
    };
  });
}

function defineCondensedStates({ applicator: { valves }, sectionControl }, boom) {
  const groupCount = Math.ceil(boom.sectionCount / SECTIONS_PER_CONDENSED_STATE);
  return Array.from({ length: groupCount }).flatMap((_, groupIndex) => {
    const offset = groupIndex * SECTIONS_PER_CONDENSED_STATE;
    const count = Math.min(SECTIONS_PER_CONDENSED_STATE, boom.sectionCount - offset);
    const startIndex = boom.firstSectionIndex + offset;
    const packGroupStates = (states) =>
      packWorkStates(states.subarray(startIndex, startIndex + count));
    return [
      defineVariable(Ddi.ACTUAL_CONDENSED_WORK_STATE + groupIndex, 'Actual sections', () =>
        packGroupStates(valves.getStates()),
      ),
      defineVariable(
        Ddi.SETPOINT_CONDENSED_WORK_STATE + groupIndex,
        'Target sections',
        () => packGroupStates(valves.getCommandedStates()),
        (value) =>
          sectionControl.applySetpoints(startIndex, unpackWorkStates(value).slice(0, count)),
      ),
    ];
  });
}

function describeSections(config, boom) {
  const { firstSectionIndex, sectionCount, offsetXM } = boom;
  return config.sections
    .slice(firstSectionIndex, firstSectionIndex + sectionCount)
    .map(({ offsetYM, widthM }, index) => ({
      type: ElementType.SECTION,
      label: `Section ${firstSectionIndex + index + 1}`,
      attributes: [
        ...defineOffsets(config, offsetXM, offsetYM),
        defineConstant(Ddi.ACTUAL_WORKING_WIDTH, 'Width', widthM * MILLIMETERS_PER_METER),
      ],
    }));
}

function describeBoom(machine, boom, boomIndex) {
  const { config, applicator, sectionControl } = machine;
  const sectionAttributes = [
    defineVariable(Ddi.ACTUAL_WORK_STATE, 'Work state', () =>
      Number(applicator.getOpenWidthM(boomIndex) > 0),
    ),
    defineVariable(
      Ddi.SECTION_CONTROL_STATE,
      'Section control',
      () => Number(sectionControl.isAutomatic()),
      (value) => sectionControl.setRequested(value === 1),
    ),
    defineVariable(
      Ddi.SECTION_ON_TIME,
      'Turn-on time',
      () => config.onDelayS * millisecondsInSecond,
    ),
    defineVariable(
      Ddi.SECTION_OFF_TIME,
      'Turn-off time',
      () => config.offDelayS * millisecondsInSecond,
    ),
    ...defineCondensedStates(machine, boom),
  ];
  return {
    type: ElementType.FUNCTION,
    label: boom.label,
    attributes: [
      ...defineOffsets(config, boom.offsetXM, boom.offsetYM),
      defineConstant(
        Ddi.MAXIMUM_WORKING_WIDTH,
        'Working width',
        boom.widthM * MILLIMETERS_PER_METER,
      ),
      ...(boom.sectionCount > 0 ? sectionAttributes : []),
    ],
    children: [...describeBins(machine, boomIndex), ...describeSections(config, boom)],
  };
}

/** Returns the DDOP of a simulated implement, with its process data bound to `machine`. */
export function describeApplicator(machine, name) {
  const { config, applicator } = machine;
  const { totals } = applicator;
  const rootElement = {
    type: ElementType.DEVICE,
    label: config.label,
    attributes: [
      {
        ...defineVariable(Ddi.REQUEST_DEFAULT_PROCESS_DATA, 'Default data', () => 0),
        properties: 0,
      },
      defineCounter(Ddi.TOTAL_AREA, 'Total area', totals, 'areaHa', 10_000),
      defineCounter(
        Ddi.EFFECTIVE_DISTANCE,
        'Working distance',
        totals,
        'distanceM',
        MILLIMETERS_PER_METER,
      ),
      defineCounter(Ddi.EFFECTIVE_TIME, 'Working time', totals, 'timeS', 1),
    ],
    children: [
      describeConnector(config),
      ...describeBins(machine, null),
      ...config.booms.map((boom, boomIndex) => describeBoom(machine, boom, boomIndex)),
    ],
  };
  return {
    ...serializeDeviceDescriptor({
      name,
      serialNumber: `DEMO-${config.id}`.toUpperCase(),
      softwareVersion: SOFTWARE_VERSION,
      rootElement,
    }),
    boomCount: config.booms.length,
    sectionCount: config.sections.length,
    channelCount: config.products.length,
  };
}
