import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { DevAddresses } from '@/dev/addresses';
import type { DeviceToken, PushPayload } from '@/domain/notifications/notifications';
import type { PushService } from '@/services/interfaces/PushService';

const TOKEN_KEY = 'dev:pushToken';
const RECEIVED_COUNT_KEY = 'dev:receivedPushCount';
const POLL_INTERVAL_MS = 1500;

async function readToken(): Promise<DeviceToken | null> {
  const token = await AsyncStorage.getItem(TOKEN_KEY);
  return token ? { token, platform: 'ios' } : null;
}

/** Fires `onReceive` for what the dev PushSender has recorded. There is no system tray, so `onOpen` never fires. */
export function createFakePushService({ host, ports }: DevAddresses): PushService {
  async function takeNewPayloads(): Promise<PushPayload[]> {
    const deviceToken = await readToken();
    if (!deviceToken) return [];
    const payloads = (await (
      await fetch(`http://${host}:${ports.push}/${deviceToken.token}`)
    ).json()) as PushPayload[];
    const receivedCount = Number(await AsyncStorage.getItem(RECEIVED_COUNT_KEY));
    await AsyncStorage.setItem(RECEIVED_COUNT_KEY, String(payloads.length));
    return payloads.slice(receivedCount);
  }

  return {
    getToken: readToken,
    async register() {
      if (!(await readToken())) await AsyncStorage.setItem(TOKEN_KEY, randomUUID());
      return readToken();
    },
    unregister: () => AsyncStorage.multiRemove([TOKEN_KEY, RECEIVED_COUNT_KEY]),
    onReceive(handlePayload) {
      // Offline, the payloads wait for a later poll.
      const timer = setInterval(
        () =>
          void takeNewPayloads()
            .catch(() => [])
            .then((payloads) => payloads.forEach(handlePayload)),
        POLL_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    },
    onOpen: () => () => undefined,
  };
}
