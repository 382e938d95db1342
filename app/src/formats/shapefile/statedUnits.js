import { IMPERIAL_UNITS, RATE_UNITS } from '../../domain/units/units';

/** The units that a shapefile's rates can be in, each with its metric unit and its size in it. */
export const SOURCE_RATE_UNITS = [
  ...RATE_UNITS.map((unit) => ({ unit, metricUnit: unit, size: 1 })),
  ...RATE_UNITS.map((metricUnit) => ({ ...IMPERIAL_UNITS[metricUnit], metricUnit })),
];

const UNIT_COLUMN_PATTERN = /unit[ée]?s?|einheit|uom/i;

const normalizeName = (name) => name.toLowerCase().replace(/[^a-z0-9]/g, '');
const isRateUnit = (text) => SOURCE_RATE_UNITS.some(({ unit }) => unit === text);

/**
 * Resolves to `{subject, unit}` for each unit column. `subject` is the rest of its name, such as
 * `seed` for `Seed_Unit`; `unit` is null unless all of its cells name the same rate unit.
 */
export async function readStatedUnits(columns, features, { slicer, reporter }) {
  const statedUnits = [];
  for (const { name, readText } of columns.filter((column) =>
    UNIT_COLUMN_PATTERN.test(column.name),
  )) {
    const distinctTexts = new Set();
    for (const { row } of features) {
      distinctTexts.add(readText(row).toLowerCase());
      if (slicer.isDue()) await slicer.yieldIfDue();
    }
    const texts = [...distinctTexts].filter(Boolean);
    const hasRateUnit = texts.some(isRateUnit);
    if (hasRateUnit && texts.length > 1) reporter.addWarning('import.mixedUnits', { name });
    statedUnits.push({
      subject: normalizeName(name.replace(UNIT_COLUMN_PATTERN, '')),
      unit: hasRateUnit && texts.length === 1 ? texts[0] : null,
    });
  }
  return statedUnits;
}

/** Returns the unit that the layer states for the column `rateColumnName`, or null; it is never guessed. */
export function findStatedUnit({ statedUnits }, rateColumnName) {
  if (!rateColumnName) return null;
  const units = statedUnits
    .filter(({ subject }) => normalizeName(rateColumnName).includes(subject))
    .map(({ unit }) => unit);
  return new Set(units).size === 1 ? units[0] : null;
}
