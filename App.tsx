import { QueryClientProvider } from '@tanstack/react-query';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/ErrorBoundary';
import { ConfirmProvider } from './src/context/ConfirmContext';
import { LibraryProvider } from './src/context/LibraryProvider';
import { getQueryClient } from './src/context/queryClient';
import { ServicesContext } from './src/context/ServicesContext';
import { SnackbarProvider } from './src/context/SnackbarContext';
import { ThemeProvider } from './src/context/ThemeProvider';
import GraphicsProvider from './src/graphics/GraphicsProvider';
import AppNavigator from './src/navigation/AppNavigator';
import type { Services } from './src/services';

interface AppProps {
  services: Services;
}

export default function App({ services }: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <QueryClientProvider client={getQueryClient(services)}>
            <ThemeProvider>
              <LibraryProvider>
                <ErrorBoundary>
                  <SnackbarProvider>
                    <ConfirmProvider>
                      <GraphicsProvider>
                        <AppNavigator />
                      </GraphicsProvider>
                    </ConfirmProvider>
                  </SnackbarProvider>
                </ErrorBoundary>
              </LibraryProvider>
            </ThemeProvider>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
