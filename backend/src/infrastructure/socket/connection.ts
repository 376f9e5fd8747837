// One client's WebSocket: authentication, frame order, and the limits on what it may consume.

import type { ClientFrame, ServerFrame } from '@tuleruta/contract/socket';
import type { WebSocket } from 'ws';
import type { Context } from '../context';
import type { Authenticate, Caller } from '../http/api';
import { toErrorBody } from '../http/errors';
import { enforceRateLimit } from '../rate-limiter';
import { refuse } from '../refusal';
import { parseFrame, type InvalidFrame } from './frames';

/** A frame that a module handles, as opposed to those of the protocol itself. */
export type CommandFrame = Exclude<ClientFrame, { type: 'auth' | 'ping' }>;

export interface ConnectionHandlers {
  authenticate: Authenticate;
  /** Called in the order of arrival, without waiting for earlier calls. Resolves to the reply. */
  handleCommand(caller: Caller, frame: CommandFrame): Promise<ServerFrame | undefined>;
  onAuthenticated(connection: SocketConnection, caller: Caller): void;
}

const AUTH_TIMEOUT_MS = 15_000;
const MAX_PENDING_FRAMES = 100;
const MAX_BUFFERED_BYTES = 1024 * 1024;
// The rate limiter costs a query, so it counts blocks of frames: 300 frames a minute for a user.
const FRAMES_PER_BLOCK = 10;
const BLOCK_RATE = { calls: 30, minutes: 1 };
const POLICY_VIOLATION = 1008;

export class SocketConnection {
  caller?: Caller;
  private frameCount = 0;
  private pendingFrameCount = 0;
  private isAwaitingPong = false;
  private lastAdmission: Promise<Caller | undefined> = Promise.resolve(undefined);
  private readonly authTimer: NodeJS.Timeout;

  constructor(
    private readonly socket: WebSocket,
    private readonly context: Context,
    private readonly handlers: ConnectionHandlers,
  ) {
    // No UNAUTHENTICATED frame here: the app would sign out over what is only a slow network.
    this.authTimer = setTimeout(() => socket.terminate(), AUTH_TIMEOUT_MS);
    socket.on('message', (data) => void this.receiveFrame(String(data)));
    // ws answers each protocol ping by itself, which also fills the send buffer.
    socket.on('ping', () => this.enforceBufferLimit());
    socket.on('pong', () => (this.isAwaitingPong = false));
    socket.on('close', () => clearTimeout(this.authTimer));
  }

  private get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  sendFrame(frame: ServerFrame): void {
    if (!this.isOpen) return;
    this.socket.send(JSON.stringify(frame));
    this.enforceBufferLimit();
  }

  closeWithError(error: unknown): void {
    this.sendError(error);
    this.socket.close(POLICY_VIOLATION);
  }

  /** Terminates the socket if the previous ping is still unanswered. */
  checkHeartbeat(): void {
    if (this.isAwaitingPong) return this.socket.terminate();
    this.isAwaitingPong = true;
    this.socket.ping();
  }

  private enforceBufferLimit(): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) this.socket.terminate();
  }

  private sendError(error: unknown, clientId?: string): void {
    this.sendFrame({ type: 'error', code: toErrorBody(error, this.context.log).code, clientId });
  }

  private async receiveFrame(text: string): Promise<void> {
    if (!this.isOpen) return;
    if (++this.pendingFrameCount === MAX_PENDING_FRAMES) this.socket.pause();
    const frame = parseFrame(text);
    // Admission is sequential, to keep frames in order. Handling overlaps, so that it can batch.
    this.lastAdmission = this.lastAdmission.then(() => this.admitFrame(frame));
    const caller = await this.lastAdmission;
    if (caller) await this.answerFrame(caller, frame);
    if (--this.pendingFrameCount === 0 && this.socket.isPaused) this.socket.resume();
  }

  /** Returns the caller, or closes the socket and returns undefined. */
  private async admitFrame(frame: ClientFrame | InvalidFrame): Promise<Caller | undefined> {
    if (!this.isOpen) return undefined;
    try {
      const caller = this.caller ?? (await this.authenticateFrame(frame));
      if (this.frameCount++ % FRAMES_PER_BLOCK === 0) {
        await enforceRateLimit(this.context, caller, 'socket frames', BLOCK_RATE);
      }
      if (!this.isOpen) return undefined;
      if (!this.caller) this.acceptCaller(caller);
      return caller;
    } catch (error) {
      this.closeWithError(error);
      return undefined;
    }
  }

  private authenticateFrame(frame: ClientFrame | InvalidFrame): Promise<Caller> {
    if (frame.type !== 'auth') refuse('UNAUTHENTICATED');
    return this.handlers.authenticate(this.context, frame.token);
  }

  private acceptCaller(caller: Caller): void {
    clearTimeout(this.authTimer);
    this.caller = caller;
    this.handlers.onAuthenticated(this, caller);
    this.sendFrame({ type: 'ready' });
  }

  private async answerFrame(caller: Caller, frame: ClientFrame | InvalidFrame): Promise<void> {
    // A socket keeps the session of its first `auth` frame.
    if (frame.type === 'auth') return;
    if (frame.type === 'ping') return this.sendFrame({ type: 'pong' });
    try {
      if (frame.type === 'invalid') refuse('INVALID_INPUT');
      const reply = await this.handlers.handleCommand(caller, frame);
      if (reply) this.sendFrame(reply);
    } catch (error) {
      this.sendError(error, 'clientId' in frame ? frame.clientId : undefined);
    }
  }
}
