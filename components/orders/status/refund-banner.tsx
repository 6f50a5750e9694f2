import clockIcon from '@iconify-icons/mdi/clock-outline';

import { Banner } from '@/components/ui/banner';
import type { Order } from '@/domain/schemas/order';
import { formatMoney } from '@/utils/format-number';
import { formatPaymentMethod } from '@/utils/format-order';

/** Says what happened to the money of a cancelled or unpaid order. */
export function RefundBanner({ order }: { order: Order }) {
  if (order.failureReason === 'declined')
    return <Banner tone="neutral" message="You weren’t charged." />;
  if (!order.refundStatus) return null;

  const total = formatMoney(order.totalCents);
  const method = formatPaymentMethod(order);
  const isRefunded = order.refundStatus === 'refunded';

  // After a gateway error it is unknown whether a charge was made.
  if (order.status === 'payment_failed') {
    return isRefunded ? (
      <Banner tone="success" message={`Any charge to ${method} has been reversed.`} />
    ) : (
      <Banner icon={clockIcon} message={`Any charge to ${method} will be reversed.`} />
    );
  }

  return isRefunded ? (
    <Banner
      tone="success"
      title="Refunded in full."
      message={`We sent ${total} back to ${method}.`}
    />
  ) : (
    <Banner
      icon={clockIcon}
      title="Refund pending."
      message={`We’re sending ${total} back to ${method}. You don’t need to do anything.`}
    />
  );
}
