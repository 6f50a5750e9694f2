import markerIcon from '@iconify-icons/mdi/map-marker-outline';
import phoneIcon from '@iconify-icons/mdi/phone-outline';

import { AddressRow } from '@/components/account/addresses/address-row';
import { Block } from '@/components/ui/block';
import { ListRow } from '@/components/ui/list-row';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { SectionHeader } from '@/components/ui/section-header';
import { TextButton } from '@/components/ui/text-button';
import { formatPhone } from '@/domain/phone';
import type { Checkout } from '@/hooks/use-checkout';

export function AddressBlock({ checkout }: { checkout: Checkout }) {
  const { addressesQuery, openSheet } = checkout;
  const { address } = checkout.choices;

  return (
    <Block>
      <SectionHeader title="Deliver to" />
      {!addressesQuery.data && <QueryPlaceholder query={addressesQuery} subject="your addresses" />}
      {addressesQuery.data?.length === 0 && (
        <ListRow
          icon={markerIcon}
          title="No address yet"
          trailing={<TextButton label="Add address" onPress={() => openSheet('new_address')} />}
        />
      )}
      {address && (
        <>
          <AddressRow
            address={address}
            trailing={
              <TextButton
                label="Change"
                aria-label="Change address"
                onPress={() => openSheet('address')}
              />
            }
          />
          <ListRow
            icon={phoneIcon}
            title={address.phone ? formatPhone(address.phone) : 'No phone number yet'}
            subtitle="For the driver"
            trailing={
              <TextButton
                label="Edit"
                aria-label="Edit address and phone"
                onPress={() => openSheet('edit_address')}
              />
            }
          />
        </>
      )}
    </Block>
  );
}
