import {formatTime} from '@smetka/domain/dateFormats';
import {getLocalDate, getLocalTime} from '@smetka/domain/dates';
import {joinDetails} from '@smetka/domain/text';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectClientsById} from '../../redux/selectors/recordSelectors.js';
import {getVisitRows} from '../../redux/selectors/visitSelectors.js';
import {formatLocalTime, useVisitFormat} from '../calendar/useVisitFormat.js';
import {useFormat} from '../useFormat.js';
import {useLinkActions} from '../useLinkActions.js';

/** Returns the texts of one of today's VisitRows, and its `actions`: `{key, label, onPress}`. */
export function useVisitCard({visit, group}) {
  const {order} = group;
  const {t} = useTranslation();
  const {today} = useFormat();
  const {formatHours} = useVisitFormat();
  const {callPhone, openDirections} = useLinkActions();
  const client = useSelector(state =>
    selectClientsById(state).get(order.client_id),
  );
  const address = order.address || client?.address;
  const hoursText = formatHours(visit, today);
  const startsToday = getLocalDate(visit.starts_at) === today;
  const endsToday = getLocalDate(visit.ends_at) === today;
  // An order has one departure time, which belongs to the first visit of the day that starts after it.
  const hasDeparture =
    order.departure_time &&
    getVisitRows(group).find(
      ({visit: {starts_at: start}}) =>
        getLocalDate(start) === today &&
        getLocalTime(start) >= order.departure_time,
    )?.id === visit.id;

  return {
    startText: startsToday ? formatLocalTime(visit.starts_at) : '…',
    endText: endsToday ? formatLocalTime(visit.ends_at) : '…',
    editLabel: t('today.editVisit', {hours: hoursText}),
    details: joinDetails([
      !(startsToday && endsToday) && hoursText,
      client?.name,
      hasDeparture &&
        t('orders.card.departure', {time: formatTime(order.departure_time)}),
    ]),
    address,
    actions: [
      address && {
        key: 'directions',
        label: t('common.directions'),
        onPress: () => openDirections(address),
      },
      client?.phone && {
        key: 'call',
        label: t('common.call'),
        onPress: () => callPhone(client.phone),
      },
    ].filter(Boolean),
  };
}
