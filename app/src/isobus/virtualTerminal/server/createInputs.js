import { NOT_AVAILABLE } from '../../network/frameData';
import { NO_ERROR } from '../commands/errorBits';
import { FunctionCode } from '../functionCode';
import { toUint16Bytes, toUint32Bytes } from '../messageBytes';
import { isObjectEnabled } from '../objects/controls';
import { INPUT_TYPES, MacroEvent, ObjectType } from '../objects/objectType';
import { encodeString, isWideString, resizeString } from '../objects/strings';
import { isControlOperable } from './isControlOperable';

const FIRST_VERSION_WITH_OPEN_FLAG = 4;
const MAX_SENT_STRING_BYTES = 255;

function isAllowedNumber(input, value) {
  if (!Number.isInteger(value) || value < 0) return false;
  if (input.type === ObjectType.INPUT_BOOLEAN) return value <= 1;
  if (input.type === ObjectType.INPUT_LIST) return value < input.itemIds.length;
  return (
    input.type === ObjectType.INPUT_NUMBER && value >= input.minValue && value <= input.maxValue
  );
}

/** Holds the one input that has the focus, and sends what the operator enters into it. */
export function createInputs(terminal) {
  /** `{workingSet, objectId, maskId, isOpen, initialValue}` or null. */
  let focus = null;

  /** Returns the open input and its target, which is its variable if it has one. */
  function getOpenObjects() {
    if (!focus?.isOpen) return {};
    const { pool } = focus.workingSet;
    const input = pool.getObject(focus.objectId);
    return { input, target: pool.getObject(input.variableId) ?? input };
  }

  function sendSelection({ workingSet, objectId }, isSelected, isOpen) {
    const openFlag =
      workingSet.version >= FIRST_VERSION_WITH_OPEN_FLAG ? Number(isOpen) : NOT_AVAILABLE;
    terminal.sendToWorkingSet(workingSet, [
      FunctionCode.VT_SELECT_INPUT_OBJECT,
      ...toUint16Bytes(objectId),
      Number(isSelected),
      openFlag,
    ]);
  }

  function clearFocus() {
    const { workingSet, objectId } = focus;
    focus = null;
    terminal.markChanged();
    workingSet.macros.runEvent(objectId, MacroEvent.INPUT_DESELECTION);
  }

  const hasFocus = (workingSet, objectId) =>
    focus?.workingSet === workingSet && focus.objectId === objectId;

  function setFocus(workingSet, objectId, isOpen) {
    const isNew = !hasFocus(workingSet, objectId);
    if (focus && isNew) clearFocus();
    focus = { workingSet, objectId, isOpen, maskId: workingSet.pool.getActiveMaskId() };
    focus.initialValue = getOpenObjects().target?.value;
    terminal.markChanged();
    if (isNew) workingSet.macros.runEvent(objectId, MacroEvent.INPUT_SELECTION);
  }

  /** Closes the editor, sends `message`, and runs `macroEvents` in between. */
  function closeInput(message, macroEvents) {
    const closedFocus = focus;
    const { workingSet, objectId } = focus;
    setFocus(workingSet, objectId, false);
    macroEvents.forEach((event) => workingSet.macros.runEvent(objectId, event));
    terminal.sendToWorkingSet(workingSet, message);
    // Before the open flag existed, deselection told the client that the input had ended.
    if (workingSet.version < FIRST_VERSION_WITH_OPEN_FLAG && hasFocus(workingSet, objectId))
      clearFocus();
    sendSelection(closedFocus, hasFocus(workingSet, objectId), false);
  }

  function commitValue(target, value, message) {
    // The text form compares a number and a byte array alike.
    const isNew = String(value) !== String(focus.initialValue);
    focus.workingSet.pool.updateObject(target.id, { value });
    closeInput(message, [
      MacroEvent.ENTRY_OF_VALUE,
      ...(isNew ? [MacroEvent.ENTRY_OF_NEW_VALUE] : []),
    ]);
  }

  const createNumericMessage = (target, value) => [
    FunctionCode.VT_CHANGE_NUMERIC_VALUE,
    ...toUint16Bytes(target.id),
    NOT_AVAILABLE,
    ...toUint32Bytes(value),
  ];

  function cancelInput() {
    if (focus?.isOpen)
      closeInput(
        [FunctionCode.VT_ESCAPE, ...toUint16Bytes(focus.objectId), NO_ERROR],
        [MacroEvent.ESCAPE],
      );
  }

  function deselectInput() {
    cancelInput();
    if (!focus) return;
    sendSelection(focus, false, false);
    clearFocus();
  }

  return {
    setFocus,
    clearFocus,
    cancelInput,
    getAnyFocus: () => focus,
    getFocus: (workingSet) => (focus?.workingSet === workingSet ? focus : null),

    dropFocusOf(workingSet) {
      if (focus?.workingSet === workingSet) focus = null;
    },

    leaveHiddenMask(displayed) {
      if (focus && (focus.workingSet !== displayed.workingSet || focus.maskId !== displayed.maskId))
        deselectInput();
    },

    openInput(workingSet, objectId) {
      const input = workingSet.pool.getObjectOfType(objectId, ...INPUT_TYPES);
      if (!input || !isObjectEnabled(input)) return;
      // A touch that was meant for the screen beneath must not open an editor over an alarm.
      if (terminal.alarms.getTopAlarm() && !isControlOperable(terminal, workingSet, objectId))
        return;
      if (!hasFocus(workingSet, objectId)) deselectInput();
      sendSelection({ workingSet, objectId }, true, true);
      setFocus(workingSet, objectId, true);
    },

    /** Sends a value for real-time editing and keeps the input open. Returns whether it is allowed. */
    previewNumericValue(value) {
      const { input, target } = getOpenObjects();
      if (!input || !isAllowedNumber(input, value)) return false;
      focus.workingSet.pool.updateObject(target.id, { value });
      terminal.sendToWorkingSet(focus.workingSet, createNumericMessage(target, value));
      return true;
    },

    /** Returns false, and keeps the input open, if the raw value is outside the input's range. */
    commitNumericValue(value) {
      const { input, target } = getOpenObjects();
      if (!input || !isAllowedNumber(input, value)) return false;
      commitValue(target, value, createNumericMessage(target, value));
      return true;
    },

    /** Keeps the encoding and the length of the present value. */
    commitStringValue(text) {
      const { input, target } = getOpenObjects();
      if (input?.type !== ObjectType.INPUT_STRING) return false;
      const fontType = focus.workingSet.pool.getObject(input.fontAttributesId)?.fontType;
      const encoded = encodeString(text, { fontType, isWide: isWideString(target.value) });
      const value = resizeString(encoded, target.value.length);
      const sentBytes = value.subarray(0, MAX_SENT_STRING_BYTES);
      commitValue(target, value, [
        FunctionCode.VT_CHANGE_STRING_VALUE,
        ...toUint16Bytes(target.id),
        sentBytes.length,
        ...sentBytes,
      ]);
      return true;
    },
  };
}
