import type { DeviceToken, PushPayload } from '@/domain/notifications/notifications';

export interface PushSender {
  send(token: DeviceToken, payload: PushPayload): Promise<void>;
}
