import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectPlan} from '../../redux/selectors/planSelectors.js';
import {useErrorText} from '../useErrorText.js';
import {FREE_LIMITS, getProBenefits} from './planFeatures.js';

const SLOT_TABLES_BY_CODE = {
  order_limit_reached: 'orders',
  client_limit_reached: 'clients',
};

/**
 * Returns the texts of the upsell for the plan error `code`, and calls `onClose` when the account becomes Pro.
 * `slotTable` is the argument of useSlotRelease, when completing or archiving a record resolves the error.
 */
export function useUpsell(code, onClose) {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const {isPro, usage} = useSelector(selectPlan);
  // The server can refuse an account that is still Pro by this device's date.
  const [wasPro] = useState(isPro);
  const slotTable = SLOT_TABLES_BY_CODE[code];

  useEffect(() => {
    if (isPro && !wasPro) {
      onClose();
    }
  }, [isPro, onClose, wasPro]);

  function getTexts() {
    if (slotTable) {
      const count = usage[slotTable];
      const limit = FREE_LIMITS[slotTable];
      return {
        // Restoring a client with several orders can pass the limit from below it.
        title:
          count < limit
            ? getErrorText(code)
            : t(`plan.upsell.${slotTable}.title`, {count}),
        message:
          count === limit
            ? t(`plan.upsell.${slotTable}.message`)
            : t(`plan.upsell.${slotTable}.overLimitMessage`),
        releaseLabel: t(`plan.upsell.${slotTable}.choose`),
      };
    }
    return code === 'photo_limit_reached'
      ? {
          title: t('plan.upsell.photosTitle', {count: FREE_LIMITS.photos}),
          message: t('plan.upsell.photosMessage'),
        }
      : {
          title: t('plan.upsell.proTitle'),
          message: t('plan.upsell.proMessage'),
        };
  }

  return {...getTexts(), slotTable, benefits: getProBenefits(t)};
}
