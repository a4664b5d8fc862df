import {CoreProvider} from '@smetka/core/CoreProvider';
import {createCore} from '@smetka/core/createCore';
import {useEffect, useState} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import ErrorBoundary from '~providers/ErrorBoundary';
import ThemeProvider from '~providers/ThemeProvider';
import AppNavigator from '~routes/AppNavigator';

/** `adapters` give access to the device. The entry point creates them. */
const App = ({adapters}) => {
  const [core] = useState(() => createCore(adapters));

  useEffect(() => {
    core.startCore();
    return () => {
      core.stopCore();
    };
  }, [core]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <CoreProvider core={core}>
            <ThemeProvider>
              <StatusBar barStyle="light-content" />
              <ErrorBoundary adapters={adapters}>
                <AppNavigator />
              </ErrorBoundary>
            </ThemeProvider>
          </CoreProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
