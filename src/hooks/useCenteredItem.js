import {useEffect, useRef, useState} from 'react';
import {useWindowDimensions} from 'react-native';

/** Keeps the item `selectedKey` centered in the horizontal ScrollView of `scrollRef`. Each item reports through `recordLayout(key, event)`. */
const useCenteredItem = selectedKey => {
  const {width} = useWindowDimensions();
  const scrollRef = useRef(null);
  const [centers, setCenters] = useState({});
  const selectedCenter = centers[selectedKey];

  useEffect(() => {
    if (selectedCenter !== undefined) {
      scrollRef.current.scrollTo({x: Math.max(selectedCenter - width / 2, 0)});
    }
  }, [selectedCenter, width]);

  const recordLayout = (key, {nativeEvent: {layout}}) =>
    setCenters(current => ({...current, [key]: layout.x + layout.width / 2}));
  return {scrollRef, recordLayout};
};

export default useCenteredItem;
