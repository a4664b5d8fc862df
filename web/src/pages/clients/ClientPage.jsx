import {Stack} from '@mantine/core';
import {useClient} from '@smetka/core/hooks/clients/useClient';
import {useClientActions} from '@smetka/core/hooks/clients/useClientActions';
import {useClientMetrics} from '@smetka/core/hooks/clients/useClientMetrics';
import {Archive, Briefcase} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import {useNavigate, useParams} from 'react-router';
import Card from '../../components/Card';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import MetricStrip from '../../components/MetricStrip';
import MissingRecordPage from '../../components/MissingRecordPage';
import Notice from '../../components/Notice';
import NoticeButton from '../../components/NoticeButton';
import SideColumnLayout from '../../components/SideColumnLayout';
import {useEditor} from '../../hooks/useEditor';
import OrderModal from '../orders/OrderModal';
import OrdersTable from '../orders/OrdersTable';
import ClientHeader from './ClientHeader';
import ClientModal from './ClientModal';
import ContactCard from './ContactCard';

const ClientContent = ({client, orderRows, isDownloading, onOpenEditor}) => {
  const {t} = useTranslation();
  const navigate = useNavigate();
  const clientId = client.id;
  const metrics = useClientMetrics(clientId);
  const editClient = () => onOpenEditor(ClientModal, {clientId});
  const actions = useClientActions(
    {client, orderRows},
    {
      onEdit: editClient,
      onCreateOrder: () => onOpenEditor(OrderModal, {clientId}),
      onLeave: () => navigate('/clients', {replace: true}),
    },
  );

  return (
    <>
      <ClientHeader client={client} actions={actions} onEdit={editClient} />
      {client.archived && (
        <Notice
          icon={Archive}
          action={
            <NoticeButton onClick={actions.unarchiveClient}>
              {t('orders.actions.unarchive')}
            </NoticeButton>
          }>
          {t('clients.card.archived')}
        </Notice>
      )}
      <SideColumnLayout side="left">
        <ContactCard client={client} onEdit={editClient} />
        <Stack gap={16}>
          {metrics.length > 0 && <MetricStrip metrics={metrics} />}
          {orderRows.length > 0 && (
            <Card isFlush title={t('clients.card.history')}>
              <OrdersTable rows={orderRows} isClientHidden />
            </Card>
          )}
          {orderRows.length === 0 && !isDownloading && (
            <Card>
              <EmptyPlaceholder
                icon={Briefcase}
                title={t('orders.empty.noOrders')}
                message={t('clients.card.emptyHistory')}
                actionLabel={t('orders.empty.action')}
                onAction={actions.createOrder}
              />
            </Card>
          )}
        </Stack>
      </SideColumnLayout>
    </>
  );
};

/** The editor is mounted here, so that it keeps its input when another device deletes the client. */
const Client = ({clientId}) => {
  const {t} = useTranslation();
  const card = useClient(clientId);
  const [editor, openEditor] = useEditor();
  return (
    <>
      {card.client ? (
        <ClientContent {...card} onOpenEditor={openEditor} />
      ) : (
        <MissingRecordPage
          headerTitle={t('orders.client.label')}
          breadcrumb={{label: t('common.tabs.clients'), to: '/clients'}}
          title={t('clients.missing.title')}
          message={t('clients.missing.message')}
        />
      )}
      {editor}
    </>
  );
};

const ClientPage = () => {
  const {clientId} = useParams();
  return <Client key={clientId} clientId={clientId} />;
};

export default ClientPage;
