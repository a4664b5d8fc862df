import {Button} from '@mantine/core';
import {Pencil, Plus} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import ActionMenu from '../../components/ActionMenu';
import PageHeader from '../../components/PageHeader';
import SyncStatusLabel from '../../components/SyncStatusLabel';

/** `actions` is the result of useClientActions. */
const ClientHeader = ({client, actions, onEdit}) => {
  const {t} = useTranslation();
  return (
    <PageHeader
      title={client.name}
      breadcrumbs={[{label: t('common.tabs.clients'), to: '/clients'}]}
      subtitle={<SyncStatusLabel record={client} />}
      actions={
        <>
          <Button
            variant="default"
            visibleFrom="xs"
            leftSection={<Pencil size={18} />}
            onClick={onEdit}>
            {t('common.edit')}
          </Button>
          <Button
            color="accent"
            leftSection={<Plus size={18} />}
            onClick={actions.createOrder}>
            {t('orders.form.newTitle')}
          </Button>
          <ActionMenu
            label={t('clients.card.actions')}
            getItems={() => actions.menuItems}
            variant="default"
            size="input-md"
          />
        </>
      }
    />
  );
};

export default ClientHeader;
