import { convertToPosition, FARM_HEADING_DEG } from '@drawbar/dev/demoFarm/farmLayout';
import { createDemoFixture } from '@drawbar/testing/createFieldFixture';

/** The demo line runs along u = -96 in farm coordinates, and its passes are 24 m apart. */
const RIGHT_OF_FIRST_PASS = convertToPosition([-96 + 24 + 1, 0]);

async function driveBesideFirstPass({ isFacingB, isReversing }) {
  const fixture = await createDemoFixture({ implementList: [], startsWithTask: false });
  const { tractor } = fixture.simulator;
  tractor.teleportTo({
    ...RIGHT_OF_FIRST_PASS,
    headingDeg: FARM_HEADING_DEG + (isFacingB ? 0 : 180),
  });
  tractor.setReverse(isReversing);
  tractor.setSpeed(6);
  await fixture.clock.advanceAsync(8000);
  return fixture;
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

  async function startWorkIn(fixture, fieldKey) {
    await fixture.startWork({ fieldId: fixture.fieldIds[fieldKey] });
    await fixture.advance(100);
  }

  test("in the active line's field keeps the line", async () => {
    const fixture = await createDemoFixture();
    await startWorkIn(fixture, 'homeField');

    expect(getActiveLineId(fixture)).not.toBeNull();
  });

  test('in another field ends guidance', async () => {
    const fixture = await createDemoFixture();
    await startWorkIn(fixture, 'longAcre');

    expect(getActiveLineId(fixture)).toBeNull();
  });

  test("again after a restart keeps a neighbouring field's line that the driver chose", async () => {
    const fixture = await createDemoFixture();
    const lineId = getActiveLineId(fixture);
    await startWorkIn(fixture, 'longAcre');
    await fixture.advanceUntilSettled(fixture.services.guidance.activateLine(lineId));
    fixture.killApp();

    await fixture.launchApp();
    await fixture.connect();
    await fixture.advanceUntilSettled(fixture.services.tasks.startTask(fixture.taskId));
    await fixture.advance(100);

    expect(getActiveLineId(fixture)).toBe(lineId);
  });
});
