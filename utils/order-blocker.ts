import { isTimeAvailable } from '@/domain/checkout-form';
import type { CheckoutChoices } from '@/domain/checkout-form';
import { isWithinDeliveryRange } from '@/domain/distance';
import type { Address } from '@/domain/schemas/address';
import type { Restaurant } from '@/domain/schemas/restaurant';
import type { OrderBlocker } from '@/types/checkout';

import { describeOpenStatus } from './format-open-status';

interface ChoiceContext {
  restaurant: Restaurant;
  now: Date;
  areAddressesLoaded: boolean;
  /** Undefined until the cards are loaded. */
  cardCount: number | undefined;
}

/** Returns the first choice that is missing or no longer valid, in the order of the screen. */
export function findChoiceBlocker(
  choices: CheckoutChoices,
  context: ChoiceContext,
): OrderBlocker | undefined {
  const { restaurant, now } = context;
  if (describeOpenStatus(restaurant, now).ordering === 'none') {
    return { message: `${restaurant.name} can’t take this order right now` };
  }
  return (
    findModeBlocker(choices, context) ??
    findTimeBlocker(choices, context) ??
    findPaymentBlocker(choices, context)
  );
}

function findModeBlocker(
  { mode, vehicle, address }: CheckoutChoices,
  context: ChoiceContext,
): OrderBlocker | undefined {
  if (!context.restaurant[mode]) return { message: 'Choose how to get your order' };
  if (mode === 'curbside' && !vehicle) return { message: 'Enter your car’s make and color' };
  return mode === 'delivery' ? findAddressBlocker(address, context) : undefined;
}

function findAddressBlocker(
  address: Address | undefined,
  { restaurant, areAddressesLoaded }: ChoiceContext,
): OrderBlocker | undefined {
  if (!areAddressesLoaded) return {};
  if (!address) return { action: { label: 'Add a delivery address', sheetName: 'new_address' } };
  if (!isWithinDeliveryRange(restaurant, address)) {
    return { message: 'Choose pickup or another address' };
  }
  if (address.phone) return undefined;
  return { action: { label: 'Add a phone number for the driver', sheetName: 'edit_address' } };
}

function findTimeBlocker(
  { time }: CheckoutChoices,
  { restaurant, now }: ChoiceContext,
): OrderBlocker | undefined {
  if (isTimeAvailable(restaurant, time, now)) return undefined;
  return { action: { label: 'Choose a time', sheetName: 'time' } };
}

function findPaymentBlocker(
  { payment }: CheckoutChoices,
  { cardCount }: ChoiceContext,
): OrderBlocker | undefined {
  if (payment) return undefined;
  if (cardCount === undefined) return {};
  return cardCount === 0
    ? { action: { label: 'Add a card to pay', sheetName: 'new_card' } }
    : { action: { label: 'Choose how to pay', sheetName: 'payment' } };
}
