import {useState} from 'react';
import {useProfitVisibility} from '../useProfitVisibility.js';

/** While the order card's eye button is on, the client may be looking, so their notes and tags appear only on request. */
export function useClientNotes({notes, tags}) {
  const {isProfitHidden} = useProfitVisibility();
  const [isRequested, setIsRequested] = useState(false);
  return {
    hasNotes: notes !== '' || tags.length > 0,
    isHidden: isProfitHidden && !isRequested,
    showNotes: () => setIsRequested(true),
  };
}
