import { NULL_OBJECT_ID, ObjectType } from '../objects/objectType';

function describeWorkingSet({
  name,
  label,
  state,
  uploadProgress,
  error,
  pool,
  poolRevision,
  poolHash,
}) {
  return {
    name,
    label,
    state,
    uploadProgress,
    error,
    poolRevision,
    activeMaskId: pool?.getActiveMaskId() ?? NULL_OBJECT_ID,
    softKeyMaskId: pool?.getSoftKeyMaskId() ?? NULL_OBJECT_ID,
    hasAlarm: pool?.getActiveMask()?.type === ObjectType.ALARM_MASK,
    objectPoolHash: poolHash?.toString(16).padStart(8, '0') ?? null,
  };
}

function describeAlarm({ workingSet, maskId, hasEnded }) {
  const { priority } = workingSet.pool.getObject(maskId);
  return { name: workingSet.name, maskId, priority, hasEnded };
}

/** Returns the terminal's state as plain data, without the pools. */
export function describeTerminal({ workingSets, display, alarms, inputs }) {
  const alarm = alarms.getTopAlarm();
  const focus = inputs.getAnyFocus();
  const selectedInput = focus && { name: focus.workingSet.name, objectId: focus.objectId };
  return {
    workingSets: workingSets.list().map(describeWorkingSet),
    activeName: display.getSelectedWorkingSet()?.name ?? null,
    alarm: alarm && describeAlarm(alarm),
    selectedInput,
    openInput: focus?.isOpen ? selectedInput : null,
    isIdentifying: display.isIdentifying(),
  };
}
