import { createDeadline } from '../../network/createDeadline';
import { NO_ERROR } from '../commands/errorBits';
import { FunctionCode } from '../functionCode';
import { ObjectType } from '../objects/objectType';

const LockCommand = { UNLOCK: 0, LOCK: 1 };
const LockError = {
  NOT_VISIBLE: 0x01,
  ALREADY_LOCKED: 0x02,
  NOT_LOCKED: 0x04,
  ALARM_ACTIVE: 0x08,
  TIMED_OUT: 0x10,
  HIDDEN: 0x20,
  OTHER: 0x80,
};

/** Freezes the displayed mask while its owner changes several objects. */
export function createMaskLock(terminal) {
  let lock = null;
  const deadline = createDeadline(terminal.clock, () => unlockUnsolicited(LockError.TIMED_OUT));

  function unlockMask() {
    deadline.cancel();
    const { pool } = lock;
    lock = null;
    pool.unlock();
  }

  function unlockUnsolicited(errorBits) {
    terminal.sendToWorkingSet(lock.workingSet, [
      FunctionCode.LOCK_UNLOCK_MASK,
      LockCommand.UNLOCK,
      errorBits,
    ]);
    unlockMask();
  }

  function lockMask(workingSet, maskId, timeoutMs) {
    if (workingSet.pool.getActiveMask()?.type === ObjectType.ALARM_MASK)
      return LockError.ALARM_ACTIVE;
    if (lock) return LockError.ALREADY_LOCKED;
    lock = { workingSet, pool: workingSet.pool, maskId };
    lock.pool.lock();
    if (timeoutMs > 0) deadline.restart(timeoutMs);
    return NO_ERROR;
  }

  return {
    /** Returns the error bits of the Lock/Unlock Mask response. */
    executeCommand(workingSet, { command, maskId, timeoutMs }) {
      const { pool } = workingSet;
      const isDisplayed = terminal.display.getDisplayed().workingSet === workingSet;
      const isVisible =
        maskId === pool.getActiveMaskId() || pool.getObjectOfType(maskId, ObjectType.WINDOW_MASK);
      if (!isDisplayed || !isVisible) return LockError.NOT_VISIBLE;
      if (command === LockCommand.LOCK) return lockMask(workingSet, maskId, timeoutMs);
      if (command !== LockCommand.UNLOCK) return LockError.OTHER;
      if (!lock) return LockError.NOT_LOCKED;
      unlockMask();
      return NO_ERROR;
    },

    unlockHiddenMask(displayed) {
      if (lock && (lock.pool !== displayed.pool || lock.maskId !== displayed.maskId))
        unlockUnsolicited(LockError.HIDDEN);
    },

    dropLockOf(workingSet) {
      if (lock?.workingSet === workingSet) unlockMask();
    },
  };
}
