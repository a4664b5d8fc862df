import {EMPTY_ORDER_FILTERS} from '@smetka/core/hooks/orders/useOrderList';
import Archive from 'lucide-react-native/icons/archive';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {EmptyPlaceholder, NoResultsPlaceholder} from '~components/Common';

/** Explains an empty list. `list` is the result of useOrderList. */
const OrdersPlaceholder = ({
  list: {emptyState, otherTab, createOrder},
  onChangeFilters,
}) => {
  const {t} = useTranslation();
  switch (emptyState) {
    case 'noResults':
      return (
        <NoResultsPlaceholder
          onReset={() => onChangeFilters(EMPTY_ORDER_FILTERS)}
        />
      );
    case 'otherTab':
      return (
        <EmptyPlaceholder
          icon={Search}
          tone="neutral"
          title={t('orders.empty.otherTab', {tab: otherTab.label})}
          action={{
            label: t('orders.filters.show', {count: otherTab.count}),
            variant: 'secondary',
            onPress: () => onChangeFilters({tab: otherTab.value}),
          }}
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
          action={{
            label: t('orders.empty.action'),
            icon: Plus,
            onPress: createOrder,
          }}
        />
      );
  }
};

export default OrdersPlaceholder;
