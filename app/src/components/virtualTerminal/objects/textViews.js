import { useMemo } from 'react';
import { useFormatters } from '../../../i18n/useFormatters';
import { decodeString } from '../../../isobus/virtualTerminal/objects/strings';
import { uniteBoxes } from '../../../isobus/virtualTerminal/presentation/boxes';
import { describeFont } from '../../../isobus/virtualTerminal/presentation/fonts';
import { formatNumber } from '../../../isobus/virtualTerminal/presentation/numbers';
import { condenseText } from '../../../isobus/virtualTerminal/presentation/objectText';
import { layOutText } from '../../../isobus/virtualTerminal/presentation/textLayout';
import { useCanvas } from '../drawing/canvasContext';
import { GlyphLines } from '../drawing/GlyphLines';
import { useObject, useValue } from '../drawing/poolHooks';
import { FilledBox, getLocalClip, VectorSurface } from '../drawing/primitives';
import { useFlashing } from '../drawing/useFlashing';

const TRANSPARENT_OPTION = 0x01;
const WRAP_OPTION = 0x02;
const WRAP_ON_HYPHEN_OPTION = 0x04;

function TextField({ object, frame, font, text, isWrapped = false, wrapsOnHyphen = false }) {
  const { colors } = useCanvas();
  const isAlternatePhase = useFlashing(font.flashesHidden || font.flashesInverted);
  const isHidden = isAlternatePhase && font.flashesHidden;
  const isInverted = font.isInverted !== (isAlternatePhase && !font.flashesHidden);
  const [foregroundIndex, backgroundIndex] = isInverted
    ? [object.backgroundColor, font.colorIndex]
    : [font.colorIndex, object.backgroundColor];
  const { width, height, justification } = object;
  const clip = getLocalClip(frame);
  const lines = layOutText(text, font, {
    width,
    height,
    justification,
    isWrapped,
    wrapsOnHyphen,
    clip,
  });
  const isOpaque = isInverted || !(object.options & TRANSPARENT_OPTION);
  return (
    <>
      {isOpaque && <FilledBox frame={frame} colorIndex={backgroundIndex} />}
      {lines.length > 0 && !isHidden && (
        <VectorSurface
          frame={frame}
          box={uniteBoxes(lines)}
          accessible
          role="img"
          aria-label={condenseText(text)}
        >
          <GlyphLines lines={lines} font={font} color={colors.styles[foregroundIndex]} />
        </VectorSurface>
      )}
    </>
  );
}

/** Draws an Output String or Input String. */
export function StringView({ object, frame }) {
  const fontAttributes = useObject(object.fontAttributesId);
  const bytes = useValue(object.variableId, object.value);
  const fontType = fontAttributes?.fontType;
  const text = useMemo(() => decodeString(bytes, fontType), [bytes, fontType]);
  return (
    <TextField
      object={object}
      frame={frame}
      font={describeFont(fontAttributes)}
      text={text}
      isWrapped={(object.options & WRAP_OPTION) !== 0}
      wrapsOnHyphen={(object.options & WRAP_ON_HYPHEN_OPTION) !== 0}
    />
  );
}

/** Draws an Output Number or Input Number. */
export function NumberView({ object, frame }) {
  const { decimalSeparator } = useFormatters();
  const font = describeFont(useObject(object.fontAttributesId));
  const rawValue = useValue(object.variableId, object.value);
  const columnCount = Math.floor(object.width / font.cellWidth);
  const text = formatNumber(object, rawValue, { columnCount, decimalSeparator });
  return <TextField object={object} frame={frame} font={font} text={text} />;
}
