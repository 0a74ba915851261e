import * as logger from 'firebase-functions/logger';
import { getPushTokens } from './notificationDocuments';
import {
  hasActorName,
  NOTIFICATION_TYPES,
  type NotificationType,
} from '@/domain/notifications/notifications';
import type { OwnerAccess } from '@/functions/src/access/AccessReader';
import { getAccountSettingsRef } from '@/functions/src/accounts/accountDocuments';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

/** Pushes to each device of `actor.viewer`, unless they turned the category off. A failed send is dropped. */
export async function sendPush(
  { firestore, pushSender }: ServerServices,
  actor: OwnerAccess,
  type: NotificationType,
  link: string,
): Promise<void> {
  const recipientId = actor.viewer.id;
  const tokens = await getPushTokens(firestore).where('accountId', '==', recipientId).get();
  if (tokens.empty) return;
  const { category, text } = NOTIFICATION_TYPES[type];
  const settings = (await getAccountSettingsRef(firestore, recipientId).get()).data();
  if (!settings || settings.mutedNotifications.includes(category)) return;

  const body = hasActorName(type) ? `${actor.account.displayName} ${text}` : text;
  const payload = { title: 'Dayroll', body, link };
  await Promise.all(
    tokens.docs.map((snapshot) => {
      const { token, platform } = snapshot.data();
      return pushSender
        .send({ token, platform }, payload)
        .catch((error: unknown) => logger.warn(`dropped a push of type "${type}"`, error));
    }),
  );
}
