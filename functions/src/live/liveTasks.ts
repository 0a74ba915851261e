import { subHours, subMinutes } from 'date-fns';
import { getBroadcasts, getParticipants, type BroadcastDocument } from './broadcastDocuments';
import { saveRecording } from './saveRecording';
import { disconnectFormerViewers } from './streamAccess';
import { getDeadlineMs, purgeBroadcast, updateBroadcast } from './writeBroadcasts';
import { BROADCAST_RETENTION_HOURS } from '@/domain/limits';
import { deleteQueryResults } from '@/functions/src/firestore/deleteQueryResults';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';
import type { TaskHandlers } from '@/functions/src/tasks/TaskHandlers';

const MONITOR_INTERVAL_SEC = 5;
/** No shorter than the timeout of the recording queue, so a running save is not overdue. */
const SAVE_OVERDUE_MINUTES = 30;

export type LiveTask =
  | { type: 'monitorBroadcast'; broadcastId: string }
  | { type: 'saveRecording'; broadcastId: string }
  | { type: 'deleteRecording'; broadcastId: string }
  | { type: 'sweepBroadcasts' };

/** Ends the broadcast if it is overdue, and brings the media server in line with it. */
async function checkBroadcast(
  services: ServerServices,
  { id: broadcastId, ownerId }: BroadcastDocument,
): Promise<BroadcastDocument> {
  const broadcast = await updateBroadcast(services, { ownerId, broadcastId }, () => null);
  if (broadcast.state === 'ended') {
    await services.liveGateway.closeStream(broadcastId);
    await deleteQueryResults(getParticipants(services.firestore, broadcastId));
  } else {
    await disconnectFormerViewers(services, broadcastId);
  }
  return broadcast;
}

async function requeueOverdueSaves({
  firestore,
  taskScheduler,
  getCurrentTime,
}: ServerServices): Promise<void> {
  const now = getCurrentTime();
  for (const snapshot of (await getBroadcasts(firestore).where('recordingState', '==', 'saving').get())
    .docs) {
    if ((snapshot.data().saveRequest?.requestedAtMs ?? 0) > subMinutes(now, SAVE_OVERDUE_MINUTES).getTime())
      continue;
    await taskScheduler.enqueueTask({ type: 'saveRecording', broadcastId: snapshot.id });
    await snapshot.ref.update({ 'saveRequest.requestedAtMs': now.getTime() });
  }
}

export const liveTaskHandlers: TaskHandlers<LiveTask> = {
  /** Repeats until the broadcast ends. */
  async monitorBroadcast(services, task) {
    const stored = (await getBroadcasts(services.firestore).doc(task.broadcastId).get()).data();
    const broadcast = stored && (await checkBroadcast(services, stored));
    if (!broadcast || broadcast.state === 'ended') return;
    const remainingSec = Math.max(0, getDeadlineMs(broadcast) - services.getCurrentTime().getTime()) / 1000;
    await services.taskScheduler.enqueueTask(task, {
      delaySec: Math.min(MONITOR_INTERVAL_SEC, Math.floor(remainingSec) + 1),
    });
  },

  saveRecording: (services, { broadcastId }) => saveRecording(services, broadcastId),

  deleteRecording: ({ liveGateway }, { broadcastId }) => liveGateway.deleteRecording(broadcastId),

  /** Removes expired broadcasts, and recovers monitoring and saving tasks that were lost. */
  async sweepBroadcasts(services) {
    const broadcasts = getBroadcasts(services.firestore);
    for (const snapshot of (await broadcasts.where('state', 'in', ['scheduled', 'live']).get()).docs)
      await checkBroadcast(services, snapshot.data());
    const expiryMs = subHours(services.getCurrentTime(), BROADCAST_RETENTION_HOURS).getTime();
    for (const snapshot of (await broadcasts.where('endedAtMs', '<', expiryMs).get()).docs) {
      if (snapshot.data().recordingState !== 'saving') await purgeBroadcast(services, snapshot.id);
    }
    await requeueOverdueSaves(services);
  },
};
