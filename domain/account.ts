/** The `userId` of an order whose diner deleted their account. No Auth user has this uid. */
export const DELETED_USER_ID = 'deleted-user';

export type DeletionRefusalReason =
  'order_in_progress' | 'payment_in_progress' | 'refund_in_progress';

export type DeleteAccountResult =
  { outcome: 'deleted' } | { outcome: 'rejected'; reason: DeletionRefusalReason };
