import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';

const REVEAL_DELAY_MS = 200;

// Only the rows of records are segments of a card. A heading or a menu can appear with them, far above.
const isRecordRow = row => 'isFirst' in row;

/** When an editor closes, scrolls the list in `listRef` to the first row that it added to `section`, unless that is in view. */
const useRevealAddedRow = (listRef, section) => {
  const isFocused = useIsFocused();
  const previousSectionRef = useRef(null);

  const recordSection = useEffectEvent(() => {
    previousSectionRef.current = section;
  });
  const revealAddedRow = useEffectEvent(() => {
    const previousSection = previousSectionRef.current;
    if (previousSection?.key !== section.key) {
      return;
    }
    const previousKeys = new Set(previousSection.rows.map(row => row.key));
    const index = section.rows.findIndex(
      row => isRecordRow(row) && !previousKeys.has(row.key),
    );
    const {startIndex, endIndex} = listRef.current.computeVisibleIndices();
    if (index !== -1 && (index < startIndex || index > endIndex)) {
      listRef.current.scrollToIndex({index, viewPosition: 0.3});
    }
  });

  useEffect(() => {
    if (!isFocused) {
      recordSection();
      return undefined;
    }
    // The list measures its rows only after the screen is shown again.
    const timer = setTimeout(() => revealAddedRow(), REVEAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFocused]);
};

export default useRevealAddedRow;
