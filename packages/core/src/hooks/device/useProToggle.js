import {useDispatch, useSelector} from 'react-redux';
import {
  selectSettings,
  updateSettings,
} from '../../redux/reducers/settingsSlice.js';
import {usePlan} from '../usePlan.js';

/** A boolean setting that needs Pro. Turning it on waits for `requestAccess`, so the reconciler sees the outcome. */
export function useProToggle(settingName, requestAccess) {
  const dispatch = useDispatch();
  const {isPro, checkPro} = usePlan();
  const isSet = useSelector(state => selectSettings(state)[settingName]);

  const toggleSetting = async () => {
    if (!checkPro()) {
      return;
    }
    if (!isSet) {
      await requestAccess?.();
    }
    dispatch(updateSettings({[settingName]: !isSet}));
  };

  return {isEnabled: isPro && isSet, isLocked: !isPro, toggleSetting};
}
