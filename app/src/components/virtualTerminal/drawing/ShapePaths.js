import { useId } from 'react';
import { Defs, Image, Path, Pattern } from 'react-native-svg';
import { measureBitmap } from '../../../isobus/virtualTerminal/presentation/pictures';
import {
  convertLineArt,
  FillType,
  getFillColorIndex,
  getPenWidth,
} from '../../../isobus/virtualTerminal/presentation/shapes';
import { useCanvas } from './canvasContext';
import { useObject } from './poolHooks';
import { usePictureUri } from './usePictureUri';

/** Returns an id for an Svg definition; `url(#…)` does not accept the punctuation of React's ids. */
export function useDefinitionId() {
  return `definition${useId().replace(/\W/g, '')}`;
}

function PatternFill({ path, patternId, origin }) {
  const picture = useObject(patternId);
  const uri = usePictureUri(picture, useCanvas().colors);
  const id = useDefinitionId();
  if (!uri) return null;
  const { width, height } = measureBitmap(picture);
  return (
    <>
      <Defs>
        <Pattern
          id={id}
          patternUnits="userSpaceOnUse"
          patternTransform={`translate(${-origin.x} ${-origin.y})`}
          width={width}
          height={height}
        >
          <Image href={{ uri }} width={width} height={height} />
        </Pattern>
      </Defs>
      <Path d={path} fill={`url(#${id})`} fillRule="evenodd" />
    </>
  );
}

/**
 * Draws a traced shape inside an Svg with its Line and Fill Attributes. `origin` is the shape's
 * position on the canvas: patterns are anchored to the canvas, so adjacent shapes line up.
 */
export function ShapePaths({ shape: { strokePath, fillPath }, line, fill, origin }) {
  const { colors } = useCanvas();
  const penWidth = getPenWidth(line);
  const dashes = penWidth > 0 ? convertLineArt(line.lineArt, penWidth) : null;
  const fillColorIndex = getFillColorIndex(line, fill);
  return (
    <>
      {Boolean(fillPath) && fill?.fillType === FillType.PATTERN && (
        <PatternFill path={fillPath} patternId={fill.patternId} origin={origin} />
      )}
      {Boolean(fillPath) && fillColorIndex !== null && (
        <Path d={fillPath} fill={colors.styles[fillColorIndex]} fillRule="evenodd" />
      )}
      {Boolean(strokePath) && penWidth > 0 && (
        <Path
          d={strokePath}
          fill="none"
          stroke={colors.styles[line.color]}
          strokeWidth={penWidth}
          strokeLinecap={dashes ? 'butt' : 'square'}
          strokeMiterlimit={2}
          strokeDasharray={dashes?.dashArray}
          strokeDashoffset={dashes?.dashOffset}
        />
      )}
    </>
  );
}
