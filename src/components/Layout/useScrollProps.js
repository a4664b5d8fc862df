import {requestSync} from '@smetka/core/redux/thunks/outboxThunks';
import {SPACING} from '@smetka/core/tokens';
import {useState} from 'react';
import {Keyboard, RefreshControl} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch} from 'react-redux';
import useTheme from '~theme/useTheme';
import {keepFocusedInputVisible} from './scrollIntoView';

/** Returns the props that a screen's scrolling content shares: padding, keyboard handling and pull to sync. */
const useScrollProps = canRefresh => {
  const dispatch = useDispatch();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    await dispatch(requestSync());
    setIsRefreshing(false);
  };

  return {
    keyboardShouldPersistTaps: 'handled',
    // The iOS decimal keypad has no key that closes it.
    onScrollBeginDrag: Keyboard.dismiss,
    onLayout: keepFocusedInputVisible,
    contentContainerStyle: {
      padding: SPACING.gutter,
      paddingBottom: SPACING.gutter + insets.bottom,
    },
    refreshControl: canRefresh ? (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.secondaryText}
        colors={[colors.header]}
      />
    ) : undefined,
  };
};

export default useScrollProps;
