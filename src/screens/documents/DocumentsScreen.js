import {useOrder} from '@smetka/core/hooks/orders/useOrder';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {EmptyPlaceholder, SyncNotice} from '~components/Common';
import {Screen, ScreenHeader, ScreenScroll} from '~components/Layout';
import OrderDocuments from './OrderDocuments';

const DocumentsScreen = ({route}) => {
  const {t} = useTranslation();
  const {row} = useOrder(route.params.orderId);
  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        isCompact
        title={t('documents.title')}
        subtitle={row?.group.order.title}
      />
      <ScreenScroll>
        <SyncNotice />
        {row ? (
          <OrderDocuments group={row.group} />
        ) : (
          <EmptyPlaceholder
            icon={Trash}
            tone="neutral"
            title={t('orders.missing.title')}
            message={t('orders.missing.message')}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
};

export default DocumentsScreen;
