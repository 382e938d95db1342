import { useTranslation } from 'react-i18next';
import { Path, Rect } from 'react-native-svg';
import { isObjectEnabled } from '../../../isobus/virtualTerminal/objects/controls';
import { createPolylinePath } from '../../../isobus/virtualTerminal/presentation/shapes';
import { useServices } from '../../../stores/servicesContext';
import { useCanvas } from '../drawing/canvasContext';
import { useObject, useValue } from '../drawing/poolHooks';
import { FilledBox, VectorSurface } from '../drawing/primitives';
import { TouchTarget } from '../drawing/TouchTarget';
import { ListItemView } from './structureViews';
import { NumberView, StringView } from './textViews';

const CHECK_MARK = [
  { x: 0.2, y: 0.52 },
  { x: 0.42, y: 0.74 },
  { x: 0.8, y: 0.26 },
];

function InputTarget({ object, frame, labelKey, onOpen, ...viewProps }) {
  const { t } = useTranslation('virtualTerminal');
  const { virtualTerminal } = useServices();
  const { name, isInteractive } = useCanvas();
  if (!isInteractive || !isObjectEnabled(object)) return null;
  function openInput() {
    virtualTerminal.openInput(name, object.id);
    onOpen?.();
  }
  return (
    <TouchTarget
      objectId={object.id}
      frame={frame}
      aria-label={t(labelKey)}
      onRelease={openInput}
      {...viewProps}
    />
  );
}

function createInputView(ValueView, labelKey) {
  return function InputView({ object, frame }) {
    return (
      <>
        <ValueView object={object} frame={frame} />
        <InputTarget object={object} frame={frame} labelKey={labelKey} />
      </>
    );
  };
}

export const InputStringView = createInputView(StringView, 'controls.editText');
export const InputNumberView = createInputView(NumberView, 'controls.editNumber');
export const InputListView = createInputView(ListItemView, 'controls.chooseItem');

/** Draws an Input Boolean, which toggles at once instead of opening an editor. */
export function InputBooleanView({ object, frame }) {
  const { virtualTerminal } = useServices();
  const { colors } = useCanvas();
  const isChecked = useValue(object.variableId, object.value) !== 0;
  const color = colors.styles[useObject(object.fontAttributesId)?.color ?? 0];
  const { width } = object;
  return (
    <>
      <FilledBox frame={frame} colorIndex={object.backgroundColor} />
      <VectorSurface frame={frame}>
        <Rect x={0.5} y={0.5} width={width - 1} height={width - 1} fill="none" stroke={color} />
        {isChecked && (
          <Path
            d={createPolylinePath(CHECK_MARK.map(({ x, y }) => ({ x: x * width, y: y * width })))}
            fill="none"
            stroke={color}
            strokeWidth={width / 8}
          />
        )}
      </VectorSurface>
      <InputTarget
        object={object}
        frame={frame}
        labelKey="controls.option"
        role="checkbox"
        aria-checked={isChecked}
        onOpen={() => virtualTerminal.commitNumericValue(isChecked ? 0 : 1)}
      />
    </>
  );
}
