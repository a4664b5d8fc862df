import {useOrder} from '@smetka/core/hooks/orders/useOrder';
import {useTranslation} from 'react-i18next';
import {SyncNotice} from '~components/Common';
import {
  MissingRecordScreen,
  Screen,
  ScreenHeader,
  ScreenScroll,
} from '~components/Layout';
import OrderDocuments from './OrderDocuments';

const DocumentsScreen = ({route}) => {
  const {t} = useTranslation();
  const {row} = useOrder(route.params.orderId);
  if (!row) {
    return (
      <MissingRecordScreen
        headerTitle={t('documents.title')}
        title={t('orders.missing.title')}
        message={t('orders.missing.message')}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        isCompact
        title={t('documents.title')}
        subtitle={row.group.order.title}
      />
      <ScreenScroll>
        <SyncNotice />
        <OrderDocuments group={row.group} />
      </ScreenScroll>
    </Screen>
  );
};

export default DocumentsScreen;
