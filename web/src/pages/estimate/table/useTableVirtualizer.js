import {
  defaultRangeExtractor,
  useWindowVirtualizer,
} from '@tanstack/react-virtual';
import {useCallback, useLayoutEffect, useRef, useState} from 'react';

const ROW_HEIGHT = 41;
const OVERSCAN_ROW_COUNT = 12;
// The next line can be behind a section row.
const RETAINED_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];

/**
 * Virtualizes `rows` inside `bodyRef`. The entry row, the row `activeKey` and its neighbours stay
 * mounted at any scroll position, so the focus is never lost and can move synchronously.
 */
export function useTableVirtualizer(rows, activeKey) {
  const bodyRef = useRef(null);
  const previousActiveIndexRef = useRef(-1);
  const [scrollMargin, setScrollMargin] = useState(0);
  const activeIndex = rows.findIndex(row => row.key === activeKey);
  const entryIndex = rows.findIndex(row => row.type === 'entry');

  const virtualizer = useWindowVirtualizer({
    count: rows.length,
    estimateSize: () => ROW_HEIGHT,
    overscan: OVERSCAN_ROW_COUNT,
    scrollMargin,
    useFlushSync: false,
    getItemKey: useCallback(index => rows[index].key, [rows]),
    rangeExtractor: useCallback(
      range => {
        const retainedIndexes = RETAINED_OFFSETS.map(
          offset => activeIndex + offset,
        );
        return [
          ...new Set([
            ...defaultRangeExtractor(range),
            ...retainedIndexes,
            entryIndex,
          ]),
        ]
          .filter(index => index >= 0 && index < range.count)
          .sort((left, right) => left - right);
      },
      [activeIndex, entryIndex],
    ),
  });

  useLayoutEffect(() => {
    setScrollMargin(
      Math.round(bodyRef.current.getBoundingClientRect().top + window.scrollY),
    );
  }, [rows]);

  const items = virtualizer.getVirtualItems();
  const precedingRowHeight = items.find(
    item => item.index === activeIndex - 1,
  )?.size;
  // The focused row moves when it is reordered, and when a line is added above it and then measured.
  useLayoutEffect(() => {
    bodyRef.current
      .querySelector(':focus-visible')
      ?.scrollIntoView({block: 'nearest'});
  }, [activeIndex, precedingRowHeight]);

  // Deleting the focused row would otherwise send the keyboard back to the top of the page.
  useLayoutEffect(() => {
    if (activeIndex === -1 && document.activeElement === document.body) {
      bodyRef.current
        .querySelector(
          `[data-index="${previousActiveIndexRef.current}"] [data-column="menu"]`,
        )
        ?.focus({preventScroll: true});
    }
    previousActiveIndexRef.current = activeIndex;
  }, [activeIndex]);

  return {
    bodyRef,
    bodyHeight: virtualizer.getTotalSize(),
    measureRow: virtualizer.measureElement,
    items: items.map(({index, start}) => ({
      index,
      row: rows[index],
      top: start - scrollMargin,
    })),
  };
}
