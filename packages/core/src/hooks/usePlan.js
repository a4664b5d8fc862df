import {hasFreeSlot} from '@smetka/domain/plan';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectPlan} from '../redux/selectors/planSelectors.js';
import {useFeedback} from './useFeedback.js';

/** Returns `isPro`, `usage`, and checks that show the upsell and return false when the plan forbids an action. */
export function usePlan() {
  const plan = useSelector(selectPlan);
  const {showUpsell} = useFeedback();

  return useMemo(() => {
    const checkAllowed = (isAllowed, code) => {
      if (!isAllowed) {
        showUpsell(code);
      }
      return isAllowed;
    };
    return {
      ...plan,
      checkPro: () => checkAllowed(plan.isPro, 'pro_required'),
      checkOrderSlot: () =>
        checkAllowed(hasFreeSlot('orders', plan), 'order_limit_reached'),
      checkClientSlot: () =>
        checkAllowed(hasFreeSlot('clients', plan), 'client_limit_reached'),
    };
  }, [plan, showUpsell]);
}
