import type { RejectionReason } from '@/domain/schemas/order-request';
import { buildCartLine, buildMenuItem } from '@/test/support/catalog-builders';
import type { SendFailureReason } from '@/types/checkout';

import { formatOrderFailure } from './format-order-failure';

test.each<[RejectionReason | SendFailureReason, string]>([
  ['restaurant_not_found', 'Choose another one'],
  ['item_unavailable', 'Remove it'],
  ['invalid_options', 'Edit it'],
  ['below_minimum', 'Add another item'],
  ['restaurant_closed', 'Order for a time when it’s open'],
  ['not_accepting_orders', 'Choose a later time'],
  ['slot_unavailable', 'Choose another time'],
  ['mode_unavailable', 'Choose pickup'],
  ['vehicle_required', 'Enter your car’s make and color'],
  ['address_not_found', 'Choose or add another'],
  ['address_out_of_range', 'Try another, or choose pickup'],
  ['card_not_found', 'Choose another way to pay'],
  ['card_expired', 'Choose another way to pay'],
  ['request_abandoned', 'Place it again'],
  ['storage_failed', 'Free up some storage'],
  ['invalid_request', 'Check its quantities, notes and tip'],
  ['not_authorized', 'sign out and back in'],
])('states the next step after %s, and that nothing was charged', (reason, expectedStep) => {
  const message = formatOrderFailure({ outcome: 'rejected', reason });

  expect(message).toContain(expectedStep);
  expect(message).toMatch(/You haven’t been charged\.$/);
});

test('names the item at lineIndex', () => {
  const lines = ['Satay', 'Green Curry'].map((name) => buildCartLine(buildMenuItem({ name })));
  const failure = { outcome: 'rejected', reason: 'item_unavailable', lineIndex: 1 } as const;

  expect(formatOrderFailure(failure, lines)).toMatch(/^Green Curry: /);
});
