import { EventEmitter } from 'node:events';
import type { PushService } from '@tuleruta/backend/infrastructure/services';
import type { PushPayload } from '@tuleruta/contract/schemas/notices';

export type SentPush = PushPayload & { userId: string; token: string };

const MAX_RECORDED_PUSHES = 5000;

/** Records pushes in memory, and emits each as a `push` event. */
export class LocalPush extends EventEmitter<{ push: [SentPush] }> implements PushService {
  /** While set, every send fails. */
  isDown = false;
  private readonly sent: SentPush[] = [];

  constructor() {
    super();
    // Each open app listens.
    this.setMaxListeners(0);
  }

  async send(userId: string, payload: PushPayload & { token: string }): Promise<void> {
    if (this.isDown) throw new Error('Simulated push outage');
    const push = { ...payload, userId };
    if (this.sent.push(push) > MAX_RECORDED_PUSHES) this.sent.shift();
    this.emit('push', push);
  }

  /** Newest first. */
  listSent(userId: string | undefined): SentPush[] {
    return this.sent.filter((push) => !userId || push.userId === userId).reverse();
  }

  clearSent(): void {
    this.sent.length = 0;
  }
}
