// Enumerations of ISO 11783-10, as the attribute values that a file holds.

export const ROOT_TAG = 'ISO11783_TaskData';

export const PolygonType = {
  BOUNDARY: '1',
  TREATMENT_ZONE: '2',
  WATER: '3',
  BUILDING: '4',
  ROAD: '5',
  OBSTACLE: '6',
};
export const LineStringType = { EXTERIOR: '1', INTERIOR: '2', GUIDANCE: '5' };
export const PointType = {
  OTHER: '2',
  GUIDANCE_A: '6',
  GUIDANCE_B: '7',
  GUIDANCE_CENTER: '8',
  GUIDANCE_POINT: '9',
};
export const GuidanceType = { AB: '1', A_PLUS: '2', CURVE: '3', PIVOT: '4' };
export const GridType = { ZONE_CODES: '1', VALUES: '2' };
export const TaskStatus = {
  PLANNED: '1',
  RUNNING: '2',
  PAUSED: '3',
  COMPLETED: '4',
  CANCELED: '6',
};
export const TimeType = { EFFECTIVE: '4' };
export const DataTransferOrigin = { TERMINAL: '2' };

const MAX_PROCESS_DATA_VALUE = 0x7fffffff;

/** Converts a raw process data value to the quantity's unit; NaN when it is negative or absent. */
export function convertRawToRate(raw, quantity) {
  // Dividing by an integer keeps the result exact, which dividing by 0.1 does not.
  return raw >= 0 ? (raw * 10) / (quantity.countsPerUnit * 10) : NaN;
}

/** Rounds `value` to a process data value, which is a signed 32-bit integer. */
export const roundToRaw = (value) => Math.min(MAX_PROCESS_DATA_VALUE, Math.round(value));

/** Converts a rate in the quantity's unit to a raw process data value. */
export const convertRateToRaw = (rate, quantity) => roundToRaw(rate * quantity.countsPerUnit);
