import { FieldPath, GrpcStatus, type Query } from 'firebase-admin/firestore';
import { getNotificationId, getNotifications, type Notification } from './notificationDocuments';
import { readNotificationSubject } from './notificationSubjects';
import { sendPush } from './sendPush';
import type { Audience } from '@/domain/visibility/audience';
import type { Relationship } from '@/domain/visibility/relationship';
import { AccessReader } from '@/functions/src/access/AccessReader';
import { getRelationships } from '@/functions/src/access/relationships';
import { createCreationFields } from '@/functions/src/firestore/createCreationFields';
import { hasGrpcStatus } from '@/functions/src/firestore/errorCodes';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';
import type { TaskHandlers } from '@/functions/src/tasks/TaskHandlers';

const RECIPIENT_BATCH_SIZE = 100;

export type NotificationTask =
  | { type: 'notifyAccounts'; notification: Notification; recipientIds: string[] }
  /** `audience` is the actor's. For `public`, the recipients are the actor's followers. */
  | { type: 'notifyAudience'; notification: Notification; audience: Audience; afterRecipientId?: string };

/** Stores and pushes a notification, if the recipient may see its actor and subject and has not had it. */
async function notifyAccount(
  services: ServerServices,
  notification: Notification,
  recipientId: string,
): Promise<void> {
  if (recipientId === notification.actorId && notification.type !== 'export') return;
  const reader = new AccessReader(services, recipientId);
  const [recipient, actor] = await Promise.all([
    reader.readOwnerAccess(recipientId),
    reader.readOwnerAccess(notification.actorId),
  ]);
  const subject = recipient && actor && (await readNotificationSubject(reader, notification, actor));
  if (!actor || !subject) return;

  const id = getNotificationId(notification);
  try {
    await getNotifications(services.firestore, recipientId)
      .doc(id)
      .create({ ...notification, ...createCreationFields(services.getCurrentTime(), id) });
  } catch (error) {
    if (hasGrpcStatus(error, GrpcStatus.ALREADY_EXISTS)) return;
    throw error;
  }
  await sendPush(services, actor, notification.type, subject.link);
}

export async function notifyAccounts(
  services: ServerServices,
  notification: Notification,
  recipientIds: string[],
): Promise<void> {
  await Promise.all(recipientIds.map((recipientId) => notifyAccount(services, notification, recipientId)));
}

function getRecipientQuery(
  { firestore }: ServerServices,
  actorId: string,
  { privacy, circleIds }: Audience,
): Query<Relationship> | null {
  const relationships = getRelationships(firestore, actorId);
  if (privacy === 'circle')
    return circleIds.length > 0 ? relationships.where('circleIds', 'array-contains-any', circleIds) : null;
  if (privacy === 'individuals' || privacy === 'private') return null;
  const followers = relationships.where('isFollower', '==', true);
  return privacy === 'friends' ? followers.where('isFollowee', '==', true) : followers;
}

export const notificationTaskHandlers: TaskHandlers<NotificationTask> = {
  notifyAccounts: (services, { notification, recipientIds }) =>
    notifyAccounts(services, notification, recipientIds),

  async notifyAudience(services, task) {
    const { notification, audience, afterRecipientId } = task;
    const query = getRecipientQuery(services, notification.actorId, audience)?.orderBy(
      FieldPath.documentId(),
    );
    if (!query) return notifyAccounts(services, notification, audience.accountIds);

    const { docs } = await (afterRecipientId ? query.startAfter(afterRecipientId) : query)
      .limit(RECIPIENT_BATCH_SIZE)
      .get();
    await notifyAccounts(
      services,
      notification,
      docs.map(({ id }) => id),
    );
    const lastRecipient = docs[RECIPIENT_BATCH_SIZE - 1];
    if (lastRecipient)
      await services.taskScheduler.enqueueTask({ ...task, afterRecipientId: lastRecipient.id });
  },
};

export function enqueueNotification(
  { taskScheduler }: ServerServices,
  recipientId: string,
  notification: Notification,
): Promise<void> {
  return taskScheduler.enqueueTask({ type: 'notifyAccounts', notification, recipientIds: [recipientId] });
}
