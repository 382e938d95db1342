import { buildSprayerPool } from '../pools/buildSprayerPool';
import { buildSpreaderPool } from '../pools/buildSpreaderPool';
import { createApplicator } from './createApplicator';
import { createEcu } from './createEcu';
import { createImplementName } from './createImplementName';
import { createOperatorPanel } from './createOperatorPanel';
import { createSectionControl } from './createSectionControl';
import { describeApplicator } from './describeApplicator';

const POOL_BUILDERS = { sprayer: buildSprayerPool, spreader: buildSpreaderPool };
const UPDATE_INTERVAL_MS = 100;
const PANEL_REFRESH_INTERVAL_MS = 400;
const LOW_TANK_FRACTION = 0.05;

/** Creates and switches on a sprayer or a spreader from its configuration. */
export function createSimulatedImplement({ clock, bus, tractor, config, preferredAddress }) {
  const name = createImplementName(config);
  const applicator = createApplicator({
    clock,
    tractor,
    config,
    onSwitch: () => ecu.reportMeasurements(),
  });
  const { valves, meteringUnits } = applicator;
  const sectionControl = createSectionControl(applicator);
  const machine = { config, applicator, sectionControl };
  const panel = config.hasVirtualTerminal
    ? createOperatorPanel((navigation) => POOL_BUILDERS[config.kind]({ ...machine, ...navigation }))
    : null;
  let updatedAtMs = clock.getMonotonicMs();
  let wasTankLow = false;

  const ecu = createEcu({
    clock,
    bus,
    name,
    preferredAddress,
    poolParts: panel && [panel.poolBytes],
    descriptor: config.hasTaskController ? describeApplicator(machine, name) : null,
    handlers: {
      getDistanceM: () => applicator.totals.distanceM,
      onDisconnect: sectionControl.handleDisconnect,
      onStopChange: sectionControl.setStopped,
      onPowerOff() {
        applicator.closeAllSections();
        panel?.showMask('work');
      },
      onOperatorEvent(event) {
        panel.handleEvent(event, ecu.getVirtualTerminalClient());
        refreshPanel();
      },
    },
  });

  function refreshPanel() {
    const client = ecu.getVirtualTerminalClient();
    if (client?.isConnected()) panel.refresh(client);
  }

  function updateMachine() {
    const nowMs = clock.getMonotonicMs();
    tractor.updatePose();
    applicator.update((nowMs - updatedAtMs) / 1000);
    updatedAtMs = nowMs;
    ecu.reportMeasurements();
    const isTankLow = meteringUnits.some(
      (unit) => unit.tankContent < LOW_TANK_FRACTION * unit.tankCapacity,
    );
    if (isTankLow && !wasTankLow) panel?.raiseAlarm('medium');
    wasTankLow = isTankLow;
  }

  function changePanel(change) {
    if (!panel) throw new RangeError(`Implement "${config.id}" has no VT client`);
    change();
    refreshPanel();
  }

  const timers = [
    clock.setInterval(updateMachine, UPDATE_INTERVAL_MS),
    clock.setInterval(refreshPanel, PANEL_REFRESH_INTERVAL_MS),
  ];
  ecu.powerOn();

  return {
    id: config.id,
    name,
    config,
    applicationRecord: applicator.record,
    getHitchPose: applicator.getHitchPose,
    restart: ecu.restart,
    listVirtualTerminalEvents: ecu.listVirtualTerminalEvents,
    listProtocolErrors: ecu.listProtocolErrors,
    sendVirtualTerminalCommand: ecu.sendVirtualTerminalCommand,
    setManualMode: sectionControl.setManual,
    /** Shows the alarm mask of `priority`: 'high', 'medium' (the default) or 'low'. */
    raiseAlarm: (priority) => changePanel(() => panel.raiseAlarm(priority)),
    clearAlarm: () => changePanel(() => panel.clearAlarm()),
    /** Shows the data mask 'work', 'tank', 'totals' or 'settings'. */
    showMask: (maskName) => changePanel(() => panel.showMask(maskName)),

    /** Holds a product's actual rate whatever its setpoint; null releases it. */
    holdActualRate(rate, productIndex = 0) {
      if (!meteringUnits[productIndex]) {
        throw new RangeError(`Implement "${config.id}" has no productIndex=${productIndex}`);
      }
      meteringUnits[productIndex].heldRate = rate;
    },

    getState: () => ({
      id: config.id,
      kind: config.kind,
      label: config.label,
      ...ecu.getState(),
      panel: panel?.getState() ?? null,
      isManualMode: sectionControl.isManual(),
      sectionStates: Array.from(valves.getStates()),
      commandedSectionStates: Array.from(valves.getCommandedStates()),
      totals: { ...applicator.totals },
      products: meteringUnits.map((unit) => ({
        name: unit.name,
        unit: unit.unit,
        setpointRate: unit.setpointRate,
        actualRate: applicator.getActualRate(unit),
        heldRate: unit.heldRate,
        appliedTotal: unit.appliedTotal,
        tankContent: unit.tankContent,
      })),
    }),

    dispose() {
      timers.forEach((timer) => clock.clearInterval(timer));
      ecu.powerOff();
      applicator.dispose();
    },
  };
}
