import {getStatusOptions} from '@smetka/core/hooks/orders/useOrderList';
import {selectOrderTags} from '@smetka/core/redux/selectors/orderSelectors';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import FilterSelect from '../../components/FilterSelect';
import UrlSearchField from '../../components/UrlSearchField';
import classes from './orders.module.css';

const OrderFilterBar = ({filters, onChange}) => {
  const {t} = useTranslation();
  const orderTags = useSelector(selectOrderTags);
  const tags = [...new Set([...orderTags, filters.tag])].filter(Boolean);

  return (
    <div className={classes.filters}>
      <UrlSearchField
        label={t('orders.list.search')}
        value={filters.query}
        onChange={query => onChange({query})}
      />
      <FilterSelect
        label={t('orders.form.status')}
        data={getStatusOptions(t)}
        value={filters.status}
        onChange={status => onChange({status})}
      />
      {tags.length > 0 && (
        <FilterSelect
          label={t('orders.filters.tag')}
          data={tags}
          value={filters.tag}
          onChange={tag => onChange({tag})}
        />
      )}
      <FilterSelect
        label={t('orders.filters.subset')}
        placeholder={t('orders.filters.allOrders')}
        data={[
          {value: 'unpaid', label: t('orders.filters.unpaid')},
          {value: 'active', label: t('orders.filters.unfinished')},
        ]}
        value={filters.filter}
        onChange={filter => onChange({filter})}
      />
    </div>
  );
};

export default OrderFilterBar;
