import { createMeasurements, CONTROL_STATE_DDIS, listProcessData } from './createMeasurements';
import { createRateChannel } from './createRateChannel';
import { createSectionChannel } from './createSectionChannel';
import { ControlState, Ddi } from './dataDictionary';
import { describeDevice, DESCRIPTION_DDIS, SECTION_WIDTH_DDIS } from './describeDevice';
import { Command } from './processDataMessages';

const TICK_INTERVAL_MS = 1000;
/** Unanswered geometry is requested again at each tick, and then given up. */
const MAX_DESCRIPTION_TICK_COUNT = 2;
const SQUARE_METRES_PER_HECTARE = 10000;
const MILLIMETRES_PER_METRE = 1000;

const getVariableKey = ({ elementNumber, ddi }) => elementNumber * 0x10000 + ddi;

/**
 * Creates the process data exchange with one activated device. `onDescribed` is called once its
 * geometry is known, and `onChange` when the profile or the manual mode changes afterwards.
 */
export function createDeviceSession(options) {
  const { clock, device, sendCommand, onDescribed, onChange, onActualSectionStates } = options;
  const sendValue = (variable, value) => sendCommand(Command.VALUE, variable, value);
  const allVariables = device.elements.flatMap(({ variables }) => Array.from(variables.values()));
  const variablesByKey = new Map(
    allVariables.map((variable) => [getVariableKey(variable), variable]),
  );
  const sectionControlStates = listProcessData(device.elements, [Ddi.SECTION_CONTROL_STATE]);
  const rateChannels = device.products.map((product) =>
    createRateChannel({ clock, product, sendValue }),
  );
  let sectionChannel = createSectionChannel({ device, sendValue });
  let measurements = createMeasurements({ device, ...sectionChannel, sendCommand });
  let unansweredVariables = null;
  let actualSectionStates = null;
  let isProfileStale = false;
  let profile = null;
  let tickCount = 0;
  let tickTimer = null;

  function enableAutomaticControl() {
    // The states go first, so that the handover cannot apply a stale setpoint, and again after it,
    // because an implement in manual mode may have discarded them.
    sectionChannel.resendStates();
    for (const variable of sectionControlStates) {
      variable.value = null;
      if (variable.isSettable) sendValue(variable, ControlState.AUTOMATIC);
    }
    sectionChannel.resendStates();
    sectionControlStates.forEach(measurements.requestValue);
    rateChannels.forEach((channel) => channel.reset());
    onChange();
  }

  function finishDescription() {
    unansweredVariables = null;
    profile = describeDevice(device);
    // The order of the sections depends on the offsets that have just arrived.
    sectionChannel = createSectionChannel({ device, sendValue });
    measurements = createMeasurements({ device, ...sectionChannel, sendCommand });
    enableAutomaticControl();
    measurements.subscribe();
    // A state that arrived during the description will be reported again, but not as a change.
    actualSectionStates = sectionChannel.readActualStates();
    onDescribed();
  }

  function markAnswered(variable) {
    if (unansweredVariables?.delete(variable) && unansweredVariables.size === 0)
      finishDescription();
  }

  function handleTick() {
    tickCount += 1;
    sectionChannel.resendStates();
    if (unansweredVariables !== null) {
      if (tickCount >= MAX_DESCRIPTION_TICK_COUNT) finishDescription();
      else unansweredVariables.forEach(measurements.requestValue);
      return;
    }
    measurements.pollValues();
    if (!isProfileStale) return;
    isProfileStale = false;
    if (sectionChannel.hasOrderChanged()) {
      finishDescription();
    } else {
      profile = describeDevice(device);
      onChange();
    }
  }

  function receiveValue(message) {
    const variable = variablesByKey.get(getVariableKey(message));
    if (variable?.isProperty !== false) return;
    const { ddi, value } = message;
    // The actual width of a section that is off is zero, which is not its geometry.
    const isIgnored = value <= 0 && SECTION_WIDTH_DDIS.includes(ddi);
    const hasChanged = !isIgnored && value !== variable.value;
    if (hasChanged) variable.value = value;
    markAnswered(variable);
    if (!hasChanged || unansweredVariables !== null) return;

    if (sectionChannel.stateVariables.has(variable)) {
      actualSectionStates = sectionChannel.readActualStates();
      if (actualSectionStates !== null) onActualSectionStates();
    } else if (CONTROL_STATE_DDIS.includes(ddi)) {
      onChange();
    } else if (DESCRIPTION_DDIS.includes(ddi)) {
      isProfileStale = true;
    }
  }

  function stop() {
    if (tickTimer !== null) clock.clearInterval(tickTimer);
    tickTimer = null;
    unansweredVariables = null;
    actualSectionStates = null;
    rateChannels.forEach((channel) => channel.reset());
  }

  /** Starts, or starts again after an interruption, with all sections off. */
  function start() {
    stop();
    tickCount = 0;
    tickTimer = clock.setInterval(handleTick, TICK_INTERVAL_MS);
    for (const variable of allVariables) {
      if (!variable.isProperty && !DESCRIPTION_DDIS.includes(variable.ddi)) variable.value = null;
    }
    sectionChannel.commandAllOff();
    unansweredVariables = new Set(measurements.descriptionVariables);
    if (unansweredVariables.size === 0) finishDescription();
    else unansweredVariables.forEach(measurements.requestValue);
  }

  function readTotal(ddi, countsPerUnit) {
    const variable = listProcessData(device.elements, [ddi]).find(({ value }) => value !== null);
    return variable ? variable.value / countsPerUnit : null;
  }

  return {
    start,
    stop,
    receiveValue,
    enableAutomaticControl,
    receiveRefusal: (message) => markAnswered(variablesByKey.get(getVariableKey(message))),
    getProfile: () => profile,
    isInManualMode: () => sectionControlStates.some(({ value }) => value === ControlState.MANUAL),
    isRateInManualMode: () => rateChannels.some((channel) => channel.isInManualMode()),
    /** Requests one value, to learn whether the client is still connected. */
    probe: () =>
      allVariables
        .filter(({ isProperty }) => !isProperty)
        .slice(0, 1)
        .forEach(measurements.requestValue),
    resubscribe() {
      sectionChannel.resendStates();
      measurements.subscribe();
    },
    setSectionStates: (states) => sectionChannel.setStates(states),
    commandAllSectionsOff: () => sectionChannel.commandAllOff(),
    getActualSectionStates: () => actualSectionStates,
    setRate: (productIndex, rate) => rateChannels[productIndex]?.setRate(rate),
    getActualRate: (productIndex) => rateChannels[productIndex]?.getActualRate() ?? null,
    /** Returns the implement's own counters; `applied` is in l, kg or seeds by product index. */
    getTotals: () => ({
      areaHa: readTotal(Ddi.TOTAL_AREA, SQUARE_METRES_PER_HECTARE),
      distanceM: readTotal(Ddi.TOTAL_DISTANCE, MILLIMETRES_PER_METRE),
      timeS: readTotal(Ddi.TOTAL_TIME, 1),
      applied: device.products.map(({ total }) => total?.value ?? null),
    }),
  };
}
