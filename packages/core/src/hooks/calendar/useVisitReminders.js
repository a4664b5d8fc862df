import {MINUTE_MS, getLocalDate, getLocalTime} from '@smetka/domain/dates';
import {TABLES} from '@smetka/domain/tables';
import {HOUR_MINUTES} from '@smetka/domain/visits';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useFormField} from '../useFormField.js';
import {useVisitFormat} from './useVisitFormat.js';

const sortEarliestFirst = reminders =>
  [...new Set(reminders)].sort((left, right) => right - left);

/**
 * The reminder choices of the visit in `form`, as `{key, label, isSelected, onToggle}`.
 * A custom time is stored as minutes before the start, so it is a choice of its own once saved.
 */
export function useVisitReminders({control, formState, setValue}, times) {
  const {t} = useTranslation();
  const {formatReminder} = useVisitFormat();
  const {
    value: reminders,
    onChange,
    errorText,
  } = useFormField(control, 'reminders');
  const hasCustomReminder = useWatch({control, name: 'has_custom_reminder'});

  const getReminderMs = minutesBefore =>
    Date.parse(times.starts_at) - minutesBefore * MINUTE_MS;
  const isUpcoming = minutesBefore => getReminderMs(minutesBefore) > Date.now();

  const toggleReminder = minutesBefore =>
    onChange(
      reminders.includes(minutesBefore)
        ? reminders.filter(value => value !== minutesBefore)
        : sortEarliestFirst([...reminders, minutesBefore]),
    );

  function toggleCustomReminder() {
    const reminderMs =
      times && !hasCustomReminder
        ? getReminderMs(isUpcoming(HOUR_MINUTES) ? HOUR_MINUTES : 0)
        : null;
    setValue('reminder_date', reminderMs && getLocalDate(reminderMs));
    setValue('reminder_time', reminderMs && getLocalTime(reminderMs));
    setValue('has_custom_reminder', !hasCustomReminder, {shouldDirty: true});
  }

  const offeredReminders = sortEarliestFirst([
    ...TABLES.visits.defaults.reminders,
    ...formState.defaultValues.reminders,
  ]);
  const haveAllElapsed =
    times &&
    isUpcoming(0) &&
    !hasCustomReminder &&
    reminders.length > 0 &&
    !reminders.some(isUpcoming);

  return {
    options: [
      ...offeredReminders.map(minutesBefore => ({
        key: minutesBefore,
        label: formatReminder(minutesBefore),
        isSelected: reminders.includes(minutesBefore),
        onToggle: () => toggleReminder(minutesBefore),
      })),
      {
        key: 'custom',
        label: t('visits.reminders.custom'),
        isSelected: hasCustomReminder,
        onToggle: toggleCustomReminder,
      },
    ],
    hasCustomReminder,
    errorText,
    hint: haveAllElapsed ? t('visits.reminders.elapsed') : null,
  };
}
