import { createHash } from 'node:crypto';
import type { CollectionReference, DocumentReference, Firestore, Timestamp } from 'firebase-admin/firestore';
import type { DeviceToken } from '@/domain/notifications/notifications';
import type { CreationFields } from '@/functions/src/firestore/createCreationFields';
import { getCollection } from '@/functions/src/firestore/getCollection';

/** It holds references only. What it shows is read, and checked, each time. */
export type Notification = { actorId: string } & (
  | { type: 'follower' | 'followRequest' }
  | { type: 'like' | 'share'; mediaId: string }
  | { type: 'comment'; mediaId: string; commentId: string }
  | { type: 'export'; exportId: string }
  | { type: 'post'; postId: string }
  | { type: 'event'; eventId: string }
  | { type: 'eventChanged' | 'eventCancelled'; eventId: string; revision: number }
  | { type: 'broadcast'; broadcastId: string }
);

type NotificationDocument = Notification & CreationFields;

/** The same event has the same id, so a recipient is notified of it once. */
export function getNotificationId(notification: Notification): string {
  const entries = Object.entries(notification).sort(([firstKey], [secondKey]) =>
    firstKey.localeCompare(secondKey),
  );
  return createHash('sha256').update(JSON.stringify(entries)).digest('hex').slice(0, 32);
}

export function getNotifications(
  firestore: Firestore,
  recipientId: string,
): CollectionReference<NotificationDocument> {
  return getCollection(firestore, `accounts/${recipientId}/notifications`);
}

interface PushTokenDocument extends DeviceToken {
  accountId: string;
  updatedAt: Timestamp;
}

export function getPushTokens(firestore: Firestore): CollectionReference<PushTokenDocument> {
  return getCollection(firestore, 'pushTokens');
}

/** Keyed by the token's hash, so registering a token takes it from the account that had it. */
export function getPushTokenRef(firestore: Firestore, token: string): DocumentReference<PushTokenDocument> {
  return getPushTokens(firestore).doc(createHash('sha256').update(token).digest('hex'));
}
