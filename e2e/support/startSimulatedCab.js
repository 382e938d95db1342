import { createServices } from '@drawbar/app/src/services/createServices';
import { seedDemoFarm } from '@drawbar/dev/demoFarm/seedDemoFarm';
import { DEVELOPMENT_PORTS } from '@drawbar/dev/serviceAddresses';
import { createSimulator } from '@drawbar/dev/simulator/createSimulator';
import { installLicense } from '@drawbar/testing/licenseFixtures';
import { createMemoryAdapters } from '@drawbar/testing/memoryAdapters';
import { createSimulatedClock } from '@drawbar/testing/simulatedClock';

const GATEWAY_ADDRESS = { host: '127.0.0.1', port: DEVELOPMENT_PORTS.gateway };
/** Lets the TC finish requesting an implement's geometry and delays. */
const SETTLE_TIME_MS = 1000;

/** Returns whether every client of every attached implement is connected to the app. */
export function areImplementsConnected(simulator) {
  const isConnected = (client) => client === null || client.connection === 'connected';
  return simulator
    .getState()
    .implementList.every(
      ({ isPowered, virtualTerminal, taskController }) =>
        isPowered && isConnected(virtualTerminal) && isConnected(taskController),
    );
}

/**
 * Starts the app's real services, licensed and holding the demo farm, and connects them to a
 * simulator on a simulated clock. `simulatorOptions` go to `createSimulator`.
 */
export async function startSimulatedCab(simulatorOptions) {
  const clock = createSimulatedClock();
  const simulator = createSimulator({ clock, ...simulatorOptions });
  const adapters = createMemoryAdapters({ clock, createWebSocket: simulator.createWebSocket });
  await installLicense(adapters);
  const services = createServices(adapters);
  await clock.advanceUntilSettled(services.load());
  const fieldIds = await clock.advanceUntilSettled(seedDemoFarm(services));

  async function waitForImplements() {
    await clock.advanceUntil(() => areImplementsConnected(simulator));
    await clock.advanceAsync(SETTLE_TIME_MS);
  }

  /** Starts a task with the proposed setup and switches the master on. */
  async function startWork(fieldId = fieldIds.homeField) {
    const { tasks, control } = services;
    const setup = tasks.proposeTaskSetup({ fieldId });
    const task = await clock.advanceUntilSettled(tasks.createTask({ fieldId, ...setup }));
    await clock.advanceUntilSettled(tasks.startTask(task.id));
    control.setMasterOn(true);
    return task;
  }

  await clock.advanceUntilSettled(services.gateway.connect(GATEWAY_ADDRESS));
  await waitForImplements();
  return { clock, simulator, adapters, services, fieldIds, waitForImplements, startWork };
}
