import {useWindowDimensions} from 'react-native';

const MIN_FULL_LABEL_WIDTH = 350;

/** Returns whether a small screen or large text leaves a row of controls no room for full labels. */
const useIsNarrow = () => {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_FULL_LABEL_WIDTH;
};

export default useIsNarrow;
