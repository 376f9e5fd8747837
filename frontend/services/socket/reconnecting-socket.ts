// An authenticated WebSocket that detects a dead connection and reconnects with backoff.

import type { ClientFrame, ServerFrame } from '@tuleruta/contract/socket';

interface SocketOptions {
  url: string;
  token: string;
  onFrame(frame: ServerFrame): void;
  onDisconnect(): void;
}

const CONNECT_TIMEOUT_MS = 15_000;
const IDLE_TIMEOUT_MS = 25_000;
const PONG_TIMEOUT_MS = 8000;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 20_000;
// Only a connection that lasted this long resets the backoff.
const STABLE_CONNECTION_MS = 10_000;

/** Jittered, so that clients do not all return at once after a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

export class ReconnectingSocket {
  private socket?: WebSocket;
  private readyAt?: number;
  private isAwaitingPong = false;
  private failureCount = 0;
  /** The next step of the current state: a reconnect, a ping or a timeout. */
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: SocketOptions) {}

  /** Connects now if disconnected. Otherwise pings, since a connection can die without an event. */
  ensureConnected(): void {
    if (!this.socket) this.connect();
    else if (this.readyAt !== undefined && !this.isAwaitingPong) this.sendPing();
  }

  /** Drops `frame` unless the socket is authenticated. Senders resend on the next `ready`. */
  sendFrame(frame: ClientFrame): void {
    if (this.readyAt !== undefined) this.socket?.send(JSON.stringify(frame));
  }

  /** Closes without reconnecting. */
  close(): void {
    clearTimeout(this.timer);
    if (this.socket) {
      this.socket.onopen = null;
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
    }
    this.socket = undefined;
    this.readyAt = undefined;
  }

  private connect(): void {
    const socket = new WebSocket(this.options.url);
    const authFrame: ClientFrame = { type: 'auth', token: this.options.token };
    socket.onopen = () => socket.send(JSON.stringify(authFrame));
    socket.onmessage = ({ data }) => this.receiveFrame(JSON.parse(data) as ServerFrame);
    socket.onclose = () => this.scheduleReconnect();
    // Every error is followed by `close`.
    socket.onerror = () => undefined;
    this.socket = socket;
    this.setTimer(() => this.scheduleReconnect(), CONNECT_TIMEOUT_MS);
  }

  private receiveFrame(frame: ServerFrame): void {
    if (frame.type === 'ready') this.readyAt = Date.now();
    this.isAwaitingPong = false;
    this.setTimer(() => this.sendPing(), IDLE_TIMEOUT_MS);
    this.options.onFrame(frame);
  }

  private sendPing(): void {
    this.isAwaitingPong = true;
    this.setTimer(() => this.scheduleReconnect(), PONG_TIMEOUT_MS);
    this.sendFrame({ type: 'ping' });
  }

  private scheduleReconnect(): void {
    const wasStable =
      this.readyAt !== undefined && Date.now() - this.readyAt >= STABLE_CONNECTION_MS;
    if (wasStable) this.failureCount = 0;
    this.close();
    this.setTimer(() => this.connect(), getReconnectDelayMs(this.failureCount++));
    this.options.onDisconnect();
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
