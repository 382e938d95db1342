import { systemClock } from '@drawbar/app/src/adapters/systemClock';
import express from 'express';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import { LOOPBACK_HOST } from '../../firebase/emulatorSettings';
import { createSimulator } from '../createSimulator';
import { createTileApi } from '../tiles/createTileApi';
import { createTileRenderer } from '../tiles/createTileRenderer';
import { createControlApi } from './createControlApi';
import { createGatewayServer } from './createGatewayServer';

const CONTROL_PAGE_DIRECTORY = path.join(__dirname, '..', 'controlPage');
const FONT_DIRECTORY = path.dirname(require.resolve('@expo-google-fonts/poppins/package.json'));

async function startListening(server, port, host) {
  await once(server.listen(port, host), 'listening');
  return server.address().port;
}

async function closeServer(server) {
  const closed = new Promise((resolve) => server.close(resolve));
  server.closeAllConnections();
  await closed;
}

/**
 * Runs the simulator in real time behind three servers: the gateway's WebSocket, the control page
 * with its API, and the tiles. Port 0 selects a free port. Other options go to `createSimulator`.
 * The control page stays on the loopback interface whatever `host` is.
 */
export async function startSimulatorServer({
  host = LOOPBACK_HOST,
  gatewayPort = 0,
  controlPort = 0,
  tilePort = 0,
  ...simulatorOptions
} = {}) {
  const simulator = createSimulator({
    clock: systemClock,
    startsWithTask: true,
    ...simulatorOptions,
  });
  const renderer = createTileRenderer();
  const tiles = createTileApi({ clock: systemClock, renderer });
  const ports = {};
  const controlApp = express()
    .use('/api', createControlApi({ simulator, tiles, getPorts: () => ports }))
    .use('/imagery', createTileApi({ clock: systemClock, renderer }).router)
    .use('/fonts', express.static(FONT_DIRECTORY))
    .use(express.static(CONTROL_PAGE_DIRECTORY));
  const servers = {
    gateway: createGatewayServer(simulator.gateway),
    control: createServer(controlApp),
    tiles: createServer(express().use(tiles.router)),
  };

  async function close() {
    simulator.dispose();
    await Promise.all([...Object.values(servers).map(closeServer), renderer.close()]);
  }

  try {
    ports.gateway = await startListening(servers.gateway, gatewayPort, host);
    ports.control = await startListening(servers.control, controlPort, LOOPBACK_HOST);
    ports.tiles = await startListening(servers.tiles, tilePort, host);
  } catch (error) {
    await close();
    throw error;
  }

  return {
    gatewayPort: ports.gateway,
    controlUrl: `http://${LOOPBACK_HOST}:${ports.control}`,
    tileUrl: `http://${host}:${ports.tiles}`,
    simulator,
    tiles,
    close,
  };
}
