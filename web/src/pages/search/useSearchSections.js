import {describeClient} from '@smetka/core/hooks/clients/clientTexts';
import {useSearch} from '@smetka/core/hooks/search/useSearch';
import {useLineFormat} from '@smetka/core/hooks/useLineFormat';
import {usePlan} from '@smetka/core/hooks/usePlan';
import {
  searchPriceItems,
  selectSortedPriceItems,
} from '@smetka/core/redux/selectors/priceItemSelectors';
import {
  buildSearchText,
  createSearchPredicate,
  joinDetails,
} from '@smetka/domain/text';
import {
  AlarmClock,
  Briefcase,
  Crown,
  List,
  Plus,
  Receipt,
  RefreshCw,
  Settings,
  Trash,
  User,
  UserPlus,
} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {NAVIGATION_ITEMS} from '../../layout/navigationItems';
import ClientModal from '../clients/ClientModal';
import OrderModal from '../orders/OrderModal';
import PriceItemModal from '../priceList/PriceItemModal';

/** @typedef {{id: string, icon: object, title: string, subtitle?: string, status?: string, onSelect: () => void}} SearchResult */

const PAGES = [
  ...NAVIGATION_ITEMS,
  {
    to: '/finances/debtors',
    labelKey: 'finances.debtors.title',
    icon: AlarmClock,
  },
  {
    to: '/finances/expenses',
    labelKey: 'finances.expenses.title',
    icon: Receipt,
  },
  {to: '/profile', labelKey: 'account.title', icon: Settings},
  {to: '/pro', labelKey: 'billing.title', icon: Crown},
  {to: '/sync', labelKey: 'sync.title', icon: RefreshCw},
  {to: '/deleted', labelKey: 'account.deleted.title', icon: Trash},
];

/** Returns the sections that match `query`: `{key, title, items, describeItem}`. `describeItem` gives an item's SearchResult. */
export function useSearchSections(query, {onNavigate, onOpenEditor}) {
  const {t} = useTranslation();
  const {formatUnitPrice} = useLineFormat();
  const {runWithOrderSlot, runWithClientSlot} = usePlan();
  const {hasQuery, orderRows, clients} = useSearch(query);
  const priceItems = useSelector(selectSortedPriceItems);
  const isMatch = createSearchPredicate(query);
  const hasMatchingLabel = ({labelKey}) =>
    isMatch(buildSearchText([t(labelKey)]));

  const actions = [
    {
      labelKey: 'orders.form.newTitle',
      icon: Plus,
      onSelect: () => runWithOrderSlot(() => onOpenEditor(OrderModal)),
    },
    {
      labelKey: 'clients.form.newTitle',
      icon: UserPlus,
      onSelect: () => runWithClientSlot(() => onOpenEditor(ClientModal)),
    },
  ];
  const pageSection = {
    key: 'pages',
    title: t('search.pages'),
    items: PAGES.filter(hasMatchingLabel),
    describeItem: ({to, labelKey, icon}) => ({
      id: to,
      icon,
      title: t(labelKey),
      onSelect: () => onNavigate(to),
    }),
  };
  const actionSection = {
    key: 'actions',
    title: t('search.actions'),
    items: actions.filter(hasMatchingLabel),
    describeItem: ({labelKey, icon, onSelect}) => ({
      id: labelKey,
      icon,
      title: t(labelKey),
      onSelect,
    }),
  };
  const clientSection = {
    key: 'clients',
    title: t('common.tabs.clients'),
    items: clients,
    describeItem: client => ({
      id: client.id,
      icon: User,
      title: client.name,
      subtitle: describeClient(client, t),
      onSelect: () => onNavigate(`/clients/${client.id}`),
    }),
  };
  const orderSection = {
    key: 'orders',
    title: t(hasQuery ? 'common.tabs.orders' : 'search.recentOrders'),
    items: orderRows,
    describeItem: ({id, group: {order}, client}) => ({
      id,
      icon: Briefcase,
      title: order.title,
      subtitle: joinDetails([
        order.order_number &&
          t('orders.summary.number', {number: order.order_number}),
        client?.name,
        order.address,
      ]),
      status: order.status,
      onSelect: () => onNavigate(`/orders/${id}`),
    }),
  };
  const priceSection = {
    key: 'prices',
    title: t('priceList.title'),
    items: hasQuery ? searchPriceItems(priceItems, query) : [],
    describeItem: item => ({
      id: item.id,
      icon: List,
      title: item.name,
      subtitle: joinDetails([formatUnitPrice(item), item.work_type]),
      onSelect: () => onOpenEditor(PriceItemModal, {priceItemId: item.id}),
    }),
  };

  return [
    clientSection,
    orderSection,
    actionSection,
    pageSection,
    priceSection,
  ].filter(section => section.items.length > 0);
}
