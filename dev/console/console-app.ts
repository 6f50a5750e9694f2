import express from 'express';
import type { ErrorRequestHandler } from 'express';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { SmtpServer } from '@/dev/backend/smtp-server';
import type { Kitchen } from '@/dev/kitchen/kitchen';
import { DEMO_ASSET_DIRECTORY } from '@/dev/paths';
import type { FakeGateway } from '@/test/fakes/fake-gateway';

import { createCatalogRouter } from './api/catalog-router';
import { createKitchenRouter } from './api/kitchen-router';
import { createMessageRouter } from './api/message-router';
import { createAssetRouter } from './asset-router';
import { createPageRouter } from './page-router';

interface ConsoleServices {
  firestore: Firestore;
  gateway: FakeGateway;
  kitchen: Kitchen;
  smtpServer: SmtpServer;
}

const handleValidationError: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof z.ZodError) response.status(400).json({ error: z.prettifyError(error) });
  else next(error);
};

export function createConsoleApp({ firestore, gateway, kitchen, smtpServer }: ConsoleServices) {
  return express()
    .use(createPageRouter())
    .use('/assets', createAssetRouter(DEMO_ASSET_DIRECTORY))
    .use(express.json())
    .use('/api', createMessageRouter(smtpServer), createCatalogRouter(firestore))
    .use('/api/kitchen', createKitchenRouter(kitchen))
    .get('/api/charges', (_request, response) => response.json(gateway.listCharges()))
    .use(handleValidationError);
}
