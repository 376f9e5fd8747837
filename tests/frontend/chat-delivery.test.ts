// Timeouts and backoff of the socket and the outbox, on fake timers.

import { onlineManager } from '@tanstack/react-query';
import { HOUR_MS, MINUTE_MS } from '@tuleruta/contract/calendar';
import {
  enqueueMessage,
  enqueueRead,
  markMessageSent,
  retryMessage,
  useOutboxStore,
} from '@/services/chat/outbox';
import { OutboxSender } from '@/services/chat/outbox-sender';
import { ReconnectingSocket } from '@/services/socket/reconnecting-socket';
import { FakeSocket } from './support/fake-socket';

const ROUND_TRIPS_MS = 100;
let socket;
let sender;
let stopSender;

const enqueueBodies = (...bodies) =>
  bodies.forEach((body) => enqueueMessage({ conversationId: 'chat', body, quickReply: null }));
const getOutbox = () => useOutboxStore.getState().messages;
const getStatuses = () => getOutbox().map(({ status }) => status);
const getSentBodies = () => FakeSocket.getSentFrames('message:send').map(({ body }) => body);

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.WebSocket = FakeSocket;
  FakeSocket.reset();
  onlineManager.setOnline(true);
  useOutboxStore.setState({ messages: [], readSeqs: {} });
  socket = new ReconnectingSocket({
    url: 'ws://fake',
    token: 'token',
    onFrame(frame) {
      if (frame.type === 'ready') sender.restart();
      if (frame.type === 'message:ack') markMessageSent(frame.clientId);
    },
    onDisconnect: jest.fn(),
  });
  sender = new OutboxSender(socket);
  stopSender = sender.start();
  socket.ensureConnected();
  jest.advanceTimersByTime(ROUND_TRIPS_MS);
});

afterEach(() => {
  stopSender();
  socket.close();
  jest.useRealTimers();
});

describe('the socket', () => {
  test('keeps one connection while pings are answered', () => {
    jest.advanceTimersByTime(HOUR_MS);
    expect(FakeSocket.instances).toHaveLength(1);
  });

  test('replaces a connection that died without an event', () => {
    FakeSocket.droppedTypes = ['ping'];
    jest.advanceTimersByTime(35_000);
    expect(FakeSocket.getSentFrames('auth')).toHaveLength(2);
  });

  test('backs off to one attempt every 10 to 20 seconds', () => {
    FakeSocket.refusesConnections = true;
    FakeSocket.instances[0].close();
    jest.advanceTimersByTime(MINUTE_MS);
    FakeSocket.instances = [];
    jest.advanceTimersByTime(10 * MINUTE_MS);
    expect(FakeSocket.instances.length).toBeGreaterThanOrEqual(30);
    expect(FakeSocket.instances.length).toBeLessThanOrEqual(60);
  });

  test('does not reconnect after close()', () => {
    socket.close();
    jest.advanceTimersByTime(HOUR_MS);
    expect(FakeSocket.instances).toHaveLength(1);
  });
});

describe('the outbox', () => {
  test('stays "sending" for as long as the app is offline', () => {
    onlineManager.setOnline(false);
    enqueueBodies('first');
    jest.advanceTimersByTime(HOUR_MS);
    expect(getStatuses()).toEqual(['sending']);
  });

  test('resends an unacknowledged message before it sends the next', () => {
    FakeSocket.droppedTypes = ['message:send'];
    enqueueBodies('first', 'second');
    FakeSocket.droppedTypes = [];
    jest.advanceTimersByTime(MINUTE_MS);
    expect(getSentBodies()).toEqual(['first', 'first', 'second']);
    expect(getStatuses()).toEqual(['sent', 'sent']);
  });

  test('fails a message and those behind it after three timeouts while online', () => {
    FakeSocket.droppedTypes = ['message:send'];
    enqueueBodies('first', 'second');
    jest.advanceTimersByTime(MINUTE_MS);
    expect(getSentBodies()).toEqual(['first', 'first', 'first']);
    expect(getStatuses()).toEqual(['failed', 'failed']);
  });

  test('retries a failed message with its original clientId', () => {
    FakeSocket.droppedTypes = ['message:send'];
    enqueueBodies('first');
    jest.advanceTimersByTime(MINUTE_MS);
    const [{ clientId }] = getOutbox();
    retryMessage(clientId);
    expect(FakeSocket.getSentFrames('message:send')).toMatchObject(Array(4).fill({ clientId }));
  });

  test('resends timed-out messages by itself on a new connection', () => {
    FakeSocket.droppedTypes = ['message:send'];
    enqueueBodies('first', 'second');
    jest.advanceTimersByTime(MINUTE_MS);
    FakeSocket.droppedTypes = [];
    FakeSocket.instances[0].close();
    jest.advanceTimersByTime(MINUTE_MS);
    expect(getStatuses()).toEqual(['sent', 'sent']);
  });

  test('does not let a new message overtake one that timed out', () => {
    FakeSocket.droppedTypes = ['message:send'];
    enqueueBodies('first');
    jest.advanceTimersByTime(MINUTE_MS);
    FakeSocket.droppedTypes = [];
    FakeSocket.instances[0].sentFrames = [];
    enqueueBodies('second');
    jest.advanceTimersByTime(ROUND_TRIPS_MS);
    expect(getSentBodies()).toEqual(['first', 'second']);
  });

  test.each([
    ['CHAT_CLOSED', 'failed'],
    ['UNAVAILABLE', 'sending'],
  ])('leaves a message refused with %s as "%s"', (code, status) => {
    enqueueBodies('first');
    sender.handleRefusal(getOutbox()[0].clientId, code);
    expect(getStatuses()).toEqual([status]);
  });

  test('sends the latest read position once it has reconnected', () => {
    socket.close();
    enqueueRead('chat', 3);
    enqueueRead('chat', 5);
    socket.ensureConnected();
    jest.advanceTimersByTime(ROUND_TRIPS_MS);
    expect(FakeSocket.getSentFrames('read')).toEqual([
      { type: 'read', conversationId: 'chat', seq: 5 },
    ]);
  });
});
