import { createFieldRig, createSpreader, listBoxCorners } from '../support/createFieldRig';

const getRate = (rig, index = 0) => rig.getControlState().rates[index];
const getSetpoint = (rig, id) => rig.getMachine(id).getState().products[0].setpointRate;

/** Creates zones of 120 (south of 30 m) and 150 (from 30 to 90 m north). */
function createPrescription(rig, productUnit = 'kg/ha') {
  const zones = [
    { polygon: rig.createPolygon(listBoxCorners(-50, -50, 50, 30)), rate: 120 },
    { polygon: rig.createPolygon(listBoxCorners(-50, 30, 50, 90)), rate: 150 },
  ];
  const prescription = { fieldId: rig.field.id, name: 'Nitrogen', productUnit, source: 'manual' };
  return rig.settle(
    rig.services.prescriptions.createPrescription({ ...prescription, rateMap: { zones } }),
  );
}

async function startWithMap(implementList = [createSpreader()]) {
  const rig = await createFieldRig({ implementList });
  const { id } = await createPrescription(rig);
  await rig.startWork({
    changeProduct: ({ unit }) =>
      unit === 'kg/ha' ? { prescriptionId: id, defaultRate: 90 } : { defaultRate: 80000 },
  });
  await rig.advance(4000);
  rig.simulator.tractor.setSpeed(18);
  return rig;
}

const getTractorNorthM = (rig) => rig.projection.toLocal(rig.simulator.tractor.getState()).northM;

/** Returns how far ahead of the antenna the zone's edge is when the new setpoint arrives. */
async function measureLeadAtZoneEdgeM(rig, id) {
  await rig.clock.advanceUntil(() => getSetpoint(rig, id) === 150);
  return 30 - getTractorNorthM(rig);
}

/** The limit of five setpoints a second can hold one back for 0.2 s, which is 1 m at 5 m/s. */
function expectLeadOfLookAheadPoint(leadM, { hitchToAntenna, products: [product], onDelayS }) {
  const expectedLeadM = product.offsetXM - hitchToAntenna.x + 5 * (product.latencyS ?? onDelayS);
  expect(leadM).toBeLessThan(expectedLeadM + 0.1);
  expect(leadM).toBeGreaterThan(expectedLeadM - 1.1);
}

test('the setpoint changes when the look-ahead point enters the zone', async () => {
  const rig = await startWithMap();

  const leadM = await measureLeadAtZoneEdgeM(rig);

  expectLeadOfLookAheadPoint(leadM, rig.getImplement());
});

test('outside every zone the default rate applies', async () => {
  const rig = await startWithMap();
  await rig.advance(1000);
  expect(getRate(rig)).toMatchObject({ target: 120, source: 'map' });

  await rig.placeTractor([0, 120]);

  expect(getRate(rig)).toMatchObject({ target: 90, source: 'default' });
  expect(getSetpoint(rig)).toBe(90);
});

test('an actual rate of 130 against 150 raises the alarm after 3 s', async () => {
  const rig = await startWithMap();
  await rig.advance(10000);

  rig.getMachine().holdActualRate(130);
  await rig.advance(2900);
  const earlierRate = getRate(rig);
  await rig.advance(1000);

  expect(earlierRate).toMatchObject({ target: 150, actual: 130, isAlarm: false });
  expect(getRate(rig)).toMatchObject({ deviation: expect.closeTo(-0.133, 2), isAlarm: true });
});

test('with no section on there is no deviation', async () => {
  const rig = await startWithMap();

  rig.services.control.setMasterOn(false);
  await rig.advance(5000);

  expect(getRate(rig)).toMatchObject({ actual: 0, deviation: null, isAlarm: false });
});

test('no setpoint is sent until a rate is known', async () => {
  const rig = await createFieldRig({
    implementList: [createSpreader({ products: [{ defaultRate: 0 }] })],
  });
  const setRateSetpoint = jest.spyOn(rig.services.implementRegistry, 'setRateSetpoint');

  await rig.startWork({ changeProduct: () => ({}) });
  await rig.advance(1000);

  expect(setRateSetpoint).not.toHaveBeenCalled();
  expect(rig.getControlState()).toMatchObject({
    warning: 'rateUnknown',
    rates: [{ target: null, source: null }],
  });
});

test('a default rate changed while driving takes effect and leaves no seam', async () => {
  const rig = await createFieldRig({ implementList: [createSpreader()] });
  await rig.startWork();
  rig.simulator.tractor.setSpeed(25);
  await rig.advance(3000);
  const { id, products } = rig.getImplement();

  await rig.settle(rig.services.control.setDefaultRate(id, products[0].id, 180));
  await rig.advance(2000);

  const [layer] = (await rig.openCoverage()).layers;
  const northsM = Array.from({ length: 200 }, (_, index) => 10 + index / 10);
  expect(getSetpoint(rig)).toBe(180);
  expect(northsM.filter((northM) => !layer.isCovered(rig.locate(0, northM)))).toEqual([]);
});

test('a prescription in litres blocks a task that spreads kilograms', async () => {
  const rig = await createFieldRig({ implementList: [createSpreader()] });
  const { id } = await createPrescription(rig, 'l/ha');

  const starting = rig.startWork({ changeProduct: () => ({ prescriptionId: id }) });

  await expect(starting).rejects.toMatchObject({ code: 'tasks.unitMismatch' });
  expect(rig.getTask().status).toBe('planned');
});

test("the task's total is within 2% of what the implement applied", async () => {
  const rig = await startWithMap();
  await rig.advance(25000);
  rig.simulator.tractor.setSpeed(0);
  await rig.advance(3000);

  const { appliedTotal } = rig.getMachine().getState().products[0];
  expect(Math.abs(rig.getTask().totals[0].applied / appliedTotal - 1)).toBeLessThan(0.02);
});

test('the time log holds one sample a second with rates and section states', async () => {
  const rig = await startWithMap();
  await rig.advance(12000);
  const { id, products } = rig.getImplement();

  const samples = await rig.settle(rig.services.tasks.readTimeLog(rig.taskId));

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
    const rig = await startWithMap(createMachines());

    const leadM = await measureLeadAtZoneEdgeM(rig, 'tank');

    expect(rig.getImplement('tank')).toMatchObject({ mounting: 'front', sectionCount: 0 });
    expectLeadOfLookAheadPoint(leadM, rig.getImplement('tank'));
    expect(getSetpoint(rig, 'drill')).toBe(80000);
  });

  test("the tank's total is its rate over the area that the drill covered", async () => {
    const rig = await startWithMap(createMachines());
    await rig.advance(4000);

    await rig.settle(rig.services.tasks.pauseTask());

    const { totals, areaCoveredHa } = rig.getTask();
    const { applied } = totals.find(
      ({ productId }) => productId === rig.getImplement('tank').products[0].id,
    );
    expect(applied / areaCoveredHa).toBeCloseTo(120, -0.8);
  });
});
