import { decodeHex } from '@drawbar/app/src/isobus/network/hex';
import { convertNameToBytes } from '@drawbar/app/src/isobus/network/isoName';
import { parseDeviceDescriptor } from '@drawbar/app/src/isobus/taskController/parseDeviceDescriptor';

import {
  CONDENSED_STATE_COUNT,
  Ddi,
  ElementType,
  RATE_DEFINITIONS,
  SECTIONS_PER_CONDENSED_STATE,
  packWorkStates,
  unpackWorkStates,
} from '../isobus/dataDictionary';
import { hasLabelAt } from '../isobus/messageBytes';
import { createSectionValves } from './createSectionValves';

/** A file holds no values for its process data, so these stand in for the real machine's. */
const SECTION_WIDTH_MM = 3000;
const VALVE_DELAY_S = 0.3;
const WIDTH_DDIS = [Ddi.ACTUAL_WORKING_WIDTH, Ddi.DEFAULT_WORKING_WIDTH, Ddi.MAXIMUM_WORKING_WIDTH];
const DELAY_DDIS = [Ddi.SECTION_ON_TIME, Ddi.SECTION_OFF_TIME];

function replaceName(bytes, oldName, newName) {
  const oldBytes = convertNameToBytes(oldName);
  const renamedBytes = Uint8Array.from(bytes);
  renamedBytes.set(
    convertNameToBytes(newName),
    bytes.findIndex((_, offset) => hasLabelAt(bytes, offset, oldBytes)),
  );
  return renamedBytes;
}

function findCondensedGroup(ddi, firstDdi) {
  return ddi >= firstDdi && ddi < firstDdi + CONDENSED_STATE_COUNT ? ddi - firstDdi : null;
}

/**
 * Gives the process data of any DDOP a plausible behaviour: section setpoints move valves, an
 * actual rate equals its setpoint, and any other variable keeps the last value written. The
 * device object receives `name`, so that one file can be attached several times.
 */
export function createDescriptorModel({ clock, bytes, name, onSwitch }) {
  const { version, device, elements, processData } = parseDeviceDescriptor(bytes);
  const elementsById = new Map(elements.map((element) => [element.id, element]));
  const sections = elements.filter(({ elementType }) => elementType === ElementType.SECTION);
  const valves = createSectionValves({
    clock,
    sectionCount: sections.length,
    onDelayS: VALVE_DELAY_S,
    offDelayS: VALVE_DELAY_S,
    onSwitch,
  });
  const ratesByDdi = new Map();
  let heldRate = null;

  const isWithin = (element, ancestor) =>
    element === ancestor ||
    (element !== undefined && isWithin(elementsById.get(element.parentId), ancestor));

  function bindCondensedState(indexes, groupIndex, getStates) {
    const start = groupIndex * SECTIONS_PER_CONDENSED_STATE;
    const groupIndexes = indexes.slice(start, start + SECTIONS_PER_CONDENSED_STATE);
    return {
      readValue: () => packWorkStates(groupIndexes.map((index) => getStates()[index])),
      writeValue(value) {
        const states = unpackWorkStates(value);
        groupIndexes.forEach((index, offset) => valves.commandSections(index, [states[offset]]));
      },
    };
  }

  function bindWorkState(element, indexes) {
    return {
      readValue: () =>
        Number(indexes.length === 0 || indexes.some((index) => valves.getStates()[index])),
      writeValue: (value) =>
        sections.includes(element) && valves.commandSections(indexes[0], [value & 0b11]),
    };
  }

  function bindRate(ddi, { setpointDdi, countsPerUnit }) {
    const isHeld = () => ddi !== setpointDdi && heldRate !== null;
    return {
      readValue: () => (isHeld() ? heldRate * countsPerUnit : (ratesByDdi.get(setpointDdi) ?? 0)),
      writeValue: (value) => ratesByDdi.set(ddi, value),
    };
  }

  function bindStoredValue(ddi, sectionCount) {
    let value = 0;
    if (WIDTH_DDIS.includes(ddi)) value = sectionCount * SECTION_WIDTH_MM;
    if (DELAY_DDIS.includes(ddi)) value = VALVE_DELAY_S * 1000;
    return {
      readValue: () => value,
      writeValue(nextValue) {
        value = nextValue;
      },
    };
  }

  function bindVariable(element, ddi) {
    const indexes = sections.flatMap((section, index) => (isWithin(section, element) ? index : []));
    const actualGroup = findCondensedGroup(ddi, Ddi.ACTUAL_CONDENSED_WORK_STATE);
    const setpointGroup = findCondensedGroup(ddi, Ddi.SETPOINT_CONDENSED_WORK_STATE);
    const rate = Object.values(RATE_DEFINITIONS).find(
      ({ setpointDdi, actualDdi }) => ddi === setpointDdi || ddi === actualDdi,
    );
    if (actualGroup !== null) return bindCondensedState(indexes, actualGroup, valves.getStates);
    if (setpointGroup !== null)
      return bindCondensedState(indexes, setpointGroup, valves.getCommandedStates);
    if (ddi === Ddi.ACTUAL_WORK_STATE || ddi === Ddi.SETPOINT_WORK_STATE)
      return bindWorkState(element, indexes);
    return rate ? bindRate(ddi, rate) : bindStoredValue(ddi, indexes.length);
  }

  const variables = elements.flatMap((element) =>
    processData
      .filter(({ id }) => element.childIds.includes(id))
      .map(({ ddi, properties, triggerMethods }) => ({
        elementNumber: element.elementNumber,
        ddi,
        properties,
        triggers: triggerMethods,
        ...bindVariable(element, ddi),
      })),
  );

  return {
    label: device.designator.trim(),
    valves,
    holdActualRate(rate) {
      heldRate = rate;
    },
    descriptor: {
      bytes: replaceName(bytes, device.clientName, name),
      version,
      variables,
      structureLabel: decodeHex(device.structureLabel),
      localizationLabel: decodeHex(device.localizationLabel),
      boomCount: new Set(sections.map(({ parentId }) => parentId)).size,
      sectionCount: sections.length,
      channelCount: 1,
    },
  };
}
