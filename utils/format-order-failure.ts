import type { NamedCartLine } from '@/domain/schemas/cart';
import type { PaymentFailureReason } from '@/domain/schemas/order';
import type { RejectionReason } from '@/domain/schemas/order-request';
import type { OrderFailure, SendFailureReason } from '@/types/checkout';

/** After a gateway error the charge is unknown, so that message must not deny one. */
const PAYMENT_FAILURE_MESSAGES: Record<PaymentFailureReason, string> = {
  declined: 'Your card was declined, so your order wasn’t placed. Try another way to pay.',
  gateway_error:
    'We couldn’t complete the payment, so your order wasn’t placed. Any charge will be reversed. Please try again.',
};

const REJECTION_MESSAGES: Record<RejectionReason | SendFailureReason, string> = {
  restaurant_not_found: 'This restaurant is no longer on Takewell. Choose another one.',
  item_unavailable: 'This dish is no longer available. Remove it to continue.',
  invalid_options: 'This dish’s options have changed. Edit it to choose again.',
  below_minimum: 'Your order is under the restaurant’s minimum. Add another item.',
  restaurant_closed: 'The restaurant has just closed. Order for a time when it’s open.',
  not_accepting_orders: 'The restaurant has paused ASAP orders. Choose a later time.',
  slot_unavailable: 'That time is no longer available. Choose another time.',
  mode_unavailable: 'The restaurant no longer offers that service. Choose pickup instead.',
  vehicle_required: 'Enter your car’s make and color for curbside pickup.',
  address_not_found: 'We couldn’t find that address. Choose or add another one.',
  address_out_of_range: 'That address is outside the delivery area. Try another, or choose pickup.',
  card_not_found: 'That card is no longer on your account. Choose another way to pay.',
  card_expired: 'That card has expired. Choose another way to pay.',
  request_abandoned: 'Your order didn’t go through. Place it again when you’re ready.',
  storage_failed: 'We couldn’t save your order on this phone. Free up some storage and try again.',
  invalid_request: 'We couldn’t accept this order. Check its quantities, notes and tip.',
  not_authorized: 'We couldn’t verify your account. Try again, or sign out and back in.',
};

/** Says what happened and what to do. `lines` are those of the request, to name a rejected one. */
export function formatOrderFailure(failure: OrderFailure, lines: NamedCartLine[] = []): string {
  if (failure.outcome === 'payment_failed') return PAYMENT_FAILURE_MESSAGES[failure.failureReason];
  const line = failure.lineIndex === undefined ? undefined : lines[failure.lineIndex];
  const prefix = line ? `${line.itemName}: ` : '';
  return `${prefix}${REJECTION_MESSAGES[failure.reason]} You haven’t been charged.`;
}
