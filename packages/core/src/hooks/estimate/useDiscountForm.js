import {calculateEstimateTotals} from '@smetka/domain/totals';
import {useTranslation} from 'react-i18next';
import {createUpdate} from '../../changes.js';
import {createDiscountSchema} from '../../forms/estimateSchemas.js';
import {getListedVariants} from '../../redux/selectors/estimateSelectors.js';
import {useChangesForm} from '../useChangesForm.js';
import {useEditorGroup} from '../useEditorGroup.js';
import {useFormat} from '../useFormat.js';

const getDiscountFields = ({kind, value}) => ({
  discount_percent: kind === 'percent' ? value : null,
  discount_kopecks: kind === 'amount' ? value : null,
});

/** The order's discount, checked against the work subtotal of `variant`. `totals` follow the typed value. */
export function useDiscountForm({orderId, variant, onSaved}) {
  const {t} = useTranslation();
  const {formatAmountInput, formatDecimal} = useFormat();
  const group = useEditorGroup(orderId);
  const {order} = group;
  const schema = createDiscountSchema(
    calculateEstimateTotals(group, variant).workKopecks,
  );
  const form = useChangesForm({
    schema,
    defaultValues: order.discount_kopecks
      ? {kind: 'amount', value: formatAmountInput(order.discount_kopecks)}
      : {
          kind: 'percent',
          value: order.discount_percent
            ? formatDecimal(order.discount_percent)
            : '',
        },
    buildChanges: fields => [
      createUpdate('orders', order, getDiscountFields(fields)),
    ],
    onSaved,
  });
  const values = form.watch();
  const typedFields = getDiscountFields(schema.safeParse(values).data ?? {});

  function removeDiscount() {
    form.setValue('value', '');
    return form.submitForm();
  }

  return {
    form,
    suffix: values.kind === 'percent' ? '%' : '₽',
    kindOptions: [
      {value: 'percent', label: t('estimate.discount.inPercent')},
      {value: 'amount', label: t('estimate.discount.inRoubles')},
    ],
    hint:
      getListedVariants(group).length > 1
        ? t('estimate.discount.allVariants')
        : undefined,
    totals: calculateEstimateTotals(
      {...group, order: {...order, ...typedFields}},
      variant,
    ),
    removeDiscount:
      order.discount_percent || order.discount_kopecks
        ? removeDiscount
        : undefined,
  };
}
