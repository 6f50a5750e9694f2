import { CheckoutForm } from '@/components/checkout/checkout-form';
import { CheckoutSkeleton } from '@/components/checkout/checkout-skeleton';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackHeader } from '@/components/ui/stack-header';
import { useCart } from '@/contexts/cart-context';
import { useSession } from '@/contexts/session-context';
import { useCheckoutPreferences } from '@/hooks/use-checkout-form';
import { useOpenTab } from '@/hooks/use-open-tab';
import type { RootScreenProps } from '@/types/routes';

export function CheckoutScreen({ navigation, route }: RootScreenProps<'Checkout'>) {
  const openTab = useOpenTab();
  const cart = useCart();
  const { status, uid } = useSession();
  const preferences = useCheckoutPreferences(uid);

  if (cart && uid && preferences) {
    return (
      <CheckoutForm
        uid={uid}
        storedCart={cart}
        preferences={preferences}
        isMenuCurrent={route.params?.isMenuCurrent}
      />
    );
  }
  return (
    <Screen>
      <StackHeader title="Checkout" />
      <ScreenScrollView>
        {!cart && (
          <EmptyState
            illustration="shopping-bags"
            title="Nothing to check out"
            message="Add a dish to your cart to start an order."
            action={{ label: 'Browse restaurants', onPress: () => openTab('Discover') }}
          />
        )}
        {cart && status === 'guest' && (
          <EmptyState
            illustration="key"
            title="Sign in to check out"
            message="Your cart is saved."
            action={{
              label: 'Sign in',
              onPress: () => navigation.replace('SignIn', { destination: 'Checkout' }),
            }}
          />
        )}
        {cart && status !== 'guest' && <CheckoutSkeleton />}
      </ScreenScrollView>
    </Screen>
  );
}
