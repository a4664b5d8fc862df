// Preferences of this device. This is the only slice that redux-persist stores.
import {createSlice} from '@reduxjs/toolkit';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    /** @type {'system' | 'light' | 'dark'} */
    theme: 'system',
    /** @type {'system' | 'ru' | 'en'} */
    language: 'system',
    isProfitHidden: false,
    /** The ids from selectFirstSteps that Today no longer shows. */
    dismissedStepIds: [],
    isPhoneCalendarEnabled: false,
    isCallerLabelEnabled: false,
    /** The account whose notifications, calendar events and caller labels are on the phone. */
    deviceAccountId: null,
    /** Whether this device has written the phone calendar and has not yet removed it. */
    hasPhoneCalendar: false,
  },
  reducers: {
    updateSettings: (state, {payload}) => ({...state, ...payload}),
  },
});

export const {updateSettings} = settingsSlice.actions;
export const selectSettings = state => state.settings;
export default settingsSlice.reducer;
