import {useTranslation} from 'react-i18next';
import {createUpdate} from '../../changes.js';
import {useSaveChanges} from '../useSaveChanges.js';
import {useUndoMessage} from '../useUndoMessage.js';
import {useVisitFormat} from './useVisitFormat.js';

/** Returns `rescheduleVisit(visit, times)`, which saves, offers undo and resolves with whether it saved. */
export function useRescheduleVisit() {
  const {t} = useTranslation();
  const showUndoMessage = useUndoMessage();
  const {formatDayAndHours} = useVisitFormat();
  const saveChanges = useSaveChanges();

  return async (visit, times) => {
    const update = createUpdate('visits', visit, times);
    const isSaved = await saveChanges([update]);
    if (isSaved) {
      showUndoMessage(
        t('visits.rescheduled', {time: formatDayAndHours(times)}),
        update,
      );
    }
    return isSaved;
  };
}
