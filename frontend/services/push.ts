import type { PushPayload } from '@tuleruta/contract/schemas/notices';

export interface ReceivedPush extends PushPayload {
  /** True when the user tapped the notification, false when it arrived in the foreground. */
  wasTapped: boolean;
}

export interface PushService {
  /** Requests permission if needed. Returns the device token, or null if permission is denied. */
  register(): Promise<string | null>;
  /** Also delivers the tap that launched the app. Returns an unsubscribe function. */
  onReceive(handler: (push: ReceivedPush) => void): () => void;
}
