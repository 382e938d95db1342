import { createObject } from '@drawbar/app/src/isobus/virtualTerminal/objects/objectTable';
import { ObjectType } from '@drawbar/app/src/isobus/virtualTerminal/objects/objectType';
import { serializeObjectPool } from '@drawbar/app/src/isobus/virtualTerminal/objects/serializeObjectPool';
import { encodeString } from '@drawbar/app/src/isobus/virtualTerminal/objects/strings';
import { createImplementName } from '@drawbar/dev/simulator/implements/createImplementName';

export {
  encodeChangeActiveMask,
  encodeChangeNumericValue,
  encodeHideShow,
} from '@drawbar/dev/simulator/isobus/virtualTerminalMessages';

export const WORKING_SET_ID = 0;
export const MASK_ID = 1;
const SOFT_KEY_MASK_ID = 2;
export const FONT_ID = 3;
const DESIGNATOR_ID = 4;
const WHITE = 1;
const FONT_12_BY_16 = 3;

/** Returns the attributes of a transparent Output String in the pool's font. */
export function defineText(id, text, attributes) {
  const size = { width: text.length * 12, height: 16 };
  const value = encodeString(text);
  return {
    id,
    type: ObjectType.OUTPUT_STRING,
    ...size,
    fontAttributesId: FONT_ID,
    options: 1,
    value,
    ...attributes,
  };
}

/** Returns the attributes of an Output Number or Input Number in the pool's font. */
export function defineNumber(id, attributes) {
  const size = { width: 96, height: 32 };
  return {
    id,
    type: ObjectType.OUTPUT_NUMBER,
    ...size,
    fontAttributesId: FONT_ID,
    backgroundColor: WHITE,
    ...attributes,
  };
}

/** Returns the bytes of a pool with one data mask, which shows `children` and the keys `keyIds`. */
export function buildPool({ label = 'Baler', children = [], keyIds = [], objects = [] } = {}) {
  const designator = [{ id: DESIGNATOR_ID, x: 0, y: 0 }];
  const frame = [
    {
      id: WORKING_SET_ID,
      type: ObjectType.WORKING_SET,
      backgroundColor: WHITE,
      selectable: 1,
      activeMaskId: MASK_ID,
      children: designator,
    },
    {
      id: MASK_ID,
      type: ObjectType.DATA_MASK,
      backgroundColor: WHITE,
      softKeyMaskId: SOFT_KEY_MASK_ID,
      children: children.map((child) => ({ x: 0, y: 0, ...child })),
    },
    {
      id: SOFT_KEY_MASK_ID,
      type: ObjectType.SOFT_KEY_MASK,
      backgroundColor: WHITE,
      itemIds: keyIds,
    },
    { id: FONT_ID, type: ObjectType.FONT_ATTRIBUTES, fontSize: FONT_12_BY_16 },
    defineText(DESIGNATOR_ID, label),
  ];
  return serializeObjectPool([...frame, ...objects].map(createObject));
}

/** Returns the simulator's configuration of an implement that only uploads `poolBytes`. */
export const createPoolConfig = (poolBytes, index = 0) => ({
  id: `pool-${index}`,
  kind: 'files',
  poolParts: [poolBytes],
});

/** Returns the ISO NAME of the implement that uploads the pool at `index`. */
export const getPoolImplementName = (index) => createImplementName(createPoolConfig(null, index));
