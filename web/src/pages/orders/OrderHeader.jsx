import {Button, Menu} from '@mantine/core';
import {useOrderDetails} from '@smetka/core/hooks/orders/useOrderDetails';
import {joinDetails} from '@smetka/domain/text';
import {Check, FileText, Plus} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import ActionMenu from '../../components/ActionMenu';
import IconButton from '../../components/IconButton';
import PageHeader from '../../components/PageHeader';
import StatusBadge from '../../components/StatusBadge';
import SyncStatusLabel from '../../components/SyncStatusLabel';
import classes from './orders.module.css';

const StatusMenu = ({status, actions}) => {
  const {t} = useTranslation();
  return (
    <Menu position="bottom-start" width={200}>
      <Menu.Target>
        <StatusBadge
          status={status}
          aria-label={t('orders.card.status', {
            status: t(`common.orderStatus.${status}`),
          })}
        />
      </Menu.Target>
      <Menu.Dropdown>
        {actions.statusOptions.map(({value, label, isSelected}) => (
          <Menu.Item
            key={value}
            rightSection={isSelected && <Check size={16} />}
            onClick={() => actions.changeStatus(value)}>
            {label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
};

const OrderHeader = ({row, actions, onOpenDocuments, onAddReceipt}) => {
  const {t} = useTranslation();
  const {heading, clientName} = useOrderDetails(row);
  const {order} = row.group;
  return (
    <PageHeader
      title={order.title}
      breadcrumbs={[
        {label: t('common.tabs.orders'), to: '/orders'},
        {label: heading},
      ]}
      subtitle={
        <>
          <div className={classes.headerClient}>
            {joinDetails([clientName, order.address])}
          </div>
          {order.sync_status === 'pending' && (
            <SyncStatusLabel record={order} />
          )}
        </>
      }
      badge={<StatusMenu status={order.status} actions={actions} />}
      actions={
        <>
          <IconButton
            icon={FileText}
            size="input-md"
            hiddenFrom="xs"
            label={t('documents.title')}
            onClick={onOpenDocuments}
          />
          <Button
            variant="default"
            visibleFrom="xs"
            leftSection={<FileText size={18} />}
            onClick={onOpenDocuments}>
            {t('documents.title')}
          </Button>
          <Button
            color="accent"
            leftSection={<Plus size={18} />}
            onClick={onAddReceipt}>
            {t('orders.receipts.payment')}
          </Button>
          <ActionMenu
            label={t('orders.actions.title')}
            getItems={() => actions.menuItems}
            variant="default"
            size="input-md"
          />
        </>
      }
    />
  );
};

export default OrderHeader;
