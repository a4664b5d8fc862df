import {EMPTY_CLIENT_FILTERS} from '@smetka/core/hooks/clients/useClientList';
import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {EmptyPlaceholder, NoResultsPlaceholder} from '~components/Common';

/** Explains an empty list. `list` is the result of useClientList. */
const ClientsPlaceholder = ({
  list: {emptyState, otherTab, createClient},
  onChangeFilters,
}) => {
  const {t} = useTranslation();
  switch (emptyState) {
    case 'noResults':
      return (
        <NoResultsPlaceholder
          onReset={() => onChangeFilters(EMPTY_CLIENT_FILTERS)}
        />
      );
    case 'otherTab':
      return (
        <EmptyPlaceholder
          icon={Search}
          tone="neutral"
          title={t('orders.empty.otherTab', {tab: otherTab.label})}
          action={{
            label: t('clients.empty.show', {count: otherTab.count}),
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
          action={{
            label: t('clients.empty.action'),
            icon: Plus,
            onPress: createClient,
          }}
        />
      );
  }
};

export default ClientsPlaceholder;
