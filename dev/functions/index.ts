import { onRequest } from 'firebase-functions/https';

import { getPorts } from '@/dev/ports';
import { createFunctions } from '@/functions/src/create-functions';

import { createDevFunctionDependencies } from './dependencies';

const dependencies = createDevFunctionDependencies(getPorts());
const functions = createFunctions(() => dependencies);

export = {
  ...functions,
  // The emulator ignores schedules, so a timer in the dev backend requests this function.
  runScheduledFunctions: onRequest(async (_request, response) => {
    const event = { scheduleTime: dependencies.getNow().toISOString() };
    await Promise.all([
      functions.reconcileOrders.run(event),
      functions.resumeAccountDeletions.run(event),
    ]);
    response.sendStatus(204);
  }),
};
