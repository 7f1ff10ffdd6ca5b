import { createTransport } from 'nodemailer';
import type { Mailer } from '../ports.ts';
import { ProviderError } from './providerHttp.ts';

type SmtpOptions = { url: string; fromAddress: string; adminAddress: string; timeoutMs: number };

export function createSmtpMailer({
  url,
  fromAddress,
  adminAddress,
  timeoutMs,
}: SmtpOptions): Mailer {
  const transport = createTransport({
    url,
    // A password is never sent in plain text.
    requireTLS: new URL(url).password !== '',
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async sendAdminMail({ subject, text }) {
      await transport
        .sendMail({ from: fromAddress, to: adminAddress, subject, text })
        .catch((error: NodeJS.ErrnoException) => {
          throw new ProviderError('SMTP', 'delivery failed', error.code);
        });
    },
  };
}
