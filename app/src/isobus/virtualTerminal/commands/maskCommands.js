import { convertBytesToName } from '../../network/isoName';
import { FunctionCode } from '../functionCode';
import { readUint16 } from '../messageBytes';
import { MacroEvent, MASK_TYPES, ObjectType } from '../objects/objectType';
import { canDrawObjects } from '../pool/objectGraph';
import { applyChange, isValidValue } from './applyChange';
import { echoCommand } from './echoCommand';
import { INVALID_OBJECT, INVALID_PARAMETER, NO_ERROR, OTHER_ERROR } from './errorBits';

const NAMED_COMMAND_BYTE_COUNT = 9;
const SOFT_KEY_MASK_HAS_ERRORS = 0x08;
const SelectionError = {
  NOT_ACTIVE: 0x01,
  ALARM_ACTIVE: 0x02,
  UNKNOWN_NAME: 0x04,
  NO_POOL: 0x08,
  NO_DATA_MASK: 0x10,
  OTHER: 0x80,
};

function applyMaskChange(workingSet, terminal, ...change) {
  terminal.display.invalidate();
  return applyChange(workingSet, ...change);
}

function applyActiveMask(workingSet, data, terminal) {
  const { pool } = workingSet;
  if (readUint16(data, 1) !== pool.workingSetId) return INVALID_OBJECT;
  const mask = pool.getObjectOfType(readUint16(data, 3), ...MASK_TYPES);
  if (!mask) return INVALID_PARAMETER;
  if (!canDrawObjects(pool.getObject, [mask.id, mask.softKeyMaskId])) return OTHER_ERROR;
  return applyMaskChange(
    workingSet,
    terminal,
    pool.getObject(pool.workingSetId),
    { activeMaskId: mask.id },
    MacroEvent.CHANGE_ACTIVE_MASK,
  );
}

function changeActiveMask(workingSet, data, terminal) {
  return [data[0], data[3], data[4], applyActiveMask(workingSet, data, terminal)];
}

function applySoftKeyMask(workingSet, data, terminal) {
  const { pool } = workingSet;
  const mask = pool.getObjectOfType(readUint16(data, 2), ...MASK_TYPES);
  if (!mask) return INVALID_OBJECT;
  const softKeyMaskId = readUint16(data, 4);
  if (!isValidValue(pool, mask, 'softKeyMaskId', softKeyMaskId)) return INVALID_PARAMETER;
  if (!canDrawObjects(pool.getObject, [softKeyMaskId])) return SOFT_KEY_MASK_HAS_ERRORS;
  return applyMaskChange(
    workingSet,
    terminal,
    mask,
    { softKeyMaskId },
    MacroEvent.CHANGE_SOFT_KEY_MASK,
  );
}

function changeSoftKeyMask(workingSet, data, terminal) {
  return [data[0], ...data.subarray(2, 6), applySoftKeyMask(workingSet, data, terminal)];
}

function changePriority(workingSet, data, terminal) {
  const mask = workingSet.pool.getObjectOfType(readUint16(data, 1), ObjectType.ALARM_MASK);
  if (!mask) return INVALID_OBJECT;
  const priority = data[3];
  if (!isValidValue(workingSet.pool, mask, 'priority', priority)) return INVALID_PARAMETER;
  return applyMaskChange(workingSet, terminal, mask, { priority }, MacroEvent.CHANGE_PRIORITY);
}

function lockOrUnlockMask(workingSet, data, terminal) {
  return terminal.maskLock.executeCommand(workingSet, {
    command: data[1],
    maskId: readUint16(data, 2),
    timeoutMs: readUint16(data, 4),
  });
}

function selectActiveWorkingSet(workingSet, data, terminal) {
  if (data.length < NAMED_COMMAND_BYTE_COUNT) return SelectionError.OTHER;
  if (terminal.display.getDisplayed().workingSet !== workingSet) return SelectionError.NOT_ACTIVE;
  if (workingSet.pool.getActiveMask()?.type === ObjectType.ALARM_MASK)
    return SelectionError.ALARM_ACTIVE;
  const target = terminal.workingSets.get(
    convertBytesToName(data.subarray(1, NAMED_COMMAND_BYTE_COUNT)),
  );
  if (!target) return SelectionError.UNKNOWN_NAME;
  if (!target.pool) return SelectionError.NO_POOL;
  if (target.pool.getActiveMask()?.type !== ObjectType.DATA_MASK)
    return SelectionError.NO_DATA_MASK;
  terminal.display.selectWorkingSet(target);
  return NO_ERROR;
}

export const MASK_COMMANDS = {
  [FunctionCode.CHANGE_ACTIVE_MASK]: changeActiveMask,
  [FunctionCode.CHANGE_SOFT_KEY_MASK]: changeSoftKeyMask,
  [FunctionCode.CHANGE_PRIORITY]: echoCommand(4, changePriority),
  [FunctionCode.LOCK_UNLOCK_MASK]: echoCommand(2, lockOrUnlockMask),
  [FunctionCode.SELECT_ACTIVE_WORKING_SET]: echoCommand(1, selectActiveWorkingSet),
};
