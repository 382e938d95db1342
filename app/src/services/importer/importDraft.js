import { computeAreaHa } from '../../domain/geometry/geodesicArea';
import { computeBoundingBox } from '../../domain/geometry/polygons';
import { summarizeRateMap } from '../../domain/rateControl/summarizeRateMap';
import { traceRateMapOutline } from '../../domain/rateControl/traceRateMapOutline';
import {
  createLayerFields,
  createLayerRateMap,
  findRateColumn,
  suggestNameColumn,
  suggestRateColumn,
} from '../../formats/shapefile/interpretLayer';
import { SOURCE_RATE_UNITS, findStatedUnit } from '../../formats/shapefile/statedUnits';
import { chooseFieldActions, findOverlappingField } from './fieldChoices';

// A draft is what the preview shows and the operator adjusts: `{taskDataSets, fields, layers, issues}`.
// A layer's `fieldKey` is the id of an existing field or the `key` of one of the draft's fields.

/** More polygons than this are the zones of a map, not a farm's fields. */
const MAX_BOUNDARY_FEATURE_COUNT = 2000;
const TYPICAL_MAX_FIELD_COUNT = 300;
const SAME_POINT_TOLERANCE_DEG = 1e-8;

/** The `fieldKey` that assigns a layer to a new field around its own zones. */
export const getOutlineKey = (layer) => `${layer.key}/outline`;

/** Whether the layer has few enough polygons to be imported as fields. */
export const canImportAsBoundaries = ({ features }) =>
  features.length <= MAX_BOUNDARY_FEATURE_COUNT;

async function createOutline({ rateMap, summary }, slicer) {
  const { bbox } = summary ?? (await summarizeRateMap(rateMap, slicer));
  const boundary = await traceRateMapOutline(rateMap, bbox, slicer);
  return { boundary, areaHa: computeAreaHa(boundary), isOutline: true };
}

async function addBoxes(fields, slicer) {
  const boxedFields = [];
  for (const field of fields) {
    boxedFields.push({ ...field, bbox: field.boundary && computeBoundingBox(field.boundary) });
    if (slicer.isDue()) await slicer.yieldIfDue();
  }
  return boxedFields;
}

async function listTaskDataFields(taskDataSets, slicer) {
  const fields = [];
  for (const [setIndex, set] of taskDataSets.entries()) {
    for (const field of set.fields) {
      const rateMap = field.tasks
        .flatMap((task) => task.products)
        .find((product) => product.rateMap)?.rateMap;
      const outline = !field.boundary && rateMap ? await createOutline({ rateMap }, slicer) : null;
      fields.push({ ...field, ...outline, key: `set/${fields.length}`, setIndex });
    }
  }
  return addBoxes(fields, slicer);
}

async function listLayerFields(layer, slicer) {
  const layerKey = layer.key;
  if (layer.role === 'boundaries') {
    const fields = await createLayerFields(layer, layer.nameColumnName, slicer);
    return addBoxes(
      fields.map((field, index) => ({ ...field, key: `${layerKey}/${index}`, layerKey })),
      slicer,
    );
  }
  if (layer.role !== 'prescription' || !layer.rateMap || layer.fieldKey !== getOutlineKey(layer))
    return [];
  const outline = await createOutline(layer, slicer);
  return addBoxes(
    [{ ...outline, name: layer.name, guidanceLines: [], tasks: [], key: layer.fieldKey, layerKey }],
    slicer,
  );
}

/** Until a unit is chosen the rates are the column's own numbers, and `productUnit` is null. */
async function addRateMap(layer, slicer) {
  const column =
    layer.role === 'prescription' &&
    layer.rateColumnName &&
    findRateColumn(layer, layer.rateColumnName);
  if (!column)
    return { ...layer, rateMap: null, summary: null, skippedCount: 0, productUnit: null };
  const sourceUnit = SOURCE_RATE_UNITS.find(({ unit }) => unit === layer.unit);
  const { rateMap, skippedCount } = await createLayerRateMap(
    layer,
    column,
    sourceUnit?.size ?? 1,
    slicer,
  );
  const summary = await summarizeRateMap(rateMap, slicer);
  return { ...layer, rateMap, summary, skippedCount, productUnit: sourceUnit?.metricUnit ?? null };
}

function suggestFieldKey(layer, draft, { existingFields, preferredField }) {
  const importedFields = draft.fields.filter(
    (field) => field.choice.action !== 'skip' && field.layerKey !== layer.key,
  );
  return (
    preferredField?.id ??
    findOverlappingField(importedFields, layer.summary.bbox)?.key ??
    findOverlappingField(existingFields, layer.summary.bbox)?.id ??
    getOutlineKey(layer)
  );
}

/**
 * Applies `changes` (`role`, `rateColumnName`, `unit`, `nameColumnName`, `fieldKey`) to a shapefile
 * layer and resolves to the draft with the rate map and the fields that follow from them.
 */
export async function updateDraftLayer(draft, layerKey, changes, context) {
  const previous = draft.layers.find(({ key }) => key === layerKey);
  const hasChange = (...names) => names.some((name) => name in changes);
  let layer = { ...previous, ...changes };
  // A unit that the file states for one column says nothing about another.
  const statedUnit = findStatedUnit(layer, layer.rateColumnName);
  if (!hasChange('unit') && statedUnit !== findStatedUnit(previous, previous.rateColumnName))
    layer.unit = statedUnit;
  if (hasChange('role', 'rateColumnName', 'unit')) layer = await addRateMap(layer, context.slicer);
  if (layer.rateMap && !layer.fieldKey) layer.fieldKey = suggestFieldKey(layer, draft, context);

  const layers = draft.layers.map((other) => (other === previous ? layer : other));
  if (!hasChange('role', 'nameColumnName') && layer.fieldKey === previous.fieldKey)
    return { ...draft, layers };
  const otherFields = draft.fields.filter((field) => field.layerKey !== layerKey);
  const layerFields = await chooseFieldActions(
    await listLayerFields(layer, context.slicer),
    otherFields,
    context,
  );
  return { ...draft, layers, fields: [...otherFields, ...layerFields] };
}

function createLayerDraft(layer, index) {
  const rateColumnName = suggestRateColumn(layer);
  const nameColumnName = suggestNameColumn(layer);
  const maxFieldCount = nameColumnName ? MAX_BOUNDARY_FEATURE_COUNT : TYPICAL_MAX_FIELD_COUNT;
  return {
    ...layer,
    key: `layer/${index}`,
    role: rateColumnName || layer.features.length > maxFieldCount ? 'prescription' : 'boundaries',
    rateColumnName,
    unit: findStatedUnit(layer, rateColumnName),
    nameColumnName,
    fieldKey: null,
  };
}

/** Creates the draft of `farmData`. `context` is `{existingFields, preferredField, slicer}`. */
export async function createImportDraft({ taskDataSets, layers, issues }, context) {
  const fields = await chooseFieldActions(
    await listTaskDataFields(taskDataSets, context.slicer),
    [],
    context,
  );
  let draft = { taskDataSets, issues, fields, layers: layers.map(createLayerDraft) };
  // Boundaries come first, so that a prescription can be assigned to the field that came with it.
  for (const role of ['boundaries', 'prescription']) {
    for (const { key } of draft.layers.filter((layer) => layer.role === role)) {
      draft = await updateDraftLayer(draft, key, { role }, context);
    }
  }
  return draft;
}

/** Returns `{name, boundary, bbox}` of the field that `fieldKey` will be after the import, or null. */
export function resolveTargetField(draft, fieldKey, existingFields) {
  const findExisting = (id) => existingFields.find((field) => field.id === id) ?? null;
  const field = draft.fields.find(({ key }) => key === fieldKey);
  if (!field) return findExisting(fieldKey);
  const { action, name, fieldId } = field.choice;
  if (action === 'create') return { ...field, name };
  const existingField = findExisting(fieldId);
  return existingField && action === 'replace'
    ? { ...field, name: existingField.name }
    : existingField;
}

/** Returns what the layer still needs: 'rateColumn', 'unit', 'field', or null. */
export function findMissingLayerChoice(draft, layer, existingFields) {
  if (layer.role !== 'prescription') return null;
  if (!layer.rateMap) return 'rateColumn';
  if (!layer.productUnit) return 'unit';
  return resolveTargetField(draft, layer.fieldKey, existingFields) ? null : 'field';
}

function hasSamePoints(first, second) {
  return (
    first.points.length === second.points.length &&
    first.points.every(([lat, lon], index) => {
      const [otherLat, otherLon] = second.points[index];
      return Math.abs(lat - otherLat) + Math.abs(lon - otherLon) < SAME_POINT_TOLERANCE_DEG;
    })
  );
}

/** Returns the guidance lines of a draft field that the field it is added to does not have yet. */
export function listNewGuidanceLines({ guidanceLines, choice }, existingLines) {
  const fieldLines = choice.fieldId
    ? existingLines.filter((line) => line.fieldId === choice.fieldId)
    : [];
  return guidanceLines.filter((line) => !fieldLines.some((other) => hasSamePoints(line, other)));
}

/** Counts what importing the draft adds. */
export function countDraftContents({ fields, layers }, existingLines) {
  const importedFields = fields.filter(({ choice }) => choice.action !== 'skip');
  const tasks = importedFields.flatMap((field) => field.tasks);
  return {
    fields: importedFields.filter(({ choice }) => choice.action !== 'merge').length,
    guidanceLines: importedFields.reduce(
      (sum, field) => sum + listNewGuidanceLines(field, existingLines).length,
      0,
    ),
    tasks: tasks.length,
    prescriptions:
      tasks.flatMap((task) => task.products).filter((product) => product.rateMap).length +
      layers.filter((layer) => layer.role === 'prescription').length,
  };
}
