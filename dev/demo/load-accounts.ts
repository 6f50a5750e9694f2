import type { Address } from '@/domain/schemas/address';
import { addCard } from '@/functions/src/cards/card-handlers';
import type { Dependencies } from '@/functions/src/dependencies';
import { grantSupportRole } from '@/scripts/support-role';
import type { FakeGateway } from '@/test/fakes/fake-gateway';
import { APPROVED_CARD_NUMBER, DECLINED_CARD_NUMBER } from '@/test/fakes/test-cards';
import { buildCallerRequest } from '@/test/support/accounts';
import { writeOrder } from '@/test/support/order-builders';

import type { DemoRestaurant } from './demo-catalog';
import { getDemoId } from './demo-id';
import { buildPastOrders } from './past-orders';
import { TEST_LOGINS, TEST_PASSWORD } from './test-logins';
import type { TestLogin } from './test-logins';

const HOME_ADDRESS: Address = {
  id: getDemoId('Home'),
  label: 'Home',
  line1: '1431 SW Park Ave',
  line2: 'Apt 4B',
  city: 'Portland',
  state: 'OR',
  zip: '97201',
  phone: TEST_LOGINS.returningDiner.phone,
  lat: 45.5086,
  lng: -122.6883,
};

async function createLogin({ auth, firestore, getNow }: Dependencies, login: TestLogin) {
  const { uid, email, name, phone } = login;
  await auth.createUser({ uid, email, emailVerified: true, password: TEST_PASSWORD });
  await firestore.doc(`users/${uid}`).create({ id: uid, email, name, phone, createdAt: getNow() });
}

/** The first card becomes the default. */
async function addTestCards(dependencies: Dependencies, gateway: FakeGateway, uid: string) {
  const expYear = dependencies.getNow().getFullYear() + 3;
  for (const cardNumber of [APPROVED_CARD_NUMBER, DECLINED_CARD_NUMBER]) {
    const gatewayToken = gateway.createToken({ cardNumber, expMonth: 8, expYear });
    await addCard(dependencies, buildCallerRequest(uid, { gatewayToken }));
  }
}

export async function loadAccounts(
  dependencies: Dependencies,
  gateway: FakeGateway,
  restaurants: DemoRestaurant[],
): Promise<void> {
  const { firestore, getNow } = dependencies;
  const { uid } = TEST_LOGINS.returningDiner;

  await Promise.all(Object.values(TEST_LOGINS).map((login) => createLogin(dependencies, login)));
  await Promise.all([
    grantSupportRole(dependencies, TEST_LOGINS.supportAgent.email),
    addTestCards(dependencies, gateway, uid),
    firestore
      .doc(`users/${uid}/addresses/${HOME_ADDRESS.id}`)
      .set({ ...HOME_ADDRESS, userId: uid }),
    ...buildPastOrders(restaurants, getNow()).map((order) => writeOrder(firestore, order)),
  ]);
}
