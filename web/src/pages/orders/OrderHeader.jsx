import {ActionIcon, Button, Menu} from '@mantine/core';
import {useOrderDetails} from '@smetka/core/hooks/orders/useOrderDetails';
import {
  Archive,
  ArchiveRestore,
  Check,
  Copy,
  EllipsisVertical,
  FileText,
  Pencil,
  Plus,
  Trash,
  Wallet,
} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import PageHeader from '../../components/PageHeader';
import StatusBadge from '../../components/StatusBadge';
import SyncStatusLabel from '../../components/SyncStatusLabel';
import classes from './orders.module.css';

const MENU_ICONS = {
  edit: Pencil,
  expense: Wallet,
  copy: Copy,
  archive: Archive,
  unarchive: ArchiveRestore,
  delete: Trash,
};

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

const ActionMenu = ({items}) => {
  const {t} = useTranslation();
  return (
    <Menu width={220}>
      <Menu.Target>
        <ActionIcon
          variant="default"
          size="input-md"
          aria-label={t('orders.actions.title')}>
          <EllipsisVertical size={18} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        {items.map(({key, label, isDestructive, onPress}) => {
          const Icon = MENU_ICONS[key];
          return (
            <Menu.Item
              key={key}
              color={isDestructive ? 'danger' : undefined}
              leftSection={<Icon size={16} />}
              onClick={onPress}>
              {label}
            </Menu.Item>
          );
        })}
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
            {[clientName, order.address].filter(Boolean).join(' · ')}
          </div>
          {order.sync_status === 'pending' && (
            <SyncStatusLabel record={order} />
          )}
        </>
      }
      badge={<StatusMenu status={order.status} actions={actions} />}
      actions={
        <>
          <ActionIcon
            variant="default"
            size="input-md"
            hiddenFrom="xs"
            aria-label={t('orders.card.documents')}
            onClick={onOpenDocuments}>
            <FileText size={18} />
          </ActionIcon>
          <Button
            variant="default"
            visibleFrom="xs"
            leftSection={<FileText size={18} />}
            onClick={onOpenDocuments}>
            {t('orders.card.documents')}
          </Button>
          <Button
            color="accent"
            leftSection={<Plus size={18} />}
            onClick={onAddReceipt}>
            {t('orders.receipts.payment')}
          </Button>
          <ActionMenu items={actions.menuItems} />
        </>
      }
    />
  );
};

export default OrderHeader;
