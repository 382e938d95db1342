import { ActivationCode, FunctionCode, TouchState } from '../functionCode';
import { toUint16Bytes } from '../messageBytes';
import { ButtonOption } from '../objects/controls';
import { MacroEvent, NULL_OBJECT_ID, ObjectType } from '../objects/objectType';
import { isControlOperable } from './isControlOperable';

const REPEAT_INTERVAL_MS = 200;
const ACKNOWLEDGE_KEY = { id: NULL_OBJECT_ID, type: ObjectType.KEY, keyCode: 0 };
/** Aborted activations and touch states exist from this version on. */
const FIRST_VERSION_WITH_STATES = 4;

/** Turns the operator's touches on keys, buttons and the mask into messages and macros. */
export function createKeys(terminal) {
  const { clock } = terminal;
  let presses = [];
  let touch = null;

  const findPress = (workingSet, objectId) =>
    presses.find((press) => press.workingSet === workingSet && press.key.id === objectId);

  function sendActivation({ workingSet, key, parentId }, activationCode) {
    terminal.sendToWorkingSet(workingSet, [
      key.type === ObjectType.KEY
        ? FunctionCode.SOFT_KEY_ACTIVATION
        : FunctionCode.BUTTON_ACTIVATION,
      activationCode,
      ...toUint16Bytes(key.id),
      ...toUint16Bytes(parentId),
      key.keyCode,
    ]);
  }

  const isOperable = ({ workingSet, key, windowId }) =>
    isControlOperable(terminal, workingSet, key.id, windowId);

  function endPress(press, activationCode) {
    if (!presses.includes(press)) return;
    presses = presses.filter((other) => other !== press);
    clock.clearInterval(press.repeatTimer);
    const { workingSet, key, alarm } = press;
    const canAbort = workingSet.version >= FIRST_VERSION_WITH_STATES;
    const sentCode = canAbort ? activationCode : ActivationCode.RELEASED;
    sendActivation(press, sentCode);
    if (sentCode === ActivationCode.RELEASED)
      workingSet.macros.runEvent(key.id, MacroEvent.KEY_RELEASE);
    if (alarm) terminal.alarms.removeAlarm(alarm);
  }

  function repeatPress(press) {
    if (isOperable(press)) sendActivation(press, ActivationCode.HELD);
    else endPress(press, ActivationCode.RELEASED);
  }

  function toggleLatch(press) {
    const { workingSet, key, alarm } = press;
    const options = key.options ^ ButtonOption.LATCHED;
    const isLatched = (options & ButtonOption.LATCHED) !== 0;
    workingSet.pool.updateObject(key.id, { options });
    sendActivation(press, isLatched ? ActivationCode.PRESSED : ActivationCode.RELEASED);
    workingSet.macros.runEvent(key.id, isLatched ? MacroEvent.KEY_PRESS : MacroEvent.KEY_RELEASE);
    if (alarm) terminal.alarms.removeAlarm(alarm);
  }

  function sendPointingEvent(
    workingSet,
    { x, y, touchState, parentId = workingSet.pool.getActiveMaskId() },
  ) {
    const isPressed = touchState === TouchState.PRESSED;
    if (!isPressed && touch?.workingSet !== workingSet) return;
    const maskId = isPressed ? parentId : touch.parentId;
    touch = touchState === TouchState.RELEASED ? null : { workingSet, x, y, parentId: maskId };
    const toCoordinateBytes = (value) => toUint16Bytes(Math.max(0, Math.round(value)));
    const message = [FunctionCode.POINTING_EVENT, ...toCoordinateBytes(x), ...toCoordinateBytes(y)];
    if (workingSet.version >= FIRST_VERSION_WITH_STATES)
      terminal.sendToWorkingSet(workingSet, [...message, touchState]);
    else if (isPressed) terminal.sendToWorkingSet(workingSet, message);
    if (touchState !== TouchState.HELD) {
      workingSet.macros.runEvent(
        maskId,
        isPressed ? MacroEvent.POINTING_PRESS : MacroEvent.POINTING_RELEASE,
      );
    }
  }

  function releaseKeys(predicate) {
    presses.filter(predicate).forEach((press) => endPress(press, ActivationCode.RELEASED));
    if (touch && predicate(touch))
      sendPointingEvent(touch.workingSet, { ...touch, touchState: TouchState.RELEASED });
  }

  return {
    sendPointingEvent,
    releaseKey: (workingSet, objectId) =>
      endPress(findPress(workingSet, objectId), ActivationCode.RELEASED),
    abortKey: (workingSet, objectId) =>
      endPress(findPress(workingSet, objectId), ActivationCode.ABORTED),
    releaseKeysOf: (workingSet) => releaseKeys((press) => press.workingSet === workingSet),
    releaseAllKeys: () => releaseKeys(() => true),

    /** `windowId` is given only for a key in a window mask or key group. */
    pressKey(workingSet, objectId, windowId) {
      const key = workingSet.pool.getObjectOfType(objectId, ObjectType.KEY, ObjectType.BUTTON);
      if (!key || findPress(workingSet, objectId) || !isOperable({ workingSet, key, windowId }))
        return;
      const press = {
        workingSet,
        key,
        windowId,
        parentId: windowId ?? workingSet.pool.getActiveMaskId(),
        alarm: terminal.alarms.markAnswered(workingSet),
      };
      if (key.options & ButtonOption.LATCHABLE) {
        toggleLatch(press);
        return;
      }
      press.repeatTimer = clock.setInterval(
        () => terminal.runAction(() => repeatPress(press)),
        REPEAT_INTERVAL_MS,
      );
      presses.push(press);
      sendActivation(press, ActivationCode.PRESSED);
      workingSet.macros.runEvent(key.id, MacroEvent.KEY_PRESS);
    },

    /** Acknowledges the top alarm, or else an alarm mask that the displayed working set keeps active. */
    acknowledgeAlarm() {
      const alarm = terminal.alarms.getTopAlarm();
      const { workingSet, pool, maskId } = terminal.display.getDisplayed();
      if (!alarm?.hasEnded && pool?.getObjectOfType(maskId, ObjectType.ALARM_MASK)) {
        const press = { workingSet, key: ACKNOWLEDGE_KEY, parentId: maskId };
        sendActivation(press, ActivationCode.PRESSED);
        sendActivation(press, ActivationCode.RELEASED);
      }
      if (alarm) terminal.alarms.removeAlarm(alarm);
    },
  };
}
