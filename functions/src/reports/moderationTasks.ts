import { getConversationId } from '@/domain/messages/messages';
import type { ReportTarget } from '@/domain/reports/reports';
import { startAccountDeletion } from '@/functions/src/accountDeletion/startAccountDeletion';
import { getComments } from '@/functions/src/engagement/engagementDocuments';
import { writeCountedDocument } from '@/functions/src/engagement/writeCountedDocument';
import { getEvents } from '@/functions/src/events/eventDocuments';
import { deleteEvent } from '@/functions/src/events/writeEvents';
import { getBroadcasts } from '@/functions/src/live/broadcastDocuments';
import { endBroadcast, purgeBroadcast } from '@/functions/src/live/writeBroadcasts';
import { purgeMedia } from '@/functions/src/media/purgeMedia';
import { getMessages } from '@/functions/src/messages/conversationDocuments';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';
import type { TaskHandlers } from '@/functions/src/tasks/TaskHandlers';

export interface ModerationTask {
  type: 'removeReportedContent';
}

interface StoredReport {
  target: ReportTarget;
  /** Null once the reporter's account is deleted, with its conversations. */
  reporterId: string | null;
  reportedAccountId: string;
}

/** Succeeds if the target no longer exists. */
async function removeTarget(
  services: ServerServices,
  { target, reporterId, reportedAccountId }: StoredReport,
): Promise<void> {
  const { firestore } = services;
  switch (target.type) {
    case 'account':
      return startAccountDeletion(services, target.id);
    case 'media':
      await purgeMedia(services, target.id);
      return services.taskScheduler.enqueueTask({ type: 'indexAccount', accountId: reportedAccountId });
    case 'comment':
      return writeCountedDocument(
        getComments(firestore, target.mediaId).doc(target.id),
        'commentCount',
        null,
      );
    case 'message':
      if (reporterId)
        await getMessages(firestore, getConversationId(reporterId, target.senderId)).doc(target.id).delete();
      return;
    case 'event': {
      const event = (await getEvents(firestore).doc(target.id).get()).data();
      return event && deleteEvent(services, event);
    }
    case 'broadcast':
      // It ends first, or the host's app would reconnect as soon as the stream is closed.
      if ((await getBroadcasts(firestore).doc(target.id).get()).exists)
        await endBroadcast(services, { ownerId: reportedAccountId, broadcastId: target.id });
      return purgeBroadcast(services, target.id);
  }
}

export const moderationTaskHandlers: TaskHandlers<ModerationTask> = {
  /** Carries out the reports whose `status` a moderator has set to "remove". One failure stops no other. */
  async removeReportedContent(services) {
    const { docs } = await services.firestore.collection('reports').where('status', '==', 'remove').get();
    const errors: unknown[] = [];
    for (const report of docs) {
      try {
        await removeTarget(services, report.data() as StoredReport);
        await report.ref.update({ status: 'removed' });
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0)
      throw new AggregateError(errors, `the removal of ${errors.length} of ${docs.length} reports failed`);
  },
};
