import carIcon from '@iconify-icons/mdi/car-outline';
import markerIcon from '@iconify-icons/mdi/map-marker-outline';

import { Block } from '@/components/ui/block';
import { ListRow } from '@/components/ui/list-row';
import type { Order } from '@/domain/schemas/order';
import { formatAddressLines } from '@/utils/format-address';

/** The vehicle of a curbside order, or the address of a delivery order. */
export function HandoffBlock({ order }: { order: Order }) {
  const { vehicle, deliveryAddress: address } = order;
  if (!vehicle && !address) return null;

  return (
    <Block hasRows>
      {vehicle && (
        <ListRow
          icon={carIcon}
          title={`${vehicle.colour} ${vehicle.make}`}
          subtitle={vehicle.plate ? `Plate ${vehicle.plate}` : undefined}
        />
      )}
      {address && (
        <ListRow
          icon={markerIcon}
          title={formatAddressLines(address)}
          subtitle={`${address.city}, ${address.state} ${address.zip}`}
        />
      )}
    </Block>
  );
}
