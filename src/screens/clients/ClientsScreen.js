import {
  EMPTY_CLIENT_FILTERS,
  useClientList,
} from '@smetka/core/hooks/clients/useClientList';
import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ChipGroup,
  IconButton,
  ListPlaceholder,
  SectionTitle,
  SyncNotice,
} from '~components/Common';
import {
  HeaderSearch,
  Screen,
  ScreenHeader,
  ScreenList,
} from '~components/Layout';
import ClientRow from './ClientRow';

const ClientsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const listRef = useRef(null);
  const [filters, setFilters] = useState({
    ...EMPTY_CLIENT_FILTERS,
    tab: 'active',
  });
  const list = useClientList(filters, {
    onCreate: () => navigation.navigate('ClientEdit'),
  });
  const isArchive = filters.tab === 'archive';

  const changeFilters = changes => {
    setFilters(current => ({...current, ...changes}));
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  };
  const toggleArchive = () => changeFilters({tab: list.otherTab.value});
  const openClient = useCallback(
    clientId => navigation.navigate('Client', {clientId}),
    [navigation],
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('common.tabs.clients')}
        subtitle={list.usageText}
        actions={
          <IconButton
            icon={Plus}
            variant="accent"
            label={t('clients.form.newTitle')}
            onPress={list.createClient}
          />
        }>
        <HeaderSearch
          value={filters.query}
          placeholder={t('clients.list.search')}
          onChangeText={query => changeFilters({query})}>
          <IconButton
            icon={Archive}
            variant={isArchive ? 'soft' : 'headerSoft'}
            role="switch"
            aria-checked={isArchive}
            label={t('orders.list.archive')}
            onPress={toggleArchive}
          />
        </HeaderSearch>
      </ScreenHeader>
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
