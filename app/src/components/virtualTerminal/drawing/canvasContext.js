import { createContext, useContext } from 'react';

/**
 * What every object on a canvas shares: the working set's `name` and `pool`, its `colours`, the
 * `scale` in points per pool pixel, `isInteractive`, `parentId` for events, `budgets`, `renderers`.
 */
export const CanvasContext = createContext(null);

export const useCanvas = () => useContext(CanvasContext);
