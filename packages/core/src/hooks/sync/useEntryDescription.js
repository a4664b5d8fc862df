import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  selectBlockedEntries,
  selectEntryOrderTitle,
  selectLastKnownRecord,
} from '../../redux/selectors/entrySelectors.js';
import {useFormat} from '../useFormat.js';
import {describeEntry} from './entryTexts.js';

/** Returns the result of describeEntry, plus `isBlocked` while `entry` waits for a failed insert. */
export function useEntryDescription(entry) {
  const {t} = useTranslation();
  const format = useFormat();
  const record = useSelector(state => selectLastKnownRecord(state, entry));
  const orderTitle = useSelector(state => selectEntryOrderTitle(state, entry));
  const isBlocked = useSelector(state =>
    selectBlockedEntries(state).has(entry),
  );
  return {
    ...describeEntry(entry, {record, orderTitle}, {t, format}),
    isBlocked,
  };
}
