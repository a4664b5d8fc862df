import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {createUpdate} from '../../changes.js';
import {useFeedback} from '../useFeedback.js';
import {useSaveChanges} from '../useSaveChanges.js';
import {useVisitFormat} from './useVisitFormat.js';

/** Returns `rescheduleVisit(visit, times)`, which saves, offers undo and resolves with whether it saved. */
export function useRescheduleVisit() {
  const {t} = useTranslation();
  const {showMessage} = useFeedback();
  const {formatDayAndHours} = useVisitFormat();
  const saveChanges = useSaveChanges();

  return useCallback(
    async (visit, times) => {
      const {id, order_id, starts_at, ends_at} = visit;
      const restoreTimes = () =>
        saveChanges([
          createUpdate(
            'visits',
            {id, order_id, ...times},
            {starts_at, ends_at},
          ),
        ]);

      const isSaved = await saveChanges([createUpdate('visits', visit, times)]);
      if (isSaved) {
        showMessage({
          text: t('visits.rescheduled', {time: formatDayAndHours(times)}),
          action: {label: t('common.undo'), onPress: restoreTimes},
        });
      }
      return isSaved;
    },
    [formatDayAndHours, saveChanges, showMessage, t],
  );
}
