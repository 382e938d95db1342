import { resolveTargetField } from '../../services/importer/importDraft';

/**
 * Lists the draft's rate maps, of shapefiles and of tasks alike, as `{key, name, unit, rateMap,
 * defaultRate, fieldKey, targetField, isTaskMap}`.
 */
export function listDraftRateMaps(draft, existingFields) {
  const layerMaps = draft.layers
    .filter(({ rateMap }) => rateMap)
    .map(({ key, name, productUnit, rateMap, fieldKey }) => ({
      key,
      name,
      unit: productUnit,
      rateMap,
      defaultRate: null,
      fieldKey,
    }));
  const taskMaps = draft.fields
    .filter(({ choice }) => choice.action !== 'skip')
    .flatMap((field) =>
      field.tasks
        .flatMap((task) => task.products)
        .filter(({ rateMap }) => rateMap)
        .map((product, index) => ({
          ...product,
          key: `${field.key}/map/${index}`,
          name: product.prescriptionName,
          fieldKey: field.key,
          isTaskMap: true,
        })),
    );
  return [...layerMaps, ...taskMaps].map((entry) => ({
    ...entry,
    targetField: resolveTargetField(draft, entry.fieldKey, existingFields),
  }));
}
