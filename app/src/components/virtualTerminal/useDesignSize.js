import { useCallback } from 'react';
import { MASK_TYPES, ObjectType } from '../../isobus/virtualTerminal/objects/objectType';
import {
  estimateKeySize,
  estimateMaskSize,
} from '../../isobus/virtualTerminal/presentation/designSizes';
import { usePool, usePoolQuery } from './drawing/poolHooks';

const KEY_TYPES = [ObjectType.KEY];

/** Estimates from all objects of `types`, so the size stays the same from one mask to the next. */
function useEstimate(name, estimate, types, shownId) {
  const pool = usePool(name);
  const query = useCallback(
    (getObject) => {
      const objects = pool?.listObjects().filter(({ type }) => types.includes(type)) ?? [];
      return estimate(
        getObject,
        objects.map(({ id }) => id),
      );
    },
    [pool, estimate, types],
  );
  // A new `shownId` repeats the query, which then sees objects that were added at run time.
  return usePoolQuery(pool, query, shownId);
}

/** Returns the mask size in pool pixels that the working set `name` was designed for. */
export const useDesignedMaskSize = (name, maskId) =>
  useEstimate(name, estimateMaskSize, MASK_TYPES, maskId);

/** Returns the `{width, height}` of the designators that the working set's keys were designed for. */
export const useDesignedKeySize = (name, softKeyMaskId) =>
  useEstimate(name, estimateKeySize, KEY_TYPES, softKeyMaskId);
