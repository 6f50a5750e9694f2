import { isCardExpired } from '@/domain/card';
import { checkCartLines, isLineOrderable } from '@/domain/cart-check';
import { isWithinDeliveryRange } from '@/domain/distance';
import { listOfferedModes } from '@/domain/fulfillment';
import type { DeliveryAddress } from '@/domain/schemas/address';
import type { NamedCartLine, Totals } from '@/domain/schemas/cart';
import type {
  PlaceOrderRequest,
  PlaceOrderResult,
  RejectionReason,
  SettledOrderResult,
} from '@/domain/schemas/order-request';
import type { Restaurant } from '@/domain/schemas/restaurant';
import { getTimeRejectionReason } from '@/domain/slots';
import { calculateTotals, getMinimumShortfallCents } from '@/domain/totals';

import { findZip } from '../geocoding/zip-table';
import type { OrderRecords } from './order-records';

export interface ValidOrder {
  outcome: 'valid';
  restaurant: Restaurant;
  scheduledFor: Date | undefined;
  lines: NamedCartLine[];
  totals: Totals;
  paymentToken: string;
}

type ValidationResult = ValidOrder | Exclude<PlaceOrderResult, SettledOrderResult>;

function rejectOrder(reason: RejectionReason) {
  return { outcome: 'rejected', reason } as const;
}

/** Validates and prices `request` from `records`. The request's prices are only compared. */
export function validateOrder(
  request: PlaceOrderRequest,
  { restaurant, menu, deliveryAddress, card }: OrderRecords,
  now: Date,
): ValidationResult {
  if (!restaurant) return rejectOrder('restaurant_not_found');

  const scheduledFor = request.scheduledFor ? new Date(request.scheduledFor) : undefined;
  const reason =
    getTimeRejectionReason(restaurant, scheduledFor, now) ??
    getModeRejectionReason(request, restaurant, deliveryAddress);
  if (reason) return rejectOrder(reason);

  const { payment, mode, tip } = request;
  const paymentToken = payment.method === 'google_pay' ? payment.token : card?.gatewayToken;
  if (!paymentToken) return rejectOrder('card_not_found');
  if (card && isCardExpired(card, now)) return rejectOrder('card_expired');

  const checkedLines = checkCartLines(request.lines, menu);
  const lines: NamedCartLine[] = [];
  for (const [lineIndex, checkedLine] of checkedLines.entries()) {
    if (!isLineOrderable(checkedLine)) return { ...rejectOrder(checkedLine.status), lineIndex };
    lines.push(checkedLine.line);
  }

  const { taxRate, deliveryFeeCents, minOrderCents } = restaurant;
  const totals = calculateTotals({ lines, taxRate, tip, mode, deliveryFeeCents });
  if (getMinimumShortfallCents(totals.subtotalCents, minOrderCents) > 0) {
    return rejectOrder('below_minimum');
  }

  const hasPriceChanged =
    totals.totalCents !== request.expectedTotalCents ||
    checkedLines.some(({ status }) => status === 'price_changed');
  if (hasPriceChanged) return { outcome: 'price_changed', lines, totals };

  return { outcome: 'valid', restaurant, scheduledFor, lines, totals, paymentToken };
}

function getModeRejectionReason(
  { mode, vehicle }: PlaceOrderRequest,
  restaurant: Restaurant,
  deliveryAddress: DeliveryAddress | undefined,
): RejectionReason | undefined {
  if (!listOfferedModes(restaurant).includes(mode)) return 'mode_unavailable';
  if (mode === 'curbside' && !vehicle) return 'vehicle_required';
  if (mode !== 'delivery') return undefined;

  // The diner writes the address document, so its `lat` and `lng` are not trusted.
  const coordinates = deliveryAddress && findZip(deliveryAddress.zip);
  if (!coordinates) return 'address_not_found';
  return isWithinDeliveryRange(restaurant, coordinates) ? undefined : 'address_out_of_range';
}
