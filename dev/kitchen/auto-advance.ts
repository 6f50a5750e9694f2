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

export type OrderProgress = Pick<Order, 'mode' | 'status' | 'statusTimes' | 'scheduledFor'>;

function getNextStatus(order: OrderProgress, now: Date): OrderStatus | null {
  switch (order.status) {
    case 'placed':
      return 'accepted';
    case 'accepted':
      if (order.scheduledFor && now < order.scheduledFor) return null;
      return order.mode === 'delivery' ? 'out_for_delivery' : 'ready';
    case 'ready':
      // A curbside order waits for the diner's "I'm here".
      return order.mode === 'curbside' ? null : 'completed';
    case 'arrived':
      return order.statusTimes.ready ? 'completed' : 'ready';
    case 'out_for_delivery':
      return 'completed';
    default:
      return null;
  }
}

/** Returns the status that the kitchen sends for `order` at `now`, or null while it waits. */
export function getDueStatus(
  order: OrderProgress,
  { isEnabled, stepSeconds }: AutoAdvanceSetting,
  now: Date,
): OrderStatus | null {
  const lastChangeMs = Math.max(...Object.values(order.statusTimes).map((time) => time.getTime()));
  const isDue = isEnabled && now.getTime() - lastChangeMs >= stepSeconds * 1000;
  return isDue ? getNextStatus(order, now) : null;
}
