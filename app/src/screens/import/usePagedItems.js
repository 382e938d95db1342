import { useState } from 'react';

const NEXT_PAGE_SIZE = 25;

/** Shows the first `firstPageSize` of `items`; an import can hold thousands. */
export function usePagedItems(items, firstPageSize) {
  const [visibleCount, setVisibleCount] = useState(firstPageSize);
  return {
    visibleItems: items.slice(0, visibleCount),
    hiddenCount: Math.max(0, items.length - visibleCount),
    showMore: () => setVisibleCount(visibleCount + NEXT_PAGE_SIZE),
  };
}
