/** Data dictionary identifiers (ISO 11783-11). */
export const Ddi = Object.freeze({
  ACTUAL_WIDTH: 67,
  DEFAULT_WIDTH: 68,
  MAXIMUM_WIDTH: 70,
  TOTAL_AREA: 116,
  TOTAL_DISTANCE: 117,
  TOTAL_TIME: 119,
  OFFSET_X: 134,
  OFFSET_Y: 135,
  ACTUAL_WORK_STATE: 141,
  SETPOINT_LATENCY: 142,
  CONNECTOR_TYPE: 157,
  PRESCRIPTION_CONTROL_STATE: 158,
  SECTION_CONTROL_STATE: 160,
  ACTUAL_CONDENSED_WORK_STATE: 161,
  SECTION_ON_TIME: 205,
  SECTION_OFF_TIME: 206,
  SETPOINT_WORK_STATE: 289,
  SETPOINT_CONDENSED_WORK_STATE: 290,
});

/** The rate quantities. `countsPerUnit` converts a rate in `unit` to its process data value. */
export const RATE_QUANTITIES = [
  { unit: 'l/ha', setpointDdi: 1, actualDdi: 2, defaultDdi: 3, totalDdi: 80, countsPerUnit: 10000 },
  { unit: 'kg/ha', setpointDdi: 6, actualDdi: 7, defaultDdi: 8, totalDdi: 81, countsPerUnit: 100 },
  {
    unit: 'seeds/ha',
    setpointDdi: 11,
    actualDdi: 12,
    defaultDdi: 13,
    totalDdi: 82,
    countsPerUnit: 0.1,
  },
];

export const ElementType = Object.freeze({
  DEVICE: 1,
  FUNCTION: 2,
  BIN: 3,
  SECTION: 4,
  UNIT: 5,
  CONNECTOR: 6,
  NAVIGATION_REFERENCE: 7,
});

export const ProcessDataProperty = Object.freeze({ DEFAULT_SET: 1, SETTABLE: 2 });
export const TriggerMethod = Object.freeze({ TIME: 1, CHANGE: 8 });
export const WorkState = Object.freeze({ OFF: 0, ON: 1, ERROR: 2, NO_CHANGE: 3 });
export const ControlState = Object.freeze({ MANUAL: 0, AUTOMATIC: 1 });

/** Each condensed work state DDI holds two bits for each of 16 sections. */
export const SECTIONS_PER_CONDENSED_STATE = 16;
export const WORK_STATE_MASK = 0b11;
