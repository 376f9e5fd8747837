/** A WebSocket whose server accepts any token, answers pings and acknowledges messages. */
export class FakeSocket {
  static instances: FakeSocket[] = [];
  /** Frames of these types are recorded but get no reply. */
  static droppedTypes: string[] = [];
  static refusesConnections = false;

  static reset() {
    FakeSocket.instances = [];
    FakeSocket.droppedTypes = [];
    FakeSocket.refusesConnections = false;
  }

  static getSentFrames(type: string) {
    return FakeSocket.instances
      .flatMap(({ sentFrames }) => sentFrames)
      .filter((frame) => frame.type === type);
  }

  sentFrames = [];
  onopen = null;
  onmessage = null;
  onclose = null;

  constructor() {
    FakeSocket.instances.push(this);
    setTimeout(() => (FakeSocket.refusesConnections ? this.onclose?.() : this.onopen?.()));
  }

  send(data: string) {
    const frame = JSON.parse(data);
    this.sentFrames.push(frame);
    const reply = {
      auth: { type: 'ready' },
      ping: { type: 'pong' },
      'message:send': { type: 'message:ack', clientId: frame.clientId },
    }[frame.type];
    if (reply && !FakeSocket.droppedTypes.includes(frame.type)) {
      setTimeout(() => this.onmessage?.({ data: JSON.stringify(reply) }));
    }
  }

  close() {
    setTimeout(() => this.onclose?.());
  }
}
