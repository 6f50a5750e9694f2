import type { Dependencies } from '../dependencies';
import { geocodeAddress } from './geocode-address';

const callAsGuest = (data: unknown) => geocodeAddress({} as Dependencies, { data });

test('returns matches to a guest', async () => {
  expect(await callAsGuest({ query: '02134' })).toMatchObject({ matches: [{ zip: '02134' }] });
});

test.each([
  ['a number', 97201],
  ['201 characters', 'a'.repeat(201)],
])('rejects a query of %s', async (_description, query) => {
  await expect(callAsGuest({ query })).rejects.toMatchObject({ code: 'invalid-argument' });
});
