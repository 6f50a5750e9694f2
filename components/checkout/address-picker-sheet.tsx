import plusIcon from '@iconify-icons/mdi/plus';
import { View } from 'react-native';

import { AddressRow } from '@/components/account/addresses/address-row';
import { Button } from '@/components/ui/button';
import { SelectionMark } from '@/components/ui/selection-mark';
import { Sheet } from '@/components/ui/sheet/sheet';
import { Tag } from '@/components/ui/tag';
import { isWithinDeliveryRange } from '@/domain/distance';
import type { Address } from '@/domain/schemas/address';
import type { Checkout } from '@/hooks/use-checkout';

interface AddressPickerSheetProps {
  checkout: Checkout;
  onSelect: (address: Address) => void;
}

export function AddressPickerSheet({ checkout, onSelect }: AddressPickerSheetProps) {
  const { addressesQuery, cart, choices, openSheet, closeSheet } = checkout;

  return (
    <Sheet
      isOpen
      title="Delivery address"
      onClose={closeSheet}
      footer={
        <Button
          label="Add a new address"
          icon={plusIcon}
          variant="secondary"
          onPress={() => openSheet('new_address')}
        />
      }
    >
      <View role="radiogroup" aria-label="Saved addresses">
        {addressesQuery.data?.map((address) => {
          const isInRange = isWithinDeliveryRange(cart.restaurant, address);
          const isSelected = isInRange && address.id === choices.address?.id;
          return (
            <AddressRow
              key={address.id}
              address={address}
              role="radio"
              aria-checked={isSelected}
              accessibilityHint={isInRange ? undefined : 'Out of range'}
              isDisabled={!isInRange}
              onPress={() => onSelect(address)}
              trailing={
                isInRange ? (
                  <SelectionMark type="radio" isSelected={isSelected} />
                ) : (
                  <Tag label="Out of range" />
                )
              }
            />
          );
        })}
      </View>
    </Sheet>
  );
}
