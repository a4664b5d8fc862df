// A sortable table that renders only the rows near the viewport.
import {Box, UnstyledButton, VisuallyHidden} from '@mantine/core';
import {useUncontrolled} from '@mantine/hooks';
import {ArrowDown, ArrowUp} from 'lucide-react';
import {memo, useMemo} from 'react';
import {useVirtualRows} from '../hooks/useVirtualRows';
import classes from './DataTable.module.css';
import {sortRows} from './sortRows';

/**
 * @typedef {object} Column
 * @property {string} key
 * @property {string} title
 * @property {(row: object, isHidden: (key: string) => boolean) => import('react').ReactNode} renderCell
 *   `isHidden` lets a cell show the value of a column that does not fit.
 * @property {(row: object) => string | number | null} [getSortValue] Makes the column sortable.
 * @property {number} [width] Columns without it share the remaining width.
 * @property {'right'} [align]
 * @property {number} [visibleFrom] The table width, in pixels, below which the column is hidden.
 * @property {boolean} [isTitleHidden]
 */

const HeaderCell = ({column, sort, onSortChange}) => {
  const isSorted = sort?.key === column.key;
  const direction = sort?.isDescending ? 'descending' : 'ascending';
  const Arrow = sort?.isDescending ? ArrowDown : ArrowUp;
  const title = column.isTitleHidden ? (
    <VisuallyHidden>{column.title}</VisuallyHidden>
  ) : (
    column.title
  );
  const handleClick = () =>
    onSortChange({
      key: column.key,
      isDescending: isSorted && !sort.isDescending,
    });

  return (
    <Box
      component="th"
      scope="col"
      w={column.width}
      data-align={column.align}
      aria-sort={isSorted ? direction : undefined}>
      {column.getSortValue ? (
        <UnstyledButton className={classes.sortButton} onClick={handleClick}>
          {title}
          {isSorted && <Arrow size={14} />}
        </UnstyledButton>
      ) : (
        title
      )}
    </Box>
  );
};

const Row = memo(({row, index, columns, measureRow, onRowClick}) => {
  const handleClick = ({target, currentTarget}) => {
    // A cell's own controls keep their clicks, and so do the portals that they open.
    if (
      currentTarget.contains(target) &&
      !target.closest('a, button, input, label')
    ) {
      onRowClick(row);
    }
  };
  const handleKeyDown = event => {
    if (event.key === 'Enter' && event.target === event.currentTarget) {
      event.preventDefault();
      onRowClick(row);
    }
  };
  const isHidden = key => !columns.some(column => column.key === key);
  const interactionProps = onRowClick && {
    tabIndex: 0,
    onClick: handleClick,
    onKeyDown: handleKeyDown,
  };

  return (
    <tr
      ref={measureRow}
      data-index={index}
      aria-rowindex={index + 2}
      className={classes.row}
      {...interactionProps}>
      {columns.map(column => (
        <td key={column.key} data-align={column.align}>
          {column.renderCell(row, isHidden)}
        </td>
      ))}
    </tr>
  );
});

/** Each of `rows` has an `id`. `sort` is `{key, isDescending}`, or null for the order of `rows`. With `maxHeight` the table scrolls by itself. */
const DataTable = ({
  label,
  rows,
  columns,
  onRowClick,
  sort: controlledSort,
  onSortChange,
  maxHeight,
}) => {
  const [sort, setSort] = useUncontrolled({
    value: controlledSort,
    defaultValue: null,
    onChange: onSortChange,
  });
  const {
    containerRef,
    containerWidth,
    rowIndexes,
    measureRow,
    topPadding,
    bottomPadding,
  } = useVirtualRows(rows.length, Boolean(maxHeight));

  const getSortValue = columns.find(({key}) => key === sort?.key)?.getSortValue;
  const isDescending = sort?.isDescending;
  const sortedRows = useMemo(
    () => (getSortValue ? sortRows(rows, getSortValue, isDescending) : rows),
    [rows, getSortValue, isDescending],
  );
  const visibleColumns = useMemo(
    () => columns.filter(({visibleFrom = 0}) => containerWidth >= visibleFrom),
    [columns, containerWidth],
  );
  const scrollProps = maxHeight && {
    tabIndex: 0,
    role: 'group',
    'aria-label': label,
    style: {maxHeight, overflowY: 'auto'},
  };

  return (
    <div ref={containerRef} className={classes.container} {...scrollProps}>
      <table
        className={classes.table}
        aria-label={label}
        aria-rowcount={rows.length + 1}>
        <thead>
          <tr aria-rowindex={1}>
            {visibleColumns.map(column => (
              <HeaderCell
                key={column.key}
                column={column}
                sort={sort}
                onSortChange={setSort}
              />
            ))}
          </tr>
        </thead>
        <tbody>
          {topPadding > 0 && <tr aria-hidden style={{height: topPadding}} />}
          {rowIndexes.map(index => (
            <Row
              key={sortedRows[index].id}
              row={sortedRows[index]}
              index={index}
              columns={visibleColumns}
              measureRow={measureRow}
              onRowClick={onRowClick}
            />
          ))}
          {bottomPadding > 0 && (
            <tr aria-hidden style={{height: bottomPadding}} />
          )}
        </tbody>
      </table>
    </div>
  );
};

export default DataTable;
