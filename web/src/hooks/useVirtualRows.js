import {useVirtualizer, useWindowVirtualizer} from '@tanstack/react-virtual';
import {useLayoutEffect, useRef, useState} from 'react';

const ESTIMATED_ROW_HEIGHT = 52;
const OVERSCAN_ROW_COUNT = 5;

/**
 * Virtualizes `rowCount` rows inside `containerRef`, which scrolls with the window unless `hasOwnScroll`.
 * `topPadding` and `bottomPadding` are the heights of the rows that are not rendered.
 */
export function useVirtualRows(rowCount, hasOwnScroll) {
  const containerRef = useRef(null);
  const [containerTop, setContainerTop] = useState(0);
  const [containerWidth, setContainerWidth] = useState(Infinity);

  useLayoutEffect(() => {
    const container = containerRef.current;
    const measureContainer = () => {
      const {top, width} = container.getBoundingClientRect();
      setContainerTop(Math.round(top + window.scrollY));
      setContainerWidth(width);
    };
    measureContainer();
    const observer = new ResizeObserver(measureContainer);
    observer.observe(container);
    // Content above the container moves it without resizing it.
    observer.observe(document.body);
    return () => observer.disconnect();
  }, []);

  const scrollMargin = hasOwnScroll ? 0 : containerTop;
  const options = {
    count: rowCount,
    estimateSize: () => ESTIMATED_ROW_HEIGHT,
    overscan: OVERSCAN_ROW_COUNT,
    scrollMargin,
    useFlushSync: false,
  };
  const windowVirtualizer = useWindowVirtualizer({
    ...options,
    enabled: !hasOwnScroll,
  });
  const elementVirtualizer = useVirtualizer({
    ...options,
    enabled: hasOwnScroll,
    getScrollElement: () => containerRef.current,
  });
  const virtualizer = hasOwnScroll ? elementVirtualizer : windowVirtualizer;
  const items = virtualizer.getVirtualItems();
  const getOffset = (position = scrollMargin) => position - scrollMargin;

  return {
    containerRef,
    containerWidth,
    rowIndexes: items.map(item => item.index),
    measureRow: virtualizer.measureElement,
    topPadding: getOffset(items[0]?.start),
    bottomPadding: virtualizer.getTotalSize() - getOffset(items.at(-1)?.end),
  };
}
