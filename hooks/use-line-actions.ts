import { useCartActions } from '@/contexts/cart-context';
import { useToast } from '@/contexts/toast-context';
import type { CartLimit } from '@/domain/cart';
import { MAX_CART_LINE_COUNT, MAX_LINE_QUANTITY } from '@/domain/limits';
import type { NamedCartLine } from '@/domain/schemas/cart';
import type { Restaurant } from '@/domain/schemas/restaurant';
import { announceMessage } from '@/services/announcements';
import { playHaptic } from '@/services/haptics';

const LIMIT_MESSAGES: Record<CartLimit, string> = {
  quantity: `Your cart has ${MAX_LINE_QUANTITY} of these, the most for one order.`,
  line_count: `Your cart is full at ${MAX_CART_LINE_COUNT} different items. Remove one to add this.`,
};

/** The cart's line actions, with their haptics, announcements and toasts. */
export function useLineActions() {
  const cartActions = useCartActions();
  const { showToast } = useToast();

  function reportLimit(limit: CartLimit) {
    playHaptic('error');
    showToast({ message: LIMIT_MESSAGES[limit], tone: 'error' });
  }

  /** Returns false when the cart has no room for another line. */
  function addLine(restaurant: Restaurant, line: NamedCartLine): boolean {
    const exceededLimit = cartActions.addLine(restaurant, line);
    if (exceededLimit) {
      reportLimit(exceededLimit);
    } else {
      playHaptic('impact');
      announceMessage(`${line.itemName} added to your cart`);
    }
    return exceededLimit !== 'line_count';
  }

  function replaceLine(line: NamedCartLine, newLine: NamedCartLine) {
    const exceededLimit = cartActions.replaceLine(line, newLine);
    if (exceededLimit) reportLimit(exceededLimit);
  }

  function removeLine(line: NamedCartLine) {
    const undoRemoval = cartActions.removeLine(line);
    if (!undoRemoval) return;
    playHaptic('impact');
    showToast({
      message: `${line.itemName} removed`,
      action: { label: 'Undo', onPress: undoRemoval },
    });
  }

  return { addLine, replaceLine, removeLine };
}
