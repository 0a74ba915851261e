import type { DeviceToken, PushPayload } from '@/domain/notifications/notifications';
import type { PushSender } from '@/functions/src/services/interfaces/PushSender';

const REQUEST_TIMEOUT_MS = 10_000;
const PLATFORM_CODES = { ios: 1, android: 2 };

export interface PushGatewayConfig {
  url: string;
  accessToken: string;
  /** The iOS bundle identifier, which APNs calls the topic. */
  iosTopic: string;
}

/** Posts to a gateway that holds the APNs and FCM credentials. The body has the format of Gorush's /api/push. */
export class HttpPushSender implements PushSender {
  constructor(private readonly config: PushGatewayConfig) {}

  async send({ token, platform }: DeviceToken, { title, body, link }: PushPayload): Promise<void> {
    const notification = {
      tokens: [token],
      platform: PLATFORM_CODES[platform],
      ...(platform === 'ios' ? { topic: this.config.iosTopic } : {}),
      title,
      message: body,
      // expo-notifications reads a notification's data from "body", which FCM carries as a JSON string.
      data: { body: platform === 'ios' ? { link } : JSON.stringify({ link }) },
    };
    const response = await fetch(this.config.url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${this.config.accessToken}` },
      body: JSON.stringify({ notifications: [notification] }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`the push gateway returned status ${response.status}`);
  }
}
