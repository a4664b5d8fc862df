// Each function makes one part of the phone match a plan, and changes only the difference.
import {indexById, isEqualValue} from '@smetka/domain/collections';
import {MINUTE_MS, getLocalDate} from '@smetka/domain/dates';
import {
  diffCalendarEvents,
  findChangedStarts,
  getCalendarSearchRange,
  getEventStart,
} from '@smetka/domain/device/calendarEvents';

// Android can deliver an inexact alarm this much later than its timestamp.
const MAX_DELIVERY_DELAY_MS = 60 * MINUTE_MS;

function isAwaitingDelivery({timestamp}) {
  const delayMs = Date.now() - timestamp;
  return delayMs >= 0 && delayMs < MAX_DELIVERY_DELAY_MS;
}

export async function reconcileNotifications(
  notifications,
  plannedNotifications,
  channelNames,
) {
  const scheduled = await notifications.listScheduled();
  const scheduledById = indexById(scheduled);
  const plannedById = indexById(plannedNotifications);

  const obsoleteIds = scheduled
    .filter(item => !plannedById.has(item.id) && !isAwaitingDelivery(item))
    .map(({id}) => id);
  if (obsoleteIds.length > 0) {
    await notifications.cancelScheduled(obsoleteIds);
  }

  for (const planned of plannedNotifications) {
    const {isStale, ...current} = scheduledById.get(planned.id) ?? {};
    const isChanged = isStale || !isEqualValue(current, planned);
    // A timestamp can pass while earlier ones are scheduled, and a past one throws.
    if (isChanged && planned.timestamp > Date.now()) {
      await notifications.scheduleNotification(
        planned,
        channelNames[planned.kind],
      );
    }
  }
}

const hasPermission = async phoneCalendar =>
  (await phoneCalendar.getPermissionStatus()) === 'granted';

/**
 * Returns `{plannedEvents, eventCount}` of the reconciled calendar, or null when the permission is missing.
 * @param {object | null} lastResult The result of the last call, unless the calendar may have changed since.
 */
export async function reconcilePhoneCalendar(
  phoneCalendar,
  plannedEvents,
  lastResult = null,
) {
  const changedStarts =
    lastResult && findChangedStarts(lastResult.plannedEvents, plannedEvents);
  if (changedStarts?.size === 0) {
    return {...lastResult, plannedEvents};
  }
  if (!(await hasPermission(phoneCalendar))) {
    return null;
  }
  const existingEvents = await phoneCalendar.listEvents(
    getCalendarSearchRange(getLocalDate()),
  );
  // Comparing thousands of events after each edit would take longer than a frame.
  const filterCompared = events =>
    existingEvents.length === lastResult?.eventCount
      ? events.filter(event => changedStarts.has(getEventStart(event)))
      : events;
  const {missingEvents, obsoleteIds} = diffCalendarEvents(
    filterCompared(existingEvents),
    filterCompared(plannedEvents),
  );
  if (obsoleteIds.length > 0) {
    await phoneCalendar.removeEvents(obsoleteIds);
  }
  if (missingEvents.length > 0) {
    await phoneCalendar.addEvents(missingEvents);
  }
  return {
    plannedEvents,
    eventCount:
      existingEvents.length - obsoleteIds.length + missingEvents.length,
  };
}

/** Returns false when the permission is missing, so the caller can try again later. */
export async function removePhoneCalendar(phoneCalendar) {
  if (!(await hasPermission(phoneCalendar))) {
    return false;
  }
  await phoneCalendar.removeCalendar();
  return true;
}
