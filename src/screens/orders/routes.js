import MaterialEditSheet from './MaterialEditSheet';
import OrderEditScreen from './OrderEditScreen';
import OrderScreen from './OrderScreen';
import PaymentDueSheet from './PaymentDueSheet';
import ReceiptEditSheet from './ReceiptEditSheet';

export default {
  screens: {Order: OrderScreen, OrderEdit: OrderEditScreen},
  sheets: {
    MaterialEdit: MaterialEditSheet,
    PaymentDueEdit: PaymentDueSheet,
    ReceiptEdit: ReceiptEditSheet,
  },
};
