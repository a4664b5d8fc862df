import {RECEIPT_KINDS} from '@smetka/domain/enums';
import {calculatePercentKopecks} from '@smetka/domain/money';
import {EMPTY_ORDER_GROUP} from '@smetka/domain/orderGroup';
import {
  assertRefundsCovered,
  excludeReceipt,
  getDefaultReceiptKind,
  includeReceipt,
} from '@smetka/domain/receipts';
import {TABLES} from '@smetka/domain/tables';
import {calculateOrderTotals} from '@smetka/domain/totals';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {amountSchema} from '../../forms/fieldSchemas.js';
import {receiptSchema} from '../../forms/orderSchemas.js';
import {
  selectOrderGroup,
  selectRecord,
} from '../../redux/selectors/recordSelectors.js';
import {useEditorDelete} from '../useEditorDelete.js';
import {useFormat} from '../useFormat.js';
import {useRecordForm} from '../useRecordForm.js';
import {useReportError} from '../useReportError.js';
import {useReceiptOffers} from './useReceiptOffers.js';

const PAYMENT_KINDS = RECEIPT_KINDS.filter(kind => kind !== 'refund');
const SHORTCUT_PERCENTS = [50, 30];
// Keeps the editor and its input on screen when another device deletes the order.
const DELETED_ORDER_GROUP = {
  ...EMPTY_ORDER_GROUP,
  order: TABLES.orders.defaults,
};

function listShortcuts(group, isRefund, t) {
  const {owedKopecks, overpaidKopecks, receivedKopecks} =
    calculateOrderTotals(group);
  const shortcuts = isRefund
    ? [
        {
          label: t('orders.receipts.wholeOverpayment'),
          kopecks: overpaidKopecks,
        },
        {label: t('orders.receipts.allReceived'), kopecks: receivedKopecks},
      ]
    : [
        {
          label: t('orders.form.agreedAdvance'),
          kopecks:
            (group.order.agreed_advance_kopecks ?? 0) -
            Math.max(receivedKopecks, 0),
        },
        {label: t('orders.receipts.wholeBalance'), kopecks: owedKopecks},
        ...SHORTCUT_PERCENTS.map(percent => ({
          label: `${percent}%`,
          kopecks: calculatePercentKopecks(owedKopecks, percent),
        })),
      ];
  return shortcuts.filter(({kopecks}) => kopecks > 0);
}

/** The editor of a payment or a refund. The kind of a new payment follows its amount until the user chooses one. */
export function useReceiptForm({
  orderId,
  receiptId,
  isRefund: isNewRefund,
  onClose,
}) {
  const {t} = useTranslation();
  const {today, formatAmount, formatAmountInput} = useFormat();
  const reportError = useReportError();
  const buildReceiptChanges = useReceiptOffers();
  const group =
    useSelector(state => selectOrderGroup(state, orderId)) ??
    DELETED_ORDER_GROUP;
  const receipt = useSelector(state =>
    selectRecord(state, 'receipts', {id: receiptId, order_id: orderId}),
  );

  function extendChanges(change, fields) {
    if (group === DELETED_ORDER_GROUP) {
      return [change];
    }
    const nextReceipt = {...fields, id: change.record.id, order_id: orderId};
    assertRefundsCovered(
      group,
      includeReceipt(group, nextReceipt),
      nextReceipt,
    );
    return change.op === 'insert'
      ? buildReceiptChanges(group, nextReceipt)
      : [change];
  }

  const form = useRecordForm({
    table: 'receipts',
    record: receipt,
    newFields: {order_id: orderId},
    schema: receiptSchema,
    getFormValues: values => ({
      amount_kopecks: formatAmountInput(values?.amount_kopecks),
      kind: values?.kind ?? (isNewRefund ? 'refund' : null),
      date: values?.date ?? today,
      note: values?.note ?? '',
    }),
    extendChanges,
    onSaved: () => onClose(),
  });
  const deleteRecord = useEditorDelete({
    table: 'receipts',
    orderId,
    form,
    onClose,
  });

  const [amountText, chosenKind] = useWatch({
    control: form.control,
    name: ['amount_kopecks', 'kind'],
  });
  const amountKopecks = amountSchema.safeParse(amountText).data ?? 0;
  const baseGroup = excludeReceipt(group, form.recordId);
  const kind = chosenKind ?? getDefaultReceiptKind(baseGroup, amountKopecks);
  const isRefund = kind === 'refund';

  function describeOutcome() {
    const totals = calculateOrderTotals(
      includeReceipt(group, {
        id: form.recordId,
        kind,
        amount_kopecks: amountKopecks,
      }),
    );
    if (totals.totalKopecks === 0 || totals.receivedKopecks < 0) {
      return null;
    }
    if (totals.overpaidKopecks > 0) {
      return {
        label: t('orders.money.overpaid'),
        value: formatAmount(totals.overpaidKopecks),
        tone: 'info',
      };
    }
    return {
      label: t(
        isRefund
          ? 'orders.receipts.owedAfterRefund'
          : 'orders.receipts.owedAfterPayment',
      ),
      value: formatAmount(totals.owedKopecks),
      tone: totals.owedKopecks === 0 ? 'success' : undefined,
    };
  }

  async function deleteReceipt() {
    try {
      assertRefundsCovered(group, baseGroup, receipt);
    } catch (error) {
      reportError(error);
      return;
    }
    await deleteRecord({
      title: t(
        isRefund
          ? 'orders.receipts.deleteRefund'
          : 'orders.receipts.deletePayment',
        {
          amount: formatAmount(receipt.amount_kopecks),
        },
      ),
    });
  }

  const paymentTitle = t(
    form.isNew ? 'orders.receipts.newTitle' : 'orders.receipts.payment',
  );
  return {
    form,
    title: isRefund ? t('orders.receipts.refundTitle') : paymentTitle,
    isRefund,
    kind,
    kindOptions: PAYMENT_KINDS.map(value => ({
      value,
      label: t(`common.receiptKind.${value}`),
    })),
    chooseKind: value => form.setValue('kind', value, {shouldDirty: true}),
    shortcuts: listShortcuts(baseGroup, isRefund, t).map(
      ({label, kopecks}) => ({
        label,
        isSelected: kopecks === amountKopecks,
        onPress: () =>
          form.setField('amount_kopecks', formatAmountInput(kopecks)),
      }),
    ),
    outcome: describeOutcome(),
    deleteReceipt: receipt && deleteReceipt,
  };
}
