import type { Order } from '@/domain/schemas/order';

type RestaurantEventType = 'order.placed' | 'order.arrived' | 'order.cancelled';

/** Returns the JSON body of an outbound webhook. `eventId` is the same in every delivery. */
export function buildRestaurantEvent(type: RestaurantEventType, order: Order) {
  return {
    eventId: `${order.id}:${type}`,
    type,
    restaurantId: order.restaurantId,
    orderId: order.id,
    order: {
      number: order.number,
      status: order.status,
      mode: order.mode,
      createdAt: order.createdAt.toISOString(),
      scheduledFor: order.scheduledFor?.toISOString(),
      estReadyAt: order.estReadyAt.toISOString(),
      acceptanceDeadline: order.acceptanceDeadline.toISOString(),
      diner: { name: order.diner.name, phone: order.diner.phone },
      vehicle: order.vehicle,
      deliveryAddress: order.deliveryAddress,
      lines: order.lines,
      subtotalCents: order.subtotalCents,
      taxCents: order.taxCents,
      tipCents: order.tipCents,
      deliveryFeeCents: order.deliveryFeeCents,
      totalCents: order.totalCents,
      cancellation: order.cancellation,
    },
  };
}

export type RestaurantEvent = ReturnType<typeof buildRestaurantEvent>;
