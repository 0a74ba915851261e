import { FieldPath } from 'firebase-admin/firestore';
import { getRsvps } from './eventDocuments';
import { indexEventForFollowers, indexEventForRespondents, type IndexTask } from './indexEvents';
import type { Notification } from '@/functions/src/notifications/notificationDocuments';
import { notifyAccounts } from '@/functions/src/notifications/notificationTasks';
import type { TaskHandlers } from '@/functions/src/tasks/TaskHandlers';

const RESPONDENT_BATCH_SIZE = 100;

interface NotifyTask {
  type: 'notifyRespondents';
  notification: Extract<Notification, { revision: number }>;
  afterRsvpId?: string;
}

export type EventTask =
  | NotifyTask
  | (IndexTask & { type: 'indexEventForFollowers' })
  | (IndexTask & { type: 'indexEventForRespondents' });

export const eventTaskHandlers: TaskHandlers<EventTask> = {
  indexEventForFollowers,
  indexEventForRespondents,

  async notifyRespondents(services, task) {
    const { notification, afterRsvpId } = task;
    const query = getRsvps(services.firestore)
      .where('eventId', '==', notification.eventId)
      .orderBy(FieldPath.documentId())
      .limit(RESPONDENT_BATCH_SIZE);
    const { docs } = await (afterRsvpId ? query.startAfter(afterRsvpId) : query).get();
    await notifyAccounts(
      services,
      notification,
      docs.map((snapshot) => snapshot.data().accountId),
    );
    const lastRsvp = docs[RESPONDENT_BATCH_SIZE - 1];
    if (lastRsvp) await services.taskScheduler.enqueueTask({ ...task, afterRsvpId: lastRsvp.id });
  },
};
