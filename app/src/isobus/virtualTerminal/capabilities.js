export const VT_VERSION = 5;
export const DATA_MASK_SIZE_PX = 480;
export const SOFT_KEY_WIDTH_PX = 80;
export const SOFT_KEY_HEIGHT_PX = 80;
export const PHYSICAL_SOFT_KEY_COUNT = 12;
export const VIRTUAL_SOFT_KEY_COUNT = 64;

export const MAX_POOL_BYTES = 16 * 1024 * 1024;
export const MAX_WORKING_SET_COUNT = 32;
export const MAX_STORED_VERSION_COUNT = 16;
/** Levels of objects inside objects, counted from a mask. */
export const MAX_NESTING_DEPTH = 64;
/** Objects that one mask draws, counting a repeated child each time. */
export const MAX_DRAWN_OBJECT_COUNT = 50000;
export const MAX_MACRO_DEPTH = 16;
/** Macro commands that one message or one operator action can cause. */
export const MAX_MACRO_COMMAND_COUNT = 2000;
export const MAX_MACRO_DURATION_MS = 50;
export const MAX_DRAWING_OPERATION_COUNT = 2000;
