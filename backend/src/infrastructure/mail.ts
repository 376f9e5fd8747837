import { createTransport } from 'nodemailer';
import type { SmsService } from './services';
import type { Settings } from './settings';

/** Plain text only, so nothing that a person typed can become markup. */
export interface Mail {
  to: string;
  subject?: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

// Someone is waiting on the sign-in screen.
const TIMEOUT_MS = 8000;

export function smtpMailer(settings: Settings): Mailer {
  const transport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      await transport
        .sendMail({ from: settings.MAIL_FROM, to: { name: '', address: to }, subject, text })
        .catch(({ code, responseCode }: { code?: string; responseCode?: number }) => {
          // A mail server's own words often quote the address, which must not reach a log.
          throw new Error(`SMTP delivery failed: ${responseCode ?? code}`);
        });
    },
  };
}

/** Texts by way of an e-mail-to-SMS gateway. `{number}` stands for the ten digits. */
export const gatewaySms = (mail: Mailer, address: string): SmsService => ({
  send: (to, text) => mail.send({ to: address.replace('{number}', to.slice('+1'.length)), text }),
});
