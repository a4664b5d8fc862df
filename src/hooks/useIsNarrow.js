import {useWindowDimensions} from 'react-native';

const MIN_FULL_LABEL_WIDTH = 350;

/** Returns whether the window, at the current font scale, is too narrow for a row of controls with full labels. */
const useIsNarrow = () => {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_FULL_LABEL_WIDTH;
};

export default useIsNarrow;
