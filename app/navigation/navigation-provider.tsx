import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { LinkingOptions } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/tokens';
import type { RootStackParamList } from '@/types/routes';

const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: ['takewell://'],
  config: {
    // Puts the tabs under a linked screen, so that Back has a destination.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Discover: '', Orders: 'orders', Cart: 'cart', Account: 'account' } },
      Restaurant: 'restaurant/:restaurantId',
      OrderStatus: 'order/:orderId',
      Chat: 'order/:orderId/chat',
      Help: 'help',
      Privacy: 'privacy',
      NotFound: '*',
    },
  },
};

export function NavigationProvider({ children }: PropsWithChildren) {
  const isDark = useColorScheme() === 'dark';
  const { canvas } = isDark ? DARK_COLORS : LIGHT_COLORS;
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: canvas },
  };

  return (
    <NavigationContainer linking={LINKING} theme={theme} onReady={hideSplashScreen}>
      {children}
    </NavigationContainer>
  );
}
