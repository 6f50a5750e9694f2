// Uses no schema, client or signing code of the project, so that a change to the wire format fails.
import '@/test/support/retry-emulator-faults';

import { createHmac, randomUUID } from 'node:crypto';

import { DEV_PROJECT_ID, getPorts } from '@/dev/ports';
import { LOOPBACK_HOST } from '@/dev/urls';
import { startFakeRestaurant } from '@/test/fakes/fake-restaurant';
import type { FakeRestaurant } from '@/test/fakes/fake-restaurant';
import { createAccount } from '@/test/support/accounts';
import { connectAdmin } from '@/test/support/admin-connection';
import { buildMenuCategory, buildMenuItem, buildRestaurant } from '@/test/support/catalog-builders';
import { writeRestaurant } from '@/test/support/catalog-writer';
import { DEV_URLS } from '@/test/support/dev-servers';

const SIGN_IN_URL = `http://${LOOPBACK_HOST}:${getPorts().auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=demo-api-key`;

const backend = connectAdmin(DEV_PROJECT_ID);
const restaurant = buildRestaurant({ lat: -60, lng: 0 });
const item = buildMenuItem();
let restaurantServer: FakeRestaurant;
let orderId: string;

function postBody(url: string, body: string, headers: Record<string, string> = {}) {
  return fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body,
  });
}

async function postJson(url: string, data: object, headers?: Record<string, string>) {
  return (await postBody(url, JSON.stringify(data), headers)).json();
}

async function callFunction(name: string, idToken: string, data: object) {
  const headers = { Authorization: `Bearer ${idToken}` };
  return (await postJson(`${DEV_URLS.functions}/${name}`, { data }, headers)).result;
}

async function placeCardOrder(): Promise<string> {
  const { email, password } = await createAccount(backend);
  const { idToken } = await postJson(SIGN_IN_URL, { email, password, returnSecureToken: true });
  const card = { cardNumber: '4242424242424242', expMonth: 8, expYear: 2099, cvc: '123' };
  const { token } = await postJson(`${DEV_URLS.gateway}/tokens`, card);
  const { paymentMethodId } = await callFunction('addCard', idToken, { gatewayToken: token });

  const result = await callFunction('placeOrder', idToken, {
    clientRequestId: randomUUID(),
    restaurantId: restaurant.id,
    mode: 'pickup',
    lines: [{ itemId: item.id, optionIds: [], qty: 2, note: '', unitCents: 1000 }],
    tip: { kind: 'percent', percent: 15 },
    expectedTotalCents: 2480,
    payment: { method: 'card', paymentMethodId },
  });
  return result.orderId;
}

function postSignedBody(body: string, secret = restaurantServer.getWebhook(restaurant.id).secret) {
  const timestamp = String(Math.floor(Date.now() / 1000));
  const signature = createHmac('sha256', secret).update(`${timestamp}.${body}`).digest('hex');
  return postBody(`${DEV_URLS.functions}/receiveOrderStatus`, body, {
    'X-Takewell-Timestamp': timestamp,
    'X-Takewell-Signature': signature,
  });
}

const buildMessage = (status: string) => JSON.stringify({ orderId, status, sentAt: new Date() });

beforeAll(async () => {
  const { firestore } = backend;
  restaurantServer = await startFakeRestaurant();
  await writeRestaurant(firestore, restaurant, [buildMenuCategory({ items: [item] })]);
  await firestore
    .doc(`restaurantWebhooks/${restaurant.id}`)
    .set(restaurantServer.getWebhook(restaurant.id));
});

beforeEach(async () => {
  orderId = await placeCardOrder();
});

afterAll(() => Promise.all([restaurantServer.close(), backend.disconnect()]));

test('GET /charges lists the order’s total under its id', async () => {
  const charges = await (await fetch(`${DEV_URLS.gateway}/charges`)).json();

  expect(charges).toContainEqual({
    idempotencyKey: orderId,
    amountCents: 2480,
    status: 'approved',
  });
});

describe('receiveOrderStatus', () => {
  test('applies a legal transition and responds 200', async () => {
    expect((await postSignedBody(buildMessage('accepted'))).status).toBe(200);
    expect((await backend.firestore.doc(`orders/${orderId}`).get()).get('status')).toBe('accepted');
  });

  test('responds 400 to a body that is not JSON', async () => {
    expect((await postSignedBody('{"orderId":')).status).toBe(400);
  });

  test('responds 401 to a signature under another secret', async () => {
    expect((await postSignedBody(buildMessage('accepted'), 'other-secret')).status).toBe(401);
  });

  test('responds 409 with the current status to an illegal transition', async () => {
    const response = await postSignedBody(buildMessage('completed'));

    expect(response.status).toBe(409);
    expect(await response.json()).toMatchObject({ status: 'placed' });
  });
});
