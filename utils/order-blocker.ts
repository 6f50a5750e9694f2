import { isTimeAvailable } from '@/domain/checkout-form';
import type { CheckoutChoices } from '@/domain/checkout-form';
import { isWithinDeliveryRange } from '@/domain/distance';
import type { Address } from '@/domain/schemas/address';
import type { Restaurant } from '@/domain/schemas/restaurant';
import { listTimeSlots } from '@/domain/slots';
import type { OrderBlocker } from '@/types/checkout';

import { describeOpenStatus } from './format-open-status';

interface ListQuery {
  data: unknown[] | undefined;
  isError: boolean;
}

interface ChoiceContext {
  restaurant: Restaurant;
  now: Date;
  addressesQuery: ListQuery;
  cardsQuery: ListQuery;
}

/** Returns the first choice that is missing or no longer valid, in the order of the screen. */
export function findChoiceBlocker(
  choices: CheckoutChoices,
  context: ChoiceContext,
): OrderBlocker | undefined {
  const { restaurant, now } = context;
  const { isOpen, ordering } = describeOpenStatus(restaurant, now);
  if (ordering === 'none') {
    const reason = isOpen ? 'has paused new orders' : 'is closed for today';
    return { message: `${restaurant.name} ${reason}` };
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
  { restaurant, addressesQuery }: ChoiceContext,
): OrderBlocker | undefined {
  if (!addressesQuery.data) return getLoadingBlocker(addressesQuery, 'addresses');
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
  if (listTimeSlots(restaurant, now).length === 0) return { message: 'Choose ASAP to order now' };
  return { action: { label: 'Choose a time', sheetName: 'time' } };
}

function findPaymentBlocker(
  { payment }: CheckoutChoices,
  { cardsQuery }: ChoiceContext,
): OrderBlocker | undefined {
  if (payment) return undefined;
  if (!cardsQuery.data) return getLoadingBlocker(cardsQuery, 'cards');
  return cardsQuery.data.length === 0
    ? { action: { label: 'Add a card to pay', sheetName: 'new_card' } }
    : { action: { label: 'Choose how to pay', sheetName: 'payment' } };
}

function getLoadingBlocker({ isError }: ListQuery, subject: string): OrderBlocker {
  return isError ? { message: `Reload your ${subject} to continue` } : {};
}
