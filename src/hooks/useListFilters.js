import {useCallback, useRef, useState} from 'react';

/** The filters of a ScreenList. `changeFilters(changes)` also scrolls the list in `listRef` to its top. */
const useListFilters = initialFilters => {
  const listRef = useRef(null);
  const [filters, setFilters] = useState(initialFilters);
  const changeFilters = useCallback(changes => {
    setFilters(current => ({...current, ...changes}));
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, []);
  return {listRef, filters, changeFilters};
};

export default useListFilters;
