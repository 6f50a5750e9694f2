import { createCardTokenizer } from '@/services/card-tokenizer';
import { startFakeGateway } from '@/test/fakes/fake-gateway';
import type { FakeGateway } from '@/test/fakes/fake-gateway';
import { APPROVED_CARD_NUMBER } from '@/test/fakes/test-cards';

const CARD = { cardNumber: APPROVED_CARD_NUMBER, expMonth: 8, expYear: 2099, cvc: '123' };

let gateway: FakeGateway;
beforeAll(async () => {
  gateway = await startFakeGateway();
});
afterAll(() => gateway.close());

test('returns a token when gatewayUrl ends with a slash', async () => {
  expect(await createCardTokenizer(`${gateway.url}/`).createToken(CARD)).toMatch(/^tok_/);
});

test('returns null for a card that the gateway refuses', async () => {
  expect(await createCardTokenizer(gateway.url).createToken({ ...CARD, cvc: '1' })).toBeNull();
});
