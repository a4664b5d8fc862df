import {
  EMPTY_CLIENT_FILTERS,
  useClientList,
} from '@smetka/core/hooks/clients/useClientList';
import Archive from 'lucide-react-native/icons/archive';
import Users from 'lucide-react-native/icons/users';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ChipGroup,
  IconButton,
  ListPlaceholder,
  SectionTitle,
  SyncNotice,
} from '~components/Common';
import {ListHeader, Screen, ScreenList} from '~components/Layout';
import useListFilters from '~hooks/useListFilters';
import ClientRow from './ClientRow';

const INITIAL_FILTERS = {...EMPTY_CLIENT_FILTERS, tab: 'active'};

const ClientsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {listRef, filters, changeFilters} = useListFilters(INITIAL_FILTERS);
  const list = useClientList(filters, {
    onCreate: () => navigation.navigate('ClientEdit'),
  });
  const isArchive = filters.tab === 'archive';

  const toggleArchive = () => changeFilters({tab: list.otherTab.value});
  const openClient = useCallback(
    clientId => navigation.navigate('Client', {clientId}),
    [navigation],
  );

  return (
    <Screen>
      <ListHeader
        title={t('common.tabs.clients')}
        subtitle={list.usageText}
        createLabel={t('clients.form.newTitle')}
        onCreate={list.createClient}
        query={filters.query}
        searchPlaceholder={t('clients.list.search')}
        onChangeFilters={changeFilters}>
        <IconButton
          icon={Archive}
          variant={isArchive ? 'accent' : 'headerSoft'}
          role="switch"
          aria-checked={isArchive}
          label={t('orders.list.archive')}
          onPress={toggleArchive}
        />
      </ListHeader>
      <ScreenList
        ref={listRef}
        data={list.clients}
        keyExtractor={client => client.id}
        renderItem={({item, index}) => (
          <ClientRow
            client={item}
            isFirst={index === 0}
            isLast={index === list.clients.length - 1}
            onPress={openClient}
          />
        )}
        header={
          <>
            <SyncNotice />
            {list.tags.length > 0 && (
              <ChipGroup
                options={[
                  {value: '', label: t('common.all')},
                  ...list.tags.map(tag => ({value: tag, label: tag})),
                ]}
                value={filters.tag ?? ''}
                onChange={tag => changeFilters({tag})}
              />
            )}
            {isArchive && (
              <SectionTitle
                title={t('orders.list.archive')}
                action={{
                  label: t('clients.list.closeArchive'),
                  onPress: toggleArchive,
                }}
              />
            )}
            {list.placeholder && (
              <ListPlaceholder
                placeholder={list.placeholder}
                icon={Users}
                onCreate={list.createClient}
                onChangeFilters={changeFilters}
              />
            )}
          </>
        }
      />
    </Screen>
  );
};

export default ClientsScreen;
