import { z } from 'zod';

import { parseEnvironment } from './environment';

const schema = z.object({ GATEWAY_URL: z.url(), API_KEY: z.string().min(1) });

test('returns only the variables of the schema', () => {
  const variables = { GATEWAY_URL: 'https://gateway.example', API_KEY: 'key' };

  expect(parseEnvironment(schema, { ...variables, HOME: '/home' })).toEqual(variables);
});

test('names every missing variable', () => {
  expect(() => parseEnvironment(schema, { API_KEY: '' })).toThrow(
    'GATEWAY_URL is not set; API_KEY is not set',
  );
});

test('names an invalid variable', () => {
  expect(() => parseEnvironment(schema, { GATEWAY_URL: 'gateway', API_KEY: 'key' })).toThrow(
    'GATEWAY_URL is invalid',
  );
});
