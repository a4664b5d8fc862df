import {useEffect} from 'react';
import {useStore} from 'react-redux';
import {
  getOrderSearchText,
  selectOrderRows,
} from '../redux/selectors/orderSelectors.js';

const ROWS_PER_TASK = 250;

/** Builds the search texts in short tasks after the screen opens, so that the first keystroke is as fast as the next. */
export function useOrderSearchIndex() {
  const store = useStore();
  useEffect(() => {
    const rows = selectOrderRows(store.getState());
    let timer;
    const indexRows = startIndex => {
      const endIndex = startIndex + ROWS_PER_TASK;
      rows.slice(startIndex, endIndex).forEach(getOrderSearchText);
      if (endIndex < rows.length) {
        timer = setTimeout(() => indexRows(endIndex));
      }
    };
    indexRows(0);
    return () => clearTimeout(timer);
  }, [store]);
}
