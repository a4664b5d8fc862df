// Chooses what to show for the session's status. The splash screen covers the start.
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {useAdapters} from '@smetka/core/hooks/useAdapters';
import {selectSession} from '@smetka/core/redux/reducers/sessionSlice';
import {useEffect, useMemo} from 'react';
import {useSelector} from 'react-redux';
import FeedbackProvider from '~providers/FeedbackProvider';
import SignInScreen from '~screens/onboarding/SignInScreen';
import StartFailedScreen from '~screens/startup/StartFailedScreen';
import StartingScreen from '~screens/startup/StartingScreen';
import useTheme from '~theme/useTheme';
import SignedInNavigator from './SignedInNavigator';
import {navigationRef} from './navigationRef';

const CONTENT_BY_STATUS = {
  starting: StartingScreen,
  failed: StartFailedScreen,
  signed_out: SignInScreen,
  signed_in: SignedInNavigator,
};

const AppNavigator = () => {
  const {splash} = useAdapters();
  const {colors, isDark} = useTheme();
  const {status, accountId} = useSelector(selectSession);
  const Content = CONTENT_BY_STATUS[status];

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: {...baseTheme.colors, background: colors.background},
    };
  }, [colors, isDark]);

  useEffect(() => {
    if (status !== 'starting') {
      splash.hideSplash();
    }
  }, [splash, status]);

  // The key discards the routes and dialogs of an account when it closes.
  return (
    <NavigationContainer
      key={accountId}
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{enabled: false}}>
      <FeedbackProvider>
        <Content />
      </FeedbackProvider>
    </NavigationContainer>
  );
};

export default AppNavigator;
