import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInDay } from 'date-fns/constants';

import { findSlot } from '@/domain/checkout-form';
import type { CheckoutChoices } from '@/domain/checkout-form';
import { getOpenStatus } from '@/domain/hours';
import type { Restaurant } from '@/domain/schemas/restaurant';
import { isAsapAvailable, isSlotAvailable, listTimeSlots } from '@/domain/slots';

import { formatTime } from './format-time';

type TimeChoices = Pick<CheckoutChoices, 'mode' | 'time'>;

const PICKUP_WORDING = {
  heading: 'Pickup time',
  estimate: 'Ready about',
  slotAction: 'Pick up at',
};

/** A delivery time is when the order leaves the kitchen, because no travel time is known. */
export const TIME_WORDING = {
  pickup: PICKUP_WORDING,
  curbside: PICKUP_WORDING,
  delivery: { heading: 'Delivery time', estimate: 'Leaves about', slotAction: 'Send it out at' },
};

/** `asapTile` is undefined while ASAP is unavailable. */
export function describeTimeChoices(
  restaurant: Restaurant,
  { mode, time }: TimeChoices,
  now: Date,
) {
  const { heading, estimate } = TIME_WORDING[mode];
  const readyTime = formatTime(addMinutes(now, restaurant.prepMinutes), restaurant.timezone);
  const asapTile = isAsapAvailable(restaurant, now)
    ? { title: 'ASAP', subtitle: `${estimate} ${readyTime}`, isSelected: time === 'asap' }
    : undefined;
  return { heading, asapTile, slotTile: describeSlotTile(restaurant, time, now) };
}

function describeSlotTile(restaurant: Restaurant, time: TimeChoices['time'], now: Date) {
  const slots = listTimeSlots(restaurant, now);
  const [firstSlot] = slots;
  const selectedSlot = findSlot(slots, time);
  if (selectedSlot) {
    const title = formatTime(selectedSlot, restaurant.timezone);
    return { title, subtitle: 'Today · Tap to change', isSelected: true };
  }
  const subtitle = firstSlot
    ? `Today from ${formatTime(firstSlot, restaurant.timezone)}`
    : 'No more times today';
  return { title: 'Order ahead', subtitle, isSelected: false, isDisabled: !firstSlot };
}

/** Explains an expired slot, a missing ASAP choice, or an ASAP order that outlasts the hours. */
export function describeTimeNotice(restaurant: Restaurant, { time }: TimeChoices, now: Date) {
  const { name, timezone, acceptingOrders, prepMinutes } = restaurant;
  const status = getOpenStatus(restaurant, now);
  const message = 'You can still order ahead for later today.';

  if (time instanceof Date && !isSlotAvailable(restaurant, time, now)) {
    return {
      title: `${formatTime(time, timezone)} is no longer available.`,
      message: 'Choose another time.',
    };
  }
  if (!status.isOpen) return { title: `${name} is closed right now.`, message };
  if (!acceptingOrders) return { title: `${name} has paused ASAP orders.`, message };
  if (time === 'asap' && addMinutes(now, prepMinutes) > status.closesAt) {
    return {
      title: `Ready after closing at ${formatTime(status.closesAt, timezone)}.`,
      message: 'If the kitchen can’t make it, you’ll get a full refund.',
    };
  }
  return undefined;
}

/** Returns the next closing or opening time, when it is less than a day away. */
export function formatHoursHint(restaurant: Restaurant, now: Date): string | undefined {
  const status = getOpenStatus(restaurant, now);
  const changesAt = status.isOpen ? status.closesAt : status.opensAt;
  if (!changesAt || changesAt.getTime() - now.getTime() >= millisecondsInDay) return undefined;
  const verb = status.isOpen ? 'closes' : 'opens';
  return `${restaurant.name} ${verb} at ${formatTime(changesAt, restaurant.timezone)}`;
}
