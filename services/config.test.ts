import { parseConfig } from './config';

test('names a missing variable', () => {
  expect(() => parseConfig({})).toThrow('TAKEWELL_FIREBASE_PROJECT_ID is not set');
});

test('names a variable with an invalid value', () => {
  expect(() => parseConfig({ TAKEWELL_SUPPORT_PHONE: '555-0100' })).toThrow(
    'TAKEWELL_SUPPORT_PHONE is invalid (must be +1 followed by 10 digits)',
  );
});
