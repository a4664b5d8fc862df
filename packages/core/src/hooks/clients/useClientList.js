import {FREE_CLIENT_LIMIT} from '@smetka/domain/plan';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  searchClients,
  selectClientTags,
  selectSortedClients,
} from '../../redux/selectors/clientSelectors.js';
import {useArchiveTabs} from '../useArchiveTabs.js';
import {usePlan} from '../usePlan.js';

const PLACEHOLDER_TEXT_KEYS = {
  noRecords: 'clients.empty.noClients',
  noActive: 'clients.empty.noActive',
  message: 'clients.empty.message',
  action: 'clients.empty.action',
  archiveMessage: 'clients.empty.archiveMessage',
  show: 'clients.empty.show',
};

export const EMPTY_CLIENT_FILTERS = {query: '', tag: null};

/**
 * The clients list. Its result includes that of useArchiveTabs.
 * @param {object} filters The keys of EMPTY_CLIENT_FILTERS, and `tab`: `active` or `archive`.
 */
export function useClientList({tab, query, tag}, {onCreate}) {
  const {t} = useTranslation();
  const {isPro, usage, runWithClientSlot} = usePlan();
  const allClients = useSelector(selectSortedClients);
  const tags = useSelector(selectClientTags);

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
  const tabs = useArchiveTabs({
    tab,
    itemsByTab: clientsByTab,
    hasFilters: Boolean(query.trim() || tag),
    emptyFilters: EMPTY_CLIENT_FILTERS,
    textKeys: PLACEHOLDER_TEXT_KEYS,
  });

  return {
    clients: clientsByTab[tab],
    // The chosen tag stays listed after its last client loses it, so that the filter can be removed.
    tags: !tag || tags.includes(tag) ? tags : [...tags, tag],
    ...tabs,
    usageText: isPro
      ? t('clients.list.count', {count: usage.clients})
      : t('orders.list.freeUsage', {
          used: usage.clients,
          limit: FREE_CLIENT_LIMIT,
        }),
    createClient: () => runWithClientSlot(onCreate),
  };
}
