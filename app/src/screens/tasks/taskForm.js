import { z } from 'zod';

export const MAX_TASK_NAME_LENGTH = 60;

/** Returns the form's starting values, with one entry per product of every implement. */
export function createTaskFormValues({ fieldId, implementList, formatInput }) {
  return {
    name: '',
    fieldId,
    implementIds: implementList.filter(({ state }) => state === 'ready').map(({ id }) => id),
    products: implementList.flatMap((implement) =>
      implement.products.map(({ id, name, unit, defaultRate }) => ({
        implementId: implement.id,
        productId: id,
        name,
        unit,
        prescriptionId: null,
        rateText: formatInput(defaultRate, unit),
      })),
    ),
  };
}

/** Creates the schema that validates the form and turns it into the argument of `createTask`. */
export function createTaskFormSchema({ t, parseInput }) {
  const isValidRate = ({ rateText, unit }) =>
    rateText.trim() === '' || (parseInput(rateText, unit) ?? -1) >= 0;
  return z
    .object({
      name: z.string().trim(),
      fieldId: z.string({ error: t('editor.fieldRequired') }),
      implementIds: z.array(z.string()),
      products: z.array(
        z
          .looseObject({})
          .refine(isValidRate, { path: ['rateText'], error: t('fields:prescription.rateError') }),
      ),
    })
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
