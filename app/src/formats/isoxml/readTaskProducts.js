import { RATE_QUANTITIES } from '../../isobus/taskController/dataDictionary';
import { findChild, listChildren, readNumber } from '../xml/elements';
import { GridType, convertRawToRate } from './codes';
import { readZoneGeometries } from './readGeometry';
import { readGridLayout, readValueCells, readZoneCodeCells } from './readGrid';
import { readTotals } from './readRecordedWork';

/** Reads a TZN. A value's `key` identifies its product across the zones of the task. */
function readZone(element) {
  const occurrenceCounts = new Map();
  const values = listChildren(element, 'PDV').map((variable) => {
    const { A: ddiText, C: productId, D: deviceElementId } = variable.attributes;
    const ddi = parseInt(ddiText, 16);
    const identity = [ddi, productId, deviceElementId].join();
    occurrenceCounts.set(identity, (occurrenceCounts.get(identity) ?? 0) + 1);
    const quantity = RATE_QUANTITIES.find(({ setpointDdi }) => setpointDdi === ddi);
    const rate = quantity ? convertRawToRate(readNumber(variable, 'B'), quantity) : NaN;
    return {
      key: `${identity},${occurrenceCounts.get(identity)}`,
      ddiText,
      productId,
      deviceElementId,
      quantity,
      rate,
    };
  });
  return { element, code: readNumber(element, 'A'), values };
}

function listDistinctValues(zones) {
  const valuesByKey = new Map(
    zones.flatMap(({ values }) => values.map((value) => [value.key, value])),
  );
  return [...valuesByKey.values()];
}

const findRate = (zone, key) => zone.values.find((value) => value.key === key)?.rate ?? NaN;

async function readPolygonLayers(zones, context) {
  const zonesWithPolygons = zones.filter(({ element }) => findChild(element, 'PLN'));
  const layers = listDistinctValues(zonesWithPolygons).map((value) => ({
    value,
    rateMap: { zones: [] },
  }));
  for (const zone of zonesWithPolygons) {
    const name = `${context.name}, ${zone.element.attributes.B || `TZN ${zone.code}`}`;
    const geometries = await readZoneGeometries(zone.element, { ...context, name });
    for (const { value, rateMap } of layers) {
      const rate = findRate(zone, value.key);
      if (rate >= 0) geometries.forEach((polygon) => rateMap.zones.push({ polygon, rate }));
    }
  }
  return layers.map(({ value, rateMap }) => ({
    value,
    rateMap: rateMap.zones.length > 0 ? rateMap : null,
  }));
}

async function readZoneCodeLayers(bytes, layout, zones, { slicer }) {
  const layers = [];
  for (const value of listDistinctValues(zones.filter(({ code }) => bytes.includes(code)))) {
    const ratesByZoneCode = new Map(zones.map((zone) => [zone.code, findRate(zone, value.key)]));
    const rates = await readZoneCodeCells(
      bytes,
      layout.columnCount * layout.rowCount,
      ratesByZoneCode,
      slicer,
    );
    layers.push({ value, rateMap: { grid: { ...layout, rates } } });
  }
  return layers;
}

async function readValueLayers(bytes, layout, templateZone, { name, slicer, reporter }) {
  if (!templateZone?.values.length) {
    reporter.addError('import.missingGridZone', { name });
    return [];
  }
  const layers = [];
  for (const [layerIndex, value] of templateZone.values.entries()) {
    const layer = { layerIndex, layerCount: templateZone.values.length, quantity: value.quantity };
    const rates =
      value.quantity &&
      (await readValueCells(bytes, layout.columnCount * layout.rowCount, layer, slicer));
    layers.push({ value, rateMap: rates ? { grid: { ...layout, rates } } : null });
  }
  return layers;
}

async function readGridLayers(gridElement, zones, context) {
  const fileName = `${gridElement.attributes.G}.BIN`;
  const file = context.findSetFile(fileName);
  if (!file) {
    context.reporter.addError('import.missingFile', { fileName });
    return [];
  }
  const layers = await context.issueLog.createFileLog(file.path).attempt(async () => {
    const layout = readGridLayout(gridElement);
    const bytes = await file.readBytes(context.slicer);
    if (gridElement.attributes.I === GridType.ZONE_CODES)
      return readZoneCodeLayers(bytes, layout, zones, context);
    const templateZone = zones.find(({ code }) => code === readNumber(gridElement, 'J'));
    return readValueLayers(bytes, layout, templateZone, context);
  });
  return layers ?? [];
}

/** Removes and returns the default of `value`. Default zones often omit the product reference. */
function consumeDefaultValue(defaultValues, value) {
  const matchers = [
    (candidate) => candidate.key === value.key,
    (candidate) =>
      candidate.quantity === value.quantity &&
      (!candidate.productId || !value.productId || candidate.productId === value.productId),
  ];
  const index = matchers
    .map((matches) => defaultValues.findIndex(matches))
    .find((found) => found >= 0);
  return index === undefined ? undefined : defaultValues.splice(index, 1)[0];
}

/** Lists each PAN as `{productId, deviceElementId}`. */
const listAllocations = (task) =>
  listChildren(task, 'PAN').map(({ attributes }) => ({
    productId: attributes.A,
    deviceElementId: attributes.E,
  }));

/** Returns a value for each product that no zone lists, but that has a total on its device element. */
function listUnplannedValues(task, plannedValues) {
  const valuesByProductId = new Map();
  for (const allocation of listAllocations(task)) {
    const quantity = RATE_QUANTITIES.find(({ totalDdi }) =>
      readTotals(task, totalDdi).has(allocation.deviceElementId),
    );
    const isPlanned = plannedValues.some((value) =>
      value.productId ? value.productId === allocation.productId : value.quantity === quantity,
    );
    if (quantity && !isPlanned)
      valuesByProductId.set(allocation.productId, { ...allocation, quantity });
  }
  return [...valuesByProductId.values()];
}

/** Returns the applied amount of the product of `value`, or null when no total is clearly its own. */
function findProductTotal(task, value, allValues) {
  const totals = readTotals(task, value.quantity.totalDdi);
  const allocatedIds = listAllocations(task)
    .filter(({ productId }) => productId === value.productId)
    .map(({ deviceElementId }) => deviceElementId);
  const elementId = [value.deviceElementId, ...allocatedIds].find((id) => totals.has(id));
  if (elementId) return totals.get(elementId);
  const isOnlyProduct =
    allValues.filter(({ quantity }) => quantity === value.quantity).length === 1;
  return isOnlyProduct && totals.size === 1 ? [...totals.values()][0] : null;
}

/**
 * Reads the products of a TSK as `{name, prescriptionName, unit, defaultRate, rateMap, importedTotal}`.
 * Rates come from the DDI's scale, never from a VPN. A product that only the default zone or a PAN
 * lists has no rate map.
 */
export async function readTaskProducts(task, context) {
  const { name, reporter, productNames } = context;
  const zones = listChildren(task, 'TZN').map(readZone);
  if (
    zones.some(({ values }) => values.some(({ quantity, rate }) => quantity && Number.isNaN(rate)))
  ) {
    reporter.addWarning('import.invalidZoneRate', { name });
  }

  const gridElement = findChild(task, 'GRD');
  const layers = gridElement
    ? await readGridLayers(gridElement, zones, context)
    : await readPolygonLayers(zones, context);
  for (const { value } of layers.filter((layer) => !layer.value.quantity)) {
    reporter.addWarning('import.unsupportedDdi', { name, ddi: value.ddiText });
  }

  const defaultZone = zones.find(({ code }) => code === readNumber(task, 'H'));
  const defaultValues = defaultZone?.values.filter(({ quantity }) => quantity) ?? [];
  const entries = layers
    .filter(({ value }) => value.quantity)
    .map((layer) => ({ ...layer, defaultValue: consumeDefaultValue(defaultValues, layer.value) }));
  entries.push(...defaultValues.map((value) => ({ value, defaultValue: value })));
  const listValues = () => entries.map(({ value }) => value);
  entries.push(...listUnplannedValues(task, listValues()).map((value) => ({ value })));

  return entries.map(({ value, defaultValue, rateMap = null }) => ({
    name: productNames.get(value.productId) ?? null,
    prescriptionName: [...new Set([name, productNames.get(value.productId) ?? name])].join(' – '),
    unit: value.quantity.unit,
    defaultRate: defaultValue?.rate >= 0 ? defaultValue.rate : null,
    rateMap,
    importedTotal: findProductTotal(task, value, listValues()),
  }));
}
