import {useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import {getBookedTimes} from '../../orderChanges.js';
import {selectOrderGroup} from '../../redux/selectors/recordSelectors.js';
import {useVisitWarning} from '../calendar/useVisitWarning.js';

/** The visit that the `form` of a new order books. `warningText` names a visit that it overlaps. */
export function useOrderVisitField(form, draftVisit) {
  const [visit_date, visit_time] = useWatch({
    control: form.control,
    name: ['visit_date', 'visit_time'],
  });
  // The form stays mounted after its save, while it closes.
  const savedVisitId = useSelector(
    state => selectOrderGroup(state, form.recordId)?.visits[0]?.id,
  );
  const warningText = useVisitWarning({
    ownIds: [savedVisitId],
    times: getBookedTimes({visit_date, visit_time}, draftVisit),
  });
  return {hasTime: Boolean(visit_time), warningText};
}
