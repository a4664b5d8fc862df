// One search across clients and orders.
import {useSearch} from '@smetka/core/hooks/search/useSearch';
import {SPACING} from '@smetka/core/tokens';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import {useCallback, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {EmptyPlaceholder, SectionTitle} from '~components/Common';
import {
  HeaderSearch,
  Screen,
  ScreenHeader,
  ScreenList,
} from '~components/Layout';
import OrderCard from '~components/Orders/OrderCard';
import ClientRow from '~screens/clients/ClientRow';

// More clients would push the first order under the keyboard.
const COLLAPSED_CLIENT_COUNT = 3;
const CLIENTS_TITLE = {id: 'clientsTitle', type: 'title'};
const ORDERS_TITLE = {id: 'ordersTitle', type: 'title'};

const getItemType = item => item.type ?? (item.group ? 'order' : 'client');
const buildSection = (title, items) =>
  items.length > 0 ? [title].concat(items) : [];

const SearchScreen = ({navigation}) => {
  const {t} = useTranslation();
  const listRef = useRef(null);
  const [query, setQuery] = useState('');
  const [isExpanded, setIsExpanded] = useState(false);
  const {hasQuery, clients, orderRows} = useSearch(query);
  const clientCount =
    isExpanded || orderRows.length === 0
      ? clients.length
      : Math.min(clients.length, COLLAPSED_CLIENT_COUNT);
  const items = useMemo(
    () =>
      buildSection(CLIENTS_TITLE, clients.slice(0, clientCount)).concat(
        buildSection(ORDERS_TITLE, orderRows),
      ),
    [clientCount, clients, orderRows],
  );

  const changeQuery = text => {
    setQuery(text);
    setIsExpanded(false);
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  };
  const openOrder = useCallback(
    orderId => {
      Keyboard.dismiss();
      navigation.navigate('Order', {orderId});
    },
    [navigation],
  );
  const openClient = useCallback(
    clientId => {
      Keyboard.dismiss();
      navigation.navigate('Client', {clientId});
    },
    [navigation],
  );

  const titlePropsById = {
    clientsTitle: {
      title: t('common.tabs.clients'),
      action: clientCount < clients.length && {
        label: t('search.allResults', {count: clients.length}),
        onPress: () => setIsExpanded(true),
      },
    },
    ordersTitle: {
      title: t(hasQuery ? 'common.tabs.orders' : 'search.recentOrders'),
    },
  };
  const renderItem = ({item, index}) => {
    switch (getItemType(item)) {
      case 'order':
        return <OrderCard row={item} onPress={openOrder} />;
      case 'client':
        return (
          <ClientRow
            client={item}
            isFirst={index === 1}
            isLast={index === clientCount}
            isArchiveMarked
            onPress={openClient}
          />
        );
      default:
        return (
          <View style={styles.title}>
            <SectionTitle {...titlePropsById[item.id]} />
          </View>
        );
    }
  };

  return (
    <Screen>
      <ScreenHeader hasBackButton title={t('common.search')}>
        <HeaderSearch
          value={query}
          placeholder={t('search.placeholder')}
          autoFocus
          onChangeText={changeQuery}
        />
      </ScreenHeader>
      <ScreenList
        ref={listRef}
        data={items}
        keyExtractor={item => item.id}
        getItemType={getItemType}
        renderItem={renderItem}

        header={
          items.length === 0 && (
            <EmptyPlaceholder
              icon={hasQuery ? SearchX : Search}
              tone="neutral"
              title={t(
                hasQuery ? 'common.noResults.title' : 'search.startTitle',
              )}
              message={t('search.hint')}
            />
          )
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({title: {marginBottom: SPACING.cardGap}});

export default SearchScreen;
