import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { NULL_OBJECT_ID } from '../../../isobus/virtualTerminal/objects/objectType';
import {
  createColorTable,
  STANDARD_COLOR_TABLE,
} from '../../../isobus/virtualTerminal/presentation/colors';
import { useServices, useServiceState } from '../../../stores/servicesContext';
import { useCanvas } from './canvasContext';
import { createPoolQuery } from './createPoolQuery';

const doNothing = () => {};

/** Returns a working set's pool, or null while it has none. A reloaded pool is a new object. */
export function usePool(name) {
  const { virtualTerminal } = useServices();
  return useServiceState('virtualTerminal', () => virtualTerminal.getPool(name) ?? null);
}

/** Returns an object of `pool`, and renders again only when that object changes. */
export function usePoolObject(pool, objectId) {
  const id = objectId ?? NULL_OBJECT_ID;
  const subscribe = useCallback(
    (listener) => (pool && id !== NULL_OBJECT_ID ? pool.subscribe(id, listener) : doNothing),
    [pool, id],
  );
  return useSyncExternalStore(subscribe, () => pool?.getObject(id));
}

/** Returns an object of the enclosing canvas's pool. */
export function useObject(objectId) {
  return usePoolObject(useCanvas().pool, objectId);
}

/** Returns the value of the variable `variableId`, or `ownValue` if that is the null id. */
export function useValue(variableId, ownValue) {
  return useObject(variableId)?.value ?? ownValue;
}

/** Returns `query(getObject, objectId)`, and renders again when an object that it read changes. */
export function usePoolQuery(pool, query, objectId) {
  const source = useMemo(
    () => createPoolQuery(pool, (getObject) => query(getObject, objectId)),
    [pool, query, objectId],
  );
  return useSyncExternalStore(source.subscribe, source.getResult);
}

/** Returns the colour table that a pool has selected. */
export function useColorTable(pool) {
  const workingSet = usePoolObject(pool, pool?.workingSetId);
  const colorMap = usePoolObject(pool, workingSet?.colorMapId);
  const palette = usePoolObject(pool, workingSet?.colorPaletteId);
  return useMemo(() => {
    if (!colorMap && !palette) return STANDARD_COLOR_TABLE;
    return createColorTable({
      mappedIndexes: colorMap?.colorIndexes,
      paletteColors: palette?.colors.map(({ red, green, blue, alpha }) => [
        red,
        green,
        blue,
        alpha,
      ]),
    });
  }, [colorMap, palette]);
}
