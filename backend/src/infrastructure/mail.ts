import { createTransport } from 'nodemailer';
import { encodeWord } from 'nodemailer/lib/mime-funcs';
import type { SmsService } from './services';
import type { Settings } from './settings';

/** Plain text only, so nothing that a person typed can become markup. */
interface Mail {
  to: string;
  subject?: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

// Short, because a sign-in code is sent during the HTTP request.
const TIMEOUT_MS = 8000;

const MAX_ENCODED_WORD_LENGTH = 64;

// nodemailer leaves an ASCII subject as it is, so a mail client would decode a typed `=?utf-8?...?=`.
const escapeSubject = (subject?: string): string | undefined =>
  subject?.includes('=?') ? encodeWord(subject, 'B', MAX_ENCODED_WORD_LENGTH) : subject;

export function createSmtpMailer(settings: Settings): Mailer {
  const transport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      await transport
        .sendMail({
          from: settings.MAIL_FROM,
          to: { name: '', address: to },
          subject: escapeSubject(subject),
          text,
        })
        .catch(({ code, responseCode }: { code?: string; responseCode?: number }) => {
          // An SMTP error message often contains the recipient's address, which must not be logged.
          throw new Error(`SMTP delivery failed: ${responseCode ?? code}`);
        });
    },
  };
}

/** Sends SMS through an e-mail gateway. `{number}` in `address` is replaced by the ten digits. */
export const createGatewaySms = (mail: Mailer, address: string): SmsService => ({
  send: (to, text) => mail.send({ to: address.replace('{number}', to.slice('+1'.length)), text }),
});
