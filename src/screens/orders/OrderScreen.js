// The order card.
import {useNavigation} from '@react-navigation/native';
import {useOrder} from '@smetka/core/hooks/orders/useOrder';
import {useOrderActions} from '@smetka/core/hooks/orders/useOrderActions';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MissingRecordScreen, Screen} from '~components/Layout';
import MoneyCard from './MoneyCard';
import OrderFooter from './OrderFooter';
import OrderHeading from './OrderHeading';
import OrderNotes from './OrderNotes';
import OrderNotices from './OrderNotices';
import OrderSectionList from './OrderSectionList';
import OrderTopBar from './OrderTopBar';
import useOrderSections from './useOrderSections';

const OrderContent = ({row, sectionKey}) => {
  const navigation = useNavigation();
  const {id: orderId, group} = row;
  const {sections, section} = useOrderSections(group, sectionKey);
  const [isCollapsed, setIsCollapsed] = useState(false);

  const openSection = key => navigation.setParams({section: key});
  const addReceipt = () => {
    openSection('receipts');
    navigation.navigate('ReceiptEdit', {orderId});
  };
  const addExpense = () => {
    openSection('expenses');
    navigation.navigate('ExpenseEdit', {orderId});
  };
  const actions = useOrderActions(row, {
    onEdit: () => navigation.navigate('OrderEdit', {orderId}),
    onCopy: () => navigation.navigate('OrderEdit', {sourceOrderId: orderId}),
    onAddExpense: addExpense,
    onAddReceipt: addReceipt,
    onSetPaymentDue: () => navigation.navigate('PaymentDueEdit', {orderId}),
    onLeave: () => navigation.goBack(),
  });

  return (
    <Screen>
      <OrderTopBar
        row={row}
        actions={actions}
        isCollapsed={isCollapsed}
        onAddReceipt={addReceipt}
      />
      <OrderSectionList
        heading={<OrderHeading row={row} />}
        summary={
          <>
            <OrderNotices row={row} onUnarchive={actions.unarchiveOrder} />
            <MoneyCard
              group={group}
              onAddReceipt={addReceipt}
              onChangeStatus={actions.changeStatus}
            />
            <OrderNotes notes={group.order.notes} />
          </>
        }
        sections={sections}
        section={section}
        onSectionChange={openSection}
        onCollapseChange={setIsCollapsed}
      />
      <OrderFooter
        group={group}
        action={section.action}
        onPhotoAdded={() => openSection('photos')}
      />
    </Screen>
  );
};

const OrderScreen = ({route: {params}}) => {
  const {t} = useTranslation();
  const {row} = useOrder(params.orderId);
  if (row) {
    return <OrderContent key={row.id} row={row} sectionKey={params.section} />;
  }
  return (
    <MissingRecordScreen
      headerTitle={t('orders.card.title')}
      title={t('orders.missing.title')}
      message={t('orders.missing.message')}
    />
  );
};

export default OrderScreen;
