// Keeps the phone's notifications, calendar and caller labels equal to the store. It outlives the
// screens, so a sign-out is cleaned up after they unmount, or at the next start if it was interrupted.
import {isEqualValue} from '@smetka/domain/collections';
import {Mutex} from 'async-mutex';
import {selectSession} from '../redux/reducers/sessionSlice.js';
import {updateSettings} from '../redux/reducers/settingsSlice.js';
import {selectDeviceInputs} from '../redux/selectors/deviceSelectors.js';
import {buildDevicePlan} from './devicePlan.js';
import {
  reconcileNotifications,
  reconcilePhoneCalendar,
  removePhoneCalendar,
} from './reconcilers.js';

// Lets an edit render first. It is short, because Android pauses timers in the background.
const RECONCILE_DELAY_MS = 100;

/** Reconciles after each change of the store and each return to the foreground. Returns a function that stops it. */
export function startDeviceReconciler({store, i18n, adapters}) {
  const {notifications, phoneCalendar, callerLabels, lifecycle} = adapters;
  const reportError = error => adapters.crashReporter.reportError(error);
  const getInputs = () => selectDeviceInputs(store.getState());
  const mutex = new Mutex();
  let observedInputs = null;
  let calendarResult = null;
  let appliedLabels = null;
  let timer = null;

  async function switchAccount({accountId, settings}) {
    if (settings.deviceAccountId === accountId) {
      return;
    }
    if (settings.deviceAccountId !== null) {
      store.dispatch(
        updateSettings({
          isPhoneCalendarEnabled: false,
          isCallerLabelEnabled: false,
        }),
      );
      // Reconciling would leave the notifications that are already displayed.
      await notifications.clearNotifications();
    }
    store.dispatch(updateSettings({deviceAccountId: accountId}));
  }

  async function applyCalendarEvents(events, {hasPhoneCalendar}) {
    if (events === null) {
      calendarResult = null;
      if (hasPhoneCalendar && (await removePhoneCalendar(phoneCalendar))) {
        store.dispatch(updateSettings({hasPhoneCalendar: false}));
      }
      return;
    }
    if (!hasPhoneCalendar) {
      store.dispatch(updateSettings({hasPhoneCalendar: true}));
    }
    const lastResult = calendarResult;
    calendarResult = null;
    calendarResult = await reconcilePhoneCalendar(
      phoneCalendar,
      events,
      lastResult,
    );
  }

  async function applyCallerLabels(labels) {
    if (!isEqualValue(labels, appliedLabels)) {
      appliedLabels = null;
      await callerLabels.setLabels(labels);
      appliedLabels = labels;
    }
  }

  async function reconcileDevice() {
    if (getInputs().isSessionSettled) {
      await switchAccount(getInputs()).catch(reportError);
    }
    const inputs = getInputs();
    if (!inputs.isSessionSettled) {
      return;
    }
    const plan = buildDevicePlan(inputs, i18n);
    const channelNames = {
      reminder: i18n.t('device.channels.reminder'),
      summary: i18n.t('device.channels.summary'),
    };
    // A failed part does not stop the others, and the next run tries it again.
    await Promise.all(
      [
        reconcileNotifications(notifications, plan.notifications, channelNames),
        applyCalendarEvents(plan.calendarEvents, inputs.settings),
        applyCallerLabels(plan.callerLabels),
      ].map(promise => promise.catch(reportError)),
    );
  }

  function scheduleReconcile() {
    // A timer that starts while the records load would fire before the first screen.
    if (selectSession(store.getState()).status === 'starting') {
      return;
    }
    timer ??= setTimeout(() => {
      timer = null;
      if (getInputs() !== observedInputs) {
        observedInputs = getInputs();
        mutex.runExclusive(reconcileDevice).catch(reportError);
      }
    }, RECONCILE_DELAY_MS);
  }

  const unsubscribe = store.subscribe(scheduleReconcile);
  const removeForegroundListener = lifecycle.addForegroundListener(() => {
    // The calendar or its permission may have changed outside the app.
    calendarResult = null;
    observedInputs = null;
    scheduleReconcile();
  });

  return function stopDeviceReconciler() {
    unsubscribe();
    removeForegroundListener();
    clearTimeout(timer);
  };
}
