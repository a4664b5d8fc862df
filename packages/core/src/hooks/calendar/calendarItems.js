// How visits, deadlines and tasks are presented, on the phone and on the web.
import {getVisitRows} from '../../redux/selectors/visitSelectors.js';
import {ORDER_STATUS_TONES} from '../../tokens.js';

/** A visit has the color of its order's status, unless the server rejected it. */
export function getVisitTone({visit, group}) {
  return visit.failed_entry ? 'danger' : ORDER_STATUS_TONES[group.order.status];
}

export function describeDueItem({order, task}, t) {
  return task
    ? {title: task.title, subtitle: order.title, tone: 'neutral'}
    : {title: t('calendar.deadline', {order: order.title}), tone: 'danger'};
}

/** Returns the order's visits that have not ended, nearest first, and the others, latest first. */
export function splitOrderVisits(group, nowMs = Date.now()) {
  const rows = getVisitRows(group);
  return {
    upcomingRows: rows.filter(row => row.endMs > nowMs),
    pastRows: rows.filter(row => row.endMs <= nowMs).reverse(),
  };
}
