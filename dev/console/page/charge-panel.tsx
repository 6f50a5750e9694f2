import { useQuery } from '@tanstack/react-query';

import { formatMoney } from '@/utils/format-number';

import { consoleClient } from './api';
import { EmptyState } from './empty-state';
import { Tag } from './tag';
import { useKitchenOrders } from './use-kitchen-orders';

const CHARGE_TAGS = {
  approved: { label: 'Approved', tone: 'success' },
  declined: { label: 'Declined', tone: 'error' },
  reversed: { label: 'Reversed', tone: 'warning' },
} as const;

export function ChargePanel() {
  const { data: charges } = useQuery({ queryKey: ['charges'], queryFn: consoleClient.listCharges });
  const orders = useKitchenOrders();

  function describeOrder(orderId: string): string {
    const order = orders?.find(({ id }) => id === orderId);
    return order ? `${order.number} · ${order.restaurant.name}` : 'Not sent to a kitchen';
  }

  if (!charges) return null;
  if (charges.length === 0) {
    return (
      <EmptyState
        illustration="receipt"
        title="No charges yet"
        message="The fake gateway’s ledger shows here, one charge per order."
      />
    );
  }
  return (
    <section className="block">
      <h2>Gateway charges</h2>
      {charges.toReversed().map(({ idempotencyKey, amountCents, status }) => (
        <div key={idempotencyKey} className="row list-row">
          <div className="grow">
            <strong>{describeOrder(idempotencyKey)}</strong>
            <p className="muted">{idempotencyKey}</p>
          </div>
          <Tag {...CHARGE_TAGS[status]} />
          <strong className="amount">{formatMoney(amountCents)}</strong>
        </div>
      ))}
    </section>
  );
}
