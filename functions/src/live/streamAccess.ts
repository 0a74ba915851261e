import { hash, randomBytes } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getParticipants } from './broadcastDocuments';
import { readVisibleBroadcast } from './broadcastViews';
import { deliverRecentComments } from './commentCopies';
import { idSchema } from '@/domain/identifiers';
import { STREAM_TOKEN_LIFETIME_SEC } from '@/domain/limits';
import type { StreamAccess, StreamAction } from '@/domain/live/broadcasts';
import { AccessReader } from '@/functions/src/access/AccessReader';
import { createNotFoundError } from '@/functions/src/api/errors';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

/** The fields of MediaMTX's authorisation request that the decision uses. `id` identifies the connection. */
export const streamRequestSchema = z.object({
  action: z.string().max(20),
  path: z.string().max(200),
  token: z.string().max(500),
  id: z.guid().nullish(),
});

const CONTROL_ACTIONS = ['api', 'playback'];

/** What the account may do with the stream now, or null. */
async function readAllowedAction(
  services: ServerServices,
  accountId: string,
  broadcastId: string,
): Promise<StreamAction | null> {
  const reader = new AccessReader(services, accountId);
  const [broadcast, ownAccess] = await Promise.all([
    readVisibleBroadcast(reader, broadcastId),
    reader.readOwnerAccess(accountId),
  ]);
  if (!broadcast || !ownAccess || broadcast.state === 'ended') return null;
  return broadcast.ownerId === accountId ? 'publish' : 'read';
}

export async function createStreamAccess(
  services: ServerServices,
  accountId: string,
  broadcastId: string,
): Promise<StreamAccess> {
  const action = await readAllowedAction(services, accountId, broadcastId);
  if (!action) throw createNotFoundError();
  const token = `${accountId}.${randomBytes(32).toString('hex')}`;
  const tokenExpiresAtMs = services.getCurrentTime().getTime() + STREAM_TOKEN_LIFETIME_SEC * 1000;
  await getParticipants(services.firestore, broadcastId)
    .doc(accountId)
    .set({ accountId, tokenHash: hash('sha256', token), tokenExpiresAtMs }, { merge: true });
  // After the participant is stored, so that no comment falls between this delivery and the trigger's.
  await deliverRecentComments(services, broadcastId, accountId);
  return { url: services.liveGateway.getStreamUrl(broadcastId, action), token };
}

/** Decides a request of the media server. A disconnected viewer still has a token, so access is checked each time. */
export async function authorizeStream(
  services: ServerServices,
  { action, path: broadcastId, token, id: connectionId }: z.infer<typeof streamRequestSchema>,
): Promise<boolean> {
  if (CONTROL_ACTIONS.includes(action)) return services.liveGateway.isControlToken(token);
  const [accountId = ''] = token.split('.');
  if (![accountId, broadcastId].every((id) => idSchema.safeParse(id).success)) return false;

  const participantRef = getParticipants(services.firestore, broadcastId).doc(accountId);
  const participant = (await participantRef.get()).data();
  if (
    participant?.tokenHash !== hash('sha256', token) ||
    participant.tokenExpiresAtMs < services.getCurrentTime().getTime()
  )
    return false;
  if ((await readAllowedAction(services, accountId, broadcastId)) !== action) return false;
  if (connectionId)
    await participantRef.set({ connectionIds: FieldValue.arrayUnion(connectionId) }, { merge: true });
  return true;
}

/** Disconnects everyone who has been blocked or has left the audience since they joined. */
export async function disconnectFormerViewers(services: ServerServices, broadcastId: string): Promise<void> {
  const { docs } = await getParticipants(services.firestore, broadcastId).get();
  await Promise.all(
    docs.map(async (participant) => {
      if (await readAllowedAction(services, participant.id, broadcastId)) return;
      for (const connectionId of participant.data().connectionIds ?? [])
        await services.liveGateway.disconnectViewer(broadcastId, connectionId);
      await participant.ref.delete();
    }),
  );
}
