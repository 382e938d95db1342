import { createSimulatedClock } from '@drawbar/testing/simulatedClock';

import { createSimulator } from '../createSimulator';

const createFrame = (overrides) => ({
  type: 'can',
  pgn: 65280,
  src: 10,
  dst: 255,
  priority: 6,
  data: '0102030405060708',
  ...overrides,
});

function setUpGateway(options) {
  const clock = createSimulatedClock();
  const simulator = createSimulator({ clock, implementList: [], ...options });
  function connectClient() {
    const socket = simulator.createWebSocket('ws://127.0.0.1:11783/');
    const frames = [];
    socket.onmessage = ({ data }) =>
      frames.push({ ...JSON.parse(data), receivedAtMs: clock.getMonotonicMs() });
    clock.advance(0);
    return {
      socket,
      frames,
      listFrames: (type) => frames.filter((frame) => frame.type === type),
      sendFrames: (frame, count = 1) =>
        Array.from({ length: count }, () => socket.send(JSON.stringify(frame))),
    };
  }
  return { clock, simulator, connectClient };
}

describe('the gateway', () => {
  test('sends hello first, then ten fixes a second', () => {
    const { clock, connectClient } = setUpGateway();
    const client = connectClient();
    clock.advance(1000);
    expect(client.frames[0]).toMatchObject({
      type: 'hello',
      serial: 'DB-DEMO-0001',
      protocolVersion: 1,
    });
    expect(client.listFrames('gnss')).toHaveLength(10);
  });

  test('passes a frame to every client except its sender', () => {
    const { clock, connectClient } = setUpGateway();
    const clients = [connectClient(), connectClient(), connectClient()];
    clients[0].sendFrames(createFrame());
    clock.advance(10);
    expect(clients.map((client) => client.listFrames('can').length)).toEqual([0, 1, 1]);
  });

  test('delays each direction by the latency', () => {
    const { clock, connectClient } = setUpGateway({ latencyMs: 10 });
    const [sender, receiver] = [connectClient(), connectClient()];
    sender.sendFrames(createFrame());
    clock.advance(50);
    expect(receiver.listFrames('can')[0].receivedAtMs).toBeCloseTo(20.54);
  });

  test('keeps the order of frames when the latency drops', () => {
    const { clock, simulator, connectClient } = setUpGateway({ latencyMs: 100 });
    const [sender, receiver] = [connectClient(), connectClient()];
    sender.sendFrames(createFrame({ data: '01' }));
    simulator.gateway.setLatency(0);
    sender.sendFrames(createFrame({ data: '02' }));
    clock.advance(300);
    expect(receiver.listFrames('can').map(({ data }) => data)).toEqual(['01', '02']);
  });

  test('loses the frames of a pause in both directions', () => {
    const { clock, simulator, connectClient } = setUpGateway();
    const client = connectClient();
    simulator.gateway.setPaused(true);
    client.sendFrames(createFrame());
    clock.advance(1000);
    expect(client.listFrames('gnss')).toEqual([]);
    expect(simulator.bus.getStatistics().frameCount).toBe(0);
  });

  test('counts and drops malformed frames', () => {
    const { simulator, connectClient } = setUpGateway();
    const client = connectClient();
    client.socket.send('{"type":');
    client.sendFrames(createFrame({ data: 'xyz' }));
    expect(simulator.gateway.getState()).toMatchObject({ malformedFrameCount: 2, clientCount: 1 });
  });

  test('drops and refuses clients while unreachable', () => {
    const { simulator, connectClient } = setUpGateway();
    const earlyClient = connectClient();
    simulator.gateway.setReachable(false);
    expect([earlyClient, connectClient()].map(({ socket }) => socket.readyState)).toEqual([3, 3]);
  });

  test('sends fixes without a position when there is no fix', () => {
    const { clock, simulator, connectClient } = setUpGateway();
    const client = connectClient();
    simulator.gnss.setFix('none');
    clock.advance(100);
    expect(client.listFrames('gnss')[0].fix).toBe('none');
    expect(client.listFrames('gnss')[0]).not.toHaveProperty('lat');
  });
});

describe('the bus', () => {
  test('carries 1,851 full frames a second', () => {
    const { clock, connectClient } = setUpGateway();
    const [sender, receiver] = [connectClient(), connectClient()];
    sender.sendFrames(createFrame(), 3000);
    clock.advance(1000);
    expect(receiver.listFrames('can')).toHaveLength(1851);
  });

  test.each([
    ['a higher priority overtakes a queue', 3, [1, 2, 2, 1, 1]],
    ['equal priorities take turns', 7, [1, 2, 1, 2, 1]],
  ])('%s', (_, priority, expectedSources) => {
    const { clock, connectClient } = setUpGateway();
    const [first, second, receiver] = [connectClient(), connectClient(), connectClient()];
    first.sendFrames(createFrame({ src: 1, priority: 7 }), 3);
    second.sendFrames(createFrame({ src: 2, priority }), 2);
    clock.advance(10);
    expect(receiver.listFrames('can').map(({ src }) => src)).toEqual(expectedSources);
  });
});

describe('replay', () => {
  const formatLines = (frames) => frames.map((frame) => JSON.stringify(frame)).join('\n');

  test('repeats a recording at its pace, with its positions instead of the tractor', () => {
    const source = setUpGateway();
    const sender = source.connectClient();
    source.simulator.tractor.teleportTo({ lat: -33, lon: 151 });
    source.simulator.recorder.start();
    sender.sendFrames(createFrame({ data: '01' }));
    source.clock.advance(500);
    sender.sendFrames(createFrame({ data: '02' }));
    source.clock.advance(500);

    const { clock, simulator, connectClient } = setUpGateway();
    const receiver = connectClient();
    simulator.player.start(source.simulator.recorder.getText());
    clock.advance(950);

    expect(
      receiver.listFrames('can').map(({ data, receivedAtMs }) => [data, Math.round(receivedAtMs)]),
    ).toEqual([
      ['01', 0],
      ['02', 500],
    ]);
    expect(receiver.listFrames('gnss').map(({ lat }) => lat)).toEqual(Array(9).fill(-33));
  });

  test("omits the recorded terminal's own frames", () => {
    const { clock, simulator, connectClient } = setUpGateway();
    const receiver = connectClient();
    const virtualTerminalClaim = { pgn: 60928, data: '0a00e0af001d00a0' };
    const frames = [
      { src: 38, ...virtualTerminalClaim },
      { src: 38 },
      { src: 240, isOutgoing: true },
      { src: 128 },
    ];
    simulator.player.start(formatLines(frames.map((frame, t) => createFrame({ t, ...frame }))));
    clock.advance(50);
    expect(receiver.listFrames('can').map(({ src }) => src)).toEqual([128]);
  });

  test('names the first line that is not a recorded frame', () => {
    const { simulator } = setUpGateway();
    expect(() =>
      simulator.player.start(formatLines([createFrame({ t: 0 }), createFrame()])),
    ).toThrow('Line 2');
  });
});
