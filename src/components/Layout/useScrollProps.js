import {requestSync} from '@smetka/core/redux/thunks/outboxThunks';
import {SPACING} from '@smetka/core/tokens';
import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch} from 'react-redux';
import useTheme from '~theme/useTheme';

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
