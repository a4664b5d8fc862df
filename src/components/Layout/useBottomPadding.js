import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const PADDING = 12;

/** Returns the padding under a bottom button: clear of the home bar, unless the keyboard covers that. */
const useBottomPadding = () => {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  return isKeyboardVisible ? PADDING : Math.max(insets.bottom + 4, PADDING);
};

export default useBottomPadding;
