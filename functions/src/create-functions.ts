import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';

import { deleteAccount } from './account/delete-account';
import { addCard, removeCard, setDefaultCard } from './cards/card-handlers';
import { notifySupportReply } from './chat/notify-support-reply';
import type { Dependencies } from './dependencies';
import type { HandlerRequest } from './requests';
import { requestSignInCode } from './sign-in/request-sign-in-code';
import { verifySignInCode } from './sign-in/verify-sign-in-code';

const region = 'us-central1';

type CallableHandler = (dependencies: Dependencies, request: HandlerRequest) => unknown;

/** Wraps each handler as a Cloud Function. `getDependencies` is called only at run time. */
export function createFunctions(getDependencies: () => Dependencies) {
  const createCallable = (handler: CallableHandler) =>
    onCall({ region }, (request) => handler(getDependencies(), request));

  return {
    requestSignInCode: createCallable(requestSignInCode),
    verifySignInCode: createCallable(verifySignInCode),
    addCard: createCallable(addCard),
    removeCard: createCallable(removeCard),
    setDefaultCard: createCallable(setDefaultCard),
    deleteAccount: createCallable(deleteAccount),

    notifySupportReply: onDocumentCreated(
      { region, document: 'orders/{orderId}/messages/{messageId}', retry: true },
      (event) => notifySupportReply(getDependencies(), event),
    ),
  };
}
