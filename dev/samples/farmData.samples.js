import { inspectFarmData } from '../inspectFile/inspectFarmData';
import { listFarmDataSets } from './listFarmDataSets';

const AREA_TOLERANCE = 0.001;
/** The expected areas are rounded to four decimals. */
const AREA_ROUNDING_HA = 0.00005;
const OUTSIDE_POSITION = { lat: 0, lon: 0 };

const listSets = (format) =>
  listFarmDataSets(process.env.SAMPLES_DIRECTORY).filter((set) => set.format === format);

function expectArea(areaHa, expectedHa) {
  if (expectedHa === null) expect(areaHa).toBeNull();
  else
    expect(Math.abs(areaHa - expectedHa)).toBeLessThanOrEqual(
      expectedHa * AREA_TOLERANCE + AREA_ROUNDING_HA,
    );
}

describe.each(listSets('isoxml'))('ISO-XML set $name', ({ path, expected }) => {
  test('has the expected fields and guidance lines', async () => {
    const result = await inspectFarmData(path);

    expect(result.errors).toEqual([]);
    expect(result.fields.map((field) => field.name)).toEqual(
      expected.fields.map((field) => field.name.trim()),
    );
    result.fields.forEach((field, index) =>
      expectArea(field.areaHa, expected.fields[index].area_ha),
    );
    expect(result.guidanceLineCount).toBe(expected.guidance_line_count);
  });

  test('has one prescription per task and product, with the expected rates', async () => {
    const layers = expected.tasks.flatMap(({ prescription }) =>
      (prescription?.layers ?? []).map(({ unit }, layerIndex) => ({
        unit,
        layerIndex,
        probes: prescription.probes,
      })),
    );
    expect((await inspectFarmData(path)).prescriptions).toHaveLength(layers.length);

    for (const [index, { unit, layerIndex, probes }] of layers.entries()) {
      const { prescriptions } = await inspectFarmData(path, {
        positions: [...probes, OUTSIDE_POSITION],
      });
      const expectedRates = probes.map((probe) => expect.closeTo(probe.rates[layerIndex], 6));
      expect(prescriptions[index]).toMatchObject({ unit, rates: [...expectedRates, null] });
    }
  });
});

describe.each(listSets('shapefile'))('shapefile set $name', ({ path, expected }) => {
  test('has the expected polygons and areas', async () => {
    const { fields, errors } = await inspectFarmData(path);
    const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

    expect(errors).toEqual([]);
    expect(fields).toHaveLength(sumValues(expected.layers.map((layer) => layer.feature_count)));
    expectArea(
      sumValues(fields.map((field) => field.areaHa)),
      sumValues(expected.layers.map((layer) => layer.area_ha)),
    );
    const features = expected.layers.flatMap((layer) => layer.features ?? []);
    features.forEach((feature, index) => expectArea(fields[index].areaHa, feature.area_ha));
  });

  test('has the expected attribute values at the probe positions', async () => {
    const layer = expected.layers[expected.layers.length - 1];
    const numericColumn = layer.columns.find(({ type }) => type === 'Real').name;

    for (const rateAttribute of layer.rate_columns.length > 0
      ? layer.rate_columns
      : [numericColumn]) {
      const { prescriptions } = await inspectFarmData(path, {
        rateAttribute,
        positions: [...layer.probes, OUTSIDE_POSITION],
      });
      const expectedRates = layer.probes.map((probe) =>
        expect.closeTo(probe.attributes[rateAttribute], 6),
      );
      expect(prescriptions.map(({ rates }) => rates)).toEqual([[...expectedRates, null]]);
    }
  });
});
