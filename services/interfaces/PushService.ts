import type { DeviceToken, PushPayload } from '@/domain/notifications/notifications';

export interface PushService {
  /** Requests the permission on first use. Returns null if it is refused. */
  register(): Promise<DeviceToken | null>;
  /** Returns null without the permission, and never asks for it. */
  getToken(): Promise<DeviceToken | null>;
  /** Makes the device's token invalid. */
  unregister(): Promise<void>;
  /** A push that arrives while the app is open. Returns a function that unsubscribes. */
  onReceive(handlePayload: (payload: PushPayload) => void): () => void;
  /** A tap on a system notification, also the one that launched the app. Returns a function that unsubscribes. */
  onOpen(handlePayload: (payload: PushPayload) => void): () => void;
}
