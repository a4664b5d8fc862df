import {useState} from 'react';
import {useProfitVisibility} from '../useProfitVisibility.js';

/** While `isProfitHidden` is set, the client may see the screen, so their notes and tags appear only on request. */
export function useClientNotes({notes, tags}) {
  const {isProfitHidden} = useProfitVisibility();
  const [isRequested, setIsRequested] = useState(false);
  return {
    hasNotes: notes !== '' || tags.length > 0,
    isHidden: isProfitHidden && !isRequested,
    showNotes: () => setIsRequested(true),
  };
}
