import { devConsole } from './dev-servers';
import { waitUntil } from './wait-until';

/** Returns the first sign-in code that the dev SMTP server receives for `email`. */
export function waitForSignInCode(email: string): Promise<string> {
  return waitUntil(async () => {
    const emails = await devConsole.listEmails(email);
    return emails.flatMap(({ subject }) => subject.match(/^\d{6}/) ?? [])[0];
  });
}
