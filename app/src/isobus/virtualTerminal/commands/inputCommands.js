import { FunctionCode } from '../functionCode';
import { readUint16, toUint16Bytes } from '../messageBytes';
import { createEnabledChange, DISABLEABLE_TYPES, isObjectEnabled } from '../objects/controls';
import { INPUT_TYPES, MacroEvent, NULL_OBJECT_ID, ObjectType } from '../objects/objectType';
import { isObjectOnActiveMask } from '../pool/objectGraph';
import { applyChange } from './applyChange';
import { echoCommand } from './echoCommand';
import { NO_ERROR } from './errorBits';

const EnableError = { INVALID_OBJECT: 0x02, INVALID_COMMAND: 0x04, INPUT_OPEN: 0x08 };
const SelectOption = { OPEN: 0x00, SELECT: 0xff };
const SelectResult = { NOT_SELECTED: 0, SELECTED: 1, OPENED: 2 };
const SelectError = {
  DISABLED: 0x01,
  INVALID_OBJECT: 0x02,
  NOT_VISIBLE: 0x04,
  INPUT_OPEN: 0x08,
  INVALID_OPTION: 0x20,
};
const NO_INPUT_OPEN = 0x01;

function enableOrDisableObject(workingSet, data, { inputs }) {
  const object = workingSet.pool.getObjectOfType(readUint16(data, 1), ...DISABLEABLE_TYPES);
  if (!object) return EnableError.INVALID_OBJECT;
  if (data[3] > 1) return EnableError.INVALID_COMMAND;
  const isEnabled = data[3] === 1;
  const focus = inputs.getFocus(workingSet);
  if (!isEnabled && focus?.objectId === object.id) {
    if (focus.isOpen) return EnableError.INPUT_OPEN;
    inputs.clearFocus();
  }
  return applyChange(
    workingSet,
    object,
    createEnabledChange(object, isEnabled),
    isEnabled ? MacroEvent.ENABLE : MacroEvent.DISABLE,
  );
}

function findSelectionError(workingSet, objectId, option, { inputs, display }) {
  const { pool } = workingSet;
  const focus = inputs.getFocus(workingSet);
  if (!Object.values(SelectOption).includes(option)) return SelectError.INVALID_OPTION;
  if (focus?.isOpen && focus.objectId !== objectId) return SelectError.INPUT_OPEN;
  if (objectId === NULL_OBJECT_ID && option === SelectOption.SELECT) return NO_ERROR;
  const object = pool.getObjectOfType(objectId, ...INPUT_TYPES, ObjectType.BUTTON, ObjectType.KEY);
  if (!object) return SelectError.INVALID_OBJECT;
  if (option === SelectOption.OPEN && !INPUT_TYPES.includes(object.type))
    return SelectError.INVALID_OPTION;
  if (!isObjectEnabled(object)) return SelectError.DISABLED;
  const isVisible =
    display.getDisplayed().workingSet === workingSet && isObjectOnActiveMask(pool, objectId);
  return isVisible ? NO_ERROR : SelectError.NOT_VISIBLE;
}

function selectInputObject(workingSet, data, terminal) {
  const { inputs } = terminal;
  const objectId = readUint16(data, 1);
  const errorBits = findSelectionError(workingSet, objectId, data[3], terminal);
  let result = SelectResult.NOT_SELECTED;
  if (errorBits === NO_ERROR && objectId !== NULL_OBJECT_ID) {
    const isOpen = data[3] === SelectOption.OPEN || Boolean(inputs.getFocus(workingSet)?.isOpen);
    inputs.setFocus(workingSet, objectId, isOpen);
    result = isOpen ? SelectResult.OPENED : SelectResult.SELECTED;
  } else if (errorBits === NO_ERROR && inputs.getFocus(workingSet)) {
    inputs.clearFocus();
  }
  return [data[0], data[1], data[2], result, errorBits];
}

function escapeInput(workingSet, data, { inputs }) {
  const focus = inputs.getFocus(workingSet);
  if (!focus?.isOpen) return [data[0], ...toUint16Bytes(NULL_OBJECT_ID), NO_INPUT_OPEN];
  inputs.setFocus(workingSet, focus.objectId, false);
  workingSet.macros.runEvent(focus.objectId, MacroEvent.ESCAPE);
  return [data[0], ...toUint16Bytes(focus.objectId), NO_ERROR];
}

export const INPUT_COMMANDS = {
  [FunctionCode.ENABLE_DISABLE_OBJECT]: echoCommand(4, enableOrDisableObject),
  [FunctionCode.SELECT_INPUT_OBJECT]: selectInputObject,
  [FunctionCode.ESCAPE]: escapeInput,
};
