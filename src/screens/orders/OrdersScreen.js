import {
  EMPTY_ORDER_FILTERS,
  useOrderList,
} from '@smetka/core/hooks/orders/useOrderList';
import Briefcase from 'lucide-react-native/icons/briefcase';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {
  ChipGroup,
  IconButton,
  ListPlaceholder,
  SyncNotice,
} from '~components/Common';
import {ListHeader, Screen, ScreenList} from '~components/Layout';
import OrderCard from '~components/Orders/OrderCard';
import useListFilters from '~hooks/useListFilters';
import AppliedFilters from './AppliedFilters';
import ArchiveOffer from './ArchiveOffer';
import OrderFilterSheet from './OrderFilterSheet';

const INITIAL_FILTERS = {...EMPTY_ORDER_FILTERS, tab: 'active'};

const OrdersScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {listRef, filters, changeFilters} = useListFilters(INITIAL_FILTERS);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const list = useOrderList(filters, {
    onCreate: () => navigation.navigate('OrderEdit'),
  });
  const requestedFilter = route.params?.filter;

  const openOrder = useCallback(
    orderId => navigation.navigate('Order', {orderId}),
    [navigation],
  );
  const openFilterSheet = () => {
    Keyboard.dismiss();
    setIsFilterSheetOpen(true);
  };

  useEffect(() => {
    if (requestedFilter) {
      changeFilters({...INITIAL_FILTERS, filter: requestedFilter});
      // Cleared, so that the same request applies again after the user removes the filter.
      navigation.setParams({filter: undefined});
    }
  }, [changeFilters, navigation, requestedFilter]);

  return (
    <Screen>
      <ListHeader
        title={t('common.tabs.orders')}
        subtitle={list.usageText}
        createLabel={t('orders.form.newTitle')}
        onCreate={list.createOrder}
        query={filters.query}
        searchPlaceholder={t('orders.list.search')}
        onChangeFilters={changeFilters}>
        <IconButton
          icon={SlidersHorizontal}
          variant="headerSoft"
          label={t('orders.filters.title')}
          onPress={openFilterSheet}
        />
      </ListHeader>
      <ScreenList
        ref={listRef}
        data={list.rows}
        keyExtractor={row => row.id}
        renderItem={({item}) => <OrderCard row={item} onPress={openOrder} />}
        header={
          <>
            <SyncNotice />
            <ChipGroup
              options={list.tabOptions}
              value={filters.tab}
              onChange={tab => changeFilters({tab})}
            />
            <AppliedFilters filters={filters} onChange={changeFilters} />
            <ArchiveOffer rows={list.rows} />
            {list.placeholder && (
              <ListPlaceholder
                placeholder={list.placeholder}
                icon={Briefcase}
                onCreate={list.createOrder}
                onChangeFilters={changeFilters}
              />
            )}
          </>
        }
      />
      {isFilterSheetOpen && (
        <OrderFilterSheet
          filters={filters}
          resultCount={list.rows.length}
          onChange={changeFilters}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Screen>
  );
};

export default OrdersScreen;
