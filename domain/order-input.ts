import type { CheckoutChoices } from './checkout-form';
import type { PriceQuote } from './price-change';
import type { Tip } from './schemas/cart';
import type { PlaceOrderRequest } from './schemas/order-request';

export type OrderInput = Omit<PlaceOrderRequest, 'clientRequestId'>;
export type OrderPayment = PlaceOrderRequest['payment'];

interface OrderParts {
  restaurantId: string;
  tip: Tip;
  quote: PriceQuote;
  choices: CheckoutChoices;
  payment: OrderPayment;
}

/** Includes the vehicle and the address only for the mode that needs each. */
export function buildOrderInput({ quote, choices, ...fields }: OrderParts): OrderInput {
  const { mode, time, vehicle, address } = choices;
  return {
    ...fields,
    mode,
    lines: quote.lines.map(({ itemName, optionNames, ...line }) => line),
    expectedTotalCents: quote.totals.totalCents,
    scheduledFor: time instanceof Date ? time.toISOString() : undefined,
    vehicle: mode === 'curbside' ? vehicle : undefined,
    addressId: mode === 'delivery' ? address?.id : undefined,
  };
}
