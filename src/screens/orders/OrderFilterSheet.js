import {
  EMPTY_ORDER_FILTERS,
  getStatusOptions,
} from '@smetka/core/hooks/orders/useOrderList';
import {selectOrderTags} from '@smetka/core/redux/selectors/orderSelectors';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  ActionButton,
  CheckboxRow,
  SegmentedControl,
  TextButton,
} from '~components/Common';
import {FieldLayout} from '~components/Form';
import {OverlaySheet} from '~components/Layout';

const FilterChoice = ({label, options, ...controlProps}) => {
  const {t} = useTranslation();
  return (
    <FieldLayout label={label}>
      <SegmentedControl
        label={label}
        options={[{value: null, label: t('common.all')}, ...options]}
        {...controlProps}
      />
    </FieldLayout>
  );
};

/** Each choice applies at once. `onChange` receives the changed filters. */
const OrderFilterSheet = ({filters, resultCount, onChange, onClose}) => {
  const {t} = useTranslation();
  const tags = useSelector(selectOrderTags);
  return (
    <OverlaySheet
      title={t('orders.filters.title')}
      onClose={onClose}
      headerAction={
        <TextButton
          label={t('common.noResults.action')}
          onPress={() =>
            onChange({...EMPTY_ORDER_FILTERS, query: filters.query})
          }
        />
      }
      footer={
        <ActionButton
          label={t('orders.filters.show', {count: resultCount})}
          onPress={onClose}
        />
      }>
      <FilterChoice
        label={t('orders.form.status')}
        options={getStatusOptions(t)}
        value={filters.status}
        onChange={status => onChange({status})}
      />
      {tags.length > 0 && (
        <FilterChoice
          label={t('orders.filters.tag')}
          options={tags.map(tag => ({value: tag, label: tag}))}
          value={filters.tag}
          onChange={tag => onChange({tag})}
        />
      )}
      <CheckboxRow
        label={t('orders.filters.unpaid')}
        isChecked={filters.filter === 'unpaid'}
        onChange={isChecked => onChange({filter: isChecked ? 'unpaid' : null})}
      />
    </OverlaySheet>
  );
};

export default OrderFilterSheet;
