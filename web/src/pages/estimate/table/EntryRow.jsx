import {ActionIcon} from '@mantine/core';
import {useLineFormat} from '@smetka/core/hooks/useLineFormat';
import {Check, Plus} from 'lucide-react';
import {useEffect, useId, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import CellInput from './CellInput';
import classes from './EstimateTable.module.css';
import NameAutocomplete from './NameAutocomplete';
import RowErrors from './RowErrors';
import {isCellKeyEvent} from './cellNavigation';
import {CELL_AMOUNT_FORMAT, focusCell} from './cells';

const focusField = (rowRef, field) =>
  focusCell(rowRef.current.querySelector(`[data-column="${field}"]`));

/** The row of a new line. `entry` comes from useEntryDraft. A new `focusRequest` focuses the name. */
const EntryRow = ({entry, focusRequest}) => {
  const {t} = useTranslation();
  const {formatLineAmount} = useLineFormat();
  const rowRef = useRef(null);
  const errorId = useId();
  const {texts, errorCodes} = entry;

  useEffect(() => {
    if (focusRequest) {
      focusField(rowRef, 'name');
    }
  }, [focusRequest]);

  const handleSubmit = () => {
    focusField(rowRef, entry.invalidField ?? 'name');
    entry.submitLine();
  };

  // Enter goes to the next cell that needs a value, and saves once the price is there.
  const handleEnter = field => {
    if (field === 'name') {
      if (!entry.submitSection()) {
        focusField(rowRef, 'qty');
      }
    } else if (field === 'price_kopecks' || texts.price_kopecks !== '') {
      handleSubmit();
    } else {
      focusField(rowRef, field === 'qty' ? 'unit' : 'price_kopecks');
    }
  };

  const handleKeyDown = event => {
    if (!isCellKeyEvent(event) || !entry.isDirty || event.shiftKey) {
      return;
    }
    const field = event.target.dataset.column;
    if (
      event.key === 'Enter' ||
      (event.key === 'Tab' && field === 'price_kopecks')
    ) {
      event.preventDefault();
      handleEnter(field);
    } else if (event.key === 'Escape') {
      focusField(rowRef, 'name');
      entry.discardDraft();
    }
  };

  // Switching to another window, to look up a quantity, does not count as leaving the row.
  const handleBlur = ({currentTarget, relatedTarget}) => {
    if (
      entry.fields &&
      !currentTarget.contains(relatedTarget) &&
      document.hasFocus()
    ) {
      entry.submitLine();
    }
  };

  const handlePick = item => {
    entry.pickPriceItem(item);
    focusField(rowRef, 'qty');
  };

  const getInputProps = field => ({
    value: texts[field],
    errorId: errorCodes[field] && errorId,
    onChangeText: text => entry.setText(field, text),
  });
  const renderCell = (field, className, placeholder) => (
    <div role="cell" className={className}>
      <CellInput
        isTyped
        field={field}
        placeholder={placeholder}
        rowName={t('estimate.line.new')}
        {...getInputProps(field)}
      />
    </div>
  );

  return (
    <div
      ref={rowRef}
      className={classes.entry}
      data-dirty={entry.isDirty || undefined}
      onKeyDown={handleKeyDown}
      onBlur={handleBlur}>
      <div role="cell" className={classes.name}>
        <span className={classes.prefix}>
          <Plus size={16} />
        </span>
        <NameAutocomplete {...getInputProps('name')} onPick={handlePick} />
      </div>
      {entry.isDirty && (
        <>
          {renderCell('qty', classes.quantity, t('estimate.table.quantity'))}
          {renderCell('unit', classes.unit, t('estimate.table.unit'))}
          {renderCell(
            'price_kopecks',
            classes.price,
            t('estimate.table.price'),
          )}
          <div role="cell" className={classes.amount}>
            {entry.fields && formatLineAmount(entry.fields, CELL_AMOUNT_FORMAT)}
          </div>
          <div role="cell" className={classes.menu}>
            <ActionIcon
              variant="filled"
              color="primary"
              size={28}
              aria-label={t('common.add')}
              tabIndex={-1}
              onClick={handleSubmit}>
              <Check size={16} />
            </ActionIcon>
          </div>
          <RowErrors id={errorId} errorCodes={Object.values(errorCodes)} />
        </>
      )}
    </div>
  );
};

export default EntryRow;
