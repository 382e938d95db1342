import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../stores/servicesContext';
import { TOUCH_TARGET_SIZE } from '../../theme/theme';
import { PageButton } from './PageButton';
import { ENTRY_HEIGHT } from './SelectorEntry';
import { useMeasuredSize } from './useMeasuredSize';

const ENTRY_GAP = 6;
const MIN_LABELED_WIDTH = 148;
const MIN_COMPACT_WIDTH = 84;
const MAX_ROW_ENTRY_WIDTH = 230;

function computePaging({ width, height }, entryCount, isRow) {
  const length = isRow ? width : height;
  const minEntryLength = isRow ? MIN_COMPACT_WIDTH : ENTRY_HEIGHT;
  const countFitting = (space) =>
    Math.max(1, Math.floor((space + ENTRY_GAP) / (minEntryLength + ENTRY_GAP)));
  const pagerLength =
    entryCount > countFitting(length) ? length - TOUCH_TARGET_SIZE - ENTRY_GAP : length;
  const pageSize = Math.min(entryCount, countFitting(pagerLength));
  const sharedWidth = (pagerLength + ENTRY_GAP) / pageSize - ENTRY_GAP;
  const entrySize = isRow
    ? { width: Math.min(MAX_ROW_ENTRY_WIDTH, sharedWidth), height }
    : { width, height: ENTRY_HEIGHT };
  return { pageSize, entrySize };
}

function SelectorPages({ pages, selectedPageIndex, entrySize, isRow }) {
  const { PagerView } = useServices().device;
  const pagerRef = useRef(null);
  const [pageIndex, setPageIndex] = useState(selectedPageIndex);
  const isCompact = entrySize.width < MIN_LABELED_WIDTH;

  // An implement can make itself the active one, and its tab then has to come into view.
  useEffect(() => {
    pagerRef.current?.setPage(selectedPageIndex);
  }, [selectedPageIndex]);

  return (
    <>
      <PagerView
        ref={pagerRef}
        initialPage={selectedPageIndex}
        onPageSelected={({ nativeEvent }) => setPageIndex(nativeEvent.position)}
        style={styles.pager}
      >
        {pages.map((entries, index) => (
          <View
            key={index}
            collapsable={false}
            aria-hidden={index !== pageIndex}
            style={[styles.page, isRow && styles.row]}
          >
            {entries.map(({ key, render }) => (
              <View key={key} style={entrySize}>
                {render({ isCompact })}
              </View>
            ))}
          </View>
        ))}
      </PagerView>
      {pages.length > 1 && (
        <PageButton
          labelKey="selector.nextPage"
          pageIndex={pageIndex}
          pageCount={pages.length}
          isNarrow={isRow}
          hasAlarm={pages.some(
            (entries, index) => index !== pageIndex && entries.some((entry) => entry.hasAlarm),
          )}
          onChange={(index) => pagerRef.current.setPage(index)}
        />
      )}
    </>
  );
}

/** Swipeable pages of tabs in a column or row. An entry is `{key, hasAlarm, render({isCompact})}`. */
export function WorkingSetSelector({ entries, selectedKey, isRow }) {
  const [size, handleLayout] = useMeasuredSize();

  function renderPages() {
    const { pageSize, entrySize } = computePaging(size, entries.length, isRow);
    const pages = Array.from({ length: Math.ceil(entries.length / pageSize) }, (_, index) =>
      entries.slice(index * pageSize, (index + 1) * pageSize),
    );
    const selectedIndex = Math.max(
      0,
      entries.findIndex((entry) => entry.key === selectedKey),
    );
    // A new page count mounts a new pager, which then starts on the selected page.
    return (
      <SelectorPages
        key={pages.length}
        pages={pages}
        selectedPageIndex={Math.floor(selectedIndex / pageSize)}
        entrySize={entrySize}
        isRow={isRow}
      />
    );
  }

  return (
    <View
      testID="working-set-selector"
      role="tablist"
      style={[styles.selector, isRow && styles.row]}
      onLayout={handleLayout}
    >
      {size && entries.length > 0 && renderPages()}
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { flex: 1, gap: ENTRY_GAP },
  pager: { flex: 1 },
  page: { gap: ENTRY_GAP },
  row: { flexDirection: 'row' },
});
