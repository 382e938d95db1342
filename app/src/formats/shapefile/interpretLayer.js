import { computeAreaHa } from '../../domain/geometry/geodesicArea';

/** Column names that producers use, the most specific first. */
const RATE_COLUMN_PATTERNS = [
  /target|tgt|soll|rx/i,
  /rate|dos(e|is)|menge|taux/i,
  /^(value|wert|valeur)$/i,
];
const NAME_COLUMN_PATTERNS = [
  /^(field_?)?name$|^nom$/i,
  /schlag.*name|name|^nom_/i,
  /^(field|schlag|parcelle)$/i,
];
const NAME_SAMPLE_SIZE = 20;
const ROWS_PER_YIELD_CHECK = 1024;

function findColumn(columns, patterns) {
  return (
    patterns.map((pattern) => columns.find(({ name }) => pattern.test(name))).find(Boolean) ?? null
  );
}

/** Returns the columns that hold at least one number that can be a rate. */
export const listRateColumns = (layer) => layer.columns.filter((column) => column.range);

/** Returns the column called `name`, whatever its letter case, if it can hold rates; else null. */
export function findRateColumn(layer, name) {
  const columns = listRateColumns(layer);
  return (
    columns.find((column) => column.name === name) ??
    columns.find((column) => column.name.toLowerCase() === name.toLowerCase()) ??
    null
  );
}

/** Returns the name of the column that most likely holds rates, or null. */
export const suggestRateColumn = (layer) =>
  findColumn(listRateColumns(layer), RATE_COLUMN_PATTERNS)?.name ?? null;

/** Returns the name of the column that most likely holds field names, or null. */
export function suggestNameColumn(layer) {
  const features = layer.features.slice(0, NAME_SAMPLE_SIZE);
  // A column such as `crop_name` repeats a few values, whereas field names mostly differ.
  const isNameColumn = (column) =>
    !column.values &&
    new Set(features.map(({ row }) => column.readText(row)).filter(Boolean)).size >=
      features.length / 2;
  return findColumn(layer.columns.filter(isNameColumn), NAME_COLUMN_PATTERNS)?.name ?? null;
}

/**
 * Resolves to `{rateMap, skippedCount}` with the values of `column` multiplied by `unitSize`.
 * A feature whose value is empty or negative is skipped, so that it is never read as a rate of 0.
 */
export async function createLayerRateMap(layer, column, unitSize, slicer) {
  const zones = [];
  for (const { row, geometry } of layer.features) {
    const rate = column.values[row] * unitSize;
    if (rate >= 0 && rate < Infinity) zones.push({ polygon: geometry, rate });
    if (row % ROWS_PER_YIELD_CHECK === 0) await slicer.yieldIfDue();
  }
  return { rateMap: { zones }, skippedCount: layer.features.length - zones.length };
}

/** Resolves to one field per feature, named from the column `nameColumnName` or after the file. */
export async function createLayerFields(layer, nameColumnName, slicer) {
  const nameColumn = layer.columns.find(({ name }) => name === nameColumnName);
  const fields = [];
  for (const { row, geometry } of layer.features) {
    const fallbackName = layer.features.length === 1 ? layer.name : `${layer.name} ${row + 1}`;
    const name = nameColumn?.readText(row) || fallbackName;
    fields.push({
      name,
      boundary: geometry,
      areaHa: computeAreaHa(geometry),
      guidanceLines: [],
      tasks: [],
    });
    if (slicer.isDue()) await slicer.yieldIfDue();
  }
  return fields;
}
