import {getLocalDate} from '@smetka/domain/dates';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectOrderGroup} from '../../redux/selectors/recordSelectors.js';
import {selectVisitsBetween} from '../../redux/selectors/visitSelectors.js';
import {useVisitFormat} from './useVisitFormat.js';

/** Returns the text of the visit editor's warning, or null. The visits in `ownIds` are not overlaps. */
export function useVisitWarning({orderId, ownIds, times}) {
  const {t} = useTranslation();
  const {formatHours} = useVisitFormat();
  const order = useSelector(state => selectOrderGroup(state, orderId)?.order);
  const rows = useSelector(
    state =>
      times && selectVisitsBetween(state, times.starts_at, times.ends_at),
  );
  const [firstRow, ...otherRows] =
    rows?.filter(row => !ownIds.includes(row.id)) ?? [];

  if (order?.status === 'cancelled') {
    return t('visits.editor.cancelledOrder');
  }
  if (firstRow) {
    return t(
      otherRows.length > 0 ? 'visits.editor.overlaps' : 'visits.editor.overlap',
      {
        order: firstRow.group.order.title,
        hours: formatHours(firstRow.visit, getLocalDate(times.starts_at)),
        otherCount: otherRows.length,
      },
    );
  }
  return order?.archived ? t('visits.editor.archivedOrder') : null;
}
