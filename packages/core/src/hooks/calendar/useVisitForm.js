import {getLocalDate} from '@smetka/domain/dates';
import {TABLES} from '@smetka/domain/tables';
import {
  buildVisitTimes,
  getDefaultVisitStart,
  getNextVisitTimes,
} from '@smetka/domain/visits';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {createId} from '../../changes.js';
import {getTimeValues, visitSchema} from '../../forms/visitSchema.js';
import {replaceMovedRecord} from '../../orderChanges.js';
import {
  selectOrderGroup,
  selectRecord,
} from '../../redux/selectors/recordSelectors.js';
import {useEditorDelete} from '../useEditorDelete.js';
import {useRecordForm} from '../useRecordForm.js';
import {useVisitFormat} from './useVisitFormat.js';
import {useVisitReminders} from './useVisitReminders.js';
import {useVisitTimes} from './useVisitTimes.js';
import {useVisitWarning} from './useVisitWarning.js';

/** The visit editor. An existing visit needs `orderId` and `visitId`; a new one may have `startsAt` and `minuteCount`. */
export function useVisitForm({
  orderId,
  visitId,
  startsAt,
  minuteCount,
  onClose,
}) {
  const {t} = useTranslation();
  const {formatDayAndHours} = useVisitFormat();
  const [replacementId] = useState(createId);
  const visit = useSelector(state =>
    visitId
      ? selectRecord(state, 'visits', {id: visitId, order_id: orderId})
      : undefined,
  );
  const group = useSelector(state => selectOrderGroup(state, orderId));

  const getNewTimes = () =>
    group && !startsAt
      ? getNextVisitTimes(group)
      : buildVisitTimes(
          startsAt ?? getDefaultVisitStart(getLocalDate()),
          minuteCount,
        );
  const getFormValues = record => ({
    order_id: orderId ?? null,
    ...getTimeValues(record ?? getNewTimes()),
    reminders: (record ?? TABLES.visits.defaults).reminders,
    has_custom_reminder: false,
    reminder_date: null,
    reminder_time: null,
  });

  const form = useRecordForm({
    table: 'visits',
    record: visit,
    schema: visitSchema,
    getFormValues,
    extendChanges: (change, fields) =>
      replaceMovedRecord(change, {...fields, id: replacementId}),
    onSaved: () => onClose(),
  });
  const deleteRecord = useEditorDelete({
    table: 'visits',
    orderId,
    form,
    onClose,
  });
  const selectedOrderId = useWatch({control: form.control, name: 'order_id'});
  const {times, hasEndDate, durationText} = useVisitTimes(form);
  const reminders = useVisitReminders(form, times);
  const warningText = useVisitWarning({
    orderId: selectedOrderId,
    ownIds: [form.recordId, replacementId],
    times,
  });

  const deleteVisit = () =>
    deleteRecord({
      title: t('visits.deleteQuestion'),
      message: formatDayAndHours(visit),
    });

  /** Returns the typed visit for the editor of a new order, or null while its times are invalid. */
  const getDraftVisit = () =>
    visitSchema.safeParse({...form.getValues(), order_id: ''}).data ?? times;

  return {
    form,
    visit,
    getDraftVisit,
    title: t(form.isNew ? 'visits.editor.newTitle' : 'visits.editor.editTitle'),
    hasEndDate,
    durationText,
    reminders,
    warningText,
    deleteVisit: visit && deleteVisit,
  };
}
