import cors from 'cors';
import express from 'express';
import type { Request, RequestHandler } from 'express';

import type { PaymentGateway } from '@/functions/src/payments/payment-gateway';

import { createGatewayState, tokenRequestSchema } from './gateway-state';
import { startServer } from './start-server';
import type { ServerAddress } from './start-server';

export const FAKE_GATEWAY_API_KEY = 'fake-gateway-api-key';

type GatewayOperation = keyof PaymentGateway | 'createToken';

/** Both respond 500. `error_after_commit` runs the operation first. */
type GatewayFault = 'error' | 'error_after_commit';

/** Returns the response, or null to leave the request without one. */
type OperationHandler = (request: Request) => { status?: number; body: object } | null;

const requireApiKey: RequestHandler = (request, response, next) => {
  if (request.get('Authorization') === `Bearer ${FAKE_GATEWAY_API_KEY}`) next();
  else response.status(401).json({ error: 'invalid_api_key' });
};

/** Starts an in-memory implementation of the contract in docs/payment-gateway.md. */
export async function startFakeGateway(address: ServerAddress = {}) {
  const state = createGatewayState();
  const faults = new Map<GatewayOperation, GatewayFault>();

  const handlers: Record<GatewayOperation, OperationHandler> = {
    createToken({ body }) {
      const card = tokenRequestSchema.safeParse(body).data;
      if (!card) return { status: 422, body: { error: 'invalid_card' } };
      return { body: { token: state.createToken(card) } };
    },
    attachCard({ body }) {
      const details = state.attachCard(body);
      return details ? { body: details } : { status: 422, body: { error: 'invalid_token' } };
    },
    detachCard({ body }) {
      state.detachCard(body);
      return { body: {} };
    },
    createCharge({ body }) {
      const charge = state.createCharge(body);
      return state.isTimeoutToken(body.token) ? null : { body: charge };
    },
    reverseCharge({ body }) {
      state.reverseCharge(body.idempotencyKey);
      return { body: {} };
    },
  };

  function createRouteHandler(operation: GatewayOperation): RequestHandler {
    return (request, response) => {
      const fault = faults.get(operation);
      const result = fault === 'error' ? null : handlers[operation](request);
      if (fault) response.status(500).json({ error: 'internal' });
      else if (result) response.status(result.status ?? 200).json(result.body);
    };
  }

  const app = express()
    .use('/tokens', cors())
    .use(express.json())
    .post('/tokens', createRouteHandler('createToken'))
    .get('/charges', (_request, response) => response.json(state.listCharges()))
    .use(requireApiKey)
    .post('/charges', createRouteHandler('createCharge'))
    .post('/reversals', createRouteHandler('reverseCharge'))
    .post('/cards/attach', createRouteHandler('attachCard'))
    .post('/cards/detach', createRouteHandler('detachCard'));

  return {
    ...(await startServer(app, address)),
    apiKey: FAKE_GATEWAY_API_KEY,
    createToken: state.createToken,
    listCharges: state.listCharges,
    listAttachedTokens: state.listAttachedTokens,
    setFault: (operation: GatewayOperation, fault: GatewayFault) => {
      faults.set(operation, fault);
    },
    clearFaults: () => faults.clear(),
  };
}

export type FakeGateway = Awaited<ReturnType<typeof startFakeGateway>>;
