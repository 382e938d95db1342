import { useCallback, useEffect, useState } from 'react';

import { TOUCH_TARGET_SIZE } from '../../../theme/theme';
import { SECTION_GAP } from './SectionBar';

const IDLE_TIMEOUT_MS = 10_000;
const PAGE_BUTTON_COUNT = 2;

function createRange(implement, firstIndex, count) {
  const lastFirstIndex = Math.max(0, implement.sections.length - count);
  return { implement, count, firstIndex: Math.max(0, Math.min(lastFirstIndex, firstIndex)) };
}

/**
 * Tracks which sections the magnifier shows across `width`. It closes when the operator taps the
 * enlarged part of the strip again, or leaves it alone for ten seconds.
 */
export function useSectionRange(width) {
  const [range, setRange] = useState(null);
  const count = Math.floor(width / (TOUCH_TARGET_SIZE + SECTION_GAP)) - PAGE_BUTTON_COUNT;

  useEffect(() => {
    if (!range) return undefined;
    const timer = setTimeout(() => setRange(null), IDLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [range]);

  const selectSection = useCallback(
    (implement, index) =>
      setRange((current) => {
        const offset = current?.implement.id === implement.id ? index - current.firstIndex : -1;
        if (offset >= 0 && offset < current.count) return null;
        return createRange(implement, index - Math.floor(count / 2), count);
      }),
    [count],
  );

  return {
    range,
    selectSection,
    turnPage: (direction) =>
      setRange(createRange(range.implement, range.firstIndex + direction * count, count)),
    restartTimeout: () => setRange({ ...range }),
  };
}
