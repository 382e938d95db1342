import {
  createFieldFixture,
  createSpreader,
  listBoxCorners,
} from '@drawbar/testing/createFieldFixture';

const getRate = (fixture, index = 0) => fixture.getControlState().rates[index];
const getSetpoint = (fixture, id) => fixture.getMachine(id).getState().products[0].setpointRate;

/** Creates zones of 120 (south of 30 m) and 150 (from 30 to 90 m north). */
function createPrescription(fixture, productUnit = 'kg/ha') {
  const zones = [
    { polygon: fixture.createPolygon(listBoxCorners(-50, -50, 50, 30)), rate: 120 },
    { polygon: fixture.createPolygon(listBoxCorners(-50, 30, 50, 90)), rate: 150 },
  ];
  const prescription = {
    fieldId: fixture.field.id,
    name: 'Nitrogen',
    productUnit,
    source: 'manual',
  };
  return fixture.advanceUntilSettled(
    fixture.services.prescriptions.createPrescription({ ...prescription, rateMap: { zones } }),
  );
}

async function startWithMap(implementList = [createSpreader()]) {
  const fixture = await createFieldFixture({ implementList });
  const { id } = await createPrescription(fixture);
  await fixture.startWork({
    changeProduct: ({ unit }) =>
      unit === 'kg/ha' ? { prescriptionId: id, defaultRate: 90 } : { defaultRate: 80000 },
  });
  await fixture.advance(4000);
  fixture.simulator.tractor.setSpeed(18);
  return fixture;
}

const getTractorNorthM = (fixture) =>
  fixture.projection.toLocal(fixture.simulator.tractor.getState()).northM;

/** Returns how far ahead of the antenna the zone's edge is when the new setpoint arrives. */
async function measureLeadAtZoneEdgeM(fixture, id) {
  await fixture.clock.advanceUntil(() => getSetpoint(fixture, id) === 150);
  return 30 - getTractorNorthM(fixture);
}

/** The limit of five setpoints a second can hold one back for 0.2 s, which is 1 m at 5 m/s. */
function expectLeadOfLookAheadPoint(leadM, { hitchToAntenna, products: [product], onDelayS }) {
  const expectedLeadM = product.offsetXM - hitchToAntenna.x + 5 * (product.latencyS ?? onDelayS);
  expect(leadM).toBeLessThan(expectedLeadM + 0.1);
  expect(leadM).toBeGreaterThan(expectedLeadM - 1.1);
}

test('the setpoint changes when the look-ahead point enters the zone', async () => {
  const fixture = await startWithMap();

  const leadM = await measureLeadAtZoneEdgeM(fixture);

  expectLeadOfLookAheadPoint(leadM, fixture.getImplement());
});

test('outside every zone the default rate applies', async () => {
  const fixture = await startWithMap();
  await fixture.advance(1000);
  expect(getRate(fixture)).toMatchObject({ target: 120, source: 'map' });

  await fixture.teleportTractor([0, 120]);

  expect(getRate(fixture)).toMatchObject({ target: 90, source: 'default' });
  expect(getSetpoint(fixture)).toBe(90);
});

test('an actual rate of 130 against 150 raises the alarm after 3 s', async () => {
  const fixture = await startWithMap();
  await fixture.advance(10000);

  fixture.getMachine().holdActualRate(130);
  await fixture.advance(2900);
  const earlierRate = getRate(fixture);
  await fixture.advance(1000);

  expect(earlierRate).toMatchObject({ target: 150, actual: 130, isAlarm: false });
  expect(getRate(fixture)).toMatchObject({ deviation: expect.closeTo(-0.133, 2), isAlarm: true });
});

test('with no section on there is no deviation', async () => {
  const fixture = await startWithMap();

  fixture.services.control.setMasterOn(false);
  await fixture.advance(5000);

  expect(getRate(fixture)).toMatchObject({ actual: 0, deviation: null, isAlarm: false });
});

test('no setpoint is sent until a rate is known', async () => {
  const fixture = await createFieldFixture({
    implementList: [createSpreader({ products: [{ defaultRate: 0 }] })],
  });
  const setRateSetpoint = jest.spyOn(fixture.services.implementRegistry, 'setRateSetpoint');

  await fixture.startWork({ changeProduct: () => ({}) });
  await fixture.advance(1000);

  expect(setRateSetpoint).not.toHaveBeenCalled();
  expect(fixture.getControlState()).toMatchObject({
    warning: 'rateUnknown',
    rates: [{ target: null, source: null }],
  });
});

test('a default rate changed while driving takes effect and leaves no seam', async () => {
  const fixture = await createFieldFixture({ implementList: [createSpreader()] });
  await fixture.startWork();
  fixture.simulator.tractor.setSpeed(25);
  await fixture.advance(3000);
  const { id, products } = fixture.getImplement();

  await fixture.advanceUntilSettled(
    fixture.services.control.setDefaultRate(id, products[0].id, 180),
  );
  await fixture.advance(2000);

  const [layer] = (await fixture.openCoverage()).layers;
  const northsM = Array.from({ length: 200 }, (_, index) => 10 + index / 10);
  expect(getSetpoint(fixture)).toBe(180);
  expect(northsM.filter((northM) => !layer.isCovered(fixture.toGeographic(0, northM)))).toEqual([]);
});

test('a prescription in litres blocks a task that spreads kilograms', async () => {
  const fixture = await createFieldFixture({ implementList: [createSpreader()] });
  const { id } = await createPrescription(fixture, 'l/ha');

  const starting = fixture.startWork({ changeProduct: () => ({ prescriptionId: id }) });

  await expect(starting).rejects.toMatchObject({ code: 'tasks.unitMismatch' });
  expect(fixture.getTask().status).toBe('planned');
});

test("the task's total is within 2% of what the implement applied", async () => {
  const fixture = await startWithMap();
  await fixture.advance(25000);
  fixture.simulator.tractor.setSpeed(0);
  await fixture.advance(3000);

  const { appliedTotal } = fixture.getMachine().getState().products[0];
  expect(Math.abs(fixture.getTask().totals[0].applied / appliedTotal - 1)).toBeLessThan(0.02);
});

test('the time log holds one sample a second with rates and section states', async () => {
  const fixture = await startWithMap();
  await fixture.advance(12000);
  const { id, products } = fixture.getImplement();

  const samples = await fixture.advanceUntilSettled(
    fixture.services.tasks.readTimeLog(fixture.taskId),
  );

  expect(samples.length).toBeGreaterThanOrEqual(16);
  expect(samples.length).toBeLessThanOrEqual(17);
  expect(samples[15]).toMatchObject({
    fix: 'rtkFixed',
    rates: { [products[0].id]: { target: 150, actual: expect.closeTo(150, 0) } },
    sectionStates: { [id]: '111111' },
  });
});

describe('a front tank with a rear drill', () => {
  const createMachines = () => [
    createSpreader({
      id: 'tank',
      label: 'Front tank',
      mounting: 'front',
      offsetXM: 1,
      sectionCount: 0,
    }),
    createSpreader({
      id: 'drill',
      label: 'Drill',
      widthM: 6,
      sectionCount: 2,
      products: [{ name: 'Maize', unit: 'seeds/ha', defaultRate: 80000, tankCapacity: 1e7 }],
    }),
  ];

  test('the tank follows its own map from its own position', async () => {
    const fixture = await startWithMap(createMachines());

    const leadM = await measureLeadAtZoneEdgeM(fixture, 'tank');

    expect(fixture.getImplement('tank')).toMatchObject({ mounting: 'front', sectionCount: 0 });
    expectLeadOfLookAheadPoint(leadM, fixture.getImplement('tank'));
    expect(getSetpoint(fixture, 'drill')).toBe(80000);
  });

  test("the tank's total is its rate over the area that the drill covered", async () => {
    const fixture = await startWithMap(createMachines());
    await fixture.advance(4000);

    await fixture.advanceUntilSettled(fixture.services.tasks.pauseTask());

    const { totals, areaCoveredHa } = fixture.getTask();
    const { applied } = totals.find(
      ({ productId }) => productId === fixture.getImplement('tank').products[0].id,
    );
    expect(applied / areaCoveredHa).toBeCloseTo(120, -0.8);
  });
});
