import {useDispatch, useSelector} from 'react-redux';
import {
  selectSettings,
  updateSettings,
} from '../redux/reducers/settingsSlice.js';

/** The eye button, which hides costs and profit while a client is looking at the screen. */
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
