import { measureContent } from '../../isobus/virtualTerminal/presentation/objectSizes';
import { usePool, usePoolQuery } from './drawing/poolHooks';
import { PoolCanvas } from './PoolCanvas';

/** Draws an object as large as fits `maxWidth` x `maxHeight` points, or `fallback` if it is empty. */
export function FittedObject({
  name,
  objectId,
  maxWidth,
  maxHeight,
  maxScale = Infinity,
  fallback = null,
  ...canvasProps
}) {
  const box = usePoolQuery(usePool(name), measureContent, objectId);
  if (!box) return fallback;
  return (
    <PoolCanvas
      name={name}
      objectId={objectId}
      x={-box.x}
      y={-box.y}
      width={box.width}
      height={box.height}
      scale={Math.min(maxScale, maxWidth / box.width, maxHeight / box.height)}
      {...canvasProps}
    />
  );
}
