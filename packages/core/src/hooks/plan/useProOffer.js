import {formatContact} from '@smetka/domain/contacts';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectIsPro} from '../../redux/selectors/planSelectors.js';
import {selectAccount} from '../../redux/selectors/recordSelectors.js';
import {listBillingPlans} from '../../services/billingService.js';
import {useAdapters} from '../useAdapters.js';
import {useFormat} from '../useFormat.js';
import {useLinkActions} from '../useLinkActions.js';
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

/** Returns the label and the action of the link to the web version's Pro page. */
export function usePurchaseLink() {
  const {t} = useTranslation();
  const {apiUrl} = useAdapters();
  const {openUrl} = useLinkActions();
  const isPro = useSelector(selectIsPro);
  return {
    label: t(isPro ? 'plan.offer.renew' : 'plan.offer.buy'),
    openPurchasePage: () => openUrl(`${apiUrl}/app/pro`),
  };
}
