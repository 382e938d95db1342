import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createBudgets } from './drawing/budgets';
import { CanvasContext } from './drawing/canvasContext';
import { useColorTable, usePool } from './drawing/poolHooks';
import { createRootFrame, PoolObject } from './drawing/PoolObject';
import { RENDERERS } from './objects/renderers';

const PLAIN_KEY_STYLE = { isTransparent: false, insetX: 0, insetY: 0 };

/**
 * Draws one object of the working set `name` at (`x`, `y`) on `width` x `height` pool pixels,
 * each `scale` points wide. `children` lie beneath it. `parentId` is the window mask or key group
 * that events name; by default they name the active mask.
 */
export function PoolCanvas({
  name,
  objectId,
  x,
  y,
  width,
  height,
  scale,
  isInteractive = false,
  keyStyle = PLAIN_KEY_STYLE,
  parentId,
  children,
  ...viewProps
}) {
  const pool = usePool(name);
  const colors = useColorTable(pool);
  const [budgets] = useState(createBudgets);
  const canvas = useMemo(
    () => ({
      name,
      pool,
      colors,
      scale,
      isInteractive,
      keyStyle,
      parentId,
      budgets,
      renderers: RENDERERS,
    }),
    [name, pool, colors, scale, isInteractive, keyStyle, parentId, budgets],
  );
  const frame = useMemo(() => createRootFrame(width, height), [width, height]);
  const size = { width: width * scale, height: height * scale };
  return (
    <View style={[size, !isInteractive && styles.inert]} {...viewProps}>
      {children}
      <CanvasContext value={canvas}>
        <PoolObject key={name} id={objectId} x={x} y={y} parent={frame} />
      </CanvasContext>
    </View>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
