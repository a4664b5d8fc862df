import {ORDER_STATUSES} from '@smetka/domain/enums';
import {FREE_ORDER_LIMIT} from '@smetka/domain/plan';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectDownloadProgress} from '../../redux/reducers/replicaSlice.js';
import {
  filterOrderRows,
  searchOrderRows,
  selectOrderRows,
} from '../../redux/selectors/orderSelectors.js';
import {useOrderSearchIndex} from '../useOrderSearchIndex.js';
import {usePlan} from '../usePlan.js';

export const EMPTY_ORDER_FILTERS = {
  query: '',
  status: null,
  tag: null,
  filter: null,
};

export const getStatusOptions = t =>
  ORDER_STATUSES.map(status => ({
    value: status,
    label: t(`common.orderStatus.${status}`),
  }));

/**
 * The orders list. `emptyState` is null, `noOrders`, `otherTab` (only that tab has matches),
 * `noResults`, `noActive` or `noArchived`.
 * @param {object} filters The keys of EMPTY_ORDER_FILTERS, and `tab`: `active` or `archive`.
 */
export function useOrderList({tab, query, status, tag, filter}, {onCreate}) {
  const {t} = useTranslation();
  const {isPro, usage, checkOrderSlot} = usePlan();
  const allRows = useSelector(selectOrderRows);
  const isDownloading = useSelector(state => selectDownloadProgress(state) < 1);
  useOrderSearchIndex();

  const filteredRows = useMemo(
    () => filterOrderRows(allRows, {status, tag, filter}),
    [allRows, filter, status, tag],
  );
  const rowsByTab = useMemo(() => {
    const rows = searchOrderRows(filteredRows, query);
    return {
      active: rows.filter(row => !row.group.order.archived),
      archive: rows.filter(row => row.group.order.archived),
    };
  }, [filteredRows, query]);
  const tabOptions = [
    {
      value: 'active',
      label: t('orders.list.active'),
      count: rowsByTab.active.length,
    },
    {
      value: 'archive',
      label: t('orders.list.archive'),
      count: rowsByTab.archive.length,
    },
  ];
  const otherTab = tabOptions.find(({value}) => value !== tab);

  function getEmptyState() {
    if (rowsByTab[tab].length > 0 || isDownloading) {
      return null;
    }
    if (query.trim() || status || tag || filter) {
      return otherTab.count > 0 ? 'otherTab' : 'noResults';
    }
    if (tab === 'archive') {
      return 'noArchived';
    }
    return allRows.length === 0 ? 'noOrders' : 'noActive';
  }

  return {
    rows: rowsByTab[tab],
    tabOptions,
    otherTab,
    emptyState: getEmptyState(),
    usageText: isPro
      ? t('orders.list.activeCount', {count: usage.orders})
      : t('orders.list.freeUsage', {
          used: usage.orders,
          limit: FREE_ORDER_LIMIT,
        }),
    createOrder: () => checkOrderSlot() && onCreate(),
  };
}
