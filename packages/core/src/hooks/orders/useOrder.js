import {useSelector} from 'react-redux';
import {selectOrderRow} from '../../redux/selectors/orderSelectors.js';

/** `row` is null for an order that is deleted, or that the first download has not reached yet. */
export function useOrder(orderId) {
  return {row: useSelector(state => selectOrderRow(state, orderId))};
}
