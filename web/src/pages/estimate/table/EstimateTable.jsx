// The estimate as a virtualized table whose cells are always editable.
import {VisuallyHidden} from '@mantine/core';
import {useCallback, useState} from 'react';
import {flushSync} from 'react-dom';
import {useTranslation} from 'react-i18next';
import {useLocation} from 'react-router';
import {useRowDrag} from '../../../hooks/useRowDrag';
import EntryRow from './EntryRow';
import classes from './EstimateTable.module.css';
import LineRow from './LineRow';
import PasteDialog from './PasteDialog';
import SectionRow from './SectionRow';
import StickyFooter from './StickyFooter';
import UnsavedInput from './UnsavedInput';
import {getMoveOffset, isCellKeyEvent, navigateCells} from './cellNavigation';
import {focusCell} from './cells';
import {useCellDrafts} from './useCellDrafts';
import {useEntryDraft} from './useEntryDraft';
import {useEntryPosition} from './useEntryPosition';
import {usePastedRows} from './usePastedRows';
import {useTableVirtualizer} from './useTableVirtualizer';

const HeaderRow = () => {
  const {t} = useTranslation();
  return (
    <div role="row" aria-rowindex={1} className={classes.header}>
      <div role="columnheader" className={classes.name}>
        {t('estimate.line.title')}
      </div>
      <div role="columnheader" className={classes.quantity}>
        {t('estimate.table.quantity')}
      </div>
      <div role="columnheader" className={classes.unit}>
        {t('estimate.table.unit')}
      </div>
      <div role="columnheader" className={classes.price}>
        {t('estimate.table.price')}
      </div>
      <div role="columnheader" className={classes.amount}>
        {t('estimate.table.amount')}
      </div>
      <VisuallyHidden role="columnheader">{t('common.more')}</VisuallyHidden>
    </div>
  );
};

/** `entryRequest` is `{section}` to move the entry row there and focus it, or null. */
const EstimateTable = ({estimate, footer, entryRequest, onEntryRequest}) => {
  const {t} = useTranslation();
  const {actions, menus} = estimate;
  const [focusedKey, setFocusedKey] = useState(null);
  const {rows, section} = useEntryPosition(estimate.rows, entryRequest);
  const {draftsByLineId, draftActions} = useCellDrafts(actions);
  const entry = useEntryDraft({actions, section});
  const {draggedKey, getDragProps} = useRowDrag(rows, actions);
  const {bodyRef, bodyHeight, items, measureRow} = useTableVirtualizer(
    rows,
    draggedKey ?? focusedKey,
  );
  const {pastedRows, clearPastedRows} = usePastedRows(actions);
  const {state} = useLocation();
  // On a touch screen, the focus would open the keyboard over the new order.
  const shouldFocusEntry =
    state?.isNewOrder &&
    estimate.lineCount === 0 &&
    !window.matchMedia('(pointer: coarse)').matches;
  const handleCancelSection = useCallback(
    () => onEntryRequest(null),
    [onEntryRequest],
  );

  const handleKeyDown = (event, row) => {
    if (!isCellKeyEvent(event)) {
      return;
    }
    const offset = getMoveOffset(event);
    if (offset === 0) {
      navigateCells(event);
      return;
    }
    event.preventDefault();
    if (row.type === 'line') {
      actions.moveLine(row.key, offset);
    } else if (row.type === 'section') {
      actions.moveSection(row.section, offset);
    }
  };

  const handleShowRow = key => {
    flushSync(() => setFocusedKey(key));
    focusCell(bodyRef.current.querySelector('[aria-invalid="true"]'));
  };

  const renderersByType = {
    entry: () => (
      <EntryRow entry={entry} focusRequest={entryRequest ?? shouldFocusEntry} />
    ),
    section: row => (
      <SectionRow
        section={row.section}
        subtotalKopecks={row.subtotalKopecks}
        menus={menus}
        onCancel={row.isNew && handleCancelSection}
      />
    ),
    line: row => (
      <LineRow
        line={row.line}
        lineNumber={row.lineNumber}
        drafts={draftsByLineId[row.key]}
        draftActions={draftActions}
        menus={menus}
      />
    ),
  };

  return (
    <>
      <div
        role="table"
        aria-label={t('estimate.title')}
        aria-rowcount={rows.length + 1}
        className={classes.table}>
        <HeaderRow />
        <div
          ref={bodyRef}
          role="rowgroup"
          className={classes.body}
          style={{height: bodyHeight}}>
          {items.map(({index, row, top}) => (
            <div
              key={row.key}
              ref={measureRow}
              role="row"
              aria-rowindex={index + 2}
              data-index={index}
              data-type={row.type}
              className={classes.row}
              style={{top}}
              onFocus={() => setFocusedKey(row.key)}
              onKeyDown={event => handleKeyDown(event, row)}
              {...getDragProps(row)}>
              {renderersByType[row.type](row)}
            </div>
          ))}
        </div>
      </div>
      <StickyFooter>
        <UnsavedInput
          rows={rows}
          draftsByLineId={draftsByLineId}
          entry={entry}
          onShowRow={handleShowRow}
        />
        {footer}
      </StickyFooter>
      {pastedRows && (
        <PasteDialog
          rows={pastedRows}
          section={rows.find(row => row.key === focusedKey)?.section ?? section}
          actions={actions}
          onClose={clearPastedRows}
        />
      )}
    </>
  );
};

export default EstimateTable;
