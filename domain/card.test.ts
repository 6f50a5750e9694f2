import { getCardFormat, isCardExpired, parseCardInput } from './card';
import type { CardInput } from './card';

const NOW = new Date('2027-03-15T12:00:00Z');

function parseCard(overrides: Partial<CardInput>) {
  return parseCardInput(
    { cardNumber: '4242424242424242', expiry: '08/29', cvc: '123', ...overrides },
    NOW,
  );
}

describe('parseCardInput', () => {
  const expectedCard = { cardNumber: '4242424242424242', expMonth: 8, expYear: 2029, cvc: '123' };

  test.each(['4242 4242 4242 4242', '4242-4242-4242-4242', ' 4242424242424242 '])(
    'accepts the card number "%s"',
    (cardNumber) => {
      expect(parseCard({ cardNumber }).card).toEqual(expectedCard);
    },
  );

  test.each(['8/29', '08/29', '08/2029', '8/2029', '0829', '08 / 29', '08-29'])(
    'accepts the expiry "%s"',
    (expiry) => {
      expect(parseCard({ expiry }).card).toEqual(expectedCard);
    },
  );

  test.each<[Partial<CardInput>, Partial<CardInput>]>([
    [{ cardNumber: '' }, { cardNumber: 'Enter your card number' }],
    [
      { cardNumber: '4242424242424241' },
      { cardNumber: 'Check the card number: a digit is wrong or missing' },
    ],
    [{ expiry: '13/29' }, { expiry: 'Enter the month and year as MM/YY' }],
    [{ expiry: '08/202' }, { expiry: 'Enter the month and year as MM/YY' }],
    [{ expiry: '02/27' }, { expiry: 'This card has expired' }],
    [{ cvc: '12' }, { cvc: 'Enter the 3-digit code' }],
    [{ cardNumber: '378282246310005' }, { cvc: 'Enter the 4-digit code' }],
  ])('refuses %j and names the cause', (input, expectedErrors) => {
    expect(parseCard(input)).toEqual({ errors: expectedErrors });
  });
});

describe('isCardExpired', () => {
  test.each([
    ['2029-12-31T23:59:00-10:00', false],
    ['2030-01-01T09:00:00-05:00', true],
  ])('for a 12/29 card at %s returns %s', (now, expected) => {
    expect(isCardExpired({ expMonth: 12, expYear: 2029 }, new Date(now))).toBe(expected);
  });
});

describe('getCardFormat', () => {
  test.each([
    ['4242 42', 'Visa'],
    ['5555 55', 'Mastercard'],
    ['3782', 'American Express'],
    ['6011 11', 'Discover'],
    ['', undefined],
  ])('detects the brand of "%s" as %s', (cardNumber, expectedBrand) => {
    expect(getCardFormat(cardNumber).brand).toBe(expectedBrand);
  });
});
