// This process's sockets, and the delivery of bus events to them.

import { FifoMap } from 'toad-cache';
import type { WebSocket } from 'ws';
import type { Context } from '../context';
import type { BusEvent } from '../event-bus';
import { Refusal } from '../refusal';
import { SocketConnection, type ConnectionHandlers } from './connection';

export interface SocketHandlers extends Omit<ConnectionHandlers, 'onAuthenticated'> {
  findActiveSessionIds(sessionIds: string[]): Promise<string[]>;
}

const RELAYED_ID_CAPACITY = 10_000;

export class SocketHub {
  private readonly connections = new Set<SocketConnection>();
  private readonly connectionsByUser = new Map<string, SocketConnection[]>();
  private readonly relayedMessageIds = new FifoMap<true>(RELAYED_ID_CAPACITY);
  private readonly connectionHandlers: ConnectionHandlers;

  constructor(
    private readonly context: Context,
    private readonly handlers: SocketHandlers,
  ) {
    this.connectionHandlers = {
      ...handlers,
      onAuthenticated: (connection, { userId }) =>
        this.connectionsByUser.set(userId, [...this.getUserConnections(userId), connection]),
    };
  }

  addSocket(socket: WebSocket): void {
    const connection = new SocketConnection(socket, this.context, this.connectionHandlers);
    this.connections.add(connection);
    socket.on('close', () => this.removeConnection(connection));
  }

  relayEvent(event: BusEvent): void {
    const recipients = event.to.flatMap((userId) => this.getUserConnections(userId));
    if (recipients.length === 0) return;
    if ('signedOut' in event) {
      const { sessionId } = event.signedOut;
      this.closeAsSignedOut(
        recipients.filter(({ caller }) => !sessionId || caller?.sessionId === sessionId),
      );
    } else if (event.frame.type !== 'message:new' || this.markRelayed(event.frame.message.id)) {
      for (const connection of recipients) connection.sendFrame(event.frame);
    }
  }

  broadcastResync(): void {
    for (const connection of this.connections) {
      if (connection.caller) connection.sendFrame({ type: 'resync' });
    }
  }

  checkHeartbeats(): void {
    for (const connection of this.connections) connection.checkHeartbeat();
  }

  /** Covers sessions that lapsed, and those whose `signedOut` event this process missed. */
  async closeEndedSessions(): Promise<void> {
    const sessions = [...this.connections].flatMap((connection) =>
      connection.caller ? [{ connection, id: connection.caller.sessionId }] : [],
    );
    if (sessions.length === 0) return;
    const activeIds = new Set(
      await this.handlers.findActiveSessionIds(sessions.map(({ id }) => id)),
    );
    const ended = sessions.filter(({ id }) => !activeIds.has(id));
    this.closeAsSignedOut(ended.map(({ connection }) => connection));
  }

  private closeAsSignedOut(connections: SocketConnection[]): void {
    for (const connection of connections) connection.closeWithError(new Refusal('UNAUTHENTICATED'));
  }

  private getUserConnections(userId: string): SocketConnection[] {
    return this.connectionsByUser.get(userId) ?? [];
  }

  private removeConnection(connection: SocketConnection): void {
    this.connections.delete(connection);
    if (!connection.caller) return;
    const { userId } = connection.caller;
    const remaining = this.getUserConnections(userId).filter((other) => other !== connection);
    if (remaining.length > 0) this.connectionsByUser.set(userId, remaining);
    else this.connectionsByUser.delete(userId);
  }

  /**
   * Returns false if `messageId` was relayed recently. A resent message is published again, because
   * the process that stored it may have crashed before publishing.
   */
  private markRelayed(messageId: string): boolean {
    if (this.relayedMessageIds.get(messageId)) return false;
    this.relayedMessageIds.set(messageId, true);
    return true;
  }
}
