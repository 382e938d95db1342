import { encodeHex } from '@drawbar/app/src/isobus/network/hex';
import { Pgn } from '@drawbar/app/src/isobus/network/pgn';
import { encodeFrame } from '@drawbar/app/src/services/gateway/frameCodec';
import {
  createSprayerConfig,
  createSpreaderConfig,
} from '@drawbar/dev/simulator/implements/implementConfigs';
import { createDemoFixture } from '@drawbar/testing/createFieldFixture';

/** Longer than the transport, VT and TC timeouts. */
const OBSERVATION_TIME_MS = 7000;
const CONNECTION_ABORT = 255;

/** Starts spraying, and watches the bus through a port of its own. */
async function startSpraying() {
  const fixture = await createDemoFixture({
    implementList: [createSprayerConfig()],
    startsWithTask: true,
  });
  const { clock, simulator, services } = fixture;
  await fixture.startWork();
  await clock.advanceAsync(3000);
  const sprayer = simulator.getImplement('sprayer');
  sprayer.applicationRecord.clear();
  const frames = [];
  simulator.bus.addPort((frame) => frames.push(frame));

  return {
    ...fixture,
    /** Attaches the spreader, and returns a data packet from the middle of its pool upload. */
    async startSpreaderUpload() {
      simulator.attachImplement(createSpreaderConfig());
      const listPackets = () => frames.filter(({ pgn }) => pgn === Pgn.ETP_DATA);
      await clock.advanceUntil(() => listPackets().length > 300);
      return listPackets()[260];
    },
    listAborts: () =>
      frames
        .filter(({ pgn, data }) => pgn === Pgn.ETP_CONTROL && data[0] === CONNECTION_ABORT)
        .map(({ data }) => encodeHex(data)),
    async expectUndisturbedSprayer() {
      await clock.advanceAsync(OBSERVATION_TIME_MS);
      expect(sprayer.applicationRecord.listSwitchEvents()).toEqual([]);
      expect(sprayer.getState().sectionStates).toEqual(Array(8).fill(1));
      expect(sprayer.getState().virtualTerminal).toMatchObject({
        connection: 'connected',
        poolSource: 'uploaded',
      });
      expect(services.control.store.getState()).toMatchObject({
        isMasterOn: true,
        interruption: null,
      });
    },
  };
}

test.each([
  ['malformed JSON', ['{"type":"can","pgn":', '', 'null', '[]', '{"type":"gnss","lat":"north"}']],
  [
    'bad hex',
    ['zz', '123', '00'.repeat(9)].map((data) =>
      JSON.stringify({ type: 'can', pgn: Pgn.PROCESS_DATA, src: 128, dst: 247, data }),
    ),
  ],
])('%s does not disturb the sprayer', async (_, messages) => {
  const { simulator, expectUndisturbedSprayer } = await startSpraying();
  messages.forEach(simulator.gateway.sendRawText);
  await expectUndisturbedSprayer();
});

test('an out-of-order packet aborts only that upload, and the retry succeeds', async () => {
  const { simulator, startSpreaderUpload, listAborts, expectUndisturbedSprayer } =
    await startSpraying();
  simulator.gateway.sendRawText(encodeFrame(await startSpreaderUpload()));
  await expectUndisturbedSprayer();
  expect(listAborts()).toHaveLength(1);
  expect(simulator.getImplement('spreader').getState().virtualTerminal.connection).toBe(
    'connected',
  );
});

test('an upload that stops halfway times out without disturbing the sprayer', async () => {
  const { simulator, startSpreaderUpload, listAborts, expectUndisturbedSprayer } =
    await startSpraying();
  await startSpreaderUpload();
  simulator.detachImplement('spreader');
  await expectUndisturbedSprayer();
  expect(listAborts()).toEqual(['ff03ffffff00e700']);
});
