import { getPolygons } from '@drawbar/app/src/domain/geometry/polygons';
import { DEMO_FIELDS } from '@drawbar/dev/demoFarm/demoFields';
import { DEMO_GUIDANCE_LINES } from '@drawbar/dev/demoFarm/demoGuidanceLines';
import { createDemoPrescription } from '@drawbar/dev/demoFarm/demoPrescription';
import {
  createLineString,
  createPolygon,
  createShapefile,
  createTaskData,
} from '@drawbar/testing/farmDataFixtures';

/** Presses "Choose files" on the Import screen and picks `{name: text or bytes}`. */
export async function chooseFiles(page, contentsByName) {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose files' }).click();
  const chooser = await chooserPromise;
  await chooser.setFiles(
    Object.entries(contentsByName).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

/** Opens the select called `label` and chooses `option`. */
export async function selectOption(page, label, option) {
  await page.getByRole('combobox', { name: label }).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}

/** The demo prescription as a shapefile, followed by `extraFeatures`. */
export function createDemoShapefile({ extraFeatures = [], ...options } = {}) {
  const features = createDemoPrescription().rateMap.zones.map(({ polygon, rate }, index) => ({
    rings: getPolygons(polygon).flat(),
    zone: index + 1,
    rate,
    yield: 6.2 + rate / 100,
  }));
  return createShapefile('Nitrogen 2027', [...features, ...extraFeatures], options);
}

/** The demo farm as farm software would send it, with one task on the first field. */
export function createDemoTaskData() {
  const partfields = DEMO_FIELDS.map(({ key, name, boundary }, index) => {
    const lines = DEMO_GUIDANCE_LINES.filter(({ fieldKey }) => fieldKey === key).map((line) =>
      createLineString(
        5,
        line.points.map(([lat, lon]) => [lon, lat]),
        `B="${line.name}"`,
      ),
    );
    return `<PFD A="PFD${index + 1}" C="${name}" D="0">${createPolygon(1, ...boundary.coordinates)}${lines.join('')}</PFD>`;
  });
  const zones = createDemoPrescription().rateMap.zones.map(
    ({ polygon, rate }, index) =>
      `<TZN A="${index}"><PDV A="0006" B="${rate * 100}" C="PDT1"/>${createPolygon(2, ...polygon.coordinates)}</TZN>`,
  );
  const task = `<PDT A="PDT1" B="Urea 46"/><TSK A="TSK1" B="Second dressing" E="PFD1" G="1">${zones.join('')}</TSK>`;
  return { 'TASKDATA.XML': createTaskData(partfields.join('') + task) };
}
