import { Image, StyleSheet } from 'react-native';
import { ObjectType } from '../../../isobus/virtualTerminal/objects/objectType';
import { getViewportZoom } from '../../../isobus/virtualTerminal/presentation/graphicsContexts';
import { resolvePointers } from '../../../isobus/virtualTerminal/presentation/objectSizes';
import {
  measureBitmap,
  measurePicture,
} from '../../../isobus/virtualTerminal/presentation/pictures';
import {
  getGraphicDataImage,
  layOutScaledGraphic,
} from '../../../isobus/virtualTerminal/presentation/scaledGraphics';
import { useCanvas } from '../drawing/canvasContext';
import { usePoolQuery } from '../drawing/poolHooks';
import { ClippedBox } from '../drawing/primitives';
import { useFlashing } from '../drawing/useFlashing';
import { usePictureUri } from '../drawing/usePictureUri';
import { GraphicsCanvas } from './GraphicsCanvas';

const PICTURE_FLASHING_OPTION = 0x02;
const SCALED_GRAPHIC_FLASHING_OPTION = 0x01;

function Bitmap({ frame, box, uri, isFlashing }) {
  const isHidden = useFlashing(isFlashing);
  if (!uri) return null;
  return (
    <ClippedBox frame={frame} box={box} style={isHidden && styles.hidden}>
      <Image source={{ uri }} resizeMode="stretch" fadeDuration={0} style={styles.image} />
    </ClippedBox>
  );
}

export function GraphicsContextView({ object, frame, magnification = 1 }) {
  const { viewportX: left, viewportY: top } = object;
  const zoom = getViewportZoom(object) * magnification;
  return <GraphicsCanvas context={object} frame={frame} left={left} top={top} zoom={zoom} />;
}

export function PictureView({ object, frame }) {
  const uri = usePictureUri(object, useCanvas().colors);
  if (object.canvasCopy) {
    const { context, isViewport } = object.canvasCopy;
    const magnification = object.width / object.actualWidth;
    return isViewport ? (
      <GraphicsContextView object={context} frame={frame} magnification={magnification} />
    ) : (
      <GraphicsCanvas context={context} frame={frame} left={0} top={0} zoom={magnification} />
    );
  }
  const box = { x: 0, y: 0, ...measurePicture(object) };
  const isFlashing = (object.options & PICTURE_FLASHING_OPTION) !== 0;
  return <Bitmap frame={frame} box={box} uri={uri} isFlashing={isFlashing} />;
}

export function ScaledGraphicView({ object, frame }) {
  const { pool, colors } = useCanvas();
  const source = usePoolQuery(pool, resolvePointers, object.value);
  const picture = source?.type === ObjectType.PICTURE_GRAPHIC ? source : undefined;
  const pictureUri = usePictureUri(picture, colors);
  const image =
    source?.type === ObjectType.GRAPHIC_DATA
      ? getGraphicDataImage(source)
      : pictureUri && { ...measureBitmap(picture), uri: pictureUri };
  if (!image) return null;
  const box = layOutScaledGraphic(object, image);
  const isFlashing = (object.options & SCALED_GRAPHIC_FLASHING_OPTION) !== 0;
  return <Bitmap frame={frame} box={box} uri={image.uri} isFlashing={isFlashing} />;
}

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%' },
  hidden: { opacity: 0 },
});
