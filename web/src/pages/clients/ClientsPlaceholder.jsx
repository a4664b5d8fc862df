import {EMPTY_CLIENT_FILTERS} from '@smetka/core/hooks/clients/useClientList';
import {Archive, Plus, Search, Users} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import NoResults from '../../components/NoResults';

/** Explains an empty list. `list` is the result of useClientList. */
const ClientsPlaceholder = ({
  list: {emptyState, otherTab, createClient},
  onChangeFilters,
}) => {
  const {t} = useTranslation();
  switch (emptyState) {
    case 'noResults':
      return (
        <NoResults onReset={() => onChangeFilters(EMPTY_CLIENT_FILTERS)} />
      );
    case 'otherTab':
      return (
        <EmptyPlaceholder
          icon={Search}
          tone="neutral"
          title={t('orders.empty.otherTab', {tab: otherTab.label})}
          actionLabel={t('clients.empty.show', {count: otherTab.count})}
          onAction={() => onChangeFilters({tab: otherTab.value})}
        />
      );
    case 'noArchived':
      return (
        <EmptyPlaceholder
          icon={Archive}
          tone="neutral"
          title={t('orders.empty.noArchived')}
          message={t('clients.empty.archiveMessage')}
        />
      );
    default:
      return (
        <EmptyPlaceholder
          icon={Users}
          title={t(
            emptyState === 'noClients'
              ? 'clients.empty.noClients'
              : 'clients.empty.noActive',
          )}
          message={t('clients.empty.message')}
          actionLabel={t('clients.empty.action')}
          actionIcon={Plus}
          onAction={createClient}
        />
      );
  }
};

export default ClientsPlaceholder;
