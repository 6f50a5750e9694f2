import { createSignedHeaders } from './signature';

test('signs timestamp.rawBody with the same result as openssl dgst -sha256 -hmac', () => {
  const now = new Date('2027-01-08T20:00:00.999Z');

  expect(createSignedHeaders('{"note":"é"}', 'example-secret', now)).toMatchObject({
    'x-takewell-timestamp': '1799438400',
    'x-takewell-signature': '71afd92b799fc36927f6e0fb10965e47c52bfc30cf1ea8b1c997f2dcb16a2909',
  });
});
