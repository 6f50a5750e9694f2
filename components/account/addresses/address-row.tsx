import briefcaseIcon from '@iconify-icons/mdi/briefcase-outline';
import homeIcon from '@iconify-icons/mdi/home-outline';
import markerIcon from '@iconify-icons/mdi/map-marker-outline';
import type { ComponentProps } from 'react';

import { ListRow } from '@/components/ui/list-row';
import type { Address } from '@/domain/schemas/address';
import { formatAddressLines } from '@/utils/format-address';

const ICONS_BY_LABEL = new Map([
  ['home', homeIcon],
  ['work', briefcaseIcon],
]);

interface AddressRowProps extends Omit<ComponentProps<typeof ListRow>, 'title' | 'subtitle'> {
  address: Address;
}

export function AddressRow({ address, ...rowProps }: AddressRowProps) {
  return (
    <ListRow
      icon={ICONS_BY_LABEL.get(address.label.toLowerCase()) ?? markerIcon}
      title={address.label}
      subtitle={`${formatAddressLines(address)}, ${address.city}`}
      {...rowProps}
    />
  );
}
