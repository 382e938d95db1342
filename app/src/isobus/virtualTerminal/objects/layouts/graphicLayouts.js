import {
  angles,
  background,
  count,
  COUNTED_CHILDREN_AND_MACROS,
  COUNTED_MACROS,
  DRAWN,
  fillReference,
  float32,
  fontReference,
  int16,
  int32,
  lineReference,
  list,
  MACROS,
  objectId,
  READ_ONLY,
  recordLength,
  reference,
  size,
  uint16,
  uint8,
  value,
} from '../fields';
import { ObjectType } from '../objectType';
import { BYTES, COLOUR_LIST, LOCALE_LIST, POINT_LIST, UINT16, UINT32 } from '../valueTypes';

const RUN_LENGTH_ENCODED_OPTION = 4;

const graphicsContext = (cursorField) => [
  uint16('viewportWidth', 1),
  uint16('viewportHeight', 2),
  int16('viewportX', 3),
  int16('viewportY', 4),
  uint16('canvasWidth', 5, READ_ONLY),
  uint16('canvasHeight', 6, READ_ONLY),
  float32('viewportZoom', 7),
  cursorField('cursorX', 8),
  cursorField('cursorY', 9),
  uint8('foregroundColour', 10),
  background(11),
  fontReference(12),
  lineReference(13),
  fillReference(14),
  uint8('format', 15, { max: 2 }),
  uint8('options', 16),
  uint8('transparencyColour', 17),
];

const SPECIAL_CONTROLS = [
  reference('colourMapId', 2, ObjectType.COLOUR_MAP),
  reference('colourPaletteId', 3, ObjectType.COLOUR_PALETTE),
  value(LOCALE_LIST, 'locales'),
];

/** Shapes, pictures, and the attributes and colours that they use. */
export const GRAPHIC_LAYOUTS = {
  [ObjectType.OUTPUT_LINE]: [
    lineReference(1),
    size(2),
    uint8('lineDirection', 4, { max: 1 }),
    COUNTED_MACROS,
  ],
  [ObjectType.OUTPUT_RECTANGLE]: [
    lineReference(1),
    size(2),
    uint8('lineSuppression', 4, { max: 15 }),
    fillReference(5),
    COUNTED_MACROS,
  ],
  [ObjectType.OUTPUT_ELLIPSE]: [
    lineReference(1),
    size(2),
    uint8('ellipseType', 4, { max: 3 }),
    angles(5),
    fillReference(7),
    COUNTED_MACROS,
  ],
  [ObjectType.OUTPUT_POLYGON]: [
    size(1),
    lineReference(3),
    fillReference(4),
    uint8('polygonType', 5, { max: 3 }),
    count('points'),
    count('macros'),
    list('points', POINT_LIST),
    MACROS,
  ],
  [ObjectType.PICTURE_GRAPHIC]: [
    uint16('width', 1),
    uint16('actualWidth', 4, READ_ONLY),
    uint16('actualHeight', 5, READ_ONLY),
    uint8('format', 6, READ_ONLY),
    uint8('options', 2, { fixedBits: RUN_LENGTH_ENCODED_OPTION }),
    uint8('transparencyColour', 3),
    count('data', UINT32),
    count('macros'),
    list('data', BYTES),
    MACROS,
  ],
  [ObjectType.GRAPHICS_CONTEXT]: graphicsContext(int16),
  [ObjectType.ANIMATION]: [
    size(1),
    uint16('refreshIntervalMs', 3),
    uint8('value', 4),
    uint8('enabled', 5, { max: 1 }),
    uint8('firstChildIndex', 6),
    uint8('lastChildIndex', 7),
    uint8('defaultChildIndex', 8),
    uint8('options', 9),
    COUNTED_CHILDREN_AND_MACROS,
  ],
  [ObjectType.GRAPHIC_DATA]: [
    uint8('format', 1, READ_ONLY),
    count('data', UINT32),
    list('data', BYTES),
  ],
  [ObjectType.SCALED_GRAPHIC]: [
    size(1),
    uint8('scaleType', 3),
    uint8('options', 4),
    objectId('value', 5, DRAWN),
    COUNTED_MACROS,
  ],
  [ObjectType.FONT_ATTRIBUTES]: [
    uint8('colour', 1),
    uint8('fontSize', 2, { max: 14 }),
    uint8('fontType', 3),
    uint8('fontStyle', 4),
    COUNTED_MACROS,
  ],
  [ObjectType.LINE_ATTRIBUTES]: [
    uint8('colour', 1),
    uint8('lineWidth', 2),
    uint16('lineArt', 3, { defaultValue: 0xffff }),
    COUNTED_MACROS,
  ],
  [ObjectType.FILL_ATTRIBUTES]: [
    uint8('fillType', 1, { max: 3 }),
    uint8('colour', 2),
    reference('patternId', 3, ObjectType.PICTURE_GRAPHIC),
    COUNTED_MACROS,
  ],
  [ObjectType.COLOUR_MAP]: [count('colourIndexes', UINT16), list('colourIndexes', BYTES)],
  [ObjectType.COLOUR_PALETTE]: [
    uint8('options', 1),
    count('colours', UINT16),
    list('colours', COLOUR_LIST),
  ],
  [ObjectType.WORKING_SET_SPECIAL_CONTROLS]: [recordLength(), SPECIAL_CONTROLS],
};

/** The records that pools exported by ISO-Designer hold for three types. */
export const ISO_DESIGNER_LAYOUTS = {
  [ObjectType.GRAPHICS_CONTEXT]: graphicsContext(int32),
  [ObjectType.COLOUR_PALETTE]: [
    uint8('options', 1),
    count('colours'),
    list('colours', COLOUR_LIST),
  ],
  [ObjectType.WORKING_SET_SPECIAL_CONTROLS]: SPECIAL_CONTROLS,
};
