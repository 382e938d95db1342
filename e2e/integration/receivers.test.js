import { createSpreader, listBoxCorners } from '@drawbar/testing/createFieldFixture';

import { degradeReceiver } from '../support/degradeReceiver';
import {
  expectMappedAreaToMatch,
  expectSwitchesAt,
  listSectionSwitches,
  startFixture,
} from '../support/fieldWorkChecks';

describe('with fixes that have no timestamp', () => {
  const omittedFields = ['timestampMs'];

  test.each([
    [10, 80],
    [5, 80],
  ])('at %d Hz with %d ms of jitter, sections switch at the boundary', async (rateHz, jitterMs) => {
    const fixture = await startFixture({ rings: [listBoxCorners(-50, 0, 50, 40)] });
    degradeReceiver(fixture, { rateHz, jitterMs, omittedFields });

    await fixture.driveTrack(
      [
        [0, -60],
        [0, 55],
      ],
      { speedKmh: 18 },
    );

    expectSwitchesAt(listSectionSwitches(fixture, 0), [0, 40]);
  });

  test('at 1 Hz with 400 ms of jitter, no section closes in mid-pass', async () => {
    const fixture = await startFixture();
    degradeReceiver(fixture, { rateHz: 1, jitterMs: 400, omittedFields });

    fixture.simulator.tractor.setSpeed(20);
    await fixture.advance(40000);

    expect(listSectionSwitches(fixture, 0)).toHaveLength(1);
  });

  test.each([10, 5])('at %d Hz a burst of late fixes leaves no skip', async (rateHz) => {
    const fixture = await startFixture();
    degradeReceiver(fixture, { rateHz, omittedFields });
    fixture.simulator.tractor.setSpeed(25);
    await fixture.advance(8000);

    fixture.simulator.gateway.setLatency(900);
    await fixture.advance(200);
    fixture.simulator.gateway.setLatency(0);
    await fixture.advance(4000);

    expect(listSectionSwitches(fixture, 0)).toHaveLength(1);
    expectMappedAreaToMatch(fixture);
  });
});

test('reversing is detected while the receiver has lost its heading', async () => {
  const fixture = await startFixture({ implementList: [createSpreader()], accelerationMps2: 1 });
  fixture.simulator.tractor.setSpeed(5);
  await fixture.advance(4000);

  degradeReceiver(fixture, { omittedFields: ['hdg'] });
  fixture.simulator.tractor.setReverse(true);
  await fixture.advance(12000);

  expect(fixture.getControlState().offReason).toBe('reversing');
});

test('a heading that flips for a moment leaves a trailer in line', async () => {
  const fixture = await startFixture();
  const { gateway, tractor } = fixture.simulator;
  const { broadcastFrame } = gateway;
  tractor.setSpeed(10);
  await fixture.advance(3000);

  gateway.broadcastFrame = (frame) => broadcastFrame({ ...frame, hdg: 170 });
  await fixture.advance(300);
  gateway.broadcastFrame = broadcastFrame;
  await fixture.advance(6000);

  const [layer] = (await fixture.openCoverage()).layers;
  const northsM = Array.from({ length: 40 }, (_, index) => index - 10);
  const positions = northsM.flatMap((northM) =>
    [-12.5, 12.5].map((eastM) => fixture.toGeographic(eastM, northM)),
  );
  expect(positions.filter((position) => layer.isCovered(position))).toEqual([]);
});

test('a receiver that never reports a heading paints nothing beside the track', async () => {
  const fixture = await startFixture({ implementList: [createSpreader()] });
  degradeReceiver(fixture, { omittedFields: ['hdg'] });

  await fixture.driveTrack([
    [-50, 100],
    [0, 100],
  ]);

  expectMappedAreaToMatch(fixture);
});

describe('when the JavaScript thread stalls', () => {
  async function stallInMidPass(stallMs) {
    const fixture = await startFixture();
    degradeReceiver(fixture, { omittedFields: ['timestampMs'] });
    fixture.simulator.tractor.setSpeed(18);
    await fixture.advance(6000);
    fixture.stallApp(stallMs);
    await fixture.advance(4000);
    return fixture;
  }

  test('for 1.2 s, no section closes and the map is complete', async () => {
    const fixture = await stallInMidPass(1200);

    expect(listSectionSwitches(fixture, 0)).toHaveLength(1);
    expectMappedAreaToMatch(fixture);
  });

  test.each([1800, 3000])('for %d ms, that ground is not mapped', async (stallMs) => {
    const fixture = await stallInMidPass(stallMs);

    const [layer] = (await fixture.openCoverage()).layers;
    expect([15, 27].map((northM) => layer.isCovered(fixture.toGeographic(0, northM)))).toEqual([
      true,
      false,
    ]);
  });
});
