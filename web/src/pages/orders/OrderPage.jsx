import {useOrder} from '@smetka/core/hooks/orders/useOrder';
import {useOrderActions} from '@smetka/core/hooks/orders/useOrderActions';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigate, useParams, useSearchParams} from 'react-router';
import MissingRecordPage from '../../components/MissingRecordPage';
import SideColumnLayout from '../../components/SideColumnLayout';
import {useEditor} from '../../hooks/useEditor';
import OrderVisitsCard from '../calendar/OrderVisitsCard';
import DocumentsDialog from '../documents/DocumentsDialog';
import OrderLinksCard from '../documents/OrderLinksCard';
import ExpenseModal from '../finances/ExpenseModal';
import MoneyStrip from './MoneyStrip';
import OrderDetailsCard from './OrderDetailsCard';
import OrderHeader from './OrderHeader';
import OrderModal from './OrderModal';
import OrderNotices from './OrderNotices';
import OrderSections from './OrderSections';
import PaymentDueModal from './PaymentDueModal';
import ReceiptModal from './ReceiptModal';
import classes from './orders.module.css';

const OrderContent = ({row, onOpenEditor}) => {
  const navigate = useNavigate();
  const [searchParams, setSearchParams] = useSearchParams();
  const [isDocumentsOpen, setIsDocumentsOpen] = useState(false);
  const {id: orderId, group} = row;
  const sectionKey = searchParams.get('section');

  const openSection = (section, state) =>
    setSearchParams(
      {section},
      {replace: true, preventScrollReset: true, state},
    );
  const openDocuments = () => setIsDocumentsOpen(true);
  const closeDocuments = () =>
    isDocumentsOpen ? setIsDocumentsOpen(false) : openSection('workLines');
  const editOrder = () => onOpenEditor(OrderModal, {orderId});
  const addReceipt = () => {
    openSection('receipts', {isOptional: true});
    onOpenEditor(ReceiptModal, {orderId});
  };
  const addExpense = () => {
    openSection('expenses', {isOptional: true});
    onOpenEditor(ExpenseModal, {orderId});
  };
  const actions = useOrderActions(row, {
    onEdit: editOrder,
    onCopy: () => onOpenEditor(OrderModal, {sourceOrderId: orderId}),
    onAddExpense: addExpense,
    onAddReceipt: addReceipt,
    onSetPaymentDue: () => onOpenEditor(PaymentDueModal, {orderId}),
    onLeave: () => navigate('/orders', {replace: true}),
  });

  return (
    <>
      <OrderHeader
        row={row}
        actions={actions}
        onOpenDocuments={openDocuments}
        onAddReceipt={addReceipt}
      />
      <OrderNotices
        row={row}
        onOpenDocuments={openDocuments}
        onUnarchive={actions.unarchiveOrder}
      />
      <MoneyStrip group={group} />
      <SideColumnLayout side="right">
        <OrderSections
          group={group}
          sectionKey={sectionKey}
          onSectionChange={openSection}
          onOpenEditor={onOpenEditor}
        />
        <div className={classes.side}>
          <OrderDetailsCard row={row} onEdit={editOrder} />
          <OrderVisitsCard group={group} onOpenEditor={onOpenEditor} />
          <OrderLinksCard group={group} />
        </div>
      </SideColumnLayout>
      {(isDocumentsOpen || sectionKey === 'documents') && (
        <DocumentsDialog group={group} onClose={closeDocuments} />
      )}
    </>
  );
};

/** The editor is mounted here, so that it keeps its input when another device deletes the order. */
const Order = ({orderId}) => {
  const {t} = useTranslation();
  const {row} = useOrder(orderId);
  const [editor, openEditor] = useEditor();
  return (
    <>
      {row ? (
        <OrderContent row={row} onOpenEditor={openEditor} />
      ) : (
        <MissingRecordPage
          headerTitle={t('orders.card.title')}
          breadcrumb={{label: t('common.tabs.orders'), to: '/orders'}}
          title={t('orders.missing.title')}
          message={t('orders.missing.message')}
        />
      )}
      {editor}
    </>
  );
};

const OrderPage = () => {
  const {orderId} = useParams();
  return <Order key={orderId} orderId={orderId} />;
};

export default OrderPage;
