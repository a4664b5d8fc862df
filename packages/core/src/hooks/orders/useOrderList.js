import {ORDER_STATUSES} from '@smetka/domain/enums';
import {FREE_ORDER_LIMIT} from '@smetka/domain/plan';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  filterOrderRows,
  searchOrderRows,
  selectOrderRows,
} from '../../redux/selectors/orderSelectors.js';
import {useArchiveTabs} from '../useArchiveTabs.js';
import {useOrderSearchIndex} from '../useOrderSearchIndex.js';
import {usePlan} from '../usePlan.js';

const PLACEHOLDER_TEXT_KEYS = {
  noRecords: 'orders.empty.noOrders',
  noActive: 'orders.empty.noActive',
  message: 'orders.empty.message',
  action: 'orders.empty.action',
  archiveMessage: 'orders.empty.archiveMessage',
  show: 'orders.filters.show',
};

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
 * The orders list. Its result includes that of useArchiveTabs.
 * @param {object} filters The keys of EMPTY_ORDER_FILTERS, and `tab`: `active` or `archive`.
 */
export function useOrderList({tab, query, status, tag, filter}, {onCreate}) {
  const {t} = useTranslation();
  const {isPro, usage, runWithOrderSlot} = usePlan();
  const allRows = useSelector(selectOrderRows);
  useOrderSearchIndex();

  const filteredRows = useMemo(
    () => filterOrderRows(allRows, {status, tag, filter}),
    [allRows, filter, status, tag],
  );
  const rowsByTab = useMemo(() => {
    const rows = searchOrderRows(filteredRows, query);
    return {
      active: rows.filter(row => !row.isArchived),
      archive: rows.filter(row => row.isArchived),
    };
  }, [filteredRows, query]);
  const tabs = useArchiveTabs({
    tab,
    itemsByTab: rowsByTab,
    hasFilters: Boolean(query.trim() || status || tag || filter),
    emptyFilters: EMPTY_ORDER_FILTERS,
    textKeys: PLACEHOLDER_TEXT_KEYS,
  });

  return {
    rows: rowsByTab[tab],
    ...tabs,
    usageText: isPro
      ? t('orders.list.activeCount', {count: usage.orders})
      : t('orders.list.freeUsage', {
          used: usage.orders,
          limit: FREE_ORDER_LIMIT,
        }),
    createOrder: () => runWithOrderSlot(onCreate),
  };
}
