import { ObjectType } from '@drawbar/app/src/isobus/virtualTerminal/objects/objectType';
import { serializeObjectPool } from '@drawbar/app/src/isobus/virtualTerminal/objects/serializeObjectPool';
import { encodeString } from '@drawbar/app/src/isobus/virtualTerminal/objects/strings';

import { ALARM_PRIORITIES } from '../implements/createOperatorPanel';
import {
  encodeChangeNumericValue,
  encodeChangeStringValue,
} from '../isobus/virtualTerminalMessages';
import { Color, getColorIndex } from './palette';

const WORKING_SET_ID = 0;
const FIRST_OBJECT_ID = 1000;
const BACKGROUND = { backgroundColor: getColorIndex(Color.WHITE) };

/**
 * Collects an object pool together with its behaviour. A binding keeps one value on the VT up to
 * date and belongs to the next mask that is added.
 */
export function createPoolBuilder() {
  const objects = [];
  const sharedObjectIds = new Map();
  const pool = {
    workingSetId: WORKING_SET_ID,
    maskIds: {},
    alarmMaskIds: {},
    bindingsByMaskId: new Map(),
    actions: new Map(),
    inputWriters: new Map(),
  };
  let bindings = [];

  function addObject(type, attributes) {
    const id = FIRST_OBJECT_ID + objects.length;
    objects.push({ id, type, ...attributes });
    return id;
  }

  function bindCommand(key, encode) {
    bindings.push({ key, encode });
  }

  function addMaskObject(type, attributes) {
    const maskId = addObject(type, {
      ...BACKGROUND,
      ...attributes,
      children: attributes.children.flat(Infinity),
    });
    pool.bindingsByMaskId.set(maskId, bindings);
    bindings = [];
    return maskId;
  }

  return {
    addObject,
    bindCommand,

    /** Adds an object once for each distinct `key`, which defaults to its attributes. */
    addSharedObject(type, attributes, key = JSON.stringify([type, attributes])) {
      if (!sharedObjectIds.has(key)) sharedObjectIds.set(key, addObject(type, attributes));
      return sharedObjectIds.get(key);
    },

    /** Adds a variable that shows `read()` and passes the operator's entries to `write`. */
    addNumberVariable(read, write) {
      const id = addObject(ObjectType.NUMBER_VARIABLE, { value: 0 });
      bindCommand(id, () => encodeChangeNumericValue(id, Number(read())));
      if (write) pool.inputWriters.set(id, write);
      return id;
    },

    addStringVariable(length, read, write) {
      const id = addObject(ObjectType.STRING_VARIABLE, { value: encodeString(' '.repeat(length)) });
      bindCommand(id, () => encodeChangeStringValue(id, read().slice(0, length)));
      if (write) pool.inputWriters.set(id, (text) => write(text.trimEnd()));
      return id;
    },

    /** Adds a pointer that shows `trueId` while `read()` holds, and otherwise `falseId`. */
    addSwitch(read, trueId, falseId) {
      const id = addObject(ObjectType.OBJECT_POINTER, { value: falseId });
      bindCommand(id, () => encodeChangeNumericValue(id, read() ? trueId : falseId));
      return id;
    },

    /** Adds a key or a button. `run` is called on release, or while held if `isRepeating`. */
    addControl(type, attributes, { run, isRepeating = false }) {
      const id = addObject(type, { ...attributes, keyCode: pool.actions.size + 1 });
      pool.actions.set(id, { run, isRepeating });
      return id;
    },

    addSoftKeyMask: (itemIds) => addObject(ObjectType.SOFT_KEY_MASK, { ...BACKGROUND, itemIds }),

    addDataMask(name, attributes) {
      pool.maskIds[name] = addMaskObject(ObjectType.DATA_MASK, attributes);
    },

    addAlarmMask(priorityName, attributes) {
      const priority = ALARM_PRIORITIES.indexOf(priorityName);
      pool.alarmMaskIds[priorityName] = addMaskObject(ObjectType.ALARM_MASK, {
        ...attributes,
        priority,
        acousticSignal: priority,
      });
    },

    /** Adds the working set with its `designator` children and serializes the pool. */
    finishPool(designator) {
      const workingSet = {
        ...BACKGROUND,
        id: WORKING_SET_ID,
        type: ObjectType.WORKING_SET,
        selectable: 1,
        activeMaskId: pool.maskIds.work,
        children: designator,
        languages: ['en'],
      };
      return { ...pool, bytes: serializeObjectPool([workingSet, ...objects]) };
    },
  };
}
