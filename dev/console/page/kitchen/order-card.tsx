import { FULFILLMENT_MODES } from '@/constants/fulfillment-modes';
import type { Tone } from '@/constants/tokens';
import { getLineKey } from '@/domain/cart';
import { formatPhone } from '@/domain/phone';
import type { DeliveryAddress } from '@/domain/schemas/address';
import type { Order, OrderStatus } from '@/domain/schemas/order';
import { formatAddressLines } from '@/utils/format-address';
import { formatMoney } from '@/utils/format-number';
import { formatTime } from '@/utils/format-time';

import { Tag } from '../tag';
import { OrderActions } from './order-actions';

const STATUS_TAGS: Record<OrderStatus, { label: string; tone: Tone }> = {
  placed: { label: 'New', tone: 'warning' },
  accepted: { label: 'Cooking', tone: 'primary' },
  ready: { label: 'Ready', tone: 'success' },
  arrived: { label: 'Diner is outside', tone: 'warning' },
  out_for_delivery: { label: 'Out for delivery', tone: 'success' },
  completed: { label: 'Completed', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'error' },
  payment_failed: { label: 'Payment failed', tone: 'error' },
};

function formatAddress(address: DeliveryAddress): string {
  return `${formatAddressLines(address)}, ${address.city} ${address.zip}`;
}

function FulfillmentDetails({ order }: { order: Order }) {
  const { diner, vehicle, deliveryAddress, scheduledFor, statusTimes, cancellation } = order;
  const { timezone } = order.restaurant;
  const phone = deliveryAddress?.phone ?? diner.phone;

  return (
    <div className="inset">
      <strong>
        {FULFILLMENT_MODES[order.mode].label} ·{' '}
        {scheduledFor ? formatTime(scheduledFor, timezone) : 'ASAP'}
      </strong>
      <p>
        {diner.name} {phone && `· ${formatPhone(phone)}`}
      </p>
      {vehicle && (
        <p>
          {vehicle.colour} {vehicle.make} {vehicle.plate && `· ${vehicle.plate}`}
        </p>
      )}
      {deliveryAddress && <p>{formatAddress(deliveryAddress)}</p>}
      {statusTimes.arrived && <p>Arrived at {formatTime(statusTimes.arrived, timezone)}</p>}
      {cancellation && <p>Cancelled: {cancellation.reason}</p>}
    </div>
  );
}

export function OrderCard({ order }: { order: Order }) {
  return (
    <article className="block stack" aria-label={`Order ${order.number}`}>
      <div>
        <div className="row">
          <h3 className="grow order-number">{order.number}</h3>
          <Tag {...STATUS_TAGS[order.status]} />
        </div>
        <p className="muted">
          {order.restaurant.name} · {formatMoney(order.totalCents)}
        </p>
      </div>
      <FulfillmentDetails order={order} />
      <div className="stack grow">
        {order.lines.map((line) => (
          <div key={getLineKey(line)}>
            <strong>
              {line.qty} × {line.itemName}
            </strong>
            <p className="muted">{line.optionNames.join(', ')}</p>
            {line.note && <p className="muted">“{line.note}”</p>}
          </div>
        ))}
      </div>
      <OrderActions order={order} />
    </article>
  );
}
