import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, G, Mask, Rect } from 'react-native-svg';
import { intersectBoxes } from '../../../isobus/virtualTerminal/presentation/boxes';
import { describeFont } from '../../../isobus/virtualTerminal/presentation/fonts';
import {
  getTransparentColorIndex,
  groupOperations,
  traceOperation,
  usesColor,
} from '../../../isobus/virtualTerminal/presentation/graphicsContexts';
import { layOutText } from '../../../isobus/virtualTerminal/presentation/textLayout';
import { createBoxStyle } from '../drawing/boxStyles';
import { CanvasContext, useCanvas } from '../drawing/canvasContext';
import { GlyphLines } from '../drawing/GlyphLines';
import { PoolObject } from '../drawing/PoolObject';
import { getLocalClip, VectorSurface } from '../drawing/primitives';
import { ShapePaths, useDefinitionId } from '../drawing/ShapePaths';

const TEXT_CLIP = { x: 0, y: 0, width: Infinity, height: Infinity };

function TextOperation({ operation }) {
  const { colors } = useCanvas();
  const font = describeFont(operation.font);
  const lines = layOutText(operation.text, font, { width: 0, height: 0, clip: TEXT_CLIP });
  return (
    <G transform={`translate(${operation.x} ${operation.y})`}>
      {operation.backgroundColor !== null &&
        lines.map(({ x, y, width, height }) => (
          <Rect
            key={y}
            {...{ x, y, width, height }}
            fill={colors.styles[operation.backgroundColor]}
          />
        ))}
      <GlyphLines lines={lines} font={font} color={colors.styles[font.colorIndex]} />
    </G>
  );
}

const Operation = memo(function Operation({ operation }) {
  if (operation.kind === 'text') return <TextOperation operation={operation} />;
  const { origin, ...paths } = traceOperation(operation);
  return (
    <G transform={`translate(${origin.x} ${origin.y})`}>
      <ShapePaths {...paths} origin={origin} />
    </G>
  );
});

const operationKeys = new WeakMap();
let nextOperationKey = 0;

/** Old operations drop off the front of the list, so an index would re-render all the others. */
function getOperationKey(operation) {
  if (!operationKeys.has(operation)) operationKeys.set(operation, nextOperationKey++);
  return operationKeys.get(operation);
}

/** Drawing in the transparent colour erases, so a mask repeats the drawing in black and white. */
function TransparencyMask({ box, transparentIndex, children }) {
  const canvas = useCanvas();
  const id = useDefinitionId();
  const maskCanvas = useMemo(() => {
    const maskStyles = canvas.colors.styles.map((_, index) =>
      index === transparentIndex ? 'black' : 'white',
    );
    return { ...canvas, colors: { ...canvas.colors, styles: maskStyles } };
  }, [canvas, transparentIndex]);
  return (
    <>
      <Defs>
        <Mask id={id} maskUnits="userSpaceOnUse" {...box}>
          <CanvasContext value={maskCanvas}>{children}</CanvasContext>
        </Mask>
      </Defs>
      <G mask={`url(#${id})`}>{children}</G>
    </>
  );
}

function OperationSurface({ operations, frame, transparentIndex }) {
  const elements = operations.map((operation) => (
    <Operation key={getOperationKey(operation)} operation={operation} />
  ));
  const erases = operations.some((operation) => usesColor(operation, transparentIndex));
  return (
    <VectorSurface frame={frame}>
      {erases ? (
        <TransparencyMask box={getLocalClip(frame)} transparentIndex={transparentIndex}>
          {elements}
        </TransparencyMask>
      ) : (
        elements
      )}
    </VectorSurface>
  );
}

/** Draws a Graphics Context into `frame`, with its pixel (`left`, `top`) at the frame's origin. */
export function GraphicsCanvas({ context, frame, left, top, zoom }) {
  const canvas = useCanvas();
  const zoomedCanvas = useMemo(
    () => ({
      ...canvas,
      scale: canvas.scale * zoom,
      isInteractive: false,
    }),
    [canvas, zoom],
  );
  const { canvasWidth, canvasHeight } = context;
  const zoomedFrame = useMemo(() => {
    const x = (frame.x - frame.clip.x) / zoom - left;
    const y = (frame.y - frame.clip.y) / zoom - top;
    const viewport = {
      x: 0,
      y: 0,
      width: frame.clip.width / zoom,
      height: frame.clip.height / zoom,
    };
    const clip = intersectBoxes(viewport, { x, y, width: canvasWidth, height: canvasHeight });
    return clip && { ...frame, x, y, clip };
  }, [frame, left, top, zoom, canvasWidth, canvasHeight]);
  if (!zoomedFrame) return null;

  const transparentIndex = getTransparentColorIndex(context);
  const canvasColor = context.canvasColor ?? context.backgroundColor;
  const canvasBox = { x: 0, y: 0, width: canvasWidth, height: canvasHeight };
  const background = { kind: 'erase', ...canvasBox, color: canvasColor };
  const groups = groupOperations([background, ...(context.operations ?? [])]);
  return (
    <View style={[styles.viewport, createBoxStyle(frame.clip, canvas.scale)]}>
      <CanvasContext value={zoomedCanvas}>
        {groups.map((group, index) =>
          group.kind === 'object' ? (
            <PoolObject
              key={index}
              id={group.objectId}
              x={group.x}
              y={group.y}
              parent={zoomedFrame}
            />
          ) : (
            <OperationSurface
              key={index}
              operations={group.operations}
              frame={zoomedFrame}
              transparentIndex={transparentIndex}
            />
          ),
        )}
      </CanvasContext>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden', pointerEvents: 'none' },
});
