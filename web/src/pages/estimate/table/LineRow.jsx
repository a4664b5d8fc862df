import {useLineFormat} from '@smetka/core/hooks/useLineFormat';
import {memo, useId} from 'react';
import SyncStatusLabel from '../../../components/SyncStatusLabel';
import CellInput from './CellInput';
import classes from './EstimateTable.module.css';
import RowControls from './RowControls';
import RowErrors from './RowErrors';
import {CELL_AMOUNT_FORMAT, formatCells} from './cells';

/** A saved line. A cell saves when it loses the focus. `drafts` and `draftActions` come from useCellDrafts. */
const LineRow = ({line, lineNumber, drafts = {}, draftActions, menus}) => {
  const format = useLineFormat();
  const errorId = useId();
  const savedTexts = formatCells(line, format);

  const renderInput = field => {
    const draft = drafts[field];
    return (
      <CellInput
        field={field}
        rowName={line.name}
        value={draft?.text ?? savedTexts[field]}
        isTyped={Boolean(draft)}
        errorId={draft?.errorCode && errorId}
        onChangeText={text => draftActions.setDraftText(line.id, field, text)}
        onBlur={() =>
          draft && !draft.isSaving && draftActions.saveDraft(line, field, draft)
        }
        onKeyDown={({key}) =>
          key === 'Escape' && draftActions.discardDraft(line.id, field)
        }
      />
    );
  };

  return (
    <>
      <div role="cell" className={classes.name}>
        <span className={classes.prefix}>{lineNumber}.</span>
        {renderInput('name')}
        <span className={classes.status}>
          {line.sync_status === 'pending' && (
            <SyncStatusLabel record={line} isCompact />
          )}
        </span>
      </div>
      <div role="cell" className={classes.quantity}>
        {renderInput('qty')}
      </div>
      <div role="cell" className={classes.unit}>
        {renderInput('unit')}
      </div>
      <div role="cell" className={classes.price}>
        {renderInput('price_kopecks')}
      </div>
      <div role="cell" className={classes.amount}>
        {format.formatLineAmount(line, CELL_AMOUNT_FORMAT)}
      </div>
      <RowControls name={line.name} getItems={() => menus.getLineItems(line)} />
      <RowErrors
        id={errorId}
        errorCodes={Object.values(drafts).map(draft => draft?.errorCode)}
      />
      {line.failed_entry && (
        <div role="cell" className={classes.message}>
          <SyncStatusLabel record={line} />
        </div>
      )}
    </>
  );
};

export default memo(LineRow);
