import { EventEmitter } from 'node:events';
import type { PushService } from '@tuleruta/backend/infrastructure/services';
import type { PushPayload } from '@tuleruta/contract/schemas/notices';

export type SentPush = PushPayload & { userId: string; token: string };

const KEPT = 5000;

/** Records pushes in memory, and emits each for whoever plays the device. */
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
    if (this.isDown) throw new Error('Push is out of order');
    const push = { ...payload, userId };
    if (this.sent.push(push) > KEPT) this.sent.shift();
    this.emit('push', push);
  }

  /** Newest first. */
  listSent(userId: string | undefined): SentPush[] {
    return this.sent.filter((push) => !userId || push.userId === userId).reverse();
  }
}
