// Creates everything that the phone app and the web version share, from their platform's adapters.
import {MINUTE_MS, getLocalDate} from '@smetka/domain/dates';
import {persistStore} from 'redux-persist';
import {startDeviceReconciler} from './device/deviceReconciler.js';
import {selectSettings} from './redux/reducers/settingsSlice.js';
import {setToday} from './redux/reducers/todaySlice.js';
import {createAppStore} from './redux/store.js';
import {
  closeSession,
  handleTabChange,
  restoreSession,
} from './redux/thunks/sessionThunks.js';
import {createI18n, resolveLanguage} from './translations/i18n.js';

/** Returns `{store, i18n, adapters, startCore, stopCore}`. `startCore` opens the stored session. */
export function createCore(adapters) {
  const store = createAppStore(adapters);
  const getLanguage = () =>
    resolveLanguage(
      selectSettings(store.getState()).language,
      adapters.device.getLanguage(),
    );
  const i18n = createI18n(getLanguage());
  let cleanups = [];
  let settingsLoad;
  let appliedSettings;

  const updateToday = () => store.dispatch(setToday(getLocalDate()));

  function updateLanguage() {
    if (getLanguage() !== i18n.language) {
      i18n.changeLanguage(getLanguage());
    }
  }

  function applyLanguageSetting() {
    const settings = selectSettings(store.getState());
    if (settings !== appliedSettings) {
      appliedSettings = settings;
      updateLanguage();
    }
  }

  async function startCore() {
    // redux-persist calls back only the first time, and React's strict mode starts the core twice.
    settingsLoad ??= new Promise(resolve => persistStore(store, null, resolve));
    await settingsLoad;
    applyLanguageSetting();
    const todayTimer = setInterval(updateToday, MINUTE_MS);
    cleanups = [
      () => clearInterval(todayTimer),
      adapters.lifecycle.addForegroundListener(updateToday),
      adapters.lifecycle.addForegroundListener(updateLanguage),
      store.subscribe(applyLanguageSetting),
    ];
    if (adapters.notifications) {
      cleanups.push(startDeviceReconciler({store, i18n, adapters}));
    }
    if (adapters.tabs) {
      cleanups.push(
        adapters.tabs.addChangeListener(() =>
          store.dispatch(handleTabChange()),
        ),
      );
    }
    await store.dispatch(restoreSession());
  }

  async function stopCore() {
    // A start that is still waiting for the settings continues first.
    await settingsLoad;
    cleanups.splice(0).forEach(runCleanup => runCleanup());
    await store.dispatch(closeSession());
  }

  return {store, i18n, adapters, startCore, stopCore};
}
