import { httpsCallable } from 'firebase/functions';

import type { DeleteAccountResult } from '@/domain/account';
import type { GeocodeRequest, GeocodeResult } from '@/domain/schemas/geocoding';
import type {
  MarkArrivedRequest,
  MarkArrivedResult,
  PlaceOrderRequest,
  PlaceOrderResult,
  ResolveOrderRequest,
  ResolveOrderResult,
} from '@/domain/schemas/order-request';
import type { AddCardRequest, CardReference } from '@/domain/schemas/payment-method';
import type {
  RequestSignInCodeRequest,
  RequestSignInCodeResult,
  VerifySignInCodeRequest,
  VerifySignInCodeResult,
} from '@/domain/schemas/sign-in';

import type { FirebaseConnection } from './firebase';

interface Callables {
  placeOrder: { request: PlaceOrderRequest; result: PlaceOrderResult };
  resolveOrderRequest: { request: ResolveOrderRequest; result: ResolveOrderResult };
  markArrived: { request: MarkArrivedRequest; result: MarkArrivedResult };
  requestSignInCode: { request: RequestSignInCodeRequest; result: RequestSignInCodeResult };
  verifySignInCode: { request: VerifySignInCodeRequest; result: VerifySignInCodeResult };
  deleteAccount: { request: null; result: DeleteAccountResult };
  addCard: { request: AddCardRequest; result: CardReference };
  removeCard: { request: CardReference; result: unknown };
  setDefaultCard: { request: CardReference; result: unknown };
  geocodeAddress: { request: GeocodeRequest; result: GeocodeResult };
}

export async function callFunction<Name extends keyof Callables>(
  { functions }: FirebaseConnection,
  name: Name,
  request: Callables[Name]['request'],
): Promise<Callables[Name]['result']> {
  const callable = httpsCallable<typeof request, Callables[Name]['result']>(functions, name);
  const response = await callable(request);
  return response.data;
}
