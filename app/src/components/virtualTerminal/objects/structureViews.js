import { useEffect, useMemo } from 'react';
import {
  computeNextAnimationValue,
  getAnimationFrameIndex,
} from '../../../isobus/virtualTerminal/presentation/animations';
import { WindowOption } from '../../../isobus/virtualTerminal/presentation/windowMasks';
import { useServices, useServiceState } from '../../../stores/servicesContext';
import { CanvasContext, useCanvas } from '../drawing/canvasContext';
import { useColorTable, useObject, usePool, useValue } from '../drawing/poolHooks';
import { ChildObjects, PoolObject } from '../drawing/PoolObject';
import { FilledBox } from '../drawing/primitives';

const MIN_ANIMATION_INTERVAL_MS = 50;
const NO_ITEM_INDEX = 255;
const OBJECT_POINTER_TYPE = 0;
const WORKING_SET_POINTER_TYPE = 2;

/** Draws a mask, working set or auxiliary object: a background and children. */
export function PanelView({ object, frame }) {
  return (
    <>
      <FilledBox frame={frame} colorIndex={object.backgroundColor} />
      <ChildObjects object={object} frame={frame} />
    </>
  );
}

/** Draws a free-form Window Mask. */
export function WindowMaskView({ object, frame }) {
  const Content = object.options & WindowOption.TRANSPARENT ? ChildObjects : PanelView;
  return <Content object={object} frame={frame} />;
}

export function ContainerView({ object, frame }) {
  return object.hidden ? null : <ChildObjects object={object} frame={frame} />;
}

export function PointerView({ object, frame }) {
  return <PoolObject id={object.value} parent={frame} />;
}

/** Draws the selected item of an Output List or Input List. */
export function ListItemView({ object, frame }) {
  const index = useValue(object.variableId, object.value);
  return index === NO_ITEM_INDEX ? null : <PoolObject id={object.itemIds[index]} parent={frame} />;
}

/** Draws an auxiliary object or the working set. The two types for assigned objects stay blank. */
export function AuxiliaryDesignatorView({ object, frame }) {
  const { pool } = useCanvas();
  if (object.pointerType === WORKING_SET_POINTER_TYPE) {
    return <PoolObject id={pool.workingSetId} parent={frame} />;
  }
  return (
    object.pointerType === OBJECT_POINTER_TYPE && (
      <PoolObject id={object.auxiliaryObjectId} parent={frame} />
    )
  );
}

/** Draws an Animation's current child. It advances only while it is displayed. */
export function AnimationView({ object, frame }) {
  const { virtualTerminal } = useServices();
  const { name } = useCanvas();
  const { id, value } = object;
  const isAdvancing = computeNextAnimationValue(object) !== value;
  const intervalMs = Math.max(object.refreshIntervalMs, MIN_ANIMATION_INTERVAL_MS);
  useEffect(() => {
    if (!isAdvancing) return undefined;
    const interval = setInterval(
      () => virtualTerminal.advanceAnimation(name, id, value),
      intervalMs,
    );
    return () => clearInterval(interval);
  }, [virtualTerminal, name, id, value, isAdvancing, intervalMs]);
  const child = object.children[getAnimationFrameIndex(object)];
  return child ? <PoolObject id={child.id} x={child.x} y={child.y} parent={frame} /> : null;
}

function ExternalObject({ name, objectId, frame }) {
  const canvas = useCanvas();
  const pool = usePool(name);
  const colors = useColorTable(pool);
  const externalCanvas = useMemo(
    () => ({ ...canvas, name, pool, colors }),
    [canvas, name, pool, colors],
  );
  return (
    <CanvasContext value={externalCanvas}>
      <PoolObject id={objectId} parent={frame} />
    </CanvasContext>
  );
}

/** Draws another working set's object while that one offers it, and otherwise the default. */
export function ExternalPointerView({ object, frame }) {
  const { virtualTerminal } = useServices();
  const { name } = useCanvas();
  // The answer depends on the reference object and on which working sets are present.
  useObject(object.externalReferenceNameId);
  useServiceState('virtualTerminal', (state) => state.workingSets);
  const target = virtualTerminal.resolveExternalObject(name, object);
  if (!target) return <PoolObject id={object.defaultObjectId} parent={frame} />;
  return <ExternalObject name={target.name} objectId={target.objectId} frame={frame} />;
}
