import { getCallerAddress } from './caller-address';

test.each([
  ['203.0.113.7', '203.0.113.7'],
  ['198.51.100.1, 198.51.100.2, 203.0.113.7', '203.0.113.7'],
  ['2001:db8:1:2:aaaa:bbbb:cccc:dddd', '2001:db8:1:2'],
  ['2001:db8::1', '2001:db8:0:0'],
  ['2001:db8::2:3:4:5:6', '2001:db8:0:2'],
  ['::ffff:203.0.113.7', '::ffff:203.0.113.7'],
  [undefined, 'unknown'],
])('reads X-Forwarded-For "%s" as the caller "%s"', (header, expectedAddress) => {
  const request = { data: null, rawRequest: { headers: { 'x-forwarded-for': header } } };

  expect(getCallerAddress(request)).toBe(expectedAddress);
});
