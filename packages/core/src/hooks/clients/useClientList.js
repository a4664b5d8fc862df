import {FREE_CLIENT_LIMIT} from '@smetka/domain/plan';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectIsDownloading} from '../../redux/reducers/replicaSlice.js';
import {
  searchClients,
  selectClientTags,
  selectSortedClients,
} from '../../redux/selectors/clientSelectors.js';
import {usePlan} from '../usePlan.js';

export const EMPTY_CLIENT_FILTERS = {query: '', tag: null};

/**
 * The clients list. `emptyState` is null, `otherTab` (only that tab has matches), `noResults`, `noArchived`,
 * `noActive` or `noClients`.
 * @param {object} filters The keys of EMPTY_CLIENT_FILTERS, and `tab`: `active` or `archive`.
 */
export function useClientList({tab, query, tag}, {onCreate}) {
  const {t} = useTranslation();
  const {isPro, usage, checkClientSlot} = usePlan();
  const allClients = useSelector(selectSortedClients);
  const tags = useSelector(selectClientTags);
  const isDownloading = useSelector(selectIsDownloading);

  const clientsByTab = useMemo(() => {
    const clients = searchClients(
      tag ? allClients.filter(client => client.tags.includes(tag)) : allClients,
      query,
    );
    return {
      active: clients.filter(client => !client.archived),
      archive: clients.filter(client => client.archived),
    };
  }, [allClients, query, tag]);
  const tabOptions = [
    {
      value: 'active',
      label: t('orders.list.active'),
      count: clientsByTab.active.length,
    },
    {
      value: 'archive',
      label: t('orders.list.archive'),
      count: clientsByTab.archive.length,
    },
  ];
  const otherTab = tabOptions.find(({value}) => value !== tab);

  function getEmptyState() {
    if (clientsByTab[tab].length > 0 || isDownloading) {
      return null;
    }
    if (query.trim() || tag) {
      return otherTab.count > 0 ? 'otherTab' : 'noResults';
    }
    if (tab === 'archive') {
      return 'noArchived';
    }
    return allClients.length === 0 ? 'noClients' : 'noActive';
  }

  return {
    clients: clientsByTab[tab],
    // The chosen tag stays listed after its last client loses it, so that the filter can be removed.
    tags: !tag || tags.includes(tag) ? tags : [...tags, tag],
    tabOptions,
    otherTab,
    emptyState: getEmptyState(),
    usageText: isPro
      ? t('clients.list.count', {count: usage.clients})
      : t('orders.list.freeUsage', {
          used: usage.clients,
          limit: FREE_CLIENT_LIMIT,
        }),
    createClient: () => checkClientSlot() && onCreate(),
  };
}
