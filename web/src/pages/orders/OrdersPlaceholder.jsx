import {EMPTY_ORDER_FILTERS} from '@smetka/core/hooks/orders/useOrderList';
import {Archive, Briefcase, Plus, Search} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import NoResults from '../../components/NoResults';

/** Explains an empty list. `list` is the result of useOrderList. */
const OrdersPlaceholder = ({
  list: {emptyState, otherTab, createOrder},
  onChangeFilters,
}) => {
  const {t} = useTranslation();
  switch (emptyState) {
    case 'noResults':
      return <NoResults onReset={() => onChangeFilters(EMPTY_ORDER_FILTERS)} />;
    case 'otherTab':
      return (
        <EmptyPlaceholder
          icon={Search}
          tone="neutral"
          title={t('orders.empty.otherTab', {tab: otherTab.label})}
          actionLabel={t('orders.filters.show', {count: otherTab.count})}
          onAction={() => onChangeFilters({tab: otherTab.value})}
        />
      );
    case 'noArchived':
      return (
        <EmptyPlaceholder
          icon={Archive}
          tone="neutral"
          title={t('orders.empty.noArchived')}
          message={t('orders.empty.archiveMessage')}
        />
      );
    default:
      return (
        <EmptyPlaceholder
          icon={Briefcase}
          title={t(
            emptyState === 'noOrders'
              ? 'orders.empty.noOrders'
              : 'orders.empty.noActive',
          )}
          message={t('orders.empty.message')}
          actionLabel={t('orders.empty.action')}
          actionIcon={Plus}
          onAction={createOrder}
        />
      );
  }
};

export default OrdersPlaceholder;
