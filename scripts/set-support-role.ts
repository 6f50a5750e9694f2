import { parseArgs } from 'node:util';

import { createAdminClients } from '@/functions/src/admin';

import { connectToProject, runOperatorCommand } from './operator-command';
import { grantSupportRole, revokeSupportRole } from './support-role';

void runOperatorCommand(async () => {
  const [action, email, ...extraArguments] = parseArgs({ allowPositionals: true }).positionals;
  if ((action !== 'grant' && action !== 'revoke') || !email || extraArguments.length > 0) {
    throw new Error('Usage: npm run support:role -- grant|revoke EMAIL');
  }

  const clients = createAdminClients(connectToProject());
  if (action === 'grant') {
    await grantSupportRole(clients, email);
    return `${email} has the support role from the next sign-in.`;
  }
  await revokeSupportRole(clients, email);
  return `${email} has no support role. An open session keeps its access for up to an hour.`;
});
