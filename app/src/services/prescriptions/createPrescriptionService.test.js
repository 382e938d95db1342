import { loadServices } from '@drawbar/testing/transferSteps';

import { createBoxGeometry } from '../../domain/geometry/rings';

const BOUNDARY = createBoxGeometry([11, 48, 11.01, 48.01]);

async function storeRateMap(rateMap) {
  const services = await loadServices();
  const field = await services.fields.createField({ name: 'Nord', boundary: BOUNDARY });
  const prescription = {
    fieldId: field.id,
    name: 'N1',
    productUnit: 'kg/ha',
    source: 'manual',
    rateMap,
  };
  const summary = await services.prescriptions.createPrescription(prescription);
  const { keyValueStore } = services.device;
  const listPartKeys = () =>
    [...keyValueStore.entries.keys()].filter((key) => key.includes('rateMapParts'));
  return {
    ...services,
    field,
    summary,
    listPartKeys,
    restart: () => loadServices({ keyValueStore }),
  };
}

test('zones that span several parts are the same after a restart', async () => {
  const zones = Array.from({ length: 1500 }, (_, index) => ({
    polygon: createBoxGeometry([(11e9 + index) / 1e9, -48.123456789, 11.5, -48]),
    rate: index / 100,
  }));
  const { summary, restart, listPartKeys } = await storeRateMap({ zones });

  expect(listPartKeys().length).toBeGreaterThan(1);
  expect(summary).toMatchObject({
    minRate: 0,
    maxRate: 14.99,
    zoneCount: 1500,
    bbox: [11, -48.123456789, 11.5, -48],
  });
  expect(await (await restart()).prescriptions.loadRateMap(summary.id)).toEqual({ zones });
});

test('a grid keeps its empty cells and its zeros apart after a restart', async () => {
  const rates = Float64Array.of(NaN, NaN, 0, 0, 196.15, NaN);
  const grid = {
    minLat: 48,
    minLon: 11,
    cellHeightDeg: 0.001,
    cellWidthDeg: 0.001,
    columnCount: 3,
    rowCount: 2,
    rates,
  };
  const { summary, restart } = await storeRateMap({ grid });
  expect(await (await restart()).prescriptions.loadRateMap(summary.id)).toEqual({ grid });
});

test.each([[[]], [[{ polygon: BOUNDARY, rate: -1 }]], [[{ polygon: BOUNDARY, rate: NaN }]]])(
  'zones without a valid rate are refused',
  async (zones) => {
    await expect(storeRateMap({ zones })).rejects.toMatchObject({ code: 'import.invalidRates' });
  },
);

test('deleting the field removes the prescription and its parts', async () => {
  const { fields, prescriptions, field, listPartKeys } = await storeRateMap({
    zones: [{ polygon: BOUNDARY, rate: 120 }],
  });
  await fields.deleteField(field.id);
  expect([prescriptions.store.getState().prescriptions, listPartKeys()]).toEqual([[], []]);
});

test('a lost part is an error, never a map with gaps', async () => {
  const { prescriptions, device, summary, listPartKeys } = await storeRateMap({
    zones: [{ polygon: BOUNDARY, rate: 120 }],
  });
  device.keyValueStore.entries.delete(listPartKeys()[0]);
  await expect(prescriptions.loadRateLookup(summary.id)).rejects.toMatchObject({
    code: 'common.recordUnreadable',
  });
});
