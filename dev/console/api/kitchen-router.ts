import { Router } from 'express';
import { z } from 'zod';

import { autoAdvanceSchema } from '@/dev/kitchen/auto-advance';
import type { Kitchen } from '@/dev/kitchen/kitchen';

const eventQuerySchema = z.object({ orderId: z.string().optional() });

export function createKitchenRouter(kitchen: Kitchen): Router {
  return Router()
    .get('/orders', (_request, response) => response.json(kitchen.listOrders()))
    .get('/events', ({ query }, response) =>
      response.json(kitchen.listEvents(eventQuerySchema.parse(query).orderId)),
    )
    .post('/orders/:orderId/status', async ({ params: { orderId }, body }, response) => {
      const [event] = kitchen.listEvents(orderId);
      if (!event) {
        return response
          .status(404)
          .json({ error: `The kitchen has not received order ${orderId}` });
      }
      const result = await kitchen.sendStatus(event.restaurantId, { ...body, orderId });
      return response.status(result.status).json(result.body);
    })
    .post('/availability', async ({ body }, response) => {
      const result = await kitchen.sendAvailability(body);
      response.status(result.status).json(result.body);
    })
    .get('/auto-advance', (_request, response) => response.json(kitchen.getAutoAdvance()))
    .post('/auto-advance', ({ body }, response) => {
      kitchen.setAutoAdvance(autoAdvanceSchema.parse(body));
      response.json({});
    });
}
