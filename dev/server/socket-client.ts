// Uses the WebSocket as the app does: for demo data, tests and benchmarks.

import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import type { QuickReply } from '@tuleruta/contract/quick-replies';
import type { Message } from '@tuleruta/contract/schemas/chat';
import type { ServerFrame } from '@tuleruta/contract/socket';
import { WebSocket } from 'ws';
import type { ApiClient } from './api-client';

type FrameOfType<Type> = Extract<ServerFrame, { type: Type }>;

export class SocketClient extends EventEmitter<{ frame: [ServerFrame] }> {
  /** Every frame received so far. */
  readonly frames: ServerFrame[] = [];
  /** Resolves with the close code. */
  readonly closed: Promise<number>;

  private constructor(readonly socket: WebSocket) {
    super();
    // Each pending `waitForFrame` adds a listener.
    EventEmitter.setMaxListeners(0, this, socket);
    this.closed = new Promise((resolve) => socket.once('close', resolve));
    // Every error is followed by `close`.
    socket.on('error', () => undefined);
    socket.on('message', (data) => {
      const frame = JSON.parse(String(data)) as ServerFrame;
      this.frames.push(frame);
      this.emit('frame', frame);
    });
  }

  static async openUnauthenticated(serverUrl: string): Promise<SocketClient> {
    const client = new SocketClient(new WebSocket(`${serverUrl}/api/socket`));
    await once(client.socket, 'open');
    return client;
  }

  /** Resolves once the server has accepted the token. */
  static async connect({ url, token }: Pick<ApiClient, 'url' | 'token'>): Promise<SocketClient> {
    const client = await SocketClient.openUnauthenticated(url);
    client.sendFrame({ type: 'auth', token });
    await client.waitForFrame(({ type }) => type === 'ready');
    return client;
  }

  sendFrame(frame: unknown): void {
    this.socket.send(JSON.stringify(frame));
  }

  getFrames<Type extends ServerFrame['type']>(type: Type): FrameOfType<Type>[] {
    return this.frames.filter((frame): frame is FrameOfType<Type> => frame.type === type);
  }

  /** Resolves with the next matching frame. Rejects, with any refusal's `code`, if the socket closes. */
  waitForFrame(isMatch: (frame: ServerFrame) => boolean): Promise<ServerFrame> {
    return new Promise((resolve, reject) => {
      const onClose = (): void => {
        const lastFrame = this.frames.at(-1);
        const error = new Error(`The socket closed after ${JSON.stringify(lastFrame)}`);
        reject(Object.assign(error, lastFrame?.type === 'error' && { code: lastFrame.code }));
      };
      const onFrame = (frame: ServerFrame): void => {
        if (!isMatch(frame)) return;
        this.off('frame', onFrame).socket.off('close', onClose);
        resolve(frame);
      };
      if (this.socket.readyState === WebSocket.CLOSED) onClose();
      else this.on('frame', onFrame).socket.once('close', onClose);
    });
  }

  /** Resolves with the stored message. Rejects with an error that has the refusal's `code`. */
  async sendMessage(
    conversationId: string,
    body: string,
    { clientId = randomUUID(), quickReply }: { clientId?: string; quickReply?: QuickReply } = {},
  ): Promise<Message> {
    this.sendFrame({ type: 'message:send', clientId, conversationId, body, quickReply });
    const reply = await this.waitForFrame(
      (frame) => 'clientId' in frame && frame.clientId === clientId,
    );
    if (reply.type === 'message:ack') return reply.message;
    throw Object.assign(new Error(`message:send was refused: ${JSON.stringify(reply)}`), reply);
  }

  /** Resolves once the receipt is stored. Without `seq`, marks every message so far. */
  async markRead(conversationId: string, seq?: number): Promise<void> {
    this.sendFrame({ type: 'read', conversationId, seq });
    await this.waitForFrame(
      (frame) => frame.type === 'read' && frame.conversationId === conversationId,
    );
  }

  close(): void {
    this.socket.terminate();
  }
}

/** Sends one message over a socket that is opened for it alone. */
export async function sendSingleMessage(
  sender: Pick<ApiClient, 'url' | 'token'>,
  conversationId: string,
  body: string,
  clientId?: string,
): Promise<Message> {
  const client = await SocketClient.connect(sender);
  return client.sendMessage(conversationId, body, { clientId }).finally(() => client.close());
}
