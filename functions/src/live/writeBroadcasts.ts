import { randomUUID } from 'node:crypto';
import { millisecondsInHour } from 'date-fns/constants';
import type { Transaction } from 'firebase-admin/firestore';
import {
  getBroadcasts,
  getLatestBroadcastRef,
  getParticipants,
  type BroadcastDocument,
} from './broadcastDocuments';
import { requireVisibleBroadcast } from './broadcastViews';
import { BROADCAST_TIMEOUT_SEC, MAX_BROADCAST_HOURS } from '@/domain/limits';
import type { BroadcastValues } from '@/domain/live/broadcasts';
import { AccessReader } from '@/functions/src/access/AccessReader';
import { ApiError, createNotFoundError } from '@/functions/src/api/errors';
import { deleteQueryResults } from '@/functions/src/firestore/deleteQueryResults';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

interface OwnBroadcast {
  ownerId: string;
  broadcastId: string;
}

/** The last instant at which the broadcast is still running, unless the host is heard from again. */
export function getDeadlineMs({ hostSeenAtMs, createdAtMs }: BroadcastDocument): number {
  return Math.min(
    hostSeenAtMs + BROADCAST_TIMEOUT_SEC * 1000,
    createdAtMs + MAX_BROADCAST_HOURS * millisecondsInHour,
  );
}

function applyDeadline(broadcast: BroadcastDocument, nowMs: number): BroadcastDocument {
  if (broadcast.state === 'ended' || nowMs <= getDeadlineMs(broadcast)) return broadcast;
  return { ...broadcast, state: 'ended', endedAtMs: broadcast.hostSeenAtMs };
}

type BroadcastChange = Partial<BroadcastDocument> | null;

/** Every change to a broadcast goes through here, so an overdue one ends before anything else happens to it. */
export async function updateBroadcast(
  services: ServerServices,
  { ownerId, broadcastId }: OwnBroadcast,
  getChange: (
    broadcast: BroadcastDocument,
    nowMs: number,
    transaction: Transaction,
  ) => BroadcastChange | Promise<BroadcastChange>,
): Promise<BroadcastDocument> {
  const broadcastRef = getBroadcasts(services.firestore).doc(broadcastId);
  return services.firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(broadcastRef)).data();
    if (stored?.ownerId !== ownerId) throw createNotFoundError();
    const nowMs = services.getCurrentTime().getTime();
    const current = applyDeadline(stored, nowMs);
    const change = await getChange(current, nowMs, transaction);
    const next = { ...current, ...change };
    if (change || current !== stored) transaction.set(broadcastRef, next);
    return next;
  });
}

export async function createBroadcast(
  services: ServerServices,
  ownerId: string,
  values: BroadcastValues,
): Promise<string> {
  const id = randomUUID();
  const nowMs = services.getCurrentTime().getTime();
  await getBroadcasts(services.firestore)
    .doc(id)
    .create({
      ...values,
      id,
      ownerId,
      state: 'scheduled',
      createdAtMs: nowMs,
      startedAtMs: null,
      endedAtMs: null,
      hostSeenAtMs: nowMs,
      recordingState: 'unsaved',
      saveRequest: null,
    });
  await services.taskScheduler.enqueueTask({ type: 'monitorBroadcast', broadcastId: id });
  return id;
}

export async function startBroadcast(services: ServerServices, target: OwnBroadcast): Promise<void> {
  const { firestore, taskScheduler } = services;
  const { ownerId, broadcastId } = target;
  const latestRef = getLatestBroadcastRef(firestore, ownerId);
  const { state, audience } = await updateBroadcast(
    services,
    target,
    async (broadcast, nowMs, transaction) => {
      if (broadcast.state !== 'scheduled') return null;
      const latestId = (await transaction.get(latestRef)).data()?.broadcastId;
      const latest = latestId
        ? (await transaction.get(getBroadcasts(firestore).doc(latestId))).data()
        : undefined;
      if (latest && applyDeadline(latest, nowMs).state === 'live') {
        throw new ApiError({
          code: 'CONFLICT',
          message: `the host's broadcast ${latest.id} is live`,
          userMessage: 'You’re already live. End that broadcast first, or wait a minute if it was cut off.',
        });
      }
      transaction.set(latestRef, { broadcastId });
      return { state: 'live', startedAtMs: nowMs, hostSeenAtMs: nowMs };
    },
  );
  if (state === 'live')
    await taskScheduler.enqueueTask({
      type: 'notifyAudience',
      audience,
      notification: { type: 'broadcast', actorId: ownerId, broadcastId },
    });
}

/** The host's heartbeat keeps the broadcast live, and a viewer's keeps them in the count. */
export async function recordHeartbeat(
  services: ServerServices,
  accountId: string,
  broadcastId: string,
  isConnected: boolean,
): Promise<void> {
  const broadcast = await requireVisibleBroadcast(new AccessReader(services, accountId), broadcastId);
  if (broadcast.state !== 'live') return;
  if (broadcast.ownerId === accountId) {
    await updateBroadcast(services, { ownerId: accountId, broadcastId }, ({ state }, nowMs) =>
      isConnected && state === 'live' ? { hostSeenAtMs: nowMs } : null,
    );
  } else {
    const seenAtMs = isConnected ? services.getCurrentTime().getTime() : 0;
    await getParticipants(services.firestore, broadcastId)
      .doc(accountId)
      .set({ accountId, seenAtMs }, { merge: true });
  }
}

export async function endBroadcast(services: ServerServices, target: OwnBroadcast): Promise<void> {
  await updateBroadcast(services, target, ({ state }, nowMs) =>
    state === 'ended' ? null : { state: 'ended', endedAtMs: nowMs },
  );
  await services.taskScheduler.enqueueTask({ type: 'monitorBroadcast', broadcastId: target.broadcastId });
}

/** Removes the stream, the recording, the comments and the record. A saved post stays. */
export async function purgeBroadcast(
  { firestore, liveGateway }: ServerServices,
  broadcastId: string,
): Promise<void> {
  await liveGateway.closeStream(broadcastId);
  await liveGateway.deleteRecording(broadcastId);
  await firestore.recursiveDelete(getBroadcasts(firestore).doc(broadcastId));
}

/** Deletes an account's broadcasts with their recordings, and its comments on the broadcasts of others. */
export async function deleteAccountBroadcasts(services: ServerServices, accountId: string): Promise<void> {
  const { firestore } = services;
  for (const { id } of (await getBroadcasts(firestore).where('ownerId', '==', accountId).get()).docs)
    await purgeBroadcast(services, id);
  await getLatestBroadcastRef(firestore, accountId).delete();
  // Comments on media have an `authorId` instead.
  await deleteQueryResults(firestore.collectionGroup('comments').where('senderId', '==', accountId));
}
