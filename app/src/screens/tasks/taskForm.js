import { z } from 'zod';

export const MAX_TASK_NAME_LENGTH = 60;

/**
 * Returns the form's starting values, with one entry per product of every implement. `plan` holds
 * what is already decided: `fieldId`, and for an existing task `name`, `implementIds` and `products`.
 */
export function createTaskFormValues({ plan, implementList, formatInput }) {
  const readyIds = implementList.filter(({ state }) => state === 'ready').map(({ id }) => id);

  function createProductValues(implement, { id, name, unit, defaultRate }) {
    const { defaultRate: plannedRate, ...plannedProduct } =
      plan.products?.find(({ productId }) => productId === id) ?? {};
    return {
      implementId: implement.id,
      productId: id,
      name,
      unit,
      prescriptionId: null,
      ...plannedProduct,
      rateText: formatInput(plannedRate ?? defaultRate, unit),
    };
  }

  return {
    name: plan.name ?? '',
    fieldId: plan.fieldId,
    implementIds: plan.implementIds ?? readyIds,
    products: implementList.flatMap((implement) =>
      implement.products.map((product) => createProductValues(implement, product)),
    ),
  };
}

/** Creates the schema that validates the form and turns it into the argument of `createTask`. */
export function createTaskFormSchema({ t, parseInput }) {
  const isValidRate = ({ rateText, unit }) =>
    rateText.trim() === '' || (parseInput(rateText, unit) ?? -1) >= 0;

  // The products of the other implements are hidden, so an error there could not be corrected.
  function checkChosenRates({ implementIds, products }, context) {
    products.forEach((product, index) => {
      if (!implementIds.includes(product.implementId) || isValidRate(product)) return;
      context.addIssue({
        code: 'custom',
        path: ['products', index, 'rateText'],
        message: t('fields:prescription.rateError'),
      });
    });
  }

  return z
    .object({
      name: z.string().trim(),
      fieldId: z.string({ error: t('editor.fieldRequired') }),
      implementIds: z.array(z.string()),
      products: z.array(z.looseObject({})),
    })
    .superRefine(checkChosenRates)
    .transform(({ name, fieldId, implementIds, products }) => ({
      name: name || null,
      fieldId,
      implementIds,
      products: products
        .filter(({ implementId }) => implementIds.includes(implementId))
        .map(({ rateText, ...product }) => ({
          ...product,
          defaultRate: parseInput(rateText, product.unit),
        })),
    }));
}
