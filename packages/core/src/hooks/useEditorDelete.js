import {useTranslation} from 'react-i18next';
import {createDelete} from '../changes.js';
import {getDeleteQuestion} from './questions.js';
import {useFeedback} from './useFeedback.js';
import {useSaveChanges} from './useSaveChanges.js';

/** Returns `deleteRecord({title, message})`, which asks, deletes the record of `form` and closes its editor. */
export function useEditorDelete({table, orderId, form, onClose}) {
  const {t} = useTranslation();
  const {confirmAction} = useFeedback();
  const saveChanges = useSaveChanges();

  return async question => {
    if (!(await confirmAction(getDeleteQuestion(t, question)))) {
      return;
    }
    // Otherwise closing would ask about the unsaved input of a deleted record.
    form.reset();
    if (
      await saveChanges([
        createDelete(table, {id: form.recordId, order_id: orderId}),
      ])
    ) {
      onClose();
    }
  };
}
