import {getStatusOptions} from '@smetka/core/hooks/orders/useOrderList';
import {selectOrderTags} from '@smetka/core/redux/selectors/orderSelectors';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import FilterSelect from '../../components/FilterSelect';
import SearchField from '../../components/SearchField';
import classes from './orders.module.css';

const FilterSelects = memo(({status, tag, filter, onChange}) => {
  const {t} = useTranslation();
  const orderTags = useSelector(selectOrderTags);
  const tags = [...new Set([...orderTags, tag])].filter(Boolean);

  return (
    <>
      <FilterSelect
        label={t('orders.form.status')}
        data={getStatusOptions(t)}
        value={status}
        onChange={value => onChange({status: value})}
      />
      {tags.length > 0 && (
        <FilterSelect
          label={t('orders.filters.tag')}
          data={tags}
          value={tag}
          onChange={value => onChange({tag: value})}
        />
      )}
      <FilterSelect
        label={t('orders.filters.subset')}
        placeholder={t('orders.filters.allOrders')}
        data={[
          {value: 'unpaid', label: t('orders.filters.unpaid')},
          {value: 'active', label: t('orders.filters.unfinished')},
        ]}
        value={filter}
        onChange={value => onChange({filter: value})}
      />
    </>
  );
});

const OrderFilterBar = ({
  filters: {status, tag, filter},
  searchProps,
  onChange,
}) => {
  const {t} = useTranslation();
  return (
    <div className={classes.filters}>
      <SearchField label={t('orders.list.search')} {...searchProps} />
      <FilterSelects
        status={status}
        tag={tag}
        filter={filter}
        onChange={onChange}
      />
    </div>
  );
};

export default OrderFilterBar;
