import { createDeadline } from '../../network/createDeadline';
import { ObjectType } from '../objects/objectType';

/** By priority: high, medium, low. A cab is loud, and the driver may be looking backwards. */
const REMINDER_INTERVALS_MS = [5000, 15000, 60000];

const getMask = ({ workingSet, maskId }) => workingSet.pool.getObject(maskId);

/** Active alarms come before ended ones, then the highest priority, then the earliest. */
function compareAlarms(first, second) {
  return (
    first.hasEnded - second.hasEnded ||
    getMask(first).priority - getMask(second).priority ||
    first.sequence - second.sequence
  );
}

/** Keeps the alarms that the operator has not acknowledged, across all working sets. */
export function createAlarms(terminal) {
  const activeMaskIds = new Map();
  let alarms = [];
  let nextSequence = 0;
  let announcedAlarm = null;
  const reminderDeadline = createDeadline(terminal.clock, () => playAlarmSound(announcedAlarm));

  function playAlarmSound(alarm) {
    const { priority, acousticSignal } = getMask(alarm);
    const level = Math.min(priority, REMINDER_INTERVALS_MS.length - 1);
    terminal.audio.playAlarm(alarm, { level, acousticSignal });
    reminderDeadline.restart(REMINDER_INTERVALS_MS[level]);
  }

  const findActiveAlarm = (workingSet) =>
    alarms.find((alarm) => alarm.workingSet === workingSet && !alarm.hasEnded);

  function removeAlarms(predicate) {
    alarms = alarms.filter((alarm) => !predicate(alarm));
    terminal.display.invalidate();
  }

  function followActiveMask(workingSet) {
    const mask = workingSet.pool?.getActiveMask();
    const maskId = mask?.type === ObjectType.ALARM_MASK ? mask.id : undefined;
    if (maskId === activeMaskIds.get(workingSet)) return;
    activeMaskIds.set(workingSet, maskId);
    const withdrawnAlarm = findActiveAlarm(workingSet);
    if (withdrawnAlarm) withdrawnAlarm.hasEnded = true;
    alarms = alarms.filter(
      (alarm) => alarm.workingSet !== workingSet || (alarm.maskId !== maskId && !alarm.isAnswered),
    );
    if (maskId !== undefined) {
      alarms.push({
        workingSet,
        maskId,
        sequence: nextSequence++,
        hasEnded: false,
        isAnswered: false,
      });
    }
  }

  return {
    getTopAlarm: () => alarms[0] ?? null,
    getDisplayedWorkingSet: () => (alarms[0]?.hasEnded === false ? alarms[0].workingSet : null),
    removeAlarm: (removedAlarm) => removeAlarms((alarm) => alarm === removedAlarm),

    /** Records that a key of the alarm is down: if the owner now withdraws it, it does not stay. */
    markAnswered(workingSet) {
      const alarm = findActiveAlarm(workingSet);
      if (alarm) alarm.isAnswered = true;
      return alarm ?? null;
    },

    dropAlarmsOf(workingSet) {
      activeMaskIds.delete(workingSet);
      removeAlarms((alarm) => alarm.workingSet === workingSet);
    },

    refresh() {
      terminal.workingSets.list().forEach(followActiveMask);
      alarms.sort(compareAlarms);
      const topAlarm = alarms[0] ?? null;
      const isNew = topAlarm !== announcedAlarm;
      announcedAlarm = topAlarm;
      if (topAlarm && isNew) {
        playAlarmSound(topAlarm);
        terminal.keys.releaseAllKeys();
      }
      if (!topAlarm || topAlarm.hasEnded) reminderDeadline.cancel();
      terminal.audio.stopAlarmUnlessIn(alarms);
    },
  };
}
