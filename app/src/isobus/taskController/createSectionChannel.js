import { listInheritedVariables } from './buildElementTree';
import { Ddi, SECTIONS_PER_CONDENSED_STATE, WORK_STATE_MASK, WorkState } from './dataDictionary';
import { listSectionsFromLeft } from './describeDevice';

const ALL_UNCHANGED = ~0;

/** Locates a section's two bits: in a condensed variable of its boom, or in its own variable. */
function locateState({ boom, section, position, ddi, isCondensed }) {
  const variable = isCondensed
    ? boom.element.variables.get(ddi + Math.floor(position / SECTIONS_PER_CONDENSED_STATE))
    : section.variables.get(ddi);
  if (variable?.isProperty !== false) return null;
  const shift = isCondensed ? 2 * (position % SECTIONS_PER_CONDENSED_STATE) : 0;
  return { variable, shift, isCondensed };
}

function createSection(boom, section, position) {
  const locateSectionState = (method) => locateState({ boom, section, position, ...method });
  const listParentVariables = (ddi) =>
    listInheritedVariables(section.parent, ddi).filter(({ isProperty }) => !isProperty);
  return {
    element: section,
    setpoint: boom.controlMethod && locateSectionState(boom.controlMethod),
    actual:
      locateSectionState({ ddi: Ddi.ACTUAL_CONDENSED_WORK_STATE, isCondensed: true }) ??
      locateSectionState({ ddi: Ddi.ACTUAL_WORK_STATE }),
    parentStates: listParentVariables(Ddi.ACTUAL_WORK_STATE),
    parentSetpoints: boom.controlMethod ? listParentVariables(Ddi.SETPOINT_WORK_STATE) : [],
  };
}

/** Groups the sections by the variable that commands them. Parents come first, as master valves. */
function createOutputs(sections) {
  const outputs = new Map();
  function addMember(variable, isCondensed, member) {
    if (!outputs.has(variable))
      outputs.set(variable, { variable, isCondensed, members: [], sentValue: null });
    outputs.get(variable).members.push(member);
  }
  sections.forEach(({ parentSetpoints }, index) => {
    parentSetpoints.forEach((variable) => addMember(variable, false, { index }));
  });
  sections.forEach(({ setpoint }, index) => {
    if (setpoint)
      addMember(setpoint.variable, setpoint.isCondensed, { index, shift: setpoint.shift });
  });
  return Array.from(outputs.values());
}

function computeOutputValue({ isCondensed, members }, states) {
  if (!isCondensed)
    return members.some(({ index }) => states[index]) ? WorkState.ON : WorkState.OFF;
  let value = ALL_UNCHANGED;
  for (const { index, shift } of members) {
    value = (value & ~(WORK_STATE_MASK << shift)) | (states[index] << shift);
  }
  return value;
}

/** Returns 1, 0, or null when the implement has not reported this section. */
function readActualState({ setpoint, actual, parentStates }) {
  const reportedParents = parentStates.filter(({ value }) => value !== null);
  const isParentOff = reportedParents.some(
    ({ value }) => (value & WORK_STATE_MASK) === WorkState.OFF,
  );
  if (actual === null) {
    // A section that can be neither switched nor read works whenever its parents do.
    return !setpoint && reportedParents.length > 0 ? Number(!isParentOff) : null;
  }
  if (actual.variable.value === null) return null;
  const state = (actual.variable.value >>> actual.shift) & WORK_STATE_MASK;
  return Number(state === WorkState.ON && !isParentOff);
}

const listStateVariables = ({ actual, parentStates }) =>
  actual ? [actual.variable, ...parentStates] : parentStates;

/** Creates the section commands and actual states of an analyzed device. All sections start off. */
export function createSectionChannel({ device, sendValue }) {
  const sections = device.booms.flatMap((boom) =>
    listSectionsFromLeft(boom).map((section, position) => createSection(boom, section, position)),
  );
  const outputs = createOutputs(sections);
  const commandedStates = new Uint8Array(sections.length);

  function sendOutputs({ includesUnchanged }) {
    for (const output of outputs) {
      const value = computeOutputValue(output, commandedStates);
      if (value === output.sentValue && !includesUnchanged) continue;
      output.sentValue = value;
      sendValue(output.variable, value);
    }
  }

  return {
    /** The variables that the actual states are read from. */
    stateVariables: new Set(sections.flatMap(listStateVariables)),

    /** Lists the state variables of the sections that do not report what they were commanded. */
    listUnconfirmedVariables: () =>
      sections
        .filter(
          (section, index) =>
            section.setpoint && readActualState(section) !== commandedStates[index],
        )
        .flatMap(listStateVariables),

    /** Whether offsets that arrived later put the sections in another order. */
    hasOrderChanged: () =>
      device.booms
        .flatMap(listSectionsFromLeft)
        .some((element, index) => element !== sections[index].element),

    setStates(states) {
      let hasChanged = false;
      for (let index = 0; index < commandedStates.length; index += 1) {
        const state = states[index] ? WorkState.ON : WorkState.OFF;
        if (state !== commandedStates[index]) hasChanged = true;
        commandedStates[index] = state;
      }
      if (hasChanged) sendOutputs({ includesUnchanged: false });
    },

    resendStates: () => sendOutputs({ includesUnchanged: true }),

    commandAllOff() {
      commandedStates.fill(WorkState.OFF);
      sendOutputs({ includesUnchanged: true });
    },

    /** Returns a new array of 0 and 1, or null unless every section has been reported. */
    readActualStates() {
      const states = sections.map(readActualState);
      return states.length === 0 || states.includes(null) ? null : Uint8Array.from(states);
    },
  };
}
