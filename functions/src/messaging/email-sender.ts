import { createTransport } from 'nodemailer';

export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface EmailSender {
  /** Resolves once the SMTP server has accepted `email`. */
  sendEmail(email: Email): Promise<void>;
}

interface EmailSenderOptions {
  /** For example `smtps://user:password@smtp.example.com:465`. */
  smtpUrl: string;
  fromAddress: string;
  timeoutMs: number;
}

export function createEmailSender({
  smtpUrl,
  fromAddress,
  timeoutMs,
}: EmailSenderOptions): EmailSender {
  // nodemailer reads options only from the query string when it is given a URL.
  const url = new URL(smtpUrl);
  for (const optionName of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(optionName, String(timeoutMs));
  }
  const transport = createTransport(url.href);

  return {
    async sendEmail(email) {
      await transport.sendMail({ ...email, from: { name: 'Takewell', address: fromAddress } });
    },
  };
}
