import { createContext, useRef, useState } from 'react';
import type { PropsWithChildren } from 'react';

import { ReplaceCartSheet } from '@/components/cart/replace-cart-sheet';
import { useHasOtherCart } from '@/contexts/cart-context';
import { useRequiredContext } from '@/contexts/required-context';
import { createCartLine, DEFAULT_SELECTION } from '@/domain/cart';
import type { NamedCartLine } from '@/domain/schemas/cart';
import type { MenuItem } from '@/domain/schemas/menu';
import type { Restaurant } from '@/domain/schemas/restaurant';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLineActions } from '@/hooks/use-line-actions';

import { ItemSheet } from './item/item-sheet';

interface MenuActions {
  restaurantId: string;
  openItem: (item: MenuItem) => void;
  /** Adds one of an item without options, and opens any other item. */
  addItem: (item: MenuItem) => void;
}

const MenuActionsContext = createContext<MenuActions | null>(null);

/** Gives menu rows their actions, and renders the sheets that those actions open. */
export function MenuActionsProvider({
  restaurant,
  children,
}: PropsWithChildren<{ restaurant: Restaurant }>) {
  const [selectedItem, setSelectedItem] = useState<MenuItem | null>(null);
  const [pendingLine, setPendingLine] = useState<NamedCartLine | null>(null);
  const addedLineRef = useRef<NamedCartLine>(null);
  const hasOtherCart = useHasOtherCart(restaurant.id);
  const isOnline = useIsOnline();
  const { addLine } = useLineActions();

  function commitLine(line: NamedCartLine) {
    setPendingLine(null);
    // A double tap in a sheet submits the same object twice.
    if (line === addedLineRef.current || !addLine(restaurant, line)) return;
    addedLineRef.current = line;
    setSelectedItem(null);
  }

  function submitLine(line: NamedCartLine) {
    if (hasOtherCart) setPendingLine(line);
    else commitLine(line);
  }

  function addItem(item: MenuItem) {
    if (item.optionGroups.length > 0) setSelectedItem(item);
    else submitLine(createCartLine(item, DEFAULT_SELECTION));
  }

  return (
    <MenuActionsContext value={{ restaurantId: restaurant.id, openItem: setSelectedItem, addItem }}>
      {children}
      {selectedItem && (
        <ItemSheet
          key={selectedItem.id}
          item={selectedItem}
          restaurantPhone={restaurant.phone}
          submitLabel="Add"
          disabledReason={isOnline ? undefined : 'Reconnect to add this to your cart'}
          onSubmit={submitLine}
          onClose={() => setSelectedItem(null)}
        />
      )}
      {pendingLine && (
        <ReplaceCartSheet
          isOpen
          restaurantName={restaurant.name}
          onConfirm={() => commitLine(pendingLine)}
          onClose={() => setPendingLine(null)}
        />
      )}
    </MenuActionsContext>
  );
}

export function useMenuActions(): MenuActions {
  return useRequiredContext(MenuActionsContext, 'MenuActionsProvider');
}
