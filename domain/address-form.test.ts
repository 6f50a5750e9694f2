import { createAddress, suggestAddressLabel, validateAddressForm } from './address-form';
import type { AddressFormValues } from './address-form';

const MATCH = { city: 'Portland', state: 'OR', zip: '97205', lat: 45.52, lng: -122.71 };

function buildValues(overrides: Partial<AddressFormValues> = {}): AddressFormValues {
  return {
    label: 'Home',
    line1: '910 SW Park Ave',
    line2: '',
    zip: '97205',
    phone: '',
    ...overrides,
  };
}

describe('validateAddressForm', () => {
  test('accepts an address with no apartment and no phone', () => {
    expect(validateAddressForm(buildValues(), { isPhoneRequired: false })).toStrictEqual({});
  });

  test('requires a phone for delivery', () => {
    expect(validateAddressForm(buildValues(), { isPhoneRequired: true })).toEqual({
      phone: 'Enter a number that the driver can call',
    });
  });

  test.each([
    ['label', ' ', 'Name this address, like Home or Work'],
    ['line1', ' ', 'Enter the street and number'],
    ['line2', 'a'.repeat(101), 'Use up to 100 characters'],
    ['zip', '9720', 'Enter all 5 digits'],
    ['phone', '555-0142', 'Enter all 10 digits, with the area code'],
  ])('names the cause of an invalid %s', (field, text, expectedError) => {
    const errors = validateAddressForm(buildValues({ [field]: text }), { isPhoneRequired: false });

    expect(errors).toEqual({ [field]: expectedError });
  });
});

describe('createAddress', () => {
  test('trims the fields, parses the phone and takes the location from the match', () => {
    const values = buildValues({ label: ' Home ', line2: ' Apt 4B ', phone: '503.555.0142' });

    expect(createAddress('address-1', values, MATCH)).toEqual({
      ...MATCH,
      id: 'address-1',
      label: 'Home',
      line1: '910 SW Park Ave',
      line2: 'Apt 4B',
      phone: '+15035550142',
    });
  });

  test.each([
    ['910 SW Park Ave, Portland, OR 97205, USA', '910 SW Park Ave'],
    ['910 SW Park Ave, portland or 97205', '910 SW Park Ave'],
    ['910 SW Park Ave, Unit 2, Portland', '910 SW Park Ave, Unit 2'],
    ['Smith Hall, Portland State University', 'Smith Hall, Portland State University'],
  ])('stores the street %j as %j', (line1, expectedLine1) => {
    expect(createAddress('address-1', buildValues({ line1 }), MATCH).line1).toBe(expectedLine1);
  });
});

test.each([
  [[], 'Home'],
  [['home'], 'Work'],
  [['Home', 'Work'], 'Other'],
])('suggests for the used labels %j the label %s', (labels, expectedLabel) => {
  expect(suggestAddressLabel(labels.map((label) => ({ label })))).toBe(expectedLabel);
});
