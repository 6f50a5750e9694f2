import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/ui/button';
import type { CheckedCart } from '@/hooks/use-checked-cart';
import { useOpenCheckout } from '@/hooks/use-open-checkout';
import { formatMoney } from '@/utils/format-number';

interface CheckoutButtonProps {
  checkedCart: CheckedCart;
  style?: StyleProp<ViewStyle>;
}

export function CheckoutButton({ checkedCart, style }: CheckoutButtonProps) {
  const openCheckout = useOpenCheckout();

  return (
    <Button
      label="Checkout"
      amount={formatMoney(checkedCart.totals.totalCents)}
      isDisabled={checkedCart.blocker !== undefined}
      onPress={openCheckout}
      style={style}
    />
  );
}
