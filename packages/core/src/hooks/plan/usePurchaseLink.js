import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectIsPro} from '../../redux/selectors/planSelectors.js';
import {useAdapters} from '../useAdapters.js';
import {useLinkActions} from '../useLinkActions.js';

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
