import { CartView } from '@/components/cart/cart-view';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { TabHeader } from '@/components/ui/tab-header';
import { useCart } from '@/contexts/cart-context';
import { useOpenTab } from '@/hooks/use-open-tab';

export function CartScreen() {
  const cart = useCart();
  return <Screen>{cart ? <CartView cart={cart} /> : <EmptyCart />}</Screen>;
}

function EmptyCart() {
  const openTab = useOpenTab();

  return (
    <>
      <TabHeader title="Your cart" />
      <ScreenScrollView>
        <EmptyState
          illustration="shopping-bags"
          title="Your cart is empty"
          message="Add a dish from a restaurant near you, and it will wait here."
          action={{ label: 'Browse restaurants', onPress: () => openTab('Discover') }}
        />
      </ScreenScrollView>
    </>
  );
}
