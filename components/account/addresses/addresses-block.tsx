import markerIcon from '@iconify-icons/mdi/map-marker-outline';
import { useState } from 'react';

import { Block } from '@/components/ui/block';
import { ListRow } from '@/components/ui/list-row';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { SectionHeader } from '@/components/ui/section-header';
import { TextButton } from '@/components/ui/text-button';
import type { Address } from '@/domain/schemas/address';
import { useAddresses } from '@/hooks/use-addresses';

import { AddressRow } from './address-row';
import { AddressSheet } from './address-sheet';

export function AddressesBlock() {
  const addressesQuery = useAddresses();
  const [isAdding, setIsAdding] = useState(false);
  const [selectedAddress, setSelectedAddress] = useState<Address>();
  const addresses = addressesQuery.data;

  function closeSheet() {
    setIsAdding(false);
    setSelectedAddress(undefined);
  }

  return (
    <Block>
      <SectionHeader
        title="Addresses"
        trailing={<TextButton label="Add address" onPress={() => setIsAdding(true)} />}
      />
      {!addresses && <QueryPlaceholder query={addressesQuery} subject="your addresses" />}
      {addresses?.length === 0 && (
        <ListRow icon={markerIcon} title="No saved addresses" subtitle="Add one for delivery" />
      )}
      {addresses?.map((address) => (
        <AddressRow
          key={address.id}
          address={address}
          onPress={() => setSelectedAddress(address)}
        />
      ))}
      <AddressSheet
        isOpen={isAdding || selectedAddress !== undefined}
        address={selectedAddress}
        onClose={closeSheet}
      />
    </Block>
  );
}
