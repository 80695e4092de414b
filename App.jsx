import './global.css';
import './src/localization/i18n';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppState, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ServicesContext } from './src/context/ServicesContext';
import ViewportProvider from './src/context/ViewportProvider';
import ErrorScreen from './src/screens/error/ErrorScreen';
import RootStack from './src/stacks/RootStack';

/** `services` comes from createServices, which has loaded the stored data. */
const App = ({ services }) => {
  const { foregroundState, audio, hideSplash, touchMonitor } = services;

  useEffect(() => {
    hideSplash();
    // Services outlive App when Android recreates a backgrounded activity.
    foregroundState.setSnapshot(AppState.currentState !== 'background');
    audio.updateMusic();
    const subscription = AppState.addEventListener('change', appState =>
      foregroundState.setSnapshot(appState === 'active'),
    );
    return () => subscription.remove();
  }, [foregroundState, audio, hideSplash]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <View
            className="flex-1"
            testID="touch-surface"
            onTouchStart={touchMonitor.reportTouchStart}
            onTouchEnd={touchMonitor.reportTouchEnd}
            onTouchCancel={touchMonitor.reportTouchEnd}
          >
            <ViewportProvider>
              <ErrorBoundary FallbackComponent={ErrorScreen}>
                <RootStack />
              </ErrorBoundary>
            </ViewportProvider>
          </View>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
