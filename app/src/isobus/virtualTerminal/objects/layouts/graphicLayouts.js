import {
  COUNTED_CHILDREN_AND_MACROS,
  COUNTED_MACROS,
  defineAngles,
  defineBackground,
  defineCount,
  defineFillReference,
  defineFloat32,
  defineFontReference,
  defineInt16,
  defineInt32,
  defineLineReference,
  defineList,
  defineObjectId,
  defineRecordLength,
  defineReference,
  defineSize,
  defineUint16,
  defineUint8,
  defineValue,
  DRAWN,
  MACROS,
  READ_ONLY,
} from '../fields';
import { ObjectType } from '../objectType';
import { BYTES, COLOR_LIST, LOCALE_LIST, POINT_LIST, UINT16, UINT32 } from '../valueTypes';

const RUN_LENGTH_ENCODED_OPTION = 4;

const defineGraphicsContext = (defineCursorField) => [
  defineUint16('viewportWidth', 1),
  defineUint16('viewportHeight', 2),
  defineInt16('viewportX', 3),
  defineInt16('viewportY', 4),
  defineUint16('canvasWidth', 5, READ_ONLY),
  defineUint16('canvasHeight', 6, READ_ONLY),
  defineFloat32('viewportZoom', 7),
  defineCursorField('cursorX', 8),
  defineCursorField('cursorY', 9),
  defineUint8('foregroundColor', 10),
  defineBackground(11),
  defineFontReference(12),
  defineLineReference(13),
  defineFillReference(14),
  defineUint8('format', 15, { max: 2 }),
  defineUint8('options', 16),
  defineUint8('transparencyColor', 17),
];

const SPECIAL_CONTROLS = [
  defineReference('colorMapId', 2, ObjectType.COLOR_MAP),
  defineReference('colorPaletteId', 3, ObjectType.COLOR_PALETTE),
  defineValue(LOCALE_LIST, 'locales'),
];

/** Shapes, pictures, and the attributes and colours that they use. */
export const GRAPHIC_LAYOUTS = {
  [ObjectType.OUTPUT_LINE]: [
    defineLineReference(1),
    defineSize(2),
    defineUint8('lineDirection', 4, { max: 1 }),
    COUNTED_MACROS,
  ],
  [ObjectType.OUTPUT_RECTANGLE]: [
    defineLineReference(1),
    defineSize(2),
    defineUint8('lineSuppression', 4, { max: 15 }),
    defineFillReference(5),
    COUNTED_MACROS,
  ],
  [ObjectType.OUTPUT_ELLIPSE]: [
    defineLineReference(1),
    defineSize(2),
    defineUint8('ellipseType', 4, { max: 3 }),
    defineAngles(5),
    defineFillReference(7),
    COUNTED_MACROS,
  ],
  [ObjectType.OUTPUT_POLYGON]: [
    defineSize(1),
    defineLineReference(3),
    defineFillReference(4),
    defineUint8('polygonType', 5, { max: 3 }),
    defineCount('points'),
    defineCount('macros'),
    defineList('points', POINT_LIST),
    MACROS,
  ],
  [ObjectType.PICTURE_GRAPHIC]: [
    defineUint16('width', 1),
    defineUint16('actualWidth', 4, READ_ONLY),
    defineUint16('actualHeight', 5, READ_ONLY),
    defineUint8('format', 6, READ_ONLY),
    defineUint8('options', 2, { fixedBits: RUN_LENGTH_ENCODED_OPTION }),
    defineUint8('transparencyColor', 3),
    defineCount('data', UINT32),
    defineCount('macros'),
    defineList('data', BYTES),
    MACROS,
  ],
  [ObjectType.GRAPHICS_CONTEXT]: defineGraphicsContext(defineInt16),
  [ObjectType.ANIMATION]: [
    defineSize(1),
    defineUint16('refreshIntervalMs', 3),
    defineUint8('value', 4),
    defineUint8('enabled', 5, { max: 1 }),
    defineUint8('firstChildIndex', 6),
    defineUint8('lastChildIndex', 7),
    defineUint8('defaultChildIndex', 8),
    defineUint8('options', 9),
    COUNTED_CHILDREN_AND_MACROS,
  ],
  [ObjectType.GRAPHIC_DATA]: [
    defineUint8('format', 1, READ_ONLY),
    defineCount('data', UINT32),
    defineList('data', BYTES),
  ],
  [ObjectType.SCALED_GRAPHIC]: [
    defineSize(1),
    defineUint8('scaleType', 3),
    defineUint8('options', 4),
    defineObjectId('value', 5, DRAWN),
    COUNTED_MACROS,
  ],
  [ObjectType.FONT_ATTRIBUTES]: [
    defineUint8('color', 1),
    defineUint8('fontSize', 2, { max: 14 }),
    defineUint8('fontType', 3),
    defineUint8('fontStyle', 4),
    COUNTED_MACROS,
  ],
  [ObjectType.LINE_ATTRIBUTES]: [
    defineUint8('color', 1),
    defineUint8('lineWidth', 2),
    defineUint16('lineArt', 3, { defaultValue: 0xffff }),
    COUNTED_MACROS,
  ],
  [ObjectType.FILL_ATTRIBUTES]: [
    defineUint8('fillType', 1, { max: 3 }),
    defineUint8('color', 2),
    defineReference('patternId', 3, ObjectType.PICTURE_GRAPHIC),
    COUNTED_MACROS,
  ],
  [ObjectType.COLOR_MAP]: [defineCount('colorIndexes', UINT16), defineList('colorIndexes', BYTES)],
  [ObjectType.COLOR_PALETTE]: [
    defineUint8('options', 1),
    defineCount('colors', UINT16),
    defineList('colors', COLOR_LIST),
  ],
  [ObjectType.WORKING_SET_SPECIAL_CONTROLS]: [defineRecordLength(), SPECIAL_CONTROLS],
};

/** The records that pools exported by ISO-Designer hold for three types. */
export const ISO_DESIGNER_LAYOUTS = {
  [ObjectType.GRAPHICS_CONTEXT]: defineGraphicsContext(defineInt32),
  [ObjectType.COLOR_PALETTE]: [
    defineUint8('options', 1),
    defineCount('colors'),
    defineList('colors', COLOR_LIST),
  ],
  [ObjectType.WORKING_SET_SPECIAL_CONTROLS]: SPECIAL_CONTROLS,
};
