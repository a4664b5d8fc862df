import {hasFreeSlot} from '@smetka/domain/plan';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectPlan} from '../redux/selectors/planSelectors.js';
import {useFeedback} from './useFeedback.js';

/**
 * Returns `isPro`, `usage` and the plan's checks. `checkPro()` shows the upsell and returns false on the free plan.
 * `runWithOrderSlot(action)` and `runWithClientSlot(action)` call `action` at once, or after the upsell frees a slot.
 */
export function usePlan() {
  const plan = useSelector(selectPlan);
  const {showUpsell} = useFeedback();

  return useMemo(() => {
    const runWithSlot = (table, code, action) =>
      hasFreeSlot(table, plan) ? action() : showUpsell(code, action);
    return {
      ...plan,
      checkPro: () => {
        if (!plan.isPro) {
          showUpsell('pro_required');
        }
        return plan.isPro;
      },
      runWithOrderSlot: action =>
        runWithSlot('orders', 'order_limit_reached', action),
      runWithClientSlot: action =>
        runWithSlot('clients', 'client_limit_reached', action),
    };
  }, [plan, showUpsell]);
}
