// Where e-mails and texts end up in development. E-mail arrives by real SMTP.

import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { SmsService } from '@tuleruta/backend/infrastructure/services';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface Delivery {
  channel: 'email' | 'sms';
  to: string;
  subject?: string;
  text: string;
}

/** `deliveries` must be newest first. */
export function findLatestCode(deliveries: Delivery[], to: string): string {
  const code = deliveries
    .filter((delivery) => delivery.to === to)
    .map(({ text }) => /^\d{6}\b/.exec(text)?.[0])
    .find(Boolean);
  if (!code) throw new Error(`No code was sent to ${to}`);
  return code;
}

export class Outbox extends EventEmitter<{ delivery: [Delivery] }> {
  /** Newest first. */
  readonly items: Delivery[] = [];
  /** While set, SMTP connections are refused. */
  isDown = false;

  readonly sms: SmsService = {
    send: async (to, text) => this.receive({ channel: 'sms', to, text }),
  };

  private readonly smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) =>
      done(this.isDown ? new Error('Simulated SMTP outage') : undefined),
    onData: (stream, { envelope }, done) => {
      simpleParser(stream).then(({ subject, text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          this.receive({ channel: 'email', to: address, subject, text: text.trim() });
        }
        done();
      }, done);
    },
    // Without a listener, a client that disconnects in mid-message would crash the process.
  }).on('error', () => undefined);

  /** Resolves to the SMTP_URL at which it listens. */
  async start(): Promise<string> {
    const socket = this.smtp.listen(0, '127.0.0.1');
    await once(socket, 'listening');
    return `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`;
  }

  stop(): Promise<void> {
    return new Promise((resolve) => this.smtp.close(resolve));
  }

  [Symbol.asyncDispose](): Promise<void> {
    return this.stop();
  }

  getLatestCode(to: string): string {
    return findLatestCode(this.items, to);
  }

  private receive(delivery: Delivery): void {
    this.items.unshift(delivery);
    this.emit('delivery', delivery);
  }
}
