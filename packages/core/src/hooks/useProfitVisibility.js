import {useDispatch, useSelector} from 'react-redux';
import {
  selectSettings,
  updateSettings,
} from '../redux/reducers/settingsSlice.js';

/** The `isProfitHidden` setting, which hides costs, profit and notes while a client can see the screen. */
export function useProfitVisibility() {
  const dispatch = useDispatch();
  const isProfitHidden = useSelector(
    state => selectSettings(state).isProfitHidden,
  );
  return {
    isProfitHidden,
    toggleProfit: () =>
      dispatch(updateSettings({isProfitHidden: !isProfitHidden})),
  };
}
