import { MILLIMETERS_PER_METER, SQUARE_METERS_PER_HECTARE } from '../../domain/units/units';
import { listInheritedVariables } from './buildElementTree';
import { createDescriptionRequests } from './createDescriptionRequests';
import { createMeasurements, CONTROL_STATE_DDIS, listProcessData } from './createMeasurements';
import { createRateChannel } from './createRateChannel';
import { createSectionChannel } from './createSectionChannel';
import { ControlState, Ddi } from './dataDictionary';
import { describeDevice, DESCRIPTION_DDIS, isPlausibleValue } from './describeDevice';
import { Command } from './processDataMessages';

const TICK_INTERVAL_MS = 1000;
/** From this tick on, a tick without any answer ends the wait for the geometry. */
const MIN_DESCRIPTION_TICK_COUNT = 2;
/** Geometry that is still missing afterwards is requested once in this many ticks. */
const DESCRIPTION_RETRY_TICK_COUNT = 5;

const getVariableKey = ({ elementNumber, ddi }) => elementNumber * 0x10000 + ddi;

/** A boom that cannot be switched is left out: in automatic mode it would wait for commands. */
function listSectionControlStates({ booms }) {
  const variables = booms
    .filter(({ controlMethod }) => controlMethod !== null)
    .flatMap(({ sections }) => sections)
    .flatMap((section) => listInheritedVariables(section, Ddi.SECTION_CONTROL_STATE));
  return Array.from(new Set(variables)).filter(({ isProperty }) => !isProperty);
}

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
  const sectionControlStates = listSectionControlStates(device);
  const rateChannels = device.products.map((product) =>
    createRateChannel({ clock, product, sendValue }),
  );
  let sectionChannel = createSectionChannel({ device, sendValue });
  let measurements = createMeasurements({ device, ...sectionChannel, sendCommand });
  let descriptionRequests = null;
  let isDescribing = false;
  let previousUnansweredCount = 0;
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
    isDescribing = false;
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

  function finishDescriptionIfAnswered() {
    if (isDescribing && descriptionRequests.countUnanswered() === 0) finishDescription();
  }

  function continueDescription() {
    const unansweredCount = descriptionRequests.countUnanswered();
    const isStalled = unansweredCount === previousUnansweredCount;
    previousUnansweredCount = unansweredCount;
    if (isStalled && tickCount >= MIN_DESCRIPTION_TICK_COUNT) finishDescription();
    else descriptionRequests.requestMissingValues();
  }

  function handleTick() {
    tickCount += 1;
    sectionChannel.resendStates();
    if (isDescribing) {
      continueDescription();
      return;
    }
    // A lost change report would leave the coverage wrong until the section next switches.
    measurements.pollValues(sectionChannel.listUnconfirmedVariables());
    if (tickCount % DESCRIPTION_RETRY_TICK_COUNT === 0) descriptionRequests.requestMissingValues();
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
    const hasChanged = value !== variable.value && isPlausibleValue(ddi, value);
    if (hasChanged) variable.value = value;
    descriptionRequests.recordAnswer(variable);
    if (isDescribing) {
      finishDescriptionIfAnswered();
      return;
    }
    if (!hasChanged) return;

    if (sectionChannel.stateVariables.has(variable)) {
      actualSectionStates = sectionChannel.readActualStates();
      if (actualSectionStates !== null) onActualSectionStates();
    } else if (CONTROL_STATE_DDIS.includes(ddi)) {
      onChange();
    } else if (DESCRIPTION_DDIS.includes(ddi)) {
      isProfileStale = true;
    }
  }

  function receiveRefusal(message) {
    descriptionRequests.recordRefusal(variablesByKey.get(getVariableKey(message)));
    finishDescriptionIfAnswered();
  }

  function stop() {
    if (tickTimer !== null) clock.clearInterval(tickTimer);
    tickTimer = null;
    isDescribing = false;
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
    const { descriptionVariables: variables, requestValue } = measurements;
    descriptionRequests = createDescriptionRequests({ variables, requestValue });
    previousUnansweredCount = variables.length;
    isDescribing = true;
    descriptionRequests.requestMissingValues();
    finishDescriptionIfAnswered();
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
    receiveRefusal,
    getProfile: () => profile,
    listDescriptionVariables: () => measurements.descriptionVariables,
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
    stopRate: (productIndex) => rateChannels[productIndex]?.stop(),
    getActualRate: (productIndex) => rateChannels[productIndex]?.getActualRate() ?? null,
    /** Returns the implement's own counters; `applied` is in l, kg or seeds by product index. */
    getTotals: () => ({
      areaHa: readTotal(Ddi.TOTAL_AREA, SQUARE_METERS_PER_HECTARE),
      distanceM: readTotal(Ddi.TOTAL_DISTANCE, MILLIMETERS_PER_METER),
      timeS: readTotal(Ddi.TOTAL_TIME, 1),
      applied: device.products.map(({ total }) => total?.value ?? null),
    }),
  };
}
