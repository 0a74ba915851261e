import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { getBlockRef, type BlockPair } from './blockDocuments';
import type { AccountPair } from '@/functions/src/access/relationships';
import { getAccountSettingsRef } from '@/functions/src/accounts/accountDocuments';
import { getAlbums } from '@/functions/src/albums/albumDocuments';
import { getEvents, getRsvps } from '@/functions/src/events/eventDocuments';
import { deleteQueryResults } from '@/functions/src/firestore/deleteQueryResults';
import { getBroadcasts } from '@/functions/src/live/broadcastDocuments';
import { getMediaCollection } from '@/functions/src/media/mediaDocuments';
import { writeMediaBatch } from '@/functions/src/media/writeMediaBatch';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

async function revokeMediaGrants(firestore: Firestore, { ownerId, viewerId }: AccountPair): Promise<void> {
  const { docs } = await getMediaCollection(firestore)
    .where('ownerId', '==', ownerId)
    .where('audience.accountIds', 'array-contains', viewerId)
    .select()
    .get();
  await writeMediaBatch(
    firestore,
    docs.map(({ id }) => id),
    (media) => {
      const accountIds = media.audience.accountIds.filter((accountId) => accountId !== viewerId);
      return { ...media, audience: { ...media.audience, accountIds } };
    },
  );
}

async function revokeAlbumGrants(
  { firestore, taskScheduler }: ServerServices,
  { ownerId, viewerId }: AccountPair,
): Promise<void> {
  const { docs } = await getAlbums(firestore)
    .where('ownerId', '==', ownerId)
    .where('audience.accountIds', 'array-contains', viewerId)
    .get();
  for (const { id: albumId, ref } of docs) {
    await ref.update({
      'audience.accountIds': FieldValue.arrayRemove(viewerId),
      audienceKeys: FieldValue.arrayRemove(`account:${viewerId}`),
    });
    await taskScheduler.enqueueTask({ type: 'reindexAlbum', ownerId, albumId, shouldFanOut: false });
  }
}

async function revokeEventAndBroadcastGrants(
  firestore: Firestore,
  { ownerId, viewerId }: AccountPair,
): Promise<void> {
  for (const collection of [getEvents(firestore), getBroadcasts(firestore)]) {
    const { docs } = await collection
      .where('ownerId', '==', ownerId)
      .where('audience.accountIds', 'array-contains', viewerId)
      .select()
      .get();
    for (const { ref } of docs) await ref.update({ 'audience.accountIds': FieldValue.arrayRemove(viewerId) });
  }
  await deleteQueryResults(
    getRsvps(firestore).where('hostId', '==', ownerId).where('accountId', '==', viewerId),
  );
}

async function revokeDefaultGrant(firestore: Firestore, { ownerId, viewerId }: AccountPair): Promise<void> {
  const settings = await getAccountSettingsRef(firestore, ownerId).get();
  if (settings.data()?.defaultAudience.accountIds.includes(viewerId))
    await settings.ref.update({ 'defaultAudience.accountIds': FieldValue.arrayRemove(viewerId) });
}

/**
 * Takes each account of a block out of the other's `individuals` audiences, so that unblocking restores no grant.
 * It does nothing once the block has ended, since any grant from then on is a new one.
 */
export async function revokeIndividualGrants(services: ServerServices, block: BlockPair): Promise<void> {
  if (!(await getBlockRef(services.firestore, block).get()).exists) return;
  const { blockerId, blockedId } = block;
  for (const pair of [
    { ownerId: blockerId, viewerId: blockedId },
    { ownerId: blockedId, viewerId: blockerId },
  ]) {
    await revokeGrants(services, pair);
  }
}

/** Removes the viewer from every Individuals audience of the owner. */
export async function revokeGrants(services: ServerServices, pair: AccountPair): Promise<void> {
  await revokeAlbumGrants(services, pair);
  await revokeMediaGrants(services.firestore, pair);
  await revokeEventAndBroadcastGrants(services.firestore, pair);
  await revokeDefaultGrant(services.firestore, pair);
}
