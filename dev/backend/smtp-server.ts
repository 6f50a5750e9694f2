import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { Email } from '@/functions/src/messaging/email-sender';

import { LOOPBACK_HOST } from '@/dev/urls';

export interface ReceivedEmail extends Email {
  id: string;
  /** ISO 8601. */
  receivedAt: string;
}

/** Starts an SMTP server on loopback that keeps every message in memory and relays none. */
export async function startSmtpServer(port: number) {
  const emails: ReceivedEmail[] = [];

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        emails.push({
          id: randomUUID(),
          receivedAt: new Date().toISOString(),
          to: envelope.rcptTo.map((recipient) => recipient.address).join(', '),
          subject,
          text,
          html: html || '',
        });
        callback();
      }, callback);
    },
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');

  return {
    /** Returns the messages to `recipient`, or all of them, oldest first. */
    listEmails: (recipient?: string) =>
      emails.filter(({ to }) => !recipient || to.toLowerCase() === recipient.toLowerCase()),
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}

export type SmtpServer = Awaited<ReturnType<typeof startSmtpServer>>;
