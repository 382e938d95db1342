import { createElement, memo, useMemo } from 'react';
import { MAX_NESTING_DEPTH } from '../../../isobus/virtualTerminal/capabilities';
import { intersectBoxes } from '../../../isobus/virtualTerminal/presentation/boxes';
import { measureObject } from '../../../isobus/virtualTerminal/presentation/objectSizes';
import { useBudgetClaim } from './budgets';
import { useCanvas } from './canvasContext';
import { useObject } from './poolHooks';
import { useMountBatch } from './useMountBatch';

/** Returns the frame in which a canvas draws its first objects. */
export function createRootFrame(width, height) {
  return { x: 0, y: 0, clip: { x: 0, y: 0, width, height }, ancestorKeys: [] };
}

function createFrame(parent, objectKey, { x, y, width, height }) {
  const { ancestorKeys } = parent;
  if (ancestorKeys.length > MAX_NESTING_DEPTH || ancestorKeys.includes(objectKey)) return null;
  const box = { x: parent.x + x, y: parent.y + y, width, height };
  const clip = width === undefined ? parent.clip : intersectBoxes(box, parent.clip);
  return clip && { x: box.x, y: box.y, clip, ancestorKeys: [...ancestorKeys, objectKey] };
}

/**
 * Draws the object `id` at (`x`, `y`) within the frame `parent`. A frame holds an object's origin
 * and visible box in canvas pixels. Objects clip themselves to it, so the native views are flat
 * siblings, nothing is scaled by a transform, and what is out of sight is not mounted.
 */
export const PoolObject = memo(function PoolObject({ id, x = 0, y = 0, parent }) {
  const { name, budgets, renderers } = useCanvas();
  const object = useObject(id);
  const isWithinBudget = useBudgetClaim(budgets.objects, 1);
  const { width, height } = (object && measureObject(object)) ?? {};
  const frame = useMemo(
    () => createFrame(parent, `${name}:${id}`, { x, y, width, height }),
    [parent, name, id, x, y, width, height],
  );
  if (!object || !renderers[object.type] || !frame || !isWithinBudget) return null;
  // The key ends a held press and restarts an animation when a pointer changes its target.
  return createElement(renderers[object.type], { key: id, object, frame });
});

/** Draws the children of `object` in order, each on top of the one before. */
export function ChildObjects({ object, frame }) {
  const isMounted = useMountBatch(object.children.length, useCanvas().budgets.objects);
  if (!isMounted) return null;
  return object.children.map(({ id, x, y }, index) => (
    <PoolObject key={index} id={id} x={x} y={y} parent={frame} />
  ));
}
