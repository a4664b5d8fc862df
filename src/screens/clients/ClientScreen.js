// The client card.
import {useNavigation} from '@react-navigation/native';
import {useClient} from '@smetka/core/hooks/clients/useClient';
import {useClientActions} from '@smetka/core/hooks/clients/useClientActions';
import Archive from 'lucide-react-native/icons/archive';
import Briefcase from 'lucide-react-native/icons/briefcase';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  EmptyPlaceholder,
  IconButton,
  Notice,
  SectionTitle,
  SyncNotice,
} from '~components/Common';
import {
  MissingRecordScreen,
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScreenList,
} from '~components/Layout';
import OrderCard from '~components/Orders/OrderCard';
import useShowMenu from '~hooks/useShowMenu';
import ClientMoneyCard from './ClientMoneyCard';
import ClientNotes from './ClientNotes';
import ContactCard from './ContactCard';

const ClientContent = ({client, orderRows, isDownloading}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showMenu = useShowMenu();
  const clientId = client.id;
  const editClient = () => navigation.navigate('ClientEdit', {clientId});
  // The card can have been opened from one of the orders that are deleted with the client.
  const closeClientScreens = () => {
    const {routes} = navigation.getState();
    const firstIndex = routes.findIndex(
      ({params}) =>
        params?.clientId === clientId ||
        orderRows.some(row => row.id === params?.orderId),
    );
    navigation.pop(routes.length - firstIndex);
  };
  const actions = useClientActions(
    {client, orderRows},
    {
      onEdit: editClient,
      onCreateOrder: () => navigation.navigate('OrderEdit', {clientId}),
      onLeave: closeClientScreens,
    },
  );

  const openOrder = useCallback(
    orderId => navigation.navigate('Order', {orderId}),
    [navigation],
  );
  const openActionMenu = () => showMenu(client.name, actions.menuItems);

  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        isCompact
        title={t('orders.client.label')}
        actions={
          <>
            <IconButton
              icon={Pencil}
              variant="header"
              label={t('clients.form.editTitle')}
              onPress={editClient}
            />
            <IconButton
              icon={EllipsisVertical}
              variant="header"
              label={t('clients.card.actions')}
              onPress={openActionMenu}
            />
          </>
        }
      />
      <ScreenList
        data={orderRows}
        keyExtractor={row => row.id}
        renderItem={({item}) => (
          <OrderCard row={item} isClientHidden onPress={openOrder} />
        )}
        header={
          <>
            <SyncNotice />
            {client.archived && (
              <Notice
                icon={Archive}
                tone="neutral"
                text={t('clients.card.archived')}
                actionLabel={t('orders.actions.unarchive')}
                onPress={actions.unarchiveClient}
              />
            )}
            <ContactCard client={client} onEdit={editClient} />
            <ClientMoneyCard clientId={clientId} />
            <ClientNotes client={client} />
            {orderRows.length > 0 && (
              <SectionTitle title={t('clients.card.history')} />
            )}
            {orderRows.length === 0 && !isDownloading && (
              <EmptyPlaceholder
                icon={Briefcase}
                title={t('orders.empty.noOrders')}
                message={t('clients.card.emptyHistory')}
              />
            )}
          </>
        }
      />
      <ScreenFooter>
        <ActionButton
          icon={Plus}
          variant="accent"
          label={t('orders.form.newTitle')}
          onPress={actions.createOrder}
        />
      </ScreenFooter>
    </Screen>
  );
};

const ClientScreen = ({route: {params}}) => {
  const {t} = useTranslation();
  const card = useClient(params.clientId);
  if (card.client) {
    return <ClientContent key={params.clientId} {...card} />;
  }
  return (
    <MissingRecordScreen
      headerTitle={t('orders.client.label')}
      title={t('clients.missing.title')}
      message={t('clients.missing.message')}
    />
  );
};

export default ClientScreen;
