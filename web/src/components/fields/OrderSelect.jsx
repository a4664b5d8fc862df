import {Select, Text} from '@mantine/core';
import {useOrderPicker} from '@smetka/core/hooks/orders/useOrderPicker';
import {getOrderSearchText} from '@smetka/core/redux/selectors/orderSelectors';
import {createSearchPredicate, joinDetails} from '@smetka/domain/text';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

const MAX_OPTION_COUNT = 50;

function filterOptions({options, search}) {
  const isMatch = createSearchPredicate(search);
  return options
    .filter(({row}) => isMatch(getOrderSearchText(row)))
    .slice(0, MAX_OPTION_COUNT);
}

/** A searchable choice of one order, with active orders first. `value` is its id. */
const OrderSelect = selectProps => {
  const {t} = useTranslation();
  const rows = useOrderPicker();
  const options = useMemo(
    () => rows.map(row => ({value: row.id, label: row.group.order.title, row})),
    [rows],
  );

  const renderOption = ({
    option: {
      row: {
        group: {order},
        client,
      },
    },
  }) => (
    <div>
      <Text>{order.title}</Text>
      <Text size="sm" opacity={0.8}>
        {joinDetails([
          t(`common.orderStatus.${order.status}`),
          client?.name,
          order.address,
        ])}
      </Text>
    </div>
  );

  return (
    <Select
      searchable
      selectFirstOptionOnChange
      allowDeselect={false}
      placeholder={t('orders.picker.title')}
      nothingFoundMessage={
        rows.length > 0
          ? t('common.noResults.title')
          : t('orders.empty.noOrders')
      }
      description={rows.find(row => row.id === selectProps.value)?.client?.name}
      data={options}
      filter={filterOptions}
      renderOption={renderOption}
      {...selectProps}
    />
  );
};

export default OrderSelect;
