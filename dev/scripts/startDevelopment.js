import { parseArgs } from 'node:util';
import { EMULATOR_PORTS, LOOPBACK_HOST } from '../firebase/emulatorSettings';
import { ensureDevelopmentKeys } from '../firebase/ensureDevelopmentKeys';
import { seedAccounts } from '../firebase/seedAccounts';
import { startFirebaseEmulators } from '../firebase/startFirebaseEmulators';
import { DEMO_GATEWAY_SERIAL, TEST_LOGINS } from '../firebase/testLogins';
import { DEVELOPMENT_PORTS } from '../serviceAddresses';
import { startSimulatorServer } from '../simulator/server/startSimulatorServer';
import { assertEmulatorPrerequisites, assertPortsAreFree } from './prerequisites';
import { runWithCleanup } from './runWithCleanup';
import { startMetro } from './startMetro';

/** A gentle start leaves the newcomer time to reach the master switch. */
const DEMO_ACCELERATION_MPS2 = 0.5;

function printAddresses(host) {
  const { preview, gateway, control } = DEVELOPMENT_PORTS;
  const { active, expired, unlicensed } = TEST_LOGINS;
  const isLoopback = host === LOOPBACK_HOST;
  console.log(`
Drawbar is ready. Press Ctrl-C to stop.

  ${isLoopback ? `Preview       http://localhost:${preview}` : `Phone build   http://${host}:${preview}`}
  Simulator     http://${LOOPBACK_HOST}:${control}
  Gateway       ws://${host}:${gateway}   serial ${DEMO_GATEWAY_SERIAL}
  Test login    ${active.email}   password ${active.password}
  Other logins  ${expired.email}, ${unlicensed.email}
`);
}

runWithCleanup(async (addResource) => {
  const { values } = parseArgs({
    options: {
      empty: { type: 'boolean', default: false },
      host: { type: 'string', default: LOOPBACK_HOST },
    },
  });
  const { host } = values;
  assertEmulatorPrerequisites();
  await assertPortsAreFree(host, { ...DEVELOPMENT_PORTS, ...EMULATOR_PORTS });

  console.log('Starting the simulator, the Firebase emulators and Metro…');
  const { preview, gateway, control, tiles } = DEVELOPMENT_PORTS;
  const metro = startMetro({
    host,
    port: preview,
    environment: {
      EXPO_PUBLIC_DEVELOPMENT_HOST: host,
      EXPO_PUBLIC_LICENSE_PUBLIC_KEY: ensureDevelopmentKeys().publicKey,
      EXPO_PUBLIC_START_EMPTY: String(values.empty),
    },
  });
  await Promise.all([
    addResource(metro).ready,
    addResource(
      startSimulatorServer({
        host,
        gatewayPort: gateway,
        controlPort: control,
        tilePort: tiles,
        accelerationMps2: DEMO_ACCELERATION_MPS2,
      }),
    ),
    addResource(startFirebaseEmulators({ host })).then(() => seedAccounts()),
  ]);
  printAddresses(host);
  // Runs until a signal ends the process.
  await new Promise(() => undefined);
});
