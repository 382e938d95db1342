const HECTARES_PER_ACRE = 0.40468564224;
const LITERS_PER_GALLON = 3.785411784;
const KILOGRAMS_PER_POUND = 0.45359237;

export const RATE_UNITS = ['l/ha', 'kg/ha', 'seeds/ha'];

/** The unit of a product's total, by the unit of its rate. */
export const TOTAL_UNIT_BY_RATE_UNIT = { 'l/ha': 'l', 'kg/ha': 'kg', 'seeds/ha': 'seeds' };

/** For each metric unit, its US customary counterpart and that unit's size in the metric one. */
export const IMPERIAL_UNITS = {
  cm: { unit: 'in', size: 2.54 },
  m: { unit: 'ft', size: 0.3048 },
  km: { unit: 'mi', size: 1.609344 },
  ha: { unit: 'ac', size: HECTARES_PER_ACRE },
  'km/h': { unit: 'mph', size: 1.609344 },
  l: { unit: 'gal', size: LITERS_PER_GALLON },
  kg: { unit: 'lb', size: KILOGRAMS_PER_POUND },
  'l/ha': { unit: 'gal/ac', size: LITERS_PER_GALLON / HECTARES_PER_ACRE },
  'kg/ha': { unit: 'lb/ac', size: KILOGRAMS_PER_POUND / HECTARES_PER_ACRE },
  'seeds/ha': { unit: 'seeds/ac', size: 1 / HECTARES_PER_ACRE },
};

function findDisplayUnit(metricUnit, unitSystem) {
  return (unitSystem === 'imperial' && IMPERIAL_UNITS[metricUnit]) || { unit: metricUnit, size: 1 };
}

export const getDisplayUnit = (metricUnit, unitSystem) =>
  findDisplayUnit(metricUnit, unitSystem).unit;

export const convertToDisplay = (value, metricUnit, unitSystem) =>
  value / findDisplayUnit(metricUnit, unitSystem).size;

export const convertFromDisplay = (value, metricUnit, unitSystem) =>
  value * findDisplayUnit(metricUnit, unitSystem).size;

export const CENTIMETERS_PER_METER = 100;
export const MILLIMETERS_PER_METER = 1000;
export const METERS_PER_KILOMETER = 1000;
export const SQUARE_METERS_PER_HECTARE = 10_000;
export const KMH_PER_MPS = 3.6;
export const BYTES_PER_MEGABYTE = 1e6;
