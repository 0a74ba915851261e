import { subHours } from 'date-fns';
import { getBroadcasts, getParticipants, type BroadcastDocument } from './broadcastDocuments';
import { MAX_BROADCAST_HOURS } from '@/domain/limits';
import type { BroadcastSummary, BroadcastView } from '@/domain/live/broadcasts';
import type { AccessReader } from '@/functions/src/access/AccessReader';
import { createAccountSummary } from '@/functions/src/accounts/accountViews';
import { createNotFoundError } from '@/functions/src/api/errors';
import { getNotifications } from '@/functions/src/notifications/notificationDocuments';

/** A viewer counts for this long after their last heartbeat. */
const VIEWER_PRESENCE_MS = 20_000;
const MAX_LISTED_BROADCASTS = 100;

/** Only the host sees a broadcast that never started. */
export async function readVisibleBroadcast(
  reader: AccessReader,
  broadcastId: string,
): Promise<BroadcastDocument | null> {
  const broadcast = await reader.readDocument(getBroadcasts(reader.services.firestore).doc(broadcastId));
  if (!broadcast || (broadcast.startedAtMs === null && broadcast.ownerId !== reader.viewerId)) return null;
  return (await reader.canViewContent(broadcast)) ? broadcast : null;
}

export async function requireVisibleBroadcast(
  reader: AccessReader,
  broadcastId: string,
): Promise<BroadcastDocument> {
  const broadcast = await readVisibleBroadcast(reader, broadcastId);
  if (!broadcast) throw createNotFoundError();
  return broadcast;
}

async function createBroadcastSummary(
  reader: AccessReader,
  { id, ownerId, title }: BroadcastDocument,
): Promise<BroadcastSummary> {
  return {
    id,
    title,
    host: await createAccountSummary(reader.services, await reader.requireOwnerAccess(ownerId)),
  };
}

export async function readBroadcastView(reader: AccessReader, broadcastId: string): Promise<BroadcastView> {
  const { firestore, getCurrentTime } = reader.services;
  const broadcast = await requireVisibleBroadcast(reader, broadcastId);
  const { state, audience, recordingState, startedAtMs, endedAtMs } = broadcast;
  const viewers = await getParticipants(firestore, broadcastId)
    .where('seenAtMs', '>', getCurrentTime().getTime() - VIEWER_PRESENCE_MS)
    .count()
    .get();
  return {
    ...(await createBroadcastSummary(reader, broadcast)),
    state,
    viewerCount: viewers.data().count,
    durationSec: startedAtMs && endedAtMs ? Math.round((endedAtMs - startedAtMs) / 1000) : 0,
    hostDetails: broadcast.ownerId === reader.viewerId ? { audience, recordingState } : null,
  };
}

/** The viewer's notifications serve as the index, so the reads do not grow with the number of follows. */
export async function listLiveBroadcasts(reader: AccessReader): Promise<BroadcastSummary[]> {
  const { firestore, getCurrentTime } = reader.services;
  const { docs } = await getNotifications(firestore, reader.viewerId)
    .where('type', '==', 'broadcast')
    .where('sortKey', '>', subHours(getCurrentTime(), MAX_BROADCAST_HOURS).toISOString())
    .orderBy('sortKey', 'desc')
    .limit(MAX_LISTED_BROADCASTS)
    .get();
  const broadcasts = await Promise.all(
    docs.map((snapshot) => readVisibleBroadcast(reader, snapshot.get('broadcastId') as string)),
  );
  return Promise.all(
    broadcasts.flatMap((broadcast) =>
      broadcast?.state === 'live' ? createBroadcastSummary(reader, broadcast) : [],
    ),
  );
}

/** The caller's recordings that can still be saved, for a host whose app closed during a broadcast. */
export async function listUnsavedBroadcasts(reader: AccessReader): Promise<BroadcastSummary[]> {
  const { docs } = await getBroadcasts(reader.services.firestore)
    .where('ownerId', '==', reader.viewerId)
    .where('recordingState', '==', 'unsaved')
    .get();
  const broadcasts = docs
    .map((snapshot) => snapshot.data())
    .filter(({ startedAtMs }) => startedAtMs !== null);
  return Promise.all(broadcasts.map((broadcast) => createBroadcastSummary(reader, broadcast)));
}
