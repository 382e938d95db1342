import { ObjectType } from '../../../isobus/virtualTerminal/objects/objectType';
import { useServiceState } from '../../../stores/servicesContext';
import { usePool, usePoolObject } from '../drawing/poolHooks';
import { ListEditor } from './ListEditor';
import { NumberEditor } from './NumberEditor';
import { TextEditor } from './TextEditor';

const EDITORS = {
  [ObjectType.INPUT_NUMBER]: NumberEditor,
  [ObjectType.INPUT_LIST]: ListEditor,
  [ObjectType.INPUT_STRING]: TextEditor,
};

/** Shows the editor of the input object that the operator or the implement has opened. */
export function InputEditor({ layout }) {
  const openInput = useServiceState('virtualTerminal', (state) => state.openInput);
  const object = usePoolObject(usePool(openInput?.name), openInput?.objectId);
  const Editor = EDITORS[object?.type];
  if (!Editor) return null;
  return (
    <Editor
      key={`${openInput.name}:${object.id}`}
      name={openInput.name}
      object={object}
      layout={layout}
    />
  );
}
