import { ButtonOption } from '../controls';
import {
  background,
  CHILDREN,
  count,
  COUNTED_CHILDREN,
  COUNTED_CHILDREN_AND_MACROS,
  DRAWN,
  list,
  MACROS,
  objectId,
  READ_ONLY,
  reference,
  size,
  uint32,
  uint8,
} from '../fields';
import { MASK_TYPES, ObjectType } from '../objectType';
import { BYTES, ID_LIST, LABEL_LIST, LANGUAGE_LIST, UINT16 } from '../valueTypes';

const SOFT_KEY_MASK_REFERENCE = reference('softKeyMaskId', 2, ObjectType.SOFT_KEY_MASK);
const KEY_LIST = [count('itemIds'), count('macros'), list('itemIds', ID_LIST, DRAWN), MACROS];
const EXTERNAL_NAME = [uint8('options', 1), uint32('nameLow', 2), uint32('nameHigh', 3)];

/** Masks, containers, controls and the objects that link them. */
export const STRUCTURE_LAYOUTS = {
  [ObjectType.WORKING_SET]: [
    uint8('backgroundColour', 1, READ_ONLY),
    uint8('selectable', 2, READ_ONLY),
    objectId('activeMaskId', 3, { isReadOnly: true, referenceTypes: MASK_TYPES }),
    count('children'),
    count('macros'),
    count('languages'),
    CHILDREN,
    MACROS,
    list('languages', LANGUAGE_LIST),
  ],
  [ObjectType.DATA_MASK]: [background(1), SOFT_KEY_MASK_REFERENCE, COUNTED_CHILDREN_AND_MACROS],
  [ObjectType.ALARM_MASK]: [
    background(1),
    SOFT_KEY_MASK_REFERENCE,
    uint8('priority', 3, { max: 2 }),
    uint8('acousticSignal', 4, { max: 3 }),
    COUNTED_CHILDREN_AND_MACROS,
  ],
  [ObjectType.CONTAINER]: [
    size(1, READ_ONLY),
    uint8('hidden', 3, READ_ONLY),
    COUNTED_CHILDREN_AND_MACROS,
  ],
  [ObjectType.SOFT_KEY_MASK]: [background(1), ...KEY_LIST],
  [ObjectType.KEY]: [background(1), uint8('keyCode', 2), COUNTED_CHILDREN_AND_MACROS],
  [ObjectType.BUTTON]: [
    size(1),
    background(3),
    uint8('borderColour', 4),
    uint8('keyCode', 5),
    uint8('options', 6, { fixedBits: ButtonOption.LATCHABLE }),
    COUNTED_CHILDREN_AND_MACROS,
  ],
  [ObjectType.WINDOW_MASK]: [
    uint8('columnCount'),
    uint8('rowCount'),
    uint8('windowType'),
    background(1),
    uint8('options', 2),
    objectId('nameId', 3),
    objectId('titleId'),
    objectId('iconId'),
    count('itemIds'),
    count('children'),
    count('macros'),
    list('itemIds', ID_LIST, DRAWN),
    CHILDREN,
    MACROS,
  ],
  [ObjectType.KEY_GROUP]: [
    uint8('options', 1),
    objectId('nameId', 2),
    objectId('iconId'),
    ...KEY_LIST,
  ],
  [ObjectType.OBJECT_POINTER]: [objectId('value', 1, { isReadOnly: true, isDrawn: true })],
  [ObjectType.MACRO]: [count('commands', UINT16), list('commands', BYTES)],
  [ObjectType.OBJECT_LABEL_REFERENCE_LIST]: [
    count('labels', UINT16, 1),
    list('labels', LABEL_LIST),
  ],
  [ObjectType.EXTERNAL_OBJECT_DEFINITION]: [
    EXTERNAL_NAME,
    count('itemIds'),
    list('itemIds', ID_LIST),
  ],
  [ObjectType.EXTERNAL_REFERENCE_NAME]: EXTERNAL_NAME,
  [ObjectType.EXTERNAL_OBJECT_POINTER]: [
    objectId('defaultObjectId', 1, DRAWN),
    reference('externalReferenceNameId', 2, ObjectType.EXTERNAL_REFERENCE_NAME),
    objectId('externalObjectId', 3),
  ],
  [ObjectType.AUXILIARY_FUNCTION_1]: [background(), uint8('functionType'), COUNTED_CHILDREN],
  [ObjectType.AUXILIARY_INPUT_1]: [
    background(),
    uint8('functionType'),
    uint8('inputId'),
    COUNTED_CHILDREN,
  ],
  [ObjectType.AUXILIARY_FUNCTION_2]: [
    background(1),
    uint8('functionAttributes', 2, READ_ONLY),
    COUNTED_CHILDREN,
  ],
  [ObjectType.AUXILIARY_INPUT_2]: [
    background(1),
    uint8('functionAttributes', 2, READ_ONLY),
    COUNTED_CHILDREN,
  ],
  [ObjectType.AUXILIARY_CONTROL_DESIGNATOR]: [
    uint8('pointerType', 1, READ_ONLY),
    objectId('auxiliaryObjectId', 2),
  ],
};
