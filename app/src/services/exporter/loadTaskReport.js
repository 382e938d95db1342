import { analyzeDevice } from '../../isobus/taskController/analyzeDevice';

/** An implement that has been forgotten since the task ran is still named by its id. */
async function loadImplementReport(id, implementRegistry) {
  const implement = implementRegistry.getImplement(id);
  const descriptor = await implementRegistry.loadDeviceDescriptor(id);
  const boomElements = descriptor
    ? analyzeDevice(descriptor).booms.map(({ element }) => element)
    : [];
  return {
    id,
    label: implement?.label ?? null,
    descriptor,
    sections: implement?.sections ?? [],
    booms: (implement?.booms ?? []).map(({ sectionIndexes }, index) => ({
      sectionIndexes,
      elementNumber: boomElements[index]?.elementNumber ?? null,
    })),
  };
}

/** The map of an imported task is already in the set that it goes back in. */
async function loadProductReport(product, task, { implementRegistry, prescriptions }) {
  const meteredProduct = implementRegistry
    .getImplement(product.implementId)
    ?.products.find(({ id }) => id === product.productId);
  const hasRateMap = !task.origin && prescriptions.getPrescription(product.prescriptionId);
  return {
    ...product,
    elementNumber: meteredProduct?.elementNumber ?? null,
    rateMap: hasRateMap ? await prescriptions.loadRateMap(product.prescriptionId) : null,
  };
}

/** Gathers everything that the ISO-XML writer needs about `task`. */
export async function loadTaskReport(task, { hasTimeLog }, services) {
  const { fields, guidance, implementRegistry, tasks } = services;
  const implementIds = new Set(
    [...task.implementIds, ...task.products.map(({ implementId }) => implementId)].filter(Boolean),
  );

  const implementList = [];
  for (const id of implementIds)
    implementList.push(await loadImplementReport(id, implementRegistry));
  const products = [];
  for (const product of task.products)
    products.push(await loadProductReport(product, task, services));

  return {
    task,
    field: fields.getField(task.fieldId),
    guidanceLines: guidance.store.getState().lines.filter((line) => line.fieldId === task.fieldId),
    implementList,
    products,
    samples: hasTimeLog ? await tasks.readTimeLog(task.id) : [],
  };
}
