import { useNavigation } from '@react-navigation/native';

import { CartView } from '@/components/cart/cart-view';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { TabHeader } from '@/components/ui/tab-header';
import { useCart } from '@/contexts/cart-context';

export function CartScreen() {
  const cart = useCart();
  return <Screen>{cart ? <CartView cart={cart} /> : <EmptyCart />}</Screen>;
}

function EmptyCart() {
  const navigation = useNavigation();

  return (
    <>
      <TabHeader title="Your cart" />
      <ScreenScrollView>
        <EmptyState
          illustration="shopping-bags"
          title="Your cart is empty"
          message="Add a dish from a restaurant near you, and it will wait here."
          action={{
            label: 'Browse restaurants',
            onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
          }}
        />
      </ScreenScrollView>
    </>
  );
}
