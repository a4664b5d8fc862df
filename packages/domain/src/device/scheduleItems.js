// The dated records that notifications and the phone calendar are built from.
import {getLocalDate} from '../dates.js';
import {isActiveOrder} from '../orderStatus.js';
import {getTaskDueDate} from '../taskDates.js';

function listOrderItems({order, visits, tasks}) {
  // A completed order can still have a visit, such as one to collect the balance.
  if (order.archived || order.status === 'cancelled') {
    return [];
  }
  return [
    ...visits.map(visit => ({
      kind: 'visit',
      date: getLocalDate(visit.starts_at),
      order,
      visit,
    })),
    ...(isActiveOrder(order)
      ? [{kind: 'deadline', date: order.deadline, order}]
      : []),
    ...tasks
      .filter(task => !task.done)
      .map(task => ({
        kind: 'task',
        date: getTaskDueDate(task, order),
        order,
        task,
      })),
  ];
}

/**
 * Returns the visits, deadlines and open tasks dated `startDate` or later.
 * @returns {{kind: 'visit' | 'deadline' | 'task', date: string, order: object, visit?: object, task?: object}[]}
 */
export function listScheduleItems(orderGroups, startDate) {
  return orderGroups
    .flatMap(listOrderItems)
    .filter(({date}) => date !== null && date >= startDate);
}
