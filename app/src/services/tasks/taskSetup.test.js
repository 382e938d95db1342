import { findSetupError, mergeProducts, proposeSetup } from './taskSetup';

const createImplement = (id, unit, state = 'ready') => ({
  id,
  state,
  sections: [],
  products: [{ id: `${id}-1`, name: id, unit, defaultRate: 100 }],
});
const SPREADER = createImplement('spreader', 'kg/ha');
const NITROGEN_MAP = { id: 'nitrogen', productUnit: 'kg/ha', defaultRate: null };
const IMPORTED_PRODUCT = {
  implementId: null,
  productId: null,
  name: 'Urea',
  unit: 'kg/ha',
  prescriptionId: 'nitrogen',
  defaultRate: 135,
};
const IMPORTED_TASK = { implementIds: [], products: [IMPORTED_PRODUCT], totals: [] };

const proposeTestSetup = (implementList, task = null) =>
  proposeSetup({ task, implementList, fieldPrescriptions: [NITROGEN_MAP] });

function findErrorCode(
  implement,
  setup,
  { task = { products: [] }, prescription = NITROGEN_MAP } = {},
) {
  return findSetupError(task, setup, {
    getImplement: () => implement,
    getPrescription: () => prescription,
  })?.code;
}

test('only connected implements are proposed', () => {
  expect(
    proposeTestSetup([SPREADER, createImplement('drill', 'seeds/ha', 'offline')]).implementIds,
  ).toEqual(['spreader']);
});

test("the field's map is proposed for the one product with its unit", () => {
  const { products } = proposeTestSetup([SPREADER, createImplement('sprayer', 'l/ha')]);

  expect(products.map(({ prescriptionId }) => prescriptionId)).toEqual(['nitrogen', null]);
});

test('no map is proposed when two products have its unit', () => {
  const { products } = proposeTestSetup([SPREADER, createImplement('tank', 'kg/ha')]);

  expect(products.map(({ prescriptionId }) => prescriptionId)).toEqual([null, null]);
});

test("an imported task's default zone supplies the default rate", () => {
  expect(proposeTestSetup([SPREADER], IMPORTED_TASK).products).toMatchObject([
    { productId: 'spreader-1', name: 'Urea', prescriptionId: 'nitrogen', defaultRate: 135 },
  ]);
});

test('an imported task in kilograms does not start with a sprayer', () => {
  const sprayer = createImplement('sprayer', 'l/ha');

  expect(
    findErrorCode(sprayer, proposeTestSetup([sprayer], IMPORTED_TASK), { task: IMPORTED_TASK }),
  ).toBe('tasks.unitMismatch');
});

test('a task does not start when its map has been deleted', () => {
  expect(findErrorCode(SPREADER, proposeTestSetup([SPREADER]), { prescription: null })).toBe(
    'tasks.prescriptionMissing',
  );
});

test('a task does not start when the implement now meters another unit', () => {
  expect(findErrorCode(createImplement('spreader', 'l/ha'), proposeTestSetup([SPREADER]))).toBe(
    'tasks.unitMismatch',
  );
});

test('a task does not start without an implement', () => {
  expect(findErrorCode(null, proposeTestSetup([]))).toBe('tasks.noImplement');
});

test('an imported product is replaced by its assignment', () => {
  const { products } = proposeTestSetup([SPREADER], IMPORTED_TASK);

  expect(mergeProducts(IMPORTED_TASK, products)).toEqual(products);
});

test('a product with a total stays in a task that continues without its implement', () => {
  const { products } = proposeTestSetup([SPREADER]);

  expect(
    mergeProducts({ products, totals: [{ productId: 'spreader-1', applied: 80 }] }, []),
  ).toEqual(products);
});
