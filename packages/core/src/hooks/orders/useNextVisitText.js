import {getLocalDate} from '@smetka/domain/dates';
import {isActiveOrder} from '@smetka/domain/orderStatus';
import {getVisitRows} from '../../redux/selectors/visitSelectors.js';
import {formatLocalTime, useVisitFormat} from '../calendar/useVisitFormat.js';
import {useFormat} from '../useFormat.js';

/** Returns the start of an active order's first visit from today on, such as "Завтра, 14:00", or null. */
export function useNextVisitText(group) {
  const {today} = useFormat();
  const {formatDay} = useVisitFormat();
  const startsAt = getVisitRows(group).find(
    ({visit}) => getLocalDate(visit.starts_at) >= today,
  )?.visit.starts_at;
  return startsAt && isActiveOrder(group.order)
    ? `${formatDay(getLocalDate(startsAt))}, ${formatLocalTime(startsAt)}`
    : null;
}
