import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {createUpdate} from '../changes.js';
import {selectRecord} from '../redux/selectors/recordSelectors.js';
import {useFeedback} from './useFeedback.js';
import {useSaveChanges} from './useSaveChanges.js';

/** Returns `showUndoMessage(text, ...updates)`. Its Undo reverts the fields of `updates`, saved results of createUpdate. */
export function useUndoMessage() {
  const {t} = useTranslation();
  const store = useStore();
  const {showMessage} = useFeedback();
  const saveChanges = useSaveChanges();

  function createReverseUpdate({table, record, fields}) {
    // The record can have been edited or deleted while the message was shown.
    const current = selectRecord(store.getState(), table, record) ?? {
      id: record.id,
    };
    const previousFields = Object.fromEntries(
      Object.keys(fields).map(name => [name, record[name]]),
    );
    return createUpdate(table, current, previousFields);
  }

  return (text, ...updates) =>
    showMessage({
      text,
      action: {
        label: t('common.undo'),
        onPress: () => saveChanges(updates.map(createReverseUpdate)),
      },
    });
}
