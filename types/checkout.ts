import type { PaymentFailureReason } from '@/domain/schemas/order';
import type { RejectionReason } from '@/domain/schemas/order-request';

/** Failures that precede any charge and are not a result of `placeOrder`. */
export type SendFailureReason = 'storage_failed' | 'invalid_request' | 'not_authorized';

/** A final outcome in which the restaurant receives no order. */
export type OrderFailure =
  | { outcome: 'payment_failed'; failureReason: PaymentFailureReason }
  | { outcome: 'rejected'; reason: RejectionReason | SendFailureReason; lineIndex?: number };

export type CheckoutSheetName =
  'time' | 'payment' | 'new_card' | 'address' | 'new_address' | 'edit_address';

/** Why the order cannot be placed yet. It has neither field while data is loading. */
export interface OrderBlocker {
  message?: string;
  /** The sheet that removes the blocker. Its button replaces "Place order". */
  action?: { label: string; sheetName: CheckoutSheetName };
}
