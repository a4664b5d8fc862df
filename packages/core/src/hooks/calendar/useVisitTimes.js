import {addDays, isValidDate} from '@smetka/domain/dates';
import {buildVisitTimes, countVisitMinutes} from '@smetka/domain/visits';
import {useEffect} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  getTimeValues,
  parseTimestamp,
  parseVisitTimes,
} from '../../forms/visitSchema.js';
import {useVisitFormat} from './useVisitFormat.js';

const START_FIELDS = ['date', 'start_time'];
const END_FIELDS = ['has_end_date', 'end_date', 'end_time'];

function countTypedMinutes(values) {
  const times = parseVisitTimes(values);
  return times && countVisitMinutes(times);
}

/** Makes the end of the visit in `form` follow its start. `times` is null while the typed times are invalid. */
export function useVisitTimes({
  control,
  watch,
  getValues,
  setValue,
  clearErrors,
}) {
  const {t} = useTranslation();
  const {formatDuration} = useVisitFormat();
  const values = useWatch({control});

  useEffect(() => {
    // The last valid duration, kept while a partly typed start is invalid.
    let minuteCount = countTypedMinutes(getValues());

    function moveEnd() {
      const start = parseTimestamp(...getValues(START_FIELDS));
      if (start) {
        const timeValues = getTimeValues(buildVisitTimes(start, minuteCount));
        END_FIELDS.forEach(name => setValue(name, timeValues[name]));
      }
    }

    function resetEndDate() {
      const {date, has_end_date: hasEndDate} = getValues();
      setValue(
        'end_date',
        hasEndDate && isValidDate(date) ? addDays(date, 1) : null,
      );
    }

    // `type` is 'change' for the user's input, and absent for setValue.
    const subscription = watch((_values, {name, type}) => {
      if (type !== 'change') {
        return;
      }
      if (name === 'has_end_date') {
        resetEndDate();
      }
      if (START_FIELDS.includes(name) && minuteCount) {
        moveEnd();
      } else if (END_FIELDS.includes(name)) {
        minuteCount = countTypedMinutes(getValues());
      }
      if (parseVisitTimes(getValues())) {
        clearErrors(END_FIELDS);
      }
    });
    return () => subscription.unsubscribe();
  }, [clearErrors, getValues, setValue, watch]);

  const times = parseVisitTimes(values);
  return {
    times,
    hasEndDate: values.has_end_date,
    durationText:
      times &&
      t('visits.editor.duration', {
        duration: formatDuration(countVisitMinutes(times)),
      }),
  };
}
