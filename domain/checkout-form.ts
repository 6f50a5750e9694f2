import { isCardExpired } from './card';
import { isWithinDeliveryRange } from './distance';
import type { Address } from './schemas/address';
import type { FulfillmentMode } from './schemas/cart';
import type { Vehicle } from './schemas/order';
import type { PaymentMethod } from './schemas/payment-method';
import type { Restaurant } from './schemas/restaurant';
import { isAsapAvailable, isSlotAvailable } from './slots';
import type { OrderSchedule } from './slots';

export const GOOGLE_PAY_ID = 'google_pay';

export type OrderTime = 'asap' | Date;

type PaymentChoice = { method: 'card'; card: PaymentMethod } | { method: 'google_pay' };

type VehicleInput = Record<keyof Vehicle, string>;

export interface CheckoutValues extends VehicleInput {
  /** False while the diner has to choose. Otherwise the time is the cart's slot, or ASAP. */
  hasTime: boolean;
  /** Null until the diner chooses an address. */
  addressId: string | null;
}

/** The form's values, resolved against the diner's addresses and cards. */
export interface CheckoutChoices {
  mode: FulfillmentMode;
  /** Null while the diner still has to choose. */
  time: OrderTime | null;
  vehicle: Vehicle | undefined;
  address: Address | undefined;
  payment: PaymentChoice | undefined;
}

/** Delivery is available without an `address`, because the diner is then asked for one. */
export function isModeAvailable(restaurant: Restaurant, mode: FulfillmentMode, address?: Address) {
  return mode === 'delivery' && address
    ? isWithinDeliveryRange(restaurant, address)
    : restaurant[mode];
}

export function isTimeAvailable(schedule: OrderSchedule, time: OrderTime | null, now: Date) {
  if (time === null) return false;
  return time === 'asap' ? isAsapAvailable(schedule, now) : isSlotAvailable(schedule, time, now);
}

/** Returns the element of `slots` at the same instant as `time`. */
export function findSlot(slots: Date[], time: OrderTime | null): Date | undefined {
  return slots.find((slot) => time instanceof Date && slot.getTime() === time.getTime());
}

export function validateVehicle({ make, colour }: VehicleInput): Partial<VehicleInput> {
  return {
    ...(make.trim() === '' && { make: 'Enter the make' }),
    ...(colour.trim() === '' && { colour: 'Enter the color' }),
  };
}

/** Returns undefined while a required field is blank. */
export function parseVehicle(input: VehicleInput): Vehicle | undefined {
  if (Object.keys(validateVehicle(input)).length > 0) return undefined;
  return {
    make: input.make.trim(),
    colour: input.colour.trim(),
    plate: input.plate.trim().toUpperCase() || undefined,
  };
}

/** Returns the address `addressId`, or else the first one in range, or else the first one. */
export function selectAddress(
  addresses: Address[],
  addressId: string | null,
  restaurant: Restaurant,
): Address | undefined {
  return (
    addresses.find(({ id }) => id === addressId) ??
    addresses.find((address) => isWithinDeliveryRange(restaurant, address)) ??
    addresses[0]
  );
}

/**
 * Returns the choice `paymentId`, and never another card. Before the diner chooses, returns the
 * first unexpired of `cards`, or else Google Pay. With no cards, Google Pay is the only candidate.
 */
export function selectPayment(
  { cards, isGooglePayAvailable }: { cards: PaymentMethod[]; isGooglePayAvailable: boolean },
  paymentId: string | undefined,
  now: Date,
): PaymentChoice | undefined {
  const isCandidate = (id: string) => !paymentId || cards.length === 0 || paymentId === id;
  const card = cards.find((saved) => isCandidate(saved.id) && !isCardExpired(saved, now));
  if (card) return { method: 'card', card };
  return isGooglePayAvailable && isCandidate(GOOGLE_PAY_ID) ? { method: 'google_pay' } : undefined;
}
