import { createDescriptorModel } from './createDescriptorModel';
import { createEcu } from './createEcu';
import { createImplementName } from './createImplementName';

const REPORT_INTERVAL_MS = 100;

/**
 * Creates and switches on an implement from files: `config.poolParts` (the bytes of each .iop
 * transfer), `config.descriptorBytes` (a .ddop) or both. It answers and logs the operator's events
 * but does not act on them, since a pool holds no program.
 */
export function createFileImplement({ clock, bus, tractor, config, preferredAddress }) {
  const { id, poolParts = [], descriptorBytes } = config;
  if (poolParts.length === 0 && !descriptorBytes) {
    throw new RangeError(`Implement "${id}" needs poolParts or descriptorBytes`);
  }
  const name = createImplementName(config);
  const onSwitch = () => ecu.reportMeasurements();
  const model = descriptorBytes
    ? createDescriptorModel({ clock, bytes: descriptorBytes, name, onSwitch })
    : null;
  const closeAllSections = () =>
    model?.valves.commandSections(
      0,
      model.valves.getStates().map(() => 0),
    );
  const ecu = createEcu({
    clock,
    bus,
    name,
    preferredAddress,
    poolParts: poolParts.length > 0 ? poolParts : null,
    descriptor: model?.descriptor,
    handlers: {
      getDistanceM: () => tractor.getState().odometerM,
      onDisconnect: closeAllSections,
      onStopChange: (isStopped) => isStopped && closeAllSections(),
    },
  });
  const timer = clock.setInterval(ecu.reportMeasurements, REPORT_INTERVAL_MS);
  ecu.powerOn();

  return {
    id,
    name,
    restart: ecu.restart,
    listVirtualTerminalEvents: ecu.listVirtualTerminalEvents,
    listProtocolErrors: ecu.listProtocolErrors,
    sendVirtualTerminalCommand: ecu.sendVirtualTerminalCommand,
    holdActualRate: model?.holdActualRate,

    getState: () => ({
      id,
      kind: 'files',
      label: model?.label || id,
      ...ecu.getState(),
      panel: null,
      sectionStates: Array.from(model?.valves.getStates() ?? []),
      commandedSectionStates: Array.from(model?.valves.getCommandedStates() ?? []),
      products: [],
    }),

    dispose() {
      clock.clearInterval(timer);
      ecu.powerOff();
      model?.valves.dispose();
    },
  };
}
