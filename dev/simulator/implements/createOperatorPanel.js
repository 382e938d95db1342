import { ActivationCode } from '@drawbar/app/src/isobus/virtualTerminal/functionCode';

import { encodeChangeActiveMask } from '../isobus/virtualTerminalMessages';

export const ALARM_PRIORITIES = ['high', 'medium', 'low'];

const ACKNOWLEDGE_KEY_CODE = 0;
const ACTIVE_MASK_KEY = 'activeMask';

/**
 * Runs an implement's screens. `buildPool(navigation)` returns the pool with its bindings, which
 * the panel sends to the VT, and its handlers, which the panel calls for the operator's events.
 */
export function createOperatorPanel(buildPool) {
  let maskName = 'work';
  let alarmPriority = null;
  /** The handler of the held key, which runs until the VT reports its release. */
  let heldAction = null;

  const navigation = {
    showMask(name) {
      maskName = name;
      alarmPriority = null;
    },
    raiseAlarm(priority = 'medium') {
      if (!ALARM_PRIORITIES.includes(priority)) {
        throw new RangeError(`priority="${priority}" is not one of ${ALARM_PRIORITIES.join(', ')}`);
      }
      alarmPriority = priority;
    },
    clearAlarm() {
      alarmPriority = null;
    },
  };
  const pool = buildPool(navigation);
  const getActiveMaskId = () =>
    alarmPriority ? pool.alarmMaskIds[alarmPriority] : pool.maskIds[maskName];

  function handleActivation({ type, objectId, keyCode, activationCode }) {
    const action = pool.actions.get(objectId);
    if (activationCode === ActivationCode.PRESSED) {
      heldAction = action?.isRepeating ? action : null;
      heldAction?.run();
    } else if (activationCode === ActivationCode.HELD) {
      heldAction?.run();
    } else if (heldAction) {
      heldAction = null;
    } else if (activationCode === ActivationCode.RELEASED) {
      if (type === 'softKey' && keyCode === ACKNOWLEDGE_KEY_CODE) navigation.clearAlarm();
      else action?.run();
    }
  }

  return {
    ...navigation,
    poolBytes: pool.bytes,
    getState: () => ({ maskName, alarmPriority, activeMaskId: getActiveMaskId() }),

    handleEvent(event, client) {
      if (event.type === 'softKey' || event.type === 'button') handleActivation(event);
      if (!pool.inputWriters.has(event.objectId) || event.value === undefined) return;
      pool.inputWriters.get(event.objectId)(event.value);
      client.invalidateCommand(event.objectId);
    },

    /** Sends the values of the active mask, then the mask change, so it never shows stale values. */
    refresh(client) {
      const maskId = getActiveMaskId();
      for (const { key, encode } of pool.bindingsByMaskId.get(maskId))
        client.setCommand(key, encode());
      client.setCommand(ACTIVE_MASK_KEY, encodeChangeActiveMask(pool.workingSetId, maskId));
    },
  };
}
