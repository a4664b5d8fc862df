// The device's local date, in the store so that screens update at midnight.
import {createSlice} from '@reduxjs/toolkit';
import {getLocalDate} from '@smetka/domain/dates';

const todaySlice = createSlice({
  name: 'today',
  initialState: () => getLocalDate(),
  reducers: {setToday: (_state, {payload: date}) => date},
});

export const {setToday} = todaySlice.actions;
export const selectToday = state => state.today;
export default todaySlice.reducer;
