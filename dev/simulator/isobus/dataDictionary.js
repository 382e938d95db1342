// The simulator keeps its own copy of these numbers, so that a wrong one in the app shows in tests.

/** Data dictionary identifiers of ISO 11783-11. */
export const Ddi = {
  ACTUAL_WORKING_WIDTH: 67,
  DEFAULT_WORKING_WIDTH: 68,
  MAXIMUM_WORKING_WIDTH: 70,
  TOTAL_AREA: 116,
  EFFECTIVE_DISTANCE: 117,
  EFFECTIVE_TIME: 119,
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
  REQUEST_DEFAULT_PROCESS_DATA: 57343,
};

export const SECTIONS_PER_CONDENSED_STATE = 16;
export const CONDENSED_STATE_COUNT = 16;

/** By product unit: the rate and total DDIs, and the counts in one unit of rate. */
export const RATE_DEFINITIONS = {
  'l/ha': { setpointDdi: 1, actualDdi: 2, defaultDdi: 3, totalDdi: 80, countsPerUnit: 10_000 },
  'kg/ha': { setpointDdi: 6, actualDdi: 7, defaultDdi: 8, totalDdi: 81, countsPerUnit: 100 },
  'seeds/ha': { setpointDdi: 11, actualDdi: 12, defaultDdi: 13, totalDdi: 82, countsPerUnit: 0.1 },
};

export const ElementType = { DEVICE: 1, FUNCTION: 2, BIN: 3, SECTION: 4, CONNECTOR: 6 };
export const ConnectorType = { DRAWBAR: 1, THREE_POINT_MOUNTED: 3 };
export const Trigger = { TIME: 1, DISTANCE: 2, THRESHOLD: 4, CHANGE: 8, TOTAL: 16 };
export const Property = { DEFAULT_SET: 1, SETTABLE: 2 };
const WorkState = { OFF: 0, ON: 1, UNUSED: 3 };

/** Packs up to 16 section states (0 or 1) into a condensed work state. */
export function packWorkStates(states) {
  let value = 0;
  for (let index = 0; index < SECTIONS_PER_CONDENSED_STATE; index += 1) {
    value |= (states[index] ?? WorkState.UNUSED) << (2 * index);
  }
  return value;
}

/** Returns the 16 two-bit states of a condensed work state. */
export function unpackWorkStates(value) {
  return Array.from(
    { length: SECTIONS_PER_CONDENSED_STATE },
    (_, index) => (value >> (2 * index)) & 3,
  );
}
