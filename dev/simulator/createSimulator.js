import { HOME_FIELD, TRAMLINE_WIDTH_M } from '../demoFarm/demoFields';
import { FARM_ORIGIN } from '../demoFarm/farmLayout';
import { createCanBus } from './gateway/createCanBus';
import { createFakeGateway } from './gateway/createFakeGateway';
import { createFramePlayer } from './gateway/createFramePlayer';
import { createFrameRecorder } from './gateway/createFrameRecorder';
import { createMemoryWebSocket } from './gateway/createMemoryWebSocket';
import { createFileImplement } from './implements/createFileImplement';
import { createSimulatedImplement } from './implements/createSimulatedImplement';
import { createSprayerConfig, createSpreaderConfig } from './implements/implementConfigs';
import { createAutoStart } from './tractor/createAutoStart';
import { createGnssReceiver } from './tractor/createGnssReceiver';
import { createTractor } from './tractor/createTractor';

const FIRST_IMPLEMENT_ADDRESS = 128;

/**
 * Creates the simulated machine. It uses no Node API, and time passes only on `clock`. The tractor
 * stands at the start of its route over the home field; with `startsWithTask` it drives that
 * route while a task is active.
 */
export function createSimulator({
  clock,
  implementList = [createSprayerConfig(), createSpreaderConfig()],
  latencyMs = 0,
  startsWithTask = false,
  accelerationMps2,
}) {
  const bus = createCanBus({ clock });
  const gateway = createFakeGateway({ clock, bus, latencyMs });
  const recorder = createFrameRecorder({ clock });
  const player = createFramePlayer({ clock, bus, sendGnssFrame });
  const tractor = createTractor({ clock, origin: FARM_ORIGIN, accelerationMps2 });
  const implementsById = new Map();
  const listImplements = () => [...implementsById.values()];
  const autoStart = createAutoStart({ clock, tractor, listImplements, isEnabled: startsWithTask });
  const gnss = createGnssReceiver({
    clock,
    tractor,
    sendFrame: (frame) => player.isProvidingPosition() || sendGnssFrame(frame),
  });
  const addressesById = new Map();

  function sendGnssFrame(frame) {
    recorder.recordFrame(frame);
    gateway.broadcastFrame(frame);
  }

  function getImplement(id) {
    if (!implementsById.has(id)) throw new RangeError(`No attached implement has id="${id}"`);
    return implementsById.get(id);
  }

  function attachImplement(config) {
    const { id } = config;
    if (implementsById.has(id))
      throw new RangeError(`An implement with id="${id}" is already attached`);
    const preferredAddress = addressesById.get(id) ?? FIRST_IMPLEMENT_ADDRESS + addressesById.size;
    const createImplement =
      config.kind === 'files' ? createFileImplement : createSimulatedImplement;
    const implement = createImplement({ clock, bus, tractor, config, preferredAddress });
    addressesById.set(id, preferredAddress);
    implementsById.set(id, implement);
    return implement;
  }

  function detachImplement(id) {
    getImplement(id).dispose();
    implementsById.delete(id);
  }

  bus.addPort(recorder.recordFrame);
  tractor.workField({ boundary: HOME_FIELD.boundary, widthM: TRAMLINE_WIDTH_M });
  implementList.forEach(attachImplement);

  return {
    bus,
    gateway,
    gnss,
    tractor,
    autoStart,
    recorder,
    player,
    attachImplement,
    detachImplement,
    getImplement,
    listImplements,
    createWebSocket: (url) => createMemoryWebSocket({ clock, gateway, url }),

    getState: () => ({
      tractor: { ...tractor.getState(), startsWithTask: autoStart.isEnabled() },
      gnss: gnss.getState(),
      gateway: gateway.getState(),
      bus: bus.getStatistics(),
      recording: recorder.getState(),
      replay: player.getState(),
      implementList: listImplements().map((implement) => implement.getState()),
    }),

    dispose() {
      [...implementsById.keys()].forEach(detachImplement);
      gateway.setReachable(false);
      player.stop();
      autoStart.dispose();
      gnss.dispose();
      bus.dispose();
    },
  };
}
