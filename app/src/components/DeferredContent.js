import { useDeferredValue } from 'react';

/** Renders `children` after the screen's first frame, in slices; for content below the fold. */
export function DeferredContent({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
