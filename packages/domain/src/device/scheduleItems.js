// The dated records that notifications and the phone calendar are built from.
import {addDays, getLocalDate} from '../dates.js';
import {MAX_DATE} from '../limits.js';
import {isActiveOrder} from '../orderStatus.js';
import {getTaskDueDate} from '../taskDates.js';

/** @typedef {{id: string, kind: 'visit' | 'deadline' | 'task', date: string, order: object, visit?: object, task?: object}} ScheduleItem */

/**
 * Returns the visits, deadlines and open tasks dated from `startDate` to `endDate`.
 * @param {{order: object, visits: object[], tasks: object[]}[]} orderGroups
 * @returns {ScheduleItem[]}
 */
export function listScheduleItems(orderGroups, startDate, endDate = MAX_DATE) {
  const items = [];
  const isInRange = date =>
    date !== null && date >= startDate && date <= endDate;
  // A timestamp's own date is at most a day before its local date, which is slow to calculate.
  const minTimestamp = addDays(startDate, -1);
  orderGroups.forEach(({order, visits, tasks}) => {
    // A completed order can still have a visit, such as one to collect the balance.
    if (order.archived || order.status === 'cancelled') {
      return;
    }
    visits.forEach(visit => {
      const date =
        visit.starts_at >= minTimestamp ? getLocalDate(visit.starts_at) : null;
      if (isInRange(date)) {
        items.push({id: visit.id, kind: 'visit', date, order, visit});
      }
    });
    if (isInRange(order.deadline) && isActiveOrder(order)) {
      items.push({id: order.id, kind: 'deadline', date: order.deadline, order});
    }
    tasks.forEach(task => {
      const date = task.done ? null : getTaskDueDate(task, order);
      if (isInRange(date)) {
        items.push({id: task.id, kind: 'task', date, order, task});
      }
    });
  });
  return items;
}
