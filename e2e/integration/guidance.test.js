import { createServices } from '@drawbar/app/src/services/createServices';
import { convertToPosition, FARM_HEADING_DEG } from '@drawbar/dev/demoFarm/farmLayout';

import { createDemoRig } from '../support/createFieldRig';

/** The demo line runs along u = -96 in farm coordinates, and its passes are 24 m apart. */
const RIGHT_OF_FIRST_PASS = convertToPosition([-96 + 24 + 1, 0]);

async function driveBesideFirstPass({ isFacingB, isReversing }) {
  const cab = await createDemoRig({ implementList: [], startsWithTask: false });
  const { tractor } = cab.simulator;
  tractor.placeAt({ ...RIGHT_OF_FIRST_PASS, headingDeg: FARM_HEADING_DEG + (isFacingB ? 0 : 180) });
  tractor.setReverse(isReversing);
  tractor.setSpeed(6);
  await cab.clock.advanceAsync(8000);
  return cab;
}

test.each([
  ['towards B', 'left', { isFacingB: true, isReversing: false }],
  ['on the return pass', 'right', { isFacingB: false, isReversing: false }],
  ['reversing with the nose towards B', 'left', { isFacingB: true, isReversing: true }],
  ['reversing with the nose towards A', 'right', { isFacingB: false, isReversing: true }],
])('%s the arrow points %s', async (_, steerDirection, motion) => {
  const { services } = await driveBesideFirstPass(motion);

  expect(services.positioning.store.getState().fix.dir).toBe(motion.isReversing ? 'rev' : 'fwd');
  expect(services.guidance.store.getState().reading).toMatchObject({
    passNumber: 1,
    passErrorM: expect.closeTo(1, 1),
    steerDirection,
  });
});

describe('starting a task', () => {
  const getActiveLineId = ({ guidance }) => guidance.store.getState().activeLineId;

  test("in the active line's field keeps the line", async () => {
    const { services, clock, startWork } = await createDemoRig();
    await startWork();
    await clock.advanceAsync(100);

    expect(getActiveLineId(services)).not.toBeNull();
  });

  test('in another field ends guidance', async () => {
    const { services, clock, startWork, fieldIds } = await createDemoRig();
    await startWork(fieldIds.longAcre);
    await clock.advanceAsync(100);

    expect(getActiveLineId(services)).toBeNull();
  });

  test("leaves a neighbouring field's line, chosen afterwards, active across a restart", async () => {
    const { services, clock, adapters, startWork, fieldIds } = await createDemoRig();
    const lineId = getActiveLineId(services);
    await startWork(fieldIds.longAcre);
    await clock.advanceUntilSettled(services.guidance.activateLine(lineId));
    services.dispose();

    const restartedServices = createServices(adapters);
    await clock.advanceUntilSettled(restartedServices.load());
    await clock.advanceAsync(100);

    expect(getActiveLineId(restartedServices)).toBe(lineId);
  });
});
