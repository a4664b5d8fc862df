import {configureStore} from '@reduxjs/toolkit';
import {Mutex} from 'async-mutex';
import {persistReducer} from 'redux-persist';
import replicaReducer from './reducers/replicaSlice.js';
import sessionReducer from './reducers/sessionSlice.js';
import settingsReducer from './reducers/settingsSlice.js';
import syncReducer from './reducers/syncSlice.js';
import todayReducer from './reducers/todaySlice.js';
import uploadsReducer from './reducers/uploadsSlice.js';

function createPersistConfig(storage) {
  return {
    key: 'settings',
    version: 1,
    // After its default timeout, redux-persist would overwrite the stored settings.
    timeout: 0,
    storage: {
      getItem: async key => (await storage.getMany([key]))[key],
      setItem: (key, value) => storage.setMany({[key]: value}),
      removeItem: key => storage.removeMany([key]),
    },
  };
}

/**
 * Thunks receive `{adapters, account}`. While signed in, `account` is
 * `{id, api, replica, photoStore, requestSync, requestUploads, loadPhotoPath}`.
 */
export function createAppStore(adapters) {
  return configureStore({
    reducer: {
      session: sessionReducer,
      replica: replicaReducer,
      sync: syncReducer,
      uploads: uploadsReducer,
      today: todayReducer,
      settings: persistReducer(
        createPersistConfig(adapters.openStorage('settings')),
        settingsReducer,
      ),
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {
          extraArgument: {adapters, account: null, sessionMutex: new Mutex()},
        },
        // Both checks visit every record on each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
}
