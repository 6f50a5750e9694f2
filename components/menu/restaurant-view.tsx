import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Restaurant } from '@/domain/schemas/restaurant';
import type { useMenu } from '@/hooks/use-menu';
import { removeEmptyCategories } from '@/utils/menu-rows';

import { MenuActionsProvider } from './menu-actions-provider';
import { MenuBrowser } from './menu-browser';
import { MenuPlaceholder } from './menu-placeholder';
import { MenuSearch } from './menu-search';

interface RestaurantViewProps {
  restaurant: Restaurant;
  menuQuery: ReturnType<typeof useMenu>;
  onRefresh: () => Promise<unknown>;
}

export function RestaurantView({ restaurant, menuQuery, onRefresh }: RestaurantViewProps) {
  const [isSearching, setIsSearching] = useState(false);
  const categories = removeEmptyCategories(menuQuery.data ?? []);

  return (
    <MenuActionsProvider restaurant={restaurant}>
      <View style={styles.container}>
        <MenuBrowser
          restaurant={restaurant}
          categories={categories}
          placeholder={<MenuPlaceholder query={menuQuery} />}
          isCovered={isSearching}
          onSearch={() => setIsSearching(true)}
          onRefresh={onRefresh}
        />
        {isSearching && (
          <MenuSearch categories={categories} onClose={() => setIsSearching(false)} />
        )}
      </View>
    </MenuActionsProvider>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
