import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ChatScreen } from '@/app/screens/chat-screen';
import { CheckoutScreen } from '@/app/screens/checkout-screen';
import { HelpScreen } from '@/app/screens/help-screen';
import { NotFoundScreen } from '@/app/screens/not-found-screen';
import { OrderStatusScreen } from '@/app/screens/order-status-screen';
import { PasswordScreen } from '@/app/screens/password-screen';
import { PrivacyScreen } from '@/app/screens/privacy-screen';
import { RestaurantScreen } from '@/app/screens/restaurant-screen';
import { SignInScreen } from '@/app/screens/sign-in-screen';
import type { RootStackParamList } from '@/types/routes';

import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** No screen is a native modal, because a native modal covers the toasts and sheets. */
export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Restaurant">
        {(props) => <RestaurantScreen key={props.route.params.restaurantId} {...props} />}
      </Stack.Screen>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Checkout" component={CheckoutScreen} />
      <Stack.Screen name="OrderStatus">
        {(props) => <OrderStatusScreen key={props.route.params.orderId} {...props} />}
      </Stack.Screen>
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="Chat">
        {(props) => <ChatScreen key={props.route.params.orderId} {...props} />}
      </Stack.Screen>
      <Stack.Screen name="Password" component={PasswordScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="NotFound" component={NotFoundScreen} />
    </Stack.Navigator>
  );
}
