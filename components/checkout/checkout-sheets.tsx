import { AddressSheet } from '@/components/account/addresses/address-sheet';
import { AddCardSheet } from '@/components/account/cards/add-card-sheet';
import { useCartActions } from '@/contexts/cart-context';
import type { Address } from '@/domain/schemas/address';
import type { Checkout } from '@/hooks/use-checkout';
import { AddressPickerSheet } from './address-picker-sheet';
import { PaymentSheet } from './payment-sheet';
import { PriceChangeSheet } from './price-change-sheet';
import { SlotSheet } from './slot-sheet';

export function CheckoutSheets({ checkout }: { checkout: Checkout }) {
  const { choices, form, priceChange, sheetName, closeSheet } = checkout;
  const { setMode, setPaymentId } = useCartActions();

  function selectPayment(paymentId: string) {
    setPaymentId(paymentId);
    closeSheet();
  }

  function selectAddress(address: Address) {
    void form.setFieldValue('addressId', address.id);
    setMode('delivery');
    closeSheet();
  }

  return (
    <>
      {sheetName === 'time' && <SlotSheet checkout={checkout} />}
      {sheetName === 'payment' && <PaymentSheet checkout={checkout} onSelect={selectPayment} />}
      {sheetName === 'address' && (
        <AddressPickerSheet checkout={checkout} onSelect={selectAddress} />
      )}
      <AddCardSheet
        isOpen={sheetName === 'new_card'}
        onAdded={selectPayment}
        onClose={closeSheet}
      />
      <AddressSheet
        isOpen={sheetName === 'new_address' || sheetName === 'edit_address'}
        address={sheetName === 'edit_address' ? choices.address : undefined}
        isPhoneRequired
        onSaved={selectAddress}
        onClose={closeSheet}
      />
      {priceChange && <PriceChangeSheet checkout={checkout} change={priceChange} />}
    </>
  );
}
