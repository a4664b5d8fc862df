import {
  getOrderSearchText,
  selectOrderRows,
} from '../redux/selectors/orderSelectors.js';
import {useBackgroundIndex} from './useBackgroundIndex.js';

const ROWS_PER_TASK = 250;

/** Builds the search texts in short tasks after the screen opens, so that the first keystroke is as fast as the next. */
export function useOrderSearchIndex() {
  useBackgroundIndex(selectOrderRows, getOrderSearchText, ROWS_PER_TASK);
}
