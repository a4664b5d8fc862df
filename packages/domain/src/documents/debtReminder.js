// The message that reminds a client of an unpaid balance.
import {getOrderDebt} from '../debts.js';
import {joinParts} from '../text.js';
import {createDocumentContext} from './context.js';
import {getDueKopecks, listPaymentDetails} from './paymentBlocks.js';

/**
 * Returns the message in the account's document language.
 * @param {{account, client, group, today: string, reportUrl?: string}} input
 */
export function buildDebtReminder({reportUrl, ...input}) {
  const context = createDocumentContext({...input, hasZeroKopecks: false});
  const {account, group, order, today, formatMoney, formatLongDate} = context;
  const texts = context.texts.reminder;
  const dueKopecks = getDueKopecks(group);
  const isOverdue = getOrderDebt(order, dueKopecks, today)?.overdueDayCount > 0;
  const formatDueDate = isOverdue ? texts.formatOverdue : texts.formatDueDate;
  const request = joinParts(
    [
      texts.formatRequest(order.title, formatMoney(dueKopecks)),
      order.payment_due && formatDueDate(formatLongDate(order.payment_due)),
    ],
    ' ',
  );
  const details = listPaymentDetails(context).map(
    ({label, value}) => `${label}: ${value}`,
  );
  return joinParts(
    [
      request,
      details.join('\n'),
      reportUrl && `${texts.reportLink} ${reportUrl}`,
      joinParts([texts.closing, account.business_name], '\n'),
    ],
    '\n\n',
  );
}
