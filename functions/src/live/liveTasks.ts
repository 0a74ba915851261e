import { subHours } from 'date-fns';
import { BROADCAST_RETENTION_HOURS } from '@/domain/limits';
import { deleteQueryResults } from '../firestore/deleteQueryResults';
import type { ServerServices } from '../services/interfaces/ServerServices';
import type { TaskHandlers } from '../tasks/TaskHandlers';
import { getBroadcasts, getParticipants, type BroadcastDocument } from './broadcastDocuments';
import { saveRecording, type RecordingRequest } from './saveRecording';
import { disconnectFormerViewers } from './streamAccess';
import { getDeadlineMs, purgeBroadcast, updateBroadcast } from './writeBroadcasts';

const MONITOR_INTERVAL_SEC = 5;

export type LiveTask =
  | { type: 'monitorBroadcast'; broadcastId: string }
  | ({ type: 'saveRecording' } & RecordingRequest)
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

  saveRecording,

  deleteRecording: ({ liveGateway }, { broadcastId }) => liveGateway.deleteRecording(broadcastId),

  /** Removes expired broadcasts, and checks running ones in case their monitoring task was lost. */
  async sweepBroadcasts(services) {
    const broadcasts = getBroadcasts(services.firestore);
    for (const snapshot of (await broadcasts.where('state', 'in', ['scheduled', 'live']).get()).docs)
      await checkBroadcast(services, snapshot.data());
    const expiryMs = subHours(services.getCurrentTime(), BROADCAST_RETENTION_HOURS).getTime();
    for (const { id } of (await broadcasts.where('endedAtMs', '<', expiryMs).get()).docs)
      await purgeBroadcast(services, id);
  },
};
