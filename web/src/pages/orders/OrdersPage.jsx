import {Button, Group} from '@mantine/core';
import {useOrderList} from '@smetka/core/hooks/orders/useOrderList';
import {ORDER_STATUSES} from '@smetka/domain/enums';
import {Briefcase, Plus} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import ChipGroup from '../../components/ChipGroup';
import ListPlaceholder from '../../components/ListPlaceholder';
import PageHeader from '../../components/PageHeader';
import {useEditor} from '../../hooks/useEditor';
import {useListParams} from '../../hooks/useListParams';
import ArchiveOfferNotice from './ArchiveOfferNotice';
import OrderFilterBar from './OrderFilterBar';
import OrderModal from './OrderModal';
import OrdersTable from './OrdersTable';

const OrdersPage = () => {
  const {t} = useTranslation();
  const [editor, openEditor] = useEditor();
  const {filters, changeFilters, searchProps, sort, changeSort} = useListParams(
    {
      status: ORDER_STATUSES,
      filter: ['unpaid', 'active'],
    },
  );
  const list = useOrderList(filters, {onCreate: () => openEditor(OrderModal)});
  return (
    <>
      <PageHeader
        title={t('common.tabs.orders')}
        subtitle={list.usageText}
        actions={
          <Button
            color="accent"
            leftSection={<Plus size={18} />}
            onClick={list.createOrder}>
            {t('orders.form.newTitle')}
          </Button>
        }
      />
      <Group gap="0.75rem 1.5rem">
        <ChipGroup
          label={t('orders.list.tabs')}
          options={list.tabOptions}
          value={filters.tab}
          onChange={tab => changeFilters({tab})}
        />
        <OrderFilterBar
          filters={filters}
          searchProps={searchProps}
          onChange={changeFilters}
        />
      </Group>
      {filters.tab === 'active' && <ArchiveOfferNotice />}
      {list.placeholder && (
        <Card>
          <ListPlaceholder
            placeholder={list.placeholder}
            icon={Briefcase}
            onCreate={list.createOrder}
            onChangeFilters={changeFilters}
          />
        </Card>
      )}
      {list.rows.length > 0 && (
        <Card isFlush>
          <OrdersTable rows={list.rows} sort={sort} onSortChange={changeSort} />
        </Card>
      )}
      {editor}
    </>
  );
};

export default OrdersPage;
