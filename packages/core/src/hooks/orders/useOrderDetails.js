import {isApprovalPending} from '@smetka/domain/agreedEstimate';
import {formatTime} from '@smetka/domain/dateFormats';
import {joinDetails} from '@smetka/domain/text';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../useFormat.js';
import {useRecordStatus} from '../useRecordStatus.js';

/** Returns "11–29 января", "до 29 января", "с 11 января" or null. */
function formatWorkPeriod(
  {start_date: startDate, deadline},
  t,
  {formatDate, formatDateRange},
) {
  if (!startDate) {
    return (
      deadline && t('orders.summary.deadline', {date: formatDate(deadline)})
    );
  }
  if (!deadline) {
    return t('orders.summary.startDate', {date: formatDate(startDate)});
  }
  return startDate === deadline
    ? formatDate(deadline)
    : formatDateRange(startDate, deadline);
}

/** Returns the texts of an order's header and notices. A text that does not apply is empty or absent. */
export function useOrderDetails({group: {order, shareLinks}, client}) {
  const {t} = useTranslation();
  const format = useFormat();
  const status = useRecordStatus(order);
  const departureText =
    order.departure_time &&
    t('orders.card.departure', {time: formatTime(order.departure_time)});
  const approval = shareLinks.find(link =>
    isApprovalPending(link, order),
  )?.approval;
  return {
    heading: order.order_number
      ? t('orders.card.numberedTitle', {number: order.order_number})
      : t('orders.card.title'),
    clientName: client?.name ?? t('orders.card.missingClient'),
    scheduleText: joinDetails([
      formatWorkPeriod(order, t, format),
      departureText,
    ]),
    approvalText:
      approval &&
      t('orders.card.approvalPending', {name: approval.estimate.approved_by}),
    failureText: status?.isFailed ? status.text : undefined,
  };
}
