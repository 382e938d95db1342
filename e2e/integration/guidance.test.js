import { convertToPosition, FARM_HEADING_DEG } from '@drawbar/dev/demoFarm/farmLayout';

import { createDemoRig } from '../support/createFieldRig';

/** The demo line runs along u = -96 in farm coordinates, and its passes are 24 m apart. */
const RIGHT_OF_FIRST_PASS = convertToPosition([-96 + 24 + 1, 0]);

async function driveBesideFirstPass({ isFacingB, isReversing }) {
  const rig = await createDemoRig({ implementList: [], startsWithTask: false });
  const { tractor } = rig.simulator;
  tractor.placeAt({ ...RIGHT_OF_FIRST_PASS, headingDeg: FARM_HEADING_DEG + (isFacingB ? 0 : 180) });
  tractor.setReverse(isReversing);
  tractor.setSpeed(6);
  await rig.clock.advanceAsync(8000);
  return rig;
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
  const getActiveLineId = ({ services }) => services.guidance.store.getState().activeLineId;

  async function startWorkIn(rig, fieldKey) {
    await rig.startWork({ fieldId: rig.fieldIds[fieldKey] });
    await rig.advance(100);
  }

  test("in the active line's field keeps the line", async () => {
    const rig = await createDemoRig();
    await startWorkIn(rig, 'homeField');

    expect(getActiveLineId(rig)).not.toBeNull();
  });

  test('in another field ends guidance', async () => {
    const rig = await createDemoRig();
    await startWorkIn(rig, 'longAcre');

    expect(getActiveLineId(rig)).toBeNull();
  });

  test("again after a restart keeps a neighbouring field's line that the driver chose", async () => {
    const rig = await createDemoRig();
    const lineId = getActiveLineId(rig);
    await startWorkIn(rig, 'longAcre');
    await rig.settle(rig.services.guidance.activateLine(lineId));
    rig.killApp();

    await rig.launchApp();
    await rig.connect();
    await rig.settle(rig.services.tasks.startTask(rig.taskId));
    await rig.advance(100);

    expect(getActiveLineId(rig)).toBe(lineId);
  });
});
