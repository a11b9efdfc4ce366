import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ErrorBoundary from './src/components/ErrorBoundary';
import ToastHost from './src/components/ToastHost';
import { darkTheme, lightTheme } from './src/constants/theme';
import { ConfirmDialogProvider } from './src/context/ConfirmDialogContext';
import { ServicesContext } from './src/context/ServicesContext';
import { SessionProvider } from './src/context/SessionContext';
import { useAppStartup } from './src/hooks/useAppStartup';
import { linking } from './src/navigation/linking';
import { getNavigationTheme } from './src/navigation/navigationTheme';
import RootStack from './src/navigation/RootStack';
import { queryClient } from './src/services/queryClient';

SplashScreen.preventAutoHideAsync();

const App = ({ services }) => {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const isReady = useAppStartup(services);
  if (!isReady) return null;

  const handleRenderError = (error) => {
    services.crashReporter.reportError(error);
    // If the first render fails, the navigator never becomes ready.
    SplashScreen.hide();
  };

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <NavigationContainer
              linking={linking}
              theme={getNavigationTheme(theme)}
              onReady={SplashScreen.hide}
            >
              <SessionProvider>
                <PaperProvider theme={theme}>
                  <ConfirmDialogProvider>
                    <ErrorBoundary onError={handleRenderError}>
                      <RootStack />
                    </ErrorBoundary>
                  </ConfirmDialogProvider>
                  <ToastHost />
                  <StatusBar style="auto" />
                </PaperProvider>
              </SessionProvider>
            </NavigationContainer>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
