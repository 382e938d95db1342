import { AppError } from '../../domain/AppError';

const isAssigned = (product) => product.productId !== null;
const hasSameUnit = (unit) => (product) => product.unit === unit;

/** Tells whether the implement is connected and has something to control or to map. */
export const isImplementControllable = ({ state, sections, products }) =>
  state === 'ready' && sections.length + products.length > 0;

function selectImplements(task, implementList) {
  const taskImplements = implementList.filter(({ id }) => task?.implementIds.includes(id));
  return taskImplements.length > 0 ? taskImplements : implementList.filter(isImplementControllable);
}

/** A map is proposed only where it can be meant for no other product. */
function proposeRateSource({ product, allProducts, task, fieldPrescriptions }) {
  const taskProducts = task?.products ?? [];
  const assigned = taskProducts.find(({ productId }) => productId === product.id);
  if (assigned?.unit === product.unit) return assigned;
  if (allProducts.filter(hasSameUnit(product.unit)).length > 1) return {};
  const imported = taskProducts.filter((entry) => !isAssigned(entry));
  if (imported.length > 0) {
    const candidates = imported.filter(hasSameUnit(product.unit));
    return candidates.length === 1 ? candidates[0] : {};
  }
  const newest = fieldPrescriptions.filter(({ productUnit }) => productUnit === product.unit).pop();
  return newest ? { prescriptionId: newest.id, defaultRate: newest.defaultRate } : {};
}

/** Returns the `{implementIds, products}` with which `task`, or a new task if null, would start. */
export function proposeSetup({ task, implementList, fieldPrescriptions }) {
  const selectedImplements = selectImplements(task, implementList);
  const allProducts = selectedImplements.flatMap((implement) => implement.products);
  const products = selectedImplements.flatMap((implement) =>
    implement.products.map((product) => {
      const source = proposeRateSource({ product, allProducts, task, fieldPrescriptions });
      const hasPrescription = fieldPrescriptions.some(({ id }) => id === source.prescriptionId);
      return {
        ...source,
        implementId: implement.id,
        productId: product.id,
        name: source.name ?? product.name,
        unit: product.unit,
        prescriptionId: hasPrescription ? source.prescriptionId : null,
        defaultRate: source.defaultRate ?? product.defaultRate,
      };
    }),
  );
  return { implementIds: selectedImplements.map(({ id }) => id), products };
}

/** Returns the products of `setup` that its implements apply. */
export const listActiveProducts = ({ implementIds, products }) =>
  products.filter(({ implementId }) => implementIds.includes(implementId));

function createUnitMismatchError(product, productUnit, prescriptionUnit) {
  return new AppError(
    'tasks.unitMismatch',
    `productId=${product.productId} is metered in ${productUnit} but its rate is in ${prescriptionUnit}`,
    { productName: product.name, productUnit, prescriptionUnit },
  );
}

function findProductError(product, { getImplement, getPrescription }) {
  const meteredProduct = getImplement(product.implementId).products.find(
    ({ id }) => id === product.productId,
  );
  if (!meteredProduct) return null;
  const { unit } = meteredProduct;
  if (product.unit !== unit) return createUnitMismatchError(product, unit, product.unit);
  if (!product.prescriptionId) return null;
  const prescription = getPrescription(product.prescriptionId);
  if (!prescription) {
    const message = `No prescription has id=${product.prescriptionId}`;
    return new AppError('tasks.prescriptionMissing', message, { productName: product.name });
  }
  return prescription.productUnit === unit
    ? null
    : createUnitMismatchError(product, unit, prescription.productUnit);
}

/** An imported task whose maps suit no product would otherwise run at the default rates. */
function findImportedUnitError(task, activeProducts) {
  const planned = task.products.filter((product) => !isAssigned(product) && product.prescriptionId);
  const isUsable = planned.some(({ unit }) => activeProducts.some(hasSameUnit(unit)));
  const hasPrescription = activeProducts.some((product) => product.prescriptionId);
  if (planned.length === 0 || activeProducts.length === 0 || isUsable || hasPrescription)
    return null;
  return createUnitMismatchError(activeProducts[0], activeProducts[0].unit, planned[0].unit);
}

/** Returns the AppError that keeps `task` from starting with `setup`, or null. */
export function findSetupError(task, setup, lookups) {
  if (setup.implementIds.length === 0 || !setup.implementIds.every(lookups.getImplement)) {
    return new AppError(
      'tasks.noImplement',
      `implementIds=[${setup.implementIds}] is empty or unknown`,
    );
  }
  const activeProducts = listActiveProducts(setup);
  const productError = activeProducts
    .map((product) => findProductError(product, lookups))
    .find(Boolean);
  return productError ?? findImportedUnitError(task, activeProducts);
}

/** Keeps the task's products that `products` does not replace and that an export still needs. */
export function mergeProducts(task, products) {
  const isReplaced = (previous) =>
    products.some((product) =>
      isAssigned(previous)
        ? product.productId === previous.productId
        : product.name === previous.name ||
          (previous.prescriptionId !== null && product.prescriptionId === previous.prescriptionId),
    );
  const isNeeded = (previous) =>
    !isAssigned(previous) || task.totals.some(({ productId }) => productId === previous.productId);
  return [
    ...products,
    ...task.products.filter((previous) => isNeeded(previous) && !isReplaced(previous)),
  ];
}
