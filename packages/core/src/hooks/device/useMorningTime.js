import {useSelector} from 'react-redux';
import {createUpdate} from '../../changes.js';
import {selectAccount} from '../../redux/selectors/recordSelectors.js';
import {useSaveChanges} from '../useSaveChanges.js';

/** The HH:mm time of the morning summary. */
export function useMorningTime() {
  const account = useSelector(selectAccount);
  const saveChanges = useSaveChanges();
  return {
    morningTime: account.morning_time,
    saveMorningTime: time =>
      saveChanges([createUpdate('accounts', account, {morning_time: time})]),
  };
}
