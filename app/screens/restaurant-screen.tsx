import { CartBar } from '@/components/cart/cart-bar';
import { MenuOfflineBanner } from '@/components/menu/menu-offline-banner';
import { MenuPlaceholder } from '@/components/menu/menu-placeholder';
import { RestaurantView } from '@/components/menu/restaurant-view';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackHeader } from '@/components/ui/stack-header';
import { useMenu } from '@/hooks/use-menu';
import { useRestaurant } from '@/hooks/use-restaurants';
import type { RootScreenProps } from '@/types/routes';

export function RestaurantScreen({ route }: RootScreenProps<'Restaurant'>) {
  const { restaurantId } = route.params;
  const restaurantQuery = useRestaurant(restaurantId);
  const menuQuery = useMenu(restaurantId);

  if (!restaurantQuery.data) {
    return (
      <Screen>
        <StackHeader>
          <MenuOfflineBanner />
        </StackHeader>
        <ScreenScrollView>
          <MenuPlaceholder query={restaurantQuery} />
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <Screen>
      <RestaurantView
        restaurant={restaurantQuery.data}
        menuQuery={menuQuery}
        onRefresh={() => Promise.all([restaurantQuery.refetch(), menuQuery.refetch()])}
      />
      <CartBar restaurantId={restaurantId} />
    </Screen>
  );
}
