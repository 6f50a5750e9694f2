import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { deleteAccount } from './account/delete-account';
import { resumeAccountDeletions } from './account/erase-account';
import { addCard, removeCard, setDefaultCard } from './cards/card-handlers';
import { notifySupportReply } from './chat/notify-support-reply';
import type { Dependencies } from './dependencies';
import { geocodeAddress } from './geocoding/geocode-address';
import { markArrived } from './orders/mark-arrived';
import { handleOrderWrite } from './orders/pending-operations';
import { placeOrder } from './orders/place-order';
import { reconcileOrders } from './orders/reconcile-orders';
import { resolveOrderRequest } from './orders/resolve-order-request';
import type { HandlerRequest } from './requests';
import { receiveAvailability } from './restaurants/receive-availability';
import { receiveOrderStatus } from './restaurants/receive-order-status';
import { requestSignInCode } from './sign-in/request-sign-in-code';
import { verifySignInCode } from './sign-in/verify-sign-in-code';

const region = 'us-central1';

type CallableHandler = (dependencies: Dependencies, request: HandlerRequest) => unknown;

/** Wraps each handler as a Cloud Function. `getDependencies` is called only at run time. */
export function createFunctions(getDependencies: () => Dependencies) {
  const createCallable = (handler: CallableHandler) =>
    onCall({ region }, (request) => handler(getDependencies(), request));

  const createWebhook = (handler: typeof receiveOrderStatus) =>
    onRequest({ region }, async (request, response) => {
      const { status, body } = await handler(getDependencies(), request);
      response.status(status).json(body);
    });

  return {
    placeOrder: createCallable(placeOrder),
    resolveOrderRequest: createCallable(resolveOrderRequest),
    markArrived: createCallable(markArrived),
    requestSignInCode: createCallable(requestSignInCode),
    verifySignInCode: createCallable(verifySignInCode),
    addCard: createCallable(addCard),
    removeCard: createCallable(removeCard),
    setDefaultCard: createCallable(setDefaultCard),
    geocodeAddress: createCallable(geocodeAddress),
    deleteAccount: createCallable(deleteAccount),

    receiveOrderStatus: createWebhook(receiveOrderStatus),
    receiveAvailability: createWebhook(receiveAvailability),

    reconcileOrders: onSchedule({ region, schedule: 'every 1 minutes', timeoutSeconds: 300 }, () =>
      reconcileOrders(getDependencies()),
    ),
    resumeAccountDeletions: onSchedule({ region, schedule: 'every 10 minutes' }, () =>
      resumeAccountDeletions(getDependencies()),
    ),

    // No `retry`, because reconcileOrders retries the operations that remain pending.
    handleOrderWrite: onDocumentWritten({ region, document: 'orders/{orderId}' }, (event) =>
      handleOrderWrite(getDependencies(), event.data?.after),
    ),
    notifySupportReply: onDocumentCreated(
      { region, document: 'orders/{orderId}/messages/{messageId}', retry: true },
      (event) => notifySupportReply(getDependencies(), event),
    ),
  };
}
