import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ButtonOption, isObjectEnabled } from '../../../isobus/virtualTerminal/objects/controls';
import { intersectBoxes } from '../../../isobus/virtualTerminal/presentation/boxes';
import { collectText } from '../../../isobus/virtualTerminal/presentation/objectText';
import { useServices } from '../../../stores/servicesContext';
import { scaleThickness } from '../drawing/boxStyles';
import { useCanvas } from '../drawing/canvasContext';
import { usePoolQuery } from '../drawing/poolHooks';
import { ChildObjects } from '../drawing/PoolObject';
import { ClippedBox, FilledBox } from '../drawing/primitives';
import { TouchTarget } from '../drawing/TouchTarget';

/** A button's face is 8 pixels smaller than the button in each dimension. */
const BUTTON_BORDER_PX = 4;
const OUTLINE_PX = 2;

function KeyTarget({ object, frame, ...viewProps }) {
  const { t } = useTranslation('virtualTerminal');
  const { virtualTerminal } = useServices();
  const { name, pool, parentId } = useCanvas();
  const text = usePoolQuery(pool, collectText, object.id);
  return (
    <TouchTarget
      objectId={object.id}
      frame={frame}
      aria-label={text || t('controls.key', { keyCode: object.keyCode })}
      onPress={() => virtualTerminal.pressKey(name, object.id, parentId)}
      onRelease={() => virtualTerminal.releaseKey(name, object.id)}
      onAbort={() => virtualTerminal.abortKey(name, object.id)}
      {...viewProps}
    />
  );
}

export function KeyView({ object, frame }) {
  const { isInteractive, keyStyle } = useCanvas();
  const contentFrame = useMemo(
    () => ({ ...frame, x: frame.x + keyStyle.insetX, y: frame.y + keyStyle.insetY }),
    [frame, keyStyle],
  );
  return (
    <>
      {!keyStyle.isTransparent && <FilledBox frame={frame} colorIndex={object.backgroundColor} />}
      <ChildObjects object={object} frame={contentFrame} />
      {isInteractive && <KeyTarget object={object} frame={frame} />}
    </>
  );
}

function useFaceFrame(frame, { width, height, options }) {
  const inset = options & ButtonOption.NO_BORDER ? 0 : BUTTON_BORDER_PX;
  return useMemo(() => {
    const origin = { x: frame.x + inset, y: frame.y + inset };
    const face = { ...origin, width: width - 2 * inset, height: height - 2 * inset };
    const clip = intersectBoxes(face, frame.clip);
    return clip && { ...frame, ...origin, clip };
  }, [frame, inset, width, height]);
}

export function ButtonView({ object, frame }) {
  const { scale, colors, isInteractive } = useCanvas();
  const faceFrame = useFaceFrame(frame, object);
  const hasOption = (option) => (object.options & option) !== 0;
  const isLatchable = hasOption(ButtonOption.LATCHABLE);
  const isLatched = isLatchable && hasOption(ButtonOption.LATCHED);
  const isEnabled = isObjectEnabled(object);
  const hasBorder = !hasOption(ButtonOption.SUPPRESS_BORDER | ButtonOption.NO_BORDER);
  const box = { x: 0, y: 0, width: object.width, height: object.height };
  const borderWidth = scaleThickness(BUTTON_BORDER_PX, scale);
  const bodyStyle = [
    !hasOption(ButtonOption.TRANSPARENT) && {
      backgroundColor: colors.styles[object.backgroundColor],
    },
    hasBorder && {
      borderColor: colors.styles[object.borderColor],
      borderWidth: scaleThickness(OUTLINE_PX, scale),
    },
  ];
  return (
    <>
      <ClippedBox frame={frame} box={box} style={bodyStyle} />
      {faceFrame && <ChildObjects object={object} frame={faceFrame} />}
      {hasBorder && (
        <ClippedBox
          frame={frame}
          box={box}
          style={[isLatched ? styles.sunken : styles.raised, { borderWidth }]}
        />
      )}
      {!isEnabled && !hasOption(ButtonOption.TRANSPARENT) && (
        <ClippedBox frame={frame} box={box} style={styles.disabled} />
      )}
      {isInteractive && isEnabled && (
        <KeyTarget
          object={object}
          frame={frame}
          {...(isLatchable && { role: 'switch', 'aria-checked': isLatched })}
        />
      )}
    </>
  );
}

const LIGHT = 'rgba(255, 255, 255, 0.3)';
const SHADOW = 'rgba(0, 0, 0, 0.25)';
const DEEP_SHADOW = 'rgba(0, 0, 0, 0.55)';

const styles = StyleSheet.create({
  raised: {
    borderTopColor: LIGHT,
    borderLeftColor: LIGHT,
    borderRightColor: SHADOW,
    borderBottomColor: SHADOW,
  },
  sunken: {
    borderTopColor: DEEP_SHADOW,
    borderLeftColor: DEEP_SHADOW,
    borderRightColor: LIGHT,
    borderBottomColor: LIGHT,
    backgroundColor: 'rgba(0, 0, 0, 0.12)',
  },
  disabled: { backgroundColor: 'rgba(153, 153, 153, 0.5)' },
});
