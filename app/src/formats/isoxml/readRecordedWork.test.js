import {
  IMMEDIATE_SLICER,
  createPickedFiles,
  createTaskData,
} from '@drawbar/testing/farmDataFixtures';

import { readFarmData } from '../readFarmData';

const TWO_PRODUCTS =
  '<TZN A="0"><PDV A="0006" B="1" C="PDT1"/><PDV A="0006" B="1" C="PDT2"/></TZN>';

const createTime = (massKg) =>
  `<TIM A="2027-04-01T10:00:00" C="60" D="4"><DLV A="0051" B="${massKg}" C="DET1"/></TIM>`;

async function readTask(body) {
  const text = createTaskData(
    `<PDT A="PDT1" B="Urea"/><PDT A="PDT2" B="Potash"/><TSK A="TSK1" G="4" H="0">${body}</TSK>`,
  );
  const { taskDataSets } = await readFarmData(createPickedFiles({ 'TASKDATA.XML': text }), {
    slicer: IMMEDIATE_SLICER,
  });
  return taskDataSets[0].fields[0].tasks[0];
}

const readProductTotals = async (body) =>
  (await readTask(body)).products.map(({ name, importedTotal }) => [name, importedTotal]);

test('a total belongs to the product that is allocated to its device element', async () => {
  expect(
    await readProductTotals(`${TWO_PRODUCTS}${createTime(40)}<PAN A="PDT2" E="DET1"/>`),
  ).toEqual([
    ['Urea', null],
    ['Potash', 40],
  ]);
});

test('a total that could be either product is assigned to neither', async () => {
  expect(await readProductTotals(TWO_PRODUCTS + createTime(40))).toEqual([
    ['Urea', null],
    ['Potash', null],
  ]);
});

test('a product without a planned rate has the total of the last period', async () => {
  expect(
    await readProductTotals(`${createTime(40)}${createTime(70)}<PAN A="PDT1" E="DET1"/>`),
  ).toEqual([['Urea', 70]]);
});

test('the duration is the sum of the periods', async () => {
  expect((await readTask(createTime(1) + createTime(2))).durationMs).toBe(120_000);
});
