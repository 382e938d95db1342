import { ButtonOption } from '../controls';
import {
  CHILDREN,
  COUNTED_CHILDREN,
  COUNTED_CHILDREN_AND_MACROS,
  defineBackground,
  defineCount,
  defineList,
  defineObjectId,
  defineReference,
  defineSize,
  defineUint32,
  defineUint8,
  DRAWN,
  MACROS,
  READ_ONLY,
} from '../fields';
import { MASK_TYPES, ObjectType } from '../objectType';
import { BYTES, ID_LIST, LABEL_LIST, LANGUAGE_LIST, UINT16 } from '../valueTypes';

const SOFT_KEY_MASK_REFERENCE = defineReference('softKeyMaskId', 2, ObjectType.SOFT_KEY_MASK);
const KEY_LIST = [
  defineCount('itemIds'),
  defineCount('macros'),
  defineList('itemIds', ID_LIST, DRAWN),
  MACROS,
];
const EXTERNAL_NAME = [
  defineUint8('options', 1),
  defineUint32('nameLow', 2),
  defineUint32('nameHigh', 3),
];

/** Masks, containers, controls and the objects that link them. */
export const STRUCTURE_LAYOUTS = {
  [ObjectType.WORKING_SET]: [
    defineUint8('backgroundColor', 1, READ_ONLY),
    defineUint8('selectable', 2, READ_ONLY),
    defineObjectId('activeMaskId', 3, { isReadOnly: true, referenceTypes: MASK_TYPES }),
    defineCount('children'),
    defineCount('macros'),
    defineCount('languages'),
    CHILDREN,
    MACROS,
    defineList('languages', LANGUAGE_LIST),
  ],
  [ObjectType.DATA_MASK]: [
    defineBackground(1),
    SOFT_KEY_MASK_REFERENCE,
    COUNTED_CHILDREN_AND_MACROS,
  ],
  [ObjectType.ALARM_MASK]: [
    defineBackground(1),
    SOFT_KEY_MASK_REFERENCE,
    defineUint8('priority', 3, { max: 2 }),
    defineUint8('acousticSignal', 4, { max: 3 }),
    COUNTED_CHILDREN_AND_MACROS,
  ],
  [ObjectType.CONTAINER]: [
    defineSize(1, READ_ONLY),
    defineUint8('hidden', 3, READ_ONLY),
    COUNTED_CHILDREN_AND_MACROS,
  ],
  [ObjectType.SOFT_KEY_MASK]: [defineBackground(1), ...KEY_LIST],
  [ObjectType.KEY]: [defineBackground(1), defineUint8('keyCode', 2), COUNTED_CHILDREN_AND_MACROS],
  [ObjectType.BUTTON]: [
    defineSize(1),
    defineBackground(3),
    defineUint8('borderColor', 4),
    defineUint8('keyCode', 5),
    defineUint8('options', 6, { fixedBits: ButtonOption.LATCHABLE }),
    COUNTED_CHILDREN_AND_MACROS,
  ],
  [ObjectType.WINDOW_MASK]: [
    defineUint8('columnCount'),
    defineUint8('rowCount'),
    defineUint8('windowType'),
    defineBackground(1),
    defineUint8('options', 2),
    defineObjectId('nameId', 3),
    defineObjectId('titleId'),
    defineObjectId('iconId'),
    defineCount('itemIds'),
    defineCount('children'),
    defineCount('macros'),
    defineList('itemIds', ID_LIST, DRAWN),
    CHILDREN,
    MACROS,
  ],
  [ObjectType.KEY_GROUP]: [
    defineUint8('options', 1),
    defineObjectId('nameId', 2),
    defineObjectId('iconId'),
    ...KEY_LIST,
  ],
  [ObjectType.OBJECT_POINTER]: [defineObjectId('value', 1, { isReadOnly: true, isDrawn: true })],
  [ObjectType.MACRO]: [defineCount('commands', UINT16), defineList('commands', BYTES)],
  [ObjectType.OBJECT_LABEL_REFERENCE_LIST]: [
    defineCount('labels', UINT16, 1),
    defineList('labels', LABEL_LIST),
  ],
  [ObjectType.EXTERNAL_OBJECT_DEFINITION]: [
    EXTERNAL_NAME,
    defineCount('itemIds'),
    defineList('itemIds', ID_LIST),
  ],
  [ObjectType.EXTERNAL_REFERENCE_NAME]: EXTERNAL_NAME,
  [ObjectType.EXTERNAL_OBJECT_POINTER]: [
    defineObjectId('defaultObjectId', 1, DRAWN),
    defineReference('externalReferenceNameId', 2, ObjectType.EXTERNAL_REFERENCE_NAME),
    defineObjectId('externalObjectId', 3),
  ],
  [ObjectType.AUXILIARY_FUNCTION_1]: [
    defineBackground(),
    defineUint8('functionType'),
    COUNTED_CHILDREN,
  ],
  [ObjectType.AUXILIARY_INPUT_1]: [
    defineBackground(),
    defineUint8('functionType'),
    defineUint8('inputId'),
    COUNTED_CHILDREN,
  ],
  [ObjectType.AUXILIARY_FUNCTION_2]: [
    defineBackground(1),
    defineUint8('functionAttributes', 2, READ_ONLY),
    COUNTED_CHILDREN,
  ],
  [ObjectType.AUXILIARY_INPUT_2]: [
    defineBackground(1),
    defineUint8('functionAttributes', 2, READ_ONLY),
    COUNTED_CHILDREN,
  ],
  [ObjectType.AUXILIARY_CONTROL_DESIGNATOR]: [
    defineUint8('pointerType', 1, READ_ONLY),
    defineObjectId('auxiliaryObjectId', 2),
  ],
};
