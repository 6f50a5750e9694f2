import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Discover: undefined;
  Orders: undefined;
  Cart: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Restaurant: { restaurantId: string };
  /** After sign-in, `destination` replaces this screen. Without one, the screen closes. */
  SignIn: { destination?: 'Checkout' } | undefined;
  /** `isMenuCurrent`: the caller has just fetched the restaurant and its menu. */
  Checkout: { isMenuCurrent?: boolean } | undefined;
  OrderStatus: { orderId: string; isJustPlaced?: boolean };
  Help: { orderId?: string } | undefined;
  Chat: { orderId: string };
  Password: undefined;
  Privacy: undefined;
  NotFound: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
