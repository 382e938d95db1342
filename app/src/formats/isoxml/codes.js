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
  GUIDANCE_CENTRE: '8',
  GUIDANCE_POINT: '9',
};
export const GuidanceType = { AB: '1', A_PLUS: '2', CURVE: '3', PIVOT: '4' };
export const GridType = { ZONE_CODES: '1', VALUES: '2' };
export const TaskStatus = {
  PLANNED: '1',
  RUNNING: '2',
  PAUSED: '3',
  COMPLETED: '4',
  CANCELLED: '6',
};
export const TimeType = { EFFECTIVE: '4' };
export const DataTransferOrigin = { TERMINAL: '2' };

export const MILLIMETRES_PER_METRE = 1000;

export const TOTAL_AREA_DDI = 0x74;
export const EFFECTIVE_TIME_DDI = 0x77;
export const ACTUAL_WORK_STATE_DDI = 0x8d;

/** The DDIs of each rate unit. `rawPerTenUnits` is an integer, which keeps conversions exact. */
export const RATE_QUANTITIES = [
  { unit: 'l/ha', setpointDdi: 0x01, actualDdi: 0x02, totalDdi: 0x50, rawPerTenUnits: 100000 },
  { unit: 'kg/ha', setpointDdi: 0x06, actualDdi: 0x07, totalDdi: 0x51, rawPerTenUnits: 1000 },
  { unit: 'seeds/ha', setpointDdi: 0x0b, actualDdi: 0x0c, totalDdi: 0x52, rawPerTenUnits: 1 },
];

/** Converts a raw process data value to the quantity's unit; NaN when it is negative or absent. */
export function convertRawToRate(raw, quantity) {
  return raw >= 0 ? (raw * 10) / quantity.rawPerTenUnits : NaN;
}

/** Converts a rate in the quantity's unit to a raw process data value. */
export function convertRateToRaw(rate, quantity) {
  return Math.round((rate * quantity.rawPerTenUnits) / 10);
}

/** Formats a DDI as four hexadecimal digits. */
export function formatDdi(ddi) {
  return ddi.toString(16).toUpperCase().padStart(4, '0');
}
