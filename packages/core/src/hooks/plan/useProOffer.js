import {formatContact} from '@smetka/domain/contacts';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectAccount} from '../../redux/selectors/recordSelectors.js';
import {listBillingPlans} from '../../services/billingService.js';
import {useFormat} from '../useFormat.js';
import {useServerData} from '../useServerData.js';
import {getProFeatures} from './planFeatures.js';

/** Returns what Pro adds. `prices` holds a text for each period, and is empty without a connection. */
export function useProOffer() {
  const {t} = useTranslation();
  const {formatAmount} = useFormat();
  const {data: offer} = useServerData(listBillingPlans);
  const contact = useSelector(state => selectAccount(state)?.contact ?? '');

  return {
    features: [t('plan.benefits.limits'), ...getProFeatures(t)],
    prices: Object.fromEntries(
      (offer?.plans ?? []).map(plan => [
        plan.period,
        t(`plan.offer.${plan.period}`, {
          amount: formatAmount(plan.price_kopecks),
        }),
      ]),
    ),
    purchaseHint: t('plan.offer.hint', {contact: formatContact(contact)}),
  };
}
