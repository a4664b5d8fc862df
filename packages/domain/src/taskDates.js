import {addDays} from './dates.js';

/** Returns the date on which `task` is due, or null. `offset_days` counts from the order's start. */
export function getTaskDueDate(task, order) {
  return task.offset_days !== null && order.start_date !== null
    ? addDays(order.start_date, task.offset_days)
    : task.due;
}
