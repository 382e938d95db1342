import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { intersectBoxes } from '../../../isobus/virtualTerminal/presentation/boxes';
import { createBoxStyle } from './boxStyles';
import { useBudgetClaim } from './budgets';
import { useCanvas } from './canvasContext';

// Every `box` here is in the coordinates of the object whose `frame` is given.

const moveToCanvas = (box, frame) => ({ ...box, x: box.x + frame.x, y: box.y + frame.y });

/** Returns the visible part of an object in its own coordinates. */
export function getLocalClip({ clip, x, y }) {
  return { ...clip, x: clip.x - x, y: clip.y - y };
}

/** Fills the visible part of `box`, or of the whole object, with a pool colour. */
export function FilledBox({ frame, box, colorIndex }) {
  const { scale, colors } = useCanvas();
  const visibleBox = box ? intersectBoxes(moveToCanvas(box, frame), frame.clip) : frame.clip;
  if (!visibleBox) return null;
  const backgroundColor = colors.styles[colorIndex];
  return <View style={[styles.inert, createBoxStyle(visibleBox, scale), { backgroundColor }]} />;
}

/** A view at `box` that cannot simply be made smaller, and so is clipped by a second view. */
export function ClippedBox({ frame, box, style, children }) {
  const { scale } = useCanvas();
  const canvasBox = moveToCanvas(box, frame);
  const visibleBox = intersectBoxes(canvasBox, frame.clip);
  if (!visibleBox) return null;
  const boxStyle = createBoxStyle(canvasBox, scale);
  if (visibleBox.width === box.width && visibleBox.height === box.height) {
    return <View style={[styles.inert, boxStyle, style]}>{children}</View>;
  }
  const clipStyle = createBoxStyle(visibleBox, scale);
  const offset = { left: boxStyle.left - clipStyle.left, top: boxStyle.top - clipStyle.top };
  return (
    <View style={[styles.inert, styles.clip, clipStyle]}>
      <View style={[boxStyle, offset, style]}>{children}</View>
    </View>
  );
}

/** An Svg in the object's coordinates. It covers only the visible part of `box` or the object. */
export function VectorSurface({ frame, box, children, ...viewProps }) {
  const { scale, budgets } = useCanvas();
  const visibleBox = box ? intersectBoxes(moveToCanvas(box, frame), frame.clip) : frame.clip;
  const area = visibleBox
    ? visibleBox.width * visibleBox.height * (scale * PixelRatio.get()) ** 2
    : 0;
  const isWithinBudget = useBudgetClaim(budgets.surfaceArea, area);
  if (!visibleBox || !isWithinBudget) return null;
  const style = createBoxStyle(visibleBox, scale);
  // Deriving the view box from the rounded style keeps rounding from stretching the drawing.
  const viewBox = [
    style.left / scale - frame.x,
    style.top / scale - frame.y,
    style.width / scale,
    style.height / scale,
  ].join(' ');
  return (
    <View style={[styles.inert, style]} {...viewProps}>
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="none">
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  clip: { overflow: 'hidden' },
});
