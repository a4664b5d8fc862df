import {useEffect} from 'react';
import {useStore} from 'react-redux';

/** Calls the memoized `indexItem` for each result of `selectItems`, in short tasks after the screen opens. */
export function useBackgroundIndex(selectItems, indexItem, itemsPerTask) {
  const store = useStore();
  useEffect(() => {
    const items = selectItems(store.getState());
    let timer;
    const scheduleTask = startIndex => {
      const endIndex = startIndex + itemsPerTask;
      if (startIndex < items.length) {
        timer = setTimeout(() => {
          items.slice(startIndex, endIndex).forEach(indexItem);
          scheduleTask(endIndex);
        });
      }
    };
    scheduleTask(0);
    return () => clearTimeout(timer);
  }, [indexItem, itemsPerTask, selectItems, store]);
}
