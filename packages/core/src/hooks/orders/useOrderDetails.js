import {isApprovalPending} from '@smetka/domain/agreedEstimate';
import {formatTime} from '@smetka/domain/dateFormats';
import {getMonth} from '@smetka/domain/dates';
import {useTranslation} from 'react-i18next';
import {useErrorText} from '../useErrorText.js';
import {useFormat} from '../useFormat.js';

/** Returns "11–29 января", "до 29 января", "с 11 января" or null. */
function formatWorkPeriod({start_date: startDate, deadline}, t, formatDate) {
  if (!startDate) {
    return (
      deadline && t('orders.summary.deadline', {date: formatDate(deadline)})
    );
  }
  if (!deadline) {
    return t('orders.summary.startDate', {date: formatDate(startDate)});
  }
  if (startDate === deadline) {
    return formatDate(deadline);
  }
  return getMonth(startDate) === getMonth(deadline)
    ? `${Number(startDate.slice(-2))}–${formatDate(deadline)}`
    : `${formatDate(startDate)} – ${formatDate(deadline)}`;
}

/** Returns the texts of an order's header and notices. A text that does not apply is empty or absent. */
export function useOrderDetails({group: {order, shareLinks}, client}) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const getErrorText = useErrorText();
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
    scheduleText: [formatWorkPeriod(order, t, formatDate), departureText]
      .filter(Boolean)
      .join(' · '),
    approvalText:
      approval &&
      t('orders.card.approvalPending', {name: approval.estimate.approved_by}),
    failureText:
      order.failed_entry &&
      t('common.failed', {
        reason: getErrorText(order.failed_entry.rejection.code),
      }),
  };
}
