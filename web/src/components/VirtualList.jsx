import {useVirtualRows} from '../hooks/useVirtualRows';

const ROW_DIVIDER_STYLE = {borderTop: '1px solid var(--color-border)'};

/** Divided rows of any height, rendered only near the viewport. Each of `rows` has an `id`. */
const VirtualList = ({label, rows, renderRow}) => {
  const {containerRef, rowIndexes, measureRow, topPadding, bottomPadding} =
    useVirtualRows(rows.length, false);
  return (
    <div
      ref={containerRef}
      role="list"
      aria-label={label}
      style={{paddingTop: topPadding, paddingBottom: bottomPadding}}>
      {rowIndexes.map(index => (
        <div
          key={rows[index].id}
          ref={measureRow}
          role="listitem"
          data-index={index}
          aria-posinset={index + 1}
          aria-setsize={rows.length}
          style={index > 0 ? ROW_DIVIDER_STYLE : undefined}>
          {renderRow(rows[index])}
        </div>
      ))}
    </div>
  );
};

export default VirtualList;
