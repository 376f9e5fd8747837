// Carries events between server processes over PostgreSQL's LISTEN and NOTIFY.

import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ServerFrame } from '@tuleruta/contract/socket';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';

export type BusEvent =
  | { to: string[]; frame: ServerFrame }
  /** Closes the sockets of one session, or of all of them. */
  | { to: string[]; signedOut: { sessionId?: string } };

const CHANNEL = 'tuleruta_events';
const PING_INTERVAL_MS = 1000;
const PING_TIMEOUT_MS = 3000;
// Keeps a payload under NOTIFY's 8,000 bytes.
const RECIPIENTS_PER_PAYLOAD = 100;

function toPayloads(event: BusEvent): string[] {
  const to = [...new Set(event.to)];
  const payloads: string[] = [];
  while (to.length > 0) {
    payloads.push(JSON.stringify({ ...event, to: to.splice(0, RECIPIENTS_PER_PAYLOAD) }));
  }
  return payloads;
}

/** Emits `connected` each time that it starts listening: events before that may have been missed. */
export class EventBus extends EventEmitter<{ event: [BusEvent]; connected: [] }> {
  private readonly stopping = new AbortController();
  private listening?: Promise<void>;

  constructor(
    private readonly pool: pg.Pool,
    private readonly log: FastifyBaseLogger,
  ) {
    super();
  }

  /** Never rejects: the transaction has committed, and clients resync after a reconnection. */
  async publish(events: BusEvent[]): Promise<void> {
    const payloads = events.flatMap(toPayloads);
    if (payloads.length === 0) return;
    await this.pool
      .query({
        name: 'publish',
        text: `SELECT pg_notify('${CHANNEL}', payload) FROM unnest($1::text[]) AS payload`,
        values: [payloads],
      })
      .catch((err: unknown) => this.log.warn({ err }, 'events were not published'));
  }

  async start(): Promise<void> {
    const connected = new Promise<void>((resolve) => this.once('connected', resolve));
    this.listening = this.listenUntilStopped();
    await connected;
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    await this.listening;
  }

  /** Resolves to false if the bus is stopped first. */
  private waitForNextPing(): Promise<boolean> {
    return sleep(PING_INTERVAL_MS, true, { signal: this.stopping.signal }).catch(() => false);
  }

  private async listenUntilStopped(): Promise<void> {
    do {
      await this.listen().catch((err: unknown) =>
        this.log.warn({ err }, 'event bus connection lost'),
      );
    } while (await this.waitForNextPing());
  }

  private async listen(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.pool.options.connectionString,
      application_name: CHANNEL,
      connectionTimeoutMillis: PING_TIMEOUT_MS,
      query_timeout: PING_TIMEOUT_MS,
    });
    // A dead connection may emit no error, so only the ping below detects its loss.
    client.on('error', () => undefined);
    client.on('notification', ({ payload }) => {
      if (payload) this.emit('event', JSON.parse(payload) as BusEvent);
    });
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
      this.emit('connected');
      while (await this.waitForNextPing()) await client.query('SELECT 1');
    } finally {
      await client.end();
    }
  }
}
