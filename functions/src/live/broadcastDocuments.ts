import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { BroadcastState, BroadcastValues, RecordingState } from '@/domain/live/broadcasts';
import type { Audience } from '@/domain/visibility/audience';
import { getCollection } from '@/functions/src/firestore/getCollection';

export interface BroadcastDocument extends BroadcastValues {
  /** Also the stream's name on the media server. */
  id: string;
  ownerId: string;
  state: BroadcastState;
  createdAtMs: number;
  startedAtMs: number | null;
  endedAtMs: number | null;
  hostSeenAtMs: number;
  recordingState: RecordingState;
  /** Set when saving starts, so that a repeated task writes the same post. */
  saveRequest: {
    postId: string;
    audience: Audience;
    watermarkText: string | null;
    requestedAtMs: number;
  } | null;
}

/** An account that has asked for the stream. */
interface ParticipantDocument {
  accountId: string;
  tokenHash: string;
  tokenExpiresAtMs: number;
  connectionIds?: string[];
  /** Absent for the host, and 0 for a viewer who has left. */
  seenAtMs?: number;
}

export function getBroadcasts(firestore: Firestore): CollectionReference<BroadcastDocument> {
  return getCollection(firestore, 'broadcasts');
}

/** Keyed by account id. */
export function getParticipants(
  firestore: Firestore,
  broadcastId: string,
): CollectionReference<ParticipantDocument> {
  return getCollection(firestore, `broadcasts/${broadcastId}/participants`);
}

/** Names the broadcast that the host started last. Simultaneous starts contend for this document. */
export function getLatestBroadcastRef(
  firestore: Firestore,
  hostId: string,
): DocumentReference<{ broadcastId: string }> {
  return getCollection<{ broadcastId: string }>(firestore, `accounts/${hostId}/liveState`).doc('latest');
}
