import { parseArgs } from 'node:util';

import { getFirestore } from 'firebase-admin/firestore';

import { generateWebhookSecret, setRestaurantWebhook } from './catalog/restaurant-webhook';
import { connectToProject, runOperatorCommand } from './operator-command';

void runOperatorCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'rotate-secret': { type: 'boolean' } },
  });
  const [restaurantId, url, ...extraArguments] = positionals;
  if (!restaurantId || !url || extraArguments.length > 0) {
    throw new Error('Usage: npm run webhook:set -- RESTAURANT_ID URL [--rotate-secret]');
  }
  const { secret } = await setRestaurantWebhook(getFirestore(connectToProject()), {
    restaurantId,
    url,
    secret: values['rotate-secret'] ? generateWebhookSecret() : undefined,
  });
  return `Webhook URL: ${url}\nSigning secret: ${secret}`;
});
