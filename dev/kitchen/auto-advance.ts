import { z } from 'zod';

import type { Order, OrderStatus } from '@/domain/schemas/order';

const DEFAULT_STEP_SECONDS = 8;

export const autoAdvanceSchema = z.object({
  isEnabled: z.boolean(),
  /** How long an order stays in each status. */
  stepSeconds: z.number().nonnegative().default(DEFAULT_STEP_SECONDS),
  /** Limits the setting to one diner's orders, where it overrides the global setting. */
  userId: z.string().optional(),
});
export type AutoAdvanceSetting = z.output<typeof autoAdvanceSchema>;
export type AutoAdvanceRequest = z.input<typeof autoAdvanceSchema>;

type OrderProgress = Pick<Order, 'mode' | 'status' | 'statusTimes' | 'scheduledFor'>;

/** Returns the kitchen's next message for `order`, or null once the order has ended. */
export function getNextStatus({ mode, status, statusTimes }: OrderProgress) {
  switch (status) {
    case 'placed':
      return 'accepted';
    case 'accepted':
      return mode === 'delivery' ? 'out_for_delivery' : 'ready';
    case 'arrived':
      return statusTimes.ready ? 'completed' : 'ready';
    case 'ready':
    case 'out_for_delivery':
      return 'completed';
    default:
      return null;
  }
}

/** A scheduled order waits for its slot, and a curbside order for the diner's arrival. */
function isWaitingForDiner({ mode, status, scheduledFor }: OrderProgress, now: Date): boolean {
  if (status === 'accepted') return scheduledFor !== undefined && now < scheduledFor;
  return status === 'ready' && mode === 'curbside';
}

/** Returns the status that the kitchen sends for `order` at `now`, or null while it waits. */
export function getDueStatus(
  order: OrderProgress,
  { isEnabled, stepSeconds }: AutoAdvanceSetting,
  now: Date,
): OrderStatus | null {
  const lastChangeMs = Math.max(...Object.values(order.statusTimes).map((time) => time.getTime()));
  const isDue = isEnabled && now.getTime() - lastChangeMs >= stepSeconds * 1000;
  return isDue && !isWaitingForDiner(order, now) ? getNextStatus(order) : null;
}
