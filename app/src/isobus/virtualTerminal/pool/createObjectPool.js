import { NULL_OBJECT_ID, ObjectType } from '../objects/objectType';

/** An implement can change a value 900 times a second; a display needs far fewer updates. */
const MIN_NOTIFICATION_INTERVAL_MS = 33;
const MAX_NOTIFICATION_INTERVAL_MS = 250;
/** Drawing may take one part of the thread's time in this many; frames and touches need the rest. */
const INTERVAL_PER_DRAWING_TIME = 6;

/**
 * Creates the mutable set of one working set's immutable objects. `view` is the side that a
 * display reads: while the pool is locked it keeps returning the objects from before the lock.
 */
export function createObjectPool({ clock, objects, workingSetId }) {
  const listenersById = new Map();
  const changedIds = new Set();
  let objectsBeforeLock = null;
  let notificationTimer = null;

  /** Runs once the thread has drawn the changes that were announced at `startMs`. */
  function scheduleNotification(startMs) {
    const drawingMs = clock.getMonotonicMs() - startMs;
    const intervalMs = Math.min(
      MAX_NOTIFICATION_INTERVAL_MS,
      Math.max(MIN_NOTIFICATION_INTERVAL_MS, drawingMs * INTERVAL_PER_DRAWING_TIME),
    );
    notificationTimer = clock.setTimeout(notifyListeners, Math.max(0, intervalMs - drawingMs));
  }

  function notifyListeners() {
    notificationTimer = null;
    if (changedIds.size === 0 || objectsBeforeLock) return;
    const startMs = clock.getMonotonicMs();
    notificationTimer = clock.setTimeout(() => scheduleNotification(startMs), 0);
    const listeners = [...changedIds].flatMap((id) => [...(listenersById.get(id) ?? [])]);
    changedIds.clear();
    listeners.forEach((listener) => listener());
  }

  function putObject(object) {
    if (objectsBeforeLock && !objectsBeforeLock.has(object.id)) {
      objectsBeforeLock.set(object.id, objects.get(object.id));
    }
    objects.set(object.id, object);
    if (!objectsBeforeLock && !listenersById.has(object.id)) return;
    changedIds.add(object.id);
    if (notificationTimer === null) notifyListeners();
  }

  const getObject = (id) => objects.get(id);
  const listObjects = () => [...objects.values()];
  const findObjectOfType = (type) => listObjects().find((object) => object.type === type);
  const getActiveMask = () => objects.get(objects.get(workingSetId)?.activeMaskId);

  /** Replaces an object with a changed copy, unless every change repeats the present value. */
  function updateObject(id, changes) {
    const object = objects.get(id);
    if (!object) return;
    for (const key in changes) {
      if (object[key] !== changes[key]) {
        putObject({ ...object, ...changes });
        return;
      }
    }
  }

  return {
    workingSetId,
    getObject,
    listObjects,
    putObject,
    updateObject,
    getActiveMask,
    getActiveMaskId: () => getActiveMask()?.id ?? NULL_OBJECT_ID,
    getSoftKeyMaskId: () => getActiveMask()?.softKeyMaskId ?? NULL_OBJECT_ID,
    findObjectOfType,

    /** Returns the object only if it has one of `types`. */
    getObjectOfType(id, ...types) {
      const object = objects.get(id);
      return object && types.includes(object.type) ? object : undefined;
    },

    /** Selects the colour map and palette that the special controls object names, or the defaults. */
    applySpecialControls() {
      const controls = findObjectOfType(ObjectType.WORKING_SET_SPECIAL_CONTROLS);
      updateObject(workingSetId, {
        colorMapId: controls?.colorMapId ?? NULL_OBJECT_ID,
        colorPaletteId: controls?.colorPaletteId ?? NULL_OBJECT_ID,
      });
    },

    lock() {
      objectsBeforeLock = new Map();
    },

    unlock() {
      objectsBeforeLock = null;
      if (notificationTimer === null) notifyListeners();
    },

    dispose() {
      if (notificationTimer !== null) clock.clearTimeout(notificationTimer);
    },

    view: {
      workingSetId,
      listObjects,
      getObject: (id) => (objectsBeforeLock?.has(id) ? objectsBeforeLock.get(id) : objects.get(id)),
      subscribe(id, listener) {
        if (!listenersById.has(id)) listenersById.set(id, new Set());
        const listeners = listenersById.get(id);
        listeners.add(listener);
        return () => {
          if (listeners.delete(listener) && listeners.size === 0) listenersById.delete(id);
        };
      },
    },
  };
}
