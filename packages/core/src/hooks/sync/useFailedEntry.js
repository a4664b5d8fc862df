import {isPlanErrorCode} from '@smetka/domain/plan';
import {useTranslation} from 'react-i18next';
import {useSelector, useStore} from 'react-redux';
import {createDelete} from '../../changes.js';
import {
  selectDiscardedDependents,
  selectEntryRecord,
} from '../../redux/selectors/entrySelectors.js';
import {
  discardFailedEntry,
  retryFailedEntry,
  saveChanges,
} from '../../redux/thunks/outboxThunks.js';
import {getEditorParameters} from '../editorParameters.js';
import {getDeleteQuestion} from '../questions.js';
import {useAsyncAction} from '../useAsyncAction.js';
import {useErrorText} from '../useErrorText.js';
import {useFeedback} from '../useFeedback.js';
import {useFormat} from '../useFormat.js';
import {listEntryActions} from './entryActions.js';
import {formatDescription, listDependentTexts} from './entryTexts.js';
import {useEntryDescription} from './useEntryDescription.js';

const DESTRUCTIVE_ACTIONS = ['discard', 'deleteAgain'];

/**
 * Returns the description of the failed `entry`, with its `reason`, a `hint` and its `actions`.
 * @param {object} callbacks
 * @param {(table: string, parameters: object) => void} callbacks.onCorrect Opens the record's editor.
 * @param {(entryId: string) => void} callbacks.onMove Asks for another order.
 * @param {() => void} callbacks.onRestore Opens Recently deleted.
 */
export function useFailedEntry(entry, {onCorrect, onMove, onRestore}) {
  const {t} = useTranslation();
  const {dispatch, getState} = useStore();
  const format = useFormat();
  const getErrorText = useErrorText();
  const {confirmAction, showUpsell} = useFeedback();
  const description = useEntryDescription(entry);
  const record = useSelector(state => selectEntryRecord(state, entry));
  const textValues = {entry: formatDescription(description)};

  async function discardEntry() {
    const isConfirmed = await confirmAction({
      title: t(`sync.discard.${entry.op}Title`),
      message: [
        t(`sync.discard.${entry.op}Message`, textValues),
        ...listDependentTexts(selectDiscardedDependents(getState(), entry), {
          t,
          format,
        }),
      ].join('\n'),
      confirmLabel: t('sync.actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(discardFailedEntry(entry.id));
    }
  }

  async function deleteRecord() {
    const isConfirmed = await confirmAction(
      getDeleteQuestion(t, {
        title: t('sync.deleteAgain.title'),
        message: t('sync.deleteAgain.message', textValues),
      }),
    );
    if (isConfirmed) {
      await dispatch(saveChanges([createDelete(entry.table, record)]));
    }
  }

  const handlersByAction = {
    move: () => onMove(entry.id),
    upgrade: () => showUpsell(entry.rejection.code),
    correct: () =>
      onCorrect(
        entry.table,
        getEditorParameters(entry.table, {
          id: entry.payload.id,
          order_id: entry.group_id,
        }),
      ),
    restoreOrder: onRestore,
    restoreClient: onRestore,
    retry: () => dispatch(retryFailedEntry(entry.id)),
    keep: () => dispatch(discardFailedEntry(entry.id)),
    discard: discardEntry,
    deleteAgain: deleteRecord,
  };
  const [runAction] = useAsyncAction(name => handlersByAction[name]());

  return {
    ...description,
    reason: getErrorText(entry.rejection.code),
    hint: isPlanErrorCode(entry.rejection.code) ? t('sync.planHint') : null,
    actions: listEntryActions(entry, Boolean(record)).map(name => ({
      name,
      label: t(`sync.actions.${name}`),
      isDestructive: DESTRUCTIVE_ACTIONS.includes(name),
      onPress: () => runAction(name),
    })),
  };
}
