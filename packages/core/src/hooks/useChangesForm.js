import {zodResolver} from '@hookform/resolvers/zod';
import {isPlanErrorCode} from '@smetka/domain/plan';
import {useEffect, useRef} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {saveChanges} from '../redux/thunks/outboxThunks.js';
import {getLeaveQuestion} from './questions.js';
import {useFeedback} from './useFeedback.js';
import {useReportError} from './useReportError.js';

/**
 * A form that saves changes. A failure keeps the input, and a double tap saves once.
 * Returns the methods of react-hook-form, plus `submitForm`, `isDirty`, `setField` and `confirmLeave`.
 * @param {object} options
 * @param {object} options.schema Converts typed values to stored ones. See forms/fieldSchemas.js.
 * @param {(fields: object) => object[] | null | Promise<object[] | null>} options.buildChanges Null cancels the save.
 * @param {(fields: object) => void} [options.onSaved]
 */
export function useChangesForm({schema, defaultValues, buildChanges, onSaved}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {confirmAction} = useFeedback();
  const reportError = useReportError();
  const form = useForm({resolver: zodResolver(schema), defaultValues});
  const isSavingRef = useRef(false);
  // The typed values of the last save. The form stays mounted while its sheet or screen closes.
  const savedJsonRef = useRef(null);
  // A save that resumes after the upsell has to use the current records.
  const submitFormRef = useRef(null);
  const {isDirty} = form.formState;

  useEffect(() => {
    submitFormRef.current = submitForm;
  });

  const isSaved = () =>
    savedJsonRef.current === JSON.stringify(form.getValues());

  async function saveFields(fields) {
    try {
      const typedJson = JSON.stringify(form.getValues());
      const changes = await buildChanges(fields);
      if (changes) {
        await dispatch(saveChanges(changes));
        savedJsonRef.current = typedJson;
        onSaved?.(fields);
      }
    } catch (error) {
      if (!isPlanErrorCode(error.code) && error.field in form.getValues()) {
        form.setError(error.field, {message: error.code}, {shouldFocus: true});
      } else {
        reportError(error, () => submitFormRef.current());
      }
    }
  }

  async function submitForm() {
    if (isSavingRef.current || isSaved()) {
      return;
    }
    isSavingRef.current = true;
    try {
      await form.handleSubmit(saveFields)();
    } finally {
      isSavingRef.current = false;
    }
  }

  /** Resolves with whether the form may close. It asks only when there is unsaved input. */
  async function confirmLeave() {
    if (!isDirty || isSaved()) {
      return true;
    }
    return confirmAction(getLeaveQuestion(t));
  }

  /** Changes a field as if the user had typed `value`. */
  const setField = (name, value) =>
    form.setValue(name, value, {shouldDirty: true, shouldValidate: true});

  /** Lets the form close without a question, once another form has its input. */
  const allowLeave = () => {
    savedJsonRef.current = JSON.stringify(form.getValues());
  };

  return {...form, isDirty, setField, submitForm, confirmLeave, allowLeave};
}
