// The texts of notifications and phone calendar events.
import {groupBy} from '@smetka/domain/collections';
import {formatDate, formatTime} from '@smetka/domain/dateFormats';
import {
  countDaysBetween,
  getLocalDate,
  getLocalTime,
} from '@smetka/domain/dates';
import {joinDetails, joinParts} from '@smetka/domain/text';

const MAX_SUMMARY_LINE_COUNT = 5;

const formatVisitTime = visit => formatTime(getLocalTime(visit.starts_at));

/** Returns the title of a schedule item, such as "Срок: Ремонт ванной". */
export function formatItemTitle({kind, order, task}, t) {
  return t(`device.itemTitle.${kind}`, {order: order.title, task: task?.title});
}

function formatReminder({timestamp, order, visit}, {t, language, clientName}) {
  const date = getLocalDate(visit.starts_at);
  // "Tomorrow" is relative to the moment at which the reminder appears.
  const dayCount = countDaysBetween(getLocalDate(timestamp), date);
  const titleKey = ['today', 'tomorrow'][dayCount] ?? 'later';
  return {
    title: t(`device.reminder.${titleKey}`, {
      date: formatDate(date, 'dayMonth', language),
      time: formatVisitTime(visit),
    }),
    body: joinParts(
      [joinDetails([order.title, clientName]), order.address],
      '\n',
    ),
    orderId: order.id,
  };
}

function formatSummaryLine(item, t) {
  const {order, visit} = item;
  return visit
    ? joinDetails([`${formatVisitTime(visit)} ${order.title}`, order.address])
    : formatItemTitle(item, t);
}

function formatSummary({items}, {t}) {
  const counts = [...groupBy(items, ({kind}) => kind)].map(([kind, {length}]) =>
    t(`device.summary.${kind}Count`, {count: length}),
  );
  const lines = items
    .slice(0, MAX_SUMMARY_LINE_COUNT)
    .map(item => formatSummaryLine(item, t));
  if (items.length > lines.length) {
    lines.push(t('device.summary.more', {total: items.length - lines.length}));
  }
  return {
    title: t('device.summary.title', {counts: counts.join(', ')}),
    body: lines.join('\n'),
    orderId: null,
  };
}

/** Converts an element of `planNotifications` to what the notifications adapter schedules. */
export function formatNotification(plannedNotification, context) {
  const {id, kind, timestamp} = plannedNotification;
  const formatContent = kind === 'reminder' ? formatReminder : formatSummary;
  return {id, kind, timestamp, ...formatContent(plannedNotification, context)};
}
