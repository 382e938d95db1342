import { createDeadline } from '../../network/createDeadline';
import { MacroEvent, NULL_OBJECT_ID } from '../objects/objectType';

const IDENTIFICATION_DURATION_MS = 3000;
const NOTHING_DISPLAYED = {
  workingSet: null,
  pool: null,
  maskId: NULL_OBJECT_ID,
  softKeyMaskId: NULL_OBJECT_ID,
};

function describeMasks(workingSet) {
  const pool = workingSet?.pool;
  if (!pool) return NOTHING_DISPLAYED;
  return {
    workingSet,
    pool,
    maskId: pool.getActiveMaskId(),
    softKeyMaskId: pool.getSoftKeyMaskId(),
  };
}

/** Runs the macros of what `masks` holds and `otherMasks` does not. */
function runMaskMacros(masks, otherMasks, workingSetEvent, maskEvent) {
  const { workingSet, pool } = masks;
  if (!pool || pool !== workingSet.pool) return;
  const isOtherPool = pool !== otherMasks.pool;
  if (isOtherPool) workingSet.macros.runEvent(pool.workingSetId, workingSetEvent);
  for (const key of ['maskId', 'softKeyMaskId']) {
    if (isOtherPool || masks[key] !== otherMasks[key])
      workingSet.macros.runEvent(masks[key], maskEvent);
  }
}

/**
 * Decides whose masks are displayed: the owner of the top alarm, otherwise the selected working
 * set. A change only takes effect in `refresh`, after the command or macro that caused it.
 */
export function createDisplay(terminal) {
  let selectedWorkingSet = null;
  let isChosenByOperator = false;
  let displayed = NOTHING_DISPLAYED;
  let isInvalid = false;
  let isIdentifying = false;

  const identificationDeadline = createDeadline(terminal.clock, () =>
    terminal.runAction(() => setIdentifying(false)),
  );

  function setIdentifying(value) {
    isIdentifying = value;
    terminal.markChanged();
  }

  function invalidate() {
    isInvalid = true;
  }

  function updateSelection() {
    const workingSets = terminal.workingSets.list();
    const isListed = workingSets.includes(selectedWorkingSet);
    // One that has had a pool stays selected: another machine's keys must not appear under a finger.
    if (isListed && (isChosenByOperator || selectedWorkingSet.poolHash !== null)) return;
    isChosenByOperator = false;
    const isSelectable = ({ pool }) => pool?.getObject(pool.workingSetId).selectable;
    selectedWorkingSet =
      workingSets.find(isSelectable) ?? workingSets.find(({ pool }) => !pool) ?? null;
  }

  function switchMasks(next) {
    const previous = displayed;
    displayed = next;
    terminal.keys.releaseAllKeys();
    if (previous.pool !== next.pool || previous.maskId !== next.maskId) {
      terminal.maskLock.unlockHiddenMask(next);
      terminal.inputs.leaveHiddenMask(next);
    }
    runMaskMacros(previous, next, MacroEvent.DEACTIVATE, MacroEvent.HIDE);
    runMaskMacros(next, previous, MacroEvent.ACTIVATE, MacroEvent.SHOW);
  }

  return {
    invalidate,
    getDisplayed: () => displayed,
    getSelectedWorkingSet: () => selectedWorkingSet,
    isIdentifying: () => isIdentifying,
    dispose: identificationDeadline.cancel,

    selectWorkingSet(workingSet) {
      selectedWorkingSet = workingSet;
      isChosenByOperator = true;
      invalidate();
    },

    showIdentification() {
      setIdentifying(true);
      identificationDeadline.restart(IDENTIFICATION_DURATION_MS);
    },

    /** Show and hide macros can change masks again; the macro budget ends such a loop. */
    refresh() {
      while (isInvalid) {
        isInvalid = false;
        terminal.markChanged();
        updateSelection();
        terminal.alarms.refresh();
        const next = describeMasks(terminal.alarms.getDisplayedWorkingSet() ?? selectedWorkingSet);
        if (Object.keys(next).some((key) => next[key] !== displayed[key])) switchMasks(next);
      }
    },
  };
}
