import { DATA_MASK_SIZE_PX } from '../capabilities';

const GRID_COLUMN_COUNT = 2;
const GRID_ROW_COUNT = 6;
const FREE_FORM_WINDOW_TYPE = 0;
const FIRST_DOUBLE_WIDTH_WINDOW_TYPE = 10;

/** Option bits that Window Mask and Key Group objects share. */
export const WindowOption = { AVAILABLE: 0x01, TRANSPARENT: 0x02 };

const clampCount = (count, maxCount) => Math.min(Math.max(count, 1), maxCount);

/** Returns the size of a Window Mask on the standard's 2 x 6 grid, and who lays out its content. */
export function describeWindowMask({ windowType, columnCount, rowCount }) {
  const isFreeForm = windowType === FREE_FORM_WINDOW_TYPE;
  const predefinedColumnCount = windowType >= FIRST_DOUBLE_WIDTH_WINDOW_TYPE ? 2 : 1;
  const columns = isFreeForm ? clampCount(columnCount, GRID_COLUMN_COUNT) : predefinedColumnCount;
  const rows = isFreeForm ? clampCount(rowCount, GRID_ROW_COUNT) : 1;
  return {
    isFreeForm,
    width: (columns * DATA_MASK_SIZE_PX) / GRID_COLUMN_COUNT,
    height: (rows * DATA_MASK_SIZE_PX) / GRID_ROW_COUNT,
  };
}
