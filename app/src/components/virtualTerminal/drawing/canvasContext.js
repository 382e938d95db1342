import { createContext, useContext } from 'react';

/**
 * What every object on a canvas shares: the working set's `name`, `pool` and `colors`, the `scale`
 * in points per pool pixel, `isInteractive`, `parentId`, `keyStyle`, `budgets` and `renderers`.
 */
export const CanvasContext = createContext(null);

export const useCanvas = () => useContext(CanvasContext);
