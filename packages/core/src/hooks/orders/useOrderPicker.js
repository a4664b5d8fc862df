import {isActiveOrder} from '@smetka/domain/orderStatus';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {
  searchOrderRows,
  selectOrderRows,
} from '../../redux/selectors/orderSelectors.js';

/** Returns the OrderRows that match `query`, active orders first. */
export function useOrderPicker(query = '') {
  const rows = useSelector(selectOrderRows);
  const sortedRows = useMemo(
    () => [
      ...rows.filter(row => isActiveOrder(row.group.order)),
      ...rows.filter(row => !isActiveOrder(row.group.order)),
    ],
    [rows],
  );
  return useMemo(() => searchOrderRows(sortedRows, query), [query, sortedRows]);
}
