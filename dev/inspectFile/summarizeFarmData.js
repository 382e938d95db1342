import { createRateLookup } from '@drawbar/app/src/domain/rateControl/createRateLookup';
import { readFarmData } from '@drawbar/app/src/formats/readFarmData';
import {
  createLayerFields,
  createLayerRateMap,
  findRateColumn,
  suggestNameColumn,
} from '@drawbar/app/src/formats/shapefile/interpretLayer';
import { findStatedUnit } from '@drawbar/app/src/formats/shapefile/statedUnits';

/** With a `rateAttribute`, a layer that lacks it is the boundary that came with the prescription. */
async function interpretLayers(layers, rateAttribute, slicer) {
  const findColumn = (layer) => (rateAttribute ? findRateColumn(layer, rateAttribute) : null);
  const result = { fields: [], products: [], issues: [] };
  if (rateAttribute && !layers.some(findColumn)) {
    const issue = {
      severity: 'error',
      code: 'import.missingRateAttribute',
      details: { name: rateAttribute },
    };
    return { ...result, issues: layers.map(({ path }) => ({ ...issue, path })) };
  }
  for (const layer of layers) {
    const column = findColumn(layer);
    if (!column) {
      result.fields = result.fields.concat(
        await createLayerFields(layer, suggestNameColumn(layer), slicer),
      );
      continue;
    }
    const { rateMap, skippedCount: count } = await createLayerRateMap(layer, column, 1, slicer);
    result.products.push({ name: layer.name, unit: findStatedUnit(layer, column.name), rateMap });
    if (count > 0)
      result.issues.push({
        severity: 'warning',
        path: layer.path,
        code: 'import.skippedRates',
        details: { count },
      });
  }
  return result;
}

function listMappedProducts({ fields }) {
  return fields
    .flatMap((field) => field.tasks)
    .sort((first, second) => first.taskIndex - second.taskIndex)
    .flatMap((task) =>
      task.products.map((product) => ({ ...product, name: product.prescriptionName })),
    )
    .filter((product) => product.rateMap);
}

/** Runs the app's readers on `files`. It uses no Node API, so it also runs on the Hermes VM. */
export async function summarizeFarmData(files, { rateAttribute, positions = [], slicer }) {
  const { taskDataSets, layers, issues } = await readFarmData(files, { slicer });
  const shapefileData = await interpretLayers(layers, rateAttribute, slicer);
  const fields = [...taskDataSets.flatMap((set) => set.fields), ...shapefileData.fields];

  const prescriptions = [];
  for (const { name, unit, rateMap } of [
    ...taskDataSets.flatMap(listMappedProducts),
    ...shapefileData.products,
  ]) {
    const lookup = await createRateLookup(rateMap, slicer);
    prescriptions.push({
      name,
      unit,
      rates: positions.map(({ lat, lon }) => lookup.getRate(lat, lon)),
    });
  }
  return {
    fields: fields
      .filter((field) => !field.isPlaceholder)
      .map(({ name, areaHa }) => ({ name, areaHa })),
    guidanceLineCount: fields.reduce((sum, field) => sum + field.guidanceLines.length, 0),
    prescriptions,
    issues: [...issues, ...shapefileData.issues],
  };
}
