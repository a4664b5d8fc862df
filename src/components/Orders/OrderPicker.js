import {useOrderPicker} from '@smetka/core/hooks/orders/useOrderPicker';
import {joinDetails} from '@smetka/domain/text';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  CardSegment,
  EmptyPlaceholder,
  IconButton,
  ListRow,
  NoResultsPlaceholder,
} from '~components/Common';
import {
  HeaderSearch,
  Overlay,
  Screen,
  ScreenHeader,
  ScreenList,
} from '~components/Layout';
import OrderStatusBadge from './OrderStatusBadge';
import useTheme from '~theme/useTheme';

/** A searchable list of orders above the current screen or sheet. Mount it while it is open. */
const OrderPicker = ({title, selectedId, onSelect, onClose}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [query, setQuery] = useState('');
  const rows = useOrderPicker(query);

  const renderRow = ({
    item: {
      id,
      group: {order},
      client,
    },
    index,
  }) => (
    <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
      <ListRow
        title={order.title}
        subtitle={joinDetails([client?.name, order.address])}
        aria-selected={id === selectedId}
        trailing={
          id === selectedId && <CircleCheck size={22} color={colors.warning} />
        }
        onPress={() => onSelect(id)}>
        <View style={styles.status}>
          <OrderStatusBadge status={order.status} />
        </View>
      </ListRow>
    </CardSegment>
  );
  const placeholder = query ? (
    <NoResultsPlaceholder onReset={() => setQuery('')} />
  ) : (
    <EmptyPlaceholder
      icon={Briefcase}
      title={t('orders.empty.noOrders')}
      message={t('orders.picker.emptyMessage')}
    />
  );

  return (
    <Overlay onClose={onClose}>
      <Screen>
        <ScreenHeader
          title={title ?? t('orders.picker.title')}
          actions={
            <IconButton
              icon={X}
              variant="headerSoft"
              label={t('common.close')}
              onPress={() => onClose()}
            />
          }>
          <HeaderSearch
            value={query}
            placeholder={t('orders.list.search')}
            onChangeText={setQuery}
          />
        </ScreenHeader>
        <ScreenList
          canRefresh={false}
          data={rows}
          keyExtractor={row => row.id}
          renderItem={renderRow}
          header={rows.length === 0 && placeholder}
        />
      </Screen>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  status: {alignItems: 'flex-start', marginTop: 4},
});

export default OrderPicker;
