import { MAX_NESTING_DEPTH, SOFT_KEY_HEIGHT_PX, SOFT_KEY_WIDTH_PX } from '../capabilities';
import { ObjectType } from '../objects/objectType';
import { uniteBoxes } from './boxes';
import { measurePicture } from './pictures';

const getSquareSize = ({ width }) => ({ width, height: width });
const getDesignatorSize = () => ({ width: SOFT_KEY_WIDTH_PX, height: SOFT_KEY_HEIGHT_PX });

const SIZE_GETTERS = {
  [ObjectType.KEY]: getDesignatorSize,
  [ObjectType.AUXILIARY_FUNCTION_1]: getDesignatorSize,
  [ObjectType.AUXILIARY_FUNCTION_2]: getDesignatorSize,
  [ObjectType.AUXILIARY_INPUT_1]: getDesignatorSize,
  [ObjectType.AUXILIARY_INPUT_2]: getDesignatorSize,
  [ObjectType.AUXILIARY_CONTROL_DESIGNATOR]: getDesignatorSize,
  [ObjectType.INPUT_BOOLEAN]: getSquareSize,
  [ObjectType.OUTPUT_METER]: getSquareSize,
  [ObjectType.PICTURE_GRAPHIC]: measurePicture,
  [ObjectType.GRAPHICS_CONTEXT]: (context) => ({
    width: context.viewportWidth,
    height: context.viewportHeight,
  }),
  // A horizontal line may have height 0, and is then as high as its pen.
  [ObjectType.OUTPUT_LINE]: () => null,
};

/** Returns the size that clips an object and its children, or null if only its parent clips it. */
export function measureObject(object) {
  const getSize = SIZE_GETTERS[object.type];
  if (getSize) return getSize(object);
  return object.height === undefined ? null : { width: object.width, height: object.height };
}

/** Follows Object Pointers from `objectId`, and returns the first other object or undefined. */
export function resolvePointers(getObject, objectId) {
  let object = getObject(objectId);
  for (let depth = 0; object?.type === ObjectType.OBJECT_POINTER; depth++) {
    object = depth < MAX_NESTING_DEPTH ? getObject(object.value) : undefined;
  }
  return object;
}

/** Returns the box of a `{id, x, y}` child within its parent, or null if it draws nothing. */
export function measureChild(getObject, { id, x, y }) {
  const object = resolvePointers(getObject, id);
  if (!object) return null;
  const size = measureObject(object) ?? { width: object.width, height: object.height };
  return size.width > 0 && size.height > 0 ? { x, y, ...size } : null;
}

/** Returns the box that an object fills; for a working set, the box around its designator. */
export function measureContent(getObject, objectId) {
  const object = getObject(objectId);
  const children =
    object?.type === ObjectType.WORKING_SET ? object.children : [{ id: objectId, x: 0, y: 0 }];
  return uniteBoxes(children.flatMap((child) => measureChild(getObject, child) ?? []));
}
