import shoppingIcon from '@iconify-icons/mdi/shopping-outline';

import { ConfirmSheet } from '@/components/ui/sheet/confirm-sheet';
import { useCart } from '@/contexts/cart-context';
import { countItems } from '@/domain/cart';
import { formatCount } from '@/utils/format-number';

interface ReplaceCartSheetProps {
  isOpen: boolean;
  /** The restaurant of the new cart. */
  restaurantName: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function ReplaceCartSheet({ restaurantName, ...sheetProps }: ReplaceCartSheetProps) {
  const cart = useCart();
  if (!cart) return null;

  const itemCountText = formatCount(countItems(cart.lines), 'item');
  return (
    <ConfirmSheet
      {...sheetProps}
      icon={shoppingIcon}
      title="Replace your cart?"
      message={`Your cart has ${itemCountText} from ${cart.restaurant.name}. Ordering from ${restaurantName} will empty it.`}
      confirmLabel="Replace cart"
      cancelLabel="Keep my cart"
    />
  );
}
