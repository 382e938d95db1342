import { useCallback, useEffect, useState } from 'react';

import { clamp } from '../../../domain/clamp';
import { TOUCH_TARGET_SIZE } from '../../../theme/theme';
import { SECTION_GAP } from './SectionButton';

const IDLE_TIMEOUT_MS = 10_000;
const PAGE_BUTTON_COUNT = 2;

function createRange({ implement, centerIndex }, count) {
  const lastFirstIndex = Math.max(0, implement.sections.length - count);
  const firstIndex = clamp(centerIndex - Math.floor(count / 2), 0, lastFirstIndex);
  return { implement, count, firstIndex };
}

function containsSection(range, implement, index) {
  const offset = index - range.firstIndex;
  return range.implement.id === implement.id && offset >= 0 && offset < range.count;
}

/**
 * Tracks which sections the magnifier shows across `width`. It closes when the operator taps the
 * enlarged part of the strip again, or leaves it alone for ten seconds.
 */
export function useSectionRange(width) {
  const [selection, setSelection] = useState(null);
  const count = Math.floor(width / (TOUCH_TARGET_SIZE + SECTION_GAP)) - PAGE_BUTTON_COUNT;
  const range = selection && createRange(selection, count);

  useEffect(() => {
    if (!selection) return undefined;
    const timer = setTimeout(() => setSelection(null), IDLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [selection]);

  const selectSection = useCallback(
    (implement, centerIndex) =>
      setSelection((current) =>
        current && containsSection(createRange(current, count), implement, centerIndex)
          ? null
          : { implement, centerIndex },
      ),
    [count],
  );

  function turnPage(direction) {
    const centerIndex = range.firstIndex + Math.floor(count / 2) + direction * count;
    setSelection({ ...selection, centerIndex });
  }

  return { range, selectSection, turnPage, restartTimeout: () => setSelection({ ...selection }) };
}
