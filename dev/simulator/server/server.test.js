import { listTiles } from '@drawbar/app/src/domain/geometry/webMercator';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { on, once } from 'node:events';
import WebSocket from 'ws';

import { convertToPosition } from '../../demoFarm/farmLayout';
import { startSimulatorServer } from './startSimulatorServer';

const SESSION_REQUEST = { mapType: 'satellite', language: 'en-US', region: 'US' };

let server;

beforeAll(async () => {
  server = await startSimulatorServer({ implementList: [] });
});

afterAll(() => server.close());

async function requestJson(url, body, method = body ? 'POST' : 'GET') {
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  return { status: response.status, body: await response.json() };
}

const callApi = (path, ...rest) => requestJson(`${server.controlUrl}/api${path}`, ...rest);

describe('the WebSocket gateway', () => {
  async function receiveFrame(socket, type) {
    for await (const [data] of on(socket, 'message')) {
      const frame = JSON.parse(data);
      if (frame.type === type) return frame;
    }
  }

  test("passes an outside program's frame to another client", async () => {
    const sockets = [0, 1].map(() => new WebSocket(`ws://127.0.0.1:${server.gatewayPort}/`));
    await Promise.all(sockets.map((socket) => once(socket, 'open')));
    const frame = { type: 'can', pgn: 65280, src: 10, dst: 255, priority: 6, data: 'c0ffee' };
    sockets[0].send(JSON.stringify(frame));
    expect(await receiveFrame(sockets[1], 'can')).toEqual(frame);
  });

  test('a busy port rejects the start', async () => {
    await expect(
      startSimulatorServer({ implementList: [], tilePort: server.gatewayPort }),
    ).rejects.toMatchObject({ code: 'EADDRINUSE' });
  });
});

describe('the control API', () => {
  test.each([
    [
      '/tractor',
      { steeringDeg: 10, isReversing: true },
      { tractor: { steeringDeg: 10, isReversing: true, route: null } },
    ],
    [
      '/tractor/position',
      { lat: 65, lon: 25, headingDeg: 180 },
      { tractor: { lat: 65, lon: 25, headingDeg: 180 } },
    ],
    ['/tractor/field', { fieldKey: 'longAcre' }, { tractor: { route: { distanceM: 0 } } }],
    ['/gnss', { fix: 'dgps' }, { gnss: { fix: 'dgps' } }],
    ['/gateway', { latencyMs: 20 }, { gateway: { latencyMs: 20 } }],
    ['/recording', { isRecording: true }, { recording: { isRecording: true } }],
  ])('POST %s answers with the new state', async (path, body, expectedState) => {
    expect(await callApi(path, body)).toMatchObject({ status: 200, body: expectedState });
  });

  test('attaches, changes and detaches an implement', async () => {
    await callApi('/implements', { kind: 'spreader', sectionCount: 2 });
    const { body } = await callApi('/implements/spreader', { alarm: 'high', heldRate: 130 });
    expect(body.implementList).toMatchObject([
      { sectionStates: [0, 0], panel: { alarmPriority: 'high' }, products: [{ heldRate: 130 }] },
    ]);
    expect((await callApi('/implements/spreader', {}, 'DELETE')).body.implementList).toEqual([]);
  });

  test.each([
    ['/tractor', { speedKmh: -1 }, 'speedKmh'],
    ['/tractor', { speed: 5 }, '"speed"'],
    ['/tractor/field', { fieldKey: 'absent' }, 'key "absent"'],
    [
      '/tractor/track',
      {
        points: [
          { lat: 48, lon: 0 },
          { lat: 48, lon: 0 },
        ],
      },
      'two distinct positions',
    ],
    ['/implements/absent', { alarm: 'low' }, 'id="absent"'],
    ['/implements', { kind: 'files', id: 'empty' }, 'needs poolParts or descriptorBytes'],
    ['/implements', { kind: 'files', id: 'truncated', descriptorBytes: 'RFZD' }, 'truncated'],
    ['/implements', { kind: 'sprayer', products: [{ boomIndex: 3 }] }, 'boomIndex=3'],
  ])('POST %s %j is refused with the reason', async (path, body, expectedText) => {
    expect(await callApi(path, body)).toEqual({
      status: 400,
      body: { error: expect.stringContaining(expectedText) },
    });
  });
});

describe('the tile server', () => {
  async function createSessionQuery() {
    const { body } = await requestJson(
      `${server.tileUrl}/v1/createSession?key=test`,
      SESSION_REQUEST,
    );
    return `?key=test&session=${body.session}`;
  }

  async function readMeanColor(farmPoint) {
    const { lat, lon } = convertToPosition(farmPoint);
    const [{ zoom, x, y }] = listTiles([lon, lat, lon, lat], 20);
    const response = await fetch(
      `${server.tileUrl}/v1/2dtiles/${zoom}/${x}/${y}${await createSessionQuery()}`,
    );
    const context = createCanvas(1, 1).getContext('2d');
    context.drawImage(await loadImage(Buffer.from(await response.arrayBuffer())), 0, 0, 1, 1);
    const [red, green] = context.getImageData(0, 0, 1, 1).data;
    return { red, green };
  }

  afterEach(() => server.tiles.configure({ failure: null, maxZoom: 20 }));

  test('draws green wheat in Home Field and brown soil in Mill Meadow', async () => {
    const [wheat, soil] = await Promise.all(
      [
        [0, 0],
        [0, -280],
      ].map(readMeanColor),
    );
    expect(wheat.green).toBeGreaterThan(wheat.red);
    expect(soil.red).toBeGreaterThan(soil.green);
  });

  test.each(['0/0/0', '12/3767/2457', '20/0/1048575'])(
    'serves the XYZ tile %s to any origin',
    async (tilePath) => {
      const { headers } = await fetch(`${server.tileUrl}/xyz/${tilePath}.jpg`);
      expect(Object.fromEntries(headers)).toMatchObject({
        'content-type': 'image/jpeg',
        'access-control-allow-origin': '*',
      });
    },
  );

  test('describes a viewport', async () => {
    const query = `${await createSessionQuery()}&zoom=15&north=1&south=0&east=1&west=0`;
    const { body } = await requestJson(`${server.tileUrl}/tile/v1/viewport${query}`);
    expect(body).toMatchObject({
      copyright: 'Generated demo imagery',
      maxZoomRects: [{ maxZoom: 20 }],
    });
  });

  test.each([
    ['expired', 400, () => server.tiles.expireSessions()],
    ['notFound', 404, () => server.tiles.configure({ maxZoom: 1 })],
    ['quotaExceeded', 429, () => server.tiles.configure({ failure: 'quotaExceeded' })],
  ])('answers %s with status %d on demand', async (reason, code, causeError) => {
    const query = await createSessionQuery();
    causeError();
    expect(await requestJson(`${server.tileUrl}/v1/2dtiles/2/0/0${query}`)).toMatchObject({
      status: code,
      body: { error: { code, errors: [{ reason }] } },
    });
  });

  test('refuses a session without a key', async () => {
    const { body } = await requestJson(`${server.tileUrl}/v1/createSession`, SESSION_REQUEST);
    expect(body.error.errors[0].reason).toBe('required');
  });
});
