import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectPlan} from '../../redux/selectors/planSelectors.js';
import {selectAccount} from '../../redux/selectors/recordSelectors.js';
import {useFormat} from '../useFormat.js';
import {FREE_LIMITS} from './planFeatures.js';

/** Returns the account's plan and its usage as texts. A usage row has a `percent` only under a limit. */
export function usePlanStatus() {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const {isPro, usage} = useSelector(selectPlan);
  const proUntil = useSelector(state => selectAccount(state)?.pro_until);
  const date = proUntil && formatDate(proUntil);
  const proLabel = date ? t('plan.proUntil', {date}) : t('plan.pro');

  const [orders, clients] = ['orders', 'clients'].map(table => {
    const used = usage[table];
    const limit = FREE_LIMITS[table];
    const label = t(`plan.usage.${table}`);
    return isPro
      ? {label, value: String(used)}
      : {
          label,
          value: t('plan.usage.ofLimit', {used, limit}),
          percent: Math.min(used / limit, 1) * 100,
        };
  });
  const photos = {
    label: t('plan.usage.photos'),
    value: isPro
      ? t('plan.usage.unlimited')
      : t('plan.usage.upTo', {limit: FREE_LIMITS.photos}),
  };

  return {
    isPro,
    isEndless: isPro && !proUntil,
    label: isPro ? proLabel : t('plan.free'),
    expiryText: !isPro && date ? t('plan.expired', {date}) : null,
    usageRows: [orders, clients, photos],
    usageSummary: t('plan.usage.summary', {
      orders: orders.value,
      clients: clients.value,
    }),
  };
}
