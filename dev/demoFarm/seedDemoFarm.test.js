import { computeAreaHa } from '@drawbar/app/src/domain/geometry/geodesicArea';
import { createServices } from '@drawbar/app/src/services/createServices';
import { createMemoryAdapters } from '@drawbar/testing/memoryAdapters';

import { HOME_FIELD } from './demoFields';
import { createDemoPrescription } from './demoPrescription';
import { seedDemoFarm } from './seedDemoFarm';

test("the demo farm passes the app's own validation", async () => {
  const adapters = createMemoryAdapters();
  const services = createServices(adapters);
  await adapters.clock.advanceUntilSettled(services.load());

  const fieldIds = await adapters.clock.advanceUntilSettled(seedDemoFarm(services));

  expect(services.fields.store.getState().fields).toHaveLength(5);
  expect(services.guidance.store.getState().lines).toHaveLength(4);
  expect(services.prescriptions.store.getState().prescriptions).toMatchObject([
    { fieldId: fieldIds.homeField, productUnit: 'kg/ha', minRate: 90, maxRate: 180 },
  ]);
});

test("the prescription's zones add up to the home field", () => {
  const { zones } = createDemoPrescription().rateMap;
  const zoneAreaHa = zones.reduce((sumHa, zone) => sumHa + computeAreaHa(zone.polygon), 0);
  expect(zoneAreaHa).toBeCloseTo(computeAreaHa(HOME_FIELD.boundary), 3);
});
