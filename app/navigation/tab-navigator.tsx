import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { AccountScreen } from '@/app/screens/account-screen';
import { CartScreen } from '@/app/screens/cart-screen';
import { DiscoverScreen } from '@/app/screens/discover-screen';
import { LocationGateScreen } from '@/app/screens/location-gate-screen';
import { OrdersScreen } from '@/app/screens/orders-screen';
import { useLocation } from '@/contexts/location-context';
import type { TabParamList } from '@/types/routes';

import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { location } = useLocation();
  if (!location) return <LocationGateScreen />;

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Discover" component={DiscoverScreen} />
      <Tab.Screen name="Orders" component={OrdersScreen} />
      <Tab.Screen name="Cart" component={CartScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
