import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { OrderRequestRecovery } from '@/components/checkout/order-request-recovery';
import { OrderUpdates } from '@/components/orders/order-updates';
import { UiProvider } from '@/components/ui/ui-provider';
import { FONT_ASSETS } from '@/constants/fonts';
import { CartProvider } from '@/contexts/cart-context';
import { DependenciesContext } from '@/contexts/dependencies-context';
import { LocationProvider } from '@/contexts/location-context';
import { SessionProvider } from '@/contexts/session-context';
import { useFirestoreReconnection } from '@/hooks/use-firestore-reconnection';
import { logBackgroundError } from '@/services/errors';
import type { AppDependencies } from '@/types/dependencies';

import { ErrorBoundary } from './error-boundary';
import { NavigationProvider } from './navigation/navigation-provider';
import { RootNavigator } from './navigation/root-navigator';

// NavigationProvider hides the splash screen once the first screen is mounted.
preventAutoHideAsync().catch(logBackgroundError);

interface RootProps {
  dependencies: AppDependencies;
}

export function Root({ dependencies }: RootProps) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  useFirestoreReconnection(dependencies.connection);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <ErrorBoundary>
            <DataProviders dependencies={dependencies}>
              <NavigationProvider>
                <UiProvider>
                  <RootNavigator />
                  <OrderRequestRecovery />
                  <OrderUpdates />
                </UiProvider>
              </NavigationProvider>
            </DataProviders>
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function DataProviders({ dependencies, children }: PropsWithChildren<RootProps>) {
  return (
    <DependenciesContext value={dependencies}>
      <QueryClientProvider client={dependencies.queryClient}>
        <SessionProvider>
          <LocationProvider>
            <CartProvider>{children}</CartProvider>
          </LocationProvider>
        </SessionProvider>
      </QueryClientProvider>
    </DependenciesContext>
  );
}
