import {zodResolver} from '@hookform/resolvers/zod';
import {extendProUntil} from '@smetka/domain/billing';
import {useForm, useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import {invoiceRequestSchema} from '../../forms/invoiceRequestSchema.js';
import {selectToday} from '../../redux/reducers/todaySlice.js';
import {selectAccount} from '../../redux/selectors/recordSelectors.js';
import {createBillingInvoice} from '../../services/billingService.js';
import {useAsyncAction} from '../useAsyncAction.js';
import {useCallService} from '../useCallService.js';

/** The form that requests an invoice for one of `plans`, and passes the invoice to `onIssued`. */
export function usePurchaseForm(plans, onIssued) {
  const callService = useCallService();
  const account = useSelector(selectAccount);
  const today = useSelector(selectToday);
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(invoiceRequestSchema),
    defaultValues: {
      period: 'month',
      isCompany: account.inn !== '',
      name: account.legal_name || account.business_name,
      inn: account.inn,
      kpp: account.kpp,
    },
  });
  const [period, isCompany] = useWatch({
    control,
    name: ['period', 'isCompany'],
  });
  const [submitForm, isSubmitting] = useAsyncAction(
    handleSubmit(async request =>
      onIssued(await callService(createBillingInvoice, request)),
    ),
  );
  const getPriceKopecks = planPeriod =>
    plans.find(plan => plan.period === planPeriod).price_kopecks;

  return {
    control,
    isCompany,
    periods: plans.map(plan => ({
      ...plan,
      savingKopecks:
        getPriceKopecks('month') * plan.month_count - plan.price_kopecks,
    })),
    priceKopecks: getPriceKopecks(period),
    proUntil: extendProUntil(account, period, today),
    submitForm,
    isSubmitting,
  };
}
