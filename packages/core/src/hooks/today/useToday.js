import {capitalizeText, joinDetails} from '@smetka/domain/text';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectIsDownloading} from '../../redux/reducers/replicaSlice.js';
import {selectPendingApprovalRows} from '../../redux/selectors/documentSelectors.js';
import {selectListedOrderGroups} from '../../redux/selectors/recordSelectors.js';
import {selectDueTaskRows} from '../../redux/selectors/taskSelectors.js';
import {
  selectVisitsAfterDate,
  selectVisitsOnDate,
} from '../../redux/selectors/visitSelectors.js';
import {useCurrentTime} from '../useCurrentTime.js';
import {useFormat} from '../useFormat.js';
import {usePlan} from '../usePlan.js';

const MAX_UPCOMING_VISIT_COUNT = 3;

/**
 * The Today screen. `currentVisitId` is the first of today's visits that has not ended and whose order is not completed.
 * `emptyState` is null, `noOrders` or `noPlans`.
 */
export function useToday({onCreateOrder}) {
  const {t} = useTranslation();
  const {today, formatDate} = useFormat();
  const {runWithOrderSlot} = usePlan();
  const nowMs = useCurrentTime();
  const visitRows = useSelector(state => selectVisitsOnDate(state, today));
  const laterRows = useSelector(state => selectVisitsAfterDate(state, today));
  const taskRows = useSelector(selectDueTaskRows);
  const approvalRows = useSelector(selectPendingApprovalRows);
  const hasOrders = useSelector(
    state => selectListedOrderGroups(state).length > 0,
  );
  const isDownloading = useSelector(selectIsDownloading);

  function getEmptyState() {
    if (isDownloading || visitRows.length > 0 || taskRows.length > 0) {
      return null;
    }
    return hasOrders ? 'noPlans' : 'noOrders';
  }

  return {
    subtitle: joinDetails([
      capitalizeText(formatDate(today, 'weekdayDayMonth')),
      visitRows.length > 0 && t('visits.count', {count: visitRows.length}),
    ]),
    visitRows,
    currentVisitId: visitRows.find(
      row => row.endMs > nowMs && row.group.order.status !== 'completed',
    )?.id,
    upcomingRows: laterRows.slice(0, MAX_UPCOMING_VISIT_COUNT),
    taskRows,
    approvalRows,
    emptyState: getEmptyState(),
    isDownloading,
    // The sums of a partial download would be wrong.
    isMoneyShown: hasOrders && !isDownloading,
    createOrder: () => runWithOrderSlot(onCreateOrder),
  };
}
