import { createSpreader, listBoxCorners } from '../support/createFieldRig';
import { degradeReceiver } from '../support/degradeReceiver';
import {
  expectMappedAreaToMatch,
  expectSwitchesAt,
  listSectionSwitches,
  startRig,
} from '../support/fieldWorkChecks';

describe('with fixes that have no timestamp', () => {
  const omittedFields = ['timestampMs'];

  test.each([
    [10, 80],
    [5, 80],
  ])('at %d Hz with %d ms of jitter, sections switch at the boundary', async (rateHz, jitterMs) => {
    const rig = await startRig({ rings: [listBoxCorners(-50, 0, 50, 40)] });
    degradeReceiver(rig, { rateHz, jitterMs, omittedFields });

    await rig.driveTrack(
      [
        [0, -60],
        [0, 55],
      ],
      { speedKmh: 18 },
    );

    expectSwitchesAt(listSectionSwitches(rig, 0), [0, 40]);
  });

  test('at 1 Hz with 400 ms of jitter, no section closes in mid-pass', async () => {
    const rig = await startRig();
    degradeReceiver(rig, { rateHz: 1, jitterMs: 400, omittedFields });

    rig.simulator.tractor.setSpeed(20);
    await rig.advance(40000);

    expect(listSectionSwitches(rig, 0)).toHaveLength(1);
  });

  test.each([10, 5])('at %d Hz a burst of late fixes leaves no skip', async (rateHz) => {
    const rig = await startRig();
    degradeReceiver(rig, { rateHz, omittedFields });
    rig.simulator.tractor.setSpeed(25);
    await rig.advance(8000);

    rig.simulator.gateway.setLatency(900);
    await rig.advance(200);
    rig.simulator.gateway.setLatency(0);
    await rig.advance(4000);

    expect(listSectionSwitches(rig, 0)).toHaveLength(1);
    expectMappedAreaToMatch(rig);
  });
});

test('reversing is detected while the receiver has lost its heading', async () => {
  const rig = await startRig({ implementList: [createSpreader()], accelerationMps2: 1 });
  rig.simulator.tractor.setSpeed(5);
  await rig.advance(4000);

  degradeReceiver(rig, { omittedFields: ['hdg'] });
  rig.simulator.tractor.setReverse(true);
  await rig.advance(12000);

  expect(rig.getControlState().offReason).toBe('reversing');
});

test('a heading that flips for a moment leaves a trailer in line', async () => {
  const rig = await startRig();
  const { gateway, tractor } = rig.simulator;
  const { broadcastFrame } = gateway;
  tractor.setSpeed(10);
  await rig.advance(3000);

  gateway.broadcastFrame = (frame) => broadcastFrame({ ...frame, hdg: 170 });
  await rig.advance(300);
  gateway.broadcastFrame = broadcastFrame;
  await rig.advance(6000);

  const [layer] = (await rig.openCoverage()).layers;
  const northsM = Array.from({ length: 40 }, (_, index) => index - 10);
  const positions = northsM.flatMap((northM) =>
    [-12.5, 12.5].map((eastM) => rig.locate(eastM, northM)),
  );
  expect(positions.filter((position) => layer.isCovered(position))).toEqual([]);
});

test('a receiver that never reports a heading paints nothing beside the track', async () => {
  const rig = await startRig({ implementList: [createSpreader()] });
  degradeReceiver(rig, { omittedFields: ['hdg'] });

  await rig.driveTrack([
    [-50, 100],
    [0, 100],
  ]);

  expectMappedAreaToMatch(rig);
});

describe('when the JavaScript thread stalls', () => {
  async function stallInMidPass(stallMs) {
    const rig = await startRig();
    degradeReceiver(rig, { omittedFields: ['timestampMs'] });
    rig.simulator.tractor.setSpeed(18);
    await rig.advance(6000);
    rig.stallApp(stallMs);
    await rig.advance(4000);
    return rig;
  }

  test('for 1.2 s, no section closes and the map is complete', async () => {
    const rig = await stallInMidPass(1200);

    expect(listSectionSwitches(rig, 0)).toHaveLength(1);
    expectMappedAreaToMatch(rig);
  });

  test.each([1800, 3000])('for %d ms, that ground is not mapped', async (stallMs) => {
    const rig = await stallInMidPass(stallMs);

    const [layer] = (await rig.openCoverage()).layers;
    expect([15, 27].map((northM) => layer.isCovered(rig.locate(0, northM)))).toEqual([true, false]);
  });
});
