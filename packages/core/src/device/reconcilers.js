// Each function makes one part of the phone match a plan, and changes only the difference.
import {indexById, isEqualValue} from '@smetka/domain/collections';
import {MINUTE_MS, getLocalDate} from '@smetka/domain/dates';
import {
  diffCalendarEvents,
  getCalendarSearchRange,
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

export async function reconcilePhoneCalendar(phoneCalendar, plannedEvents) {
  if (!(await hasPermission(phoneCalendar))) {
    return;
  }
  const {missingEvents, obsoleteIds} = diffCalendarEvents(
    await phoneCalendar.listEvents(getCalendarSearchRange(getLocalDate())),
    plannedEvents,
  );
  await phoneCalendar.removeEvents(obsoleteIds);
  if (missingEvents.length > 0) {
    await phoneCalendar.addEvents(missingEvents);
  }
}

/** Returns false when the permission is missing, so the caller can try again later. */
export async function removePhoneCalendar(phoneCalendar) {
  if (!(await hasPermission(phoneCalendar))) {
    return false;
  }
  await phoneCalendar.removeCalendar();
  return true;
}
