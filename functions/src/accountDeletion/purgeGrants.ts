import { FieldValue, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { AccessGroups } from '@/functions/src/access/accessGroups';
import { revokeGrants } from '@/functions/src/blocks/revokeIndividualGrants';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

const AUDIENCE_COLLECTION_IDS = ['albums', 'broadcasts', 'events', 'media'];

/** Takes an account out of every Individuals audience of other members. */
export async function revokeAllGrants(services: ServerServices, accountId: string): Promise<void> {
  const { firestore } = services;
  const settings = await firestore
    .collection('accountSettings')
    .where('defaultAudience.accountIds', 'array-contains', accountId)
    .select()
    .get();
  const ownerIds = new Set(settings.docs.map(({ id }) => id));
  for (const collectionId of AUDIENCE_COLLECTION_IDS) {
    const { docs } = await firestore
      .collection(collectionId)
      .where('audience.accountIds', 'array-contains', accountId)
      .select('ownerId')
      .get();
    for (const snapshot of docs) ownerIds.add(snapshot.get('ownerId') as string);
  }
  for (const ownerId of ownerIds) await revokeGrants(services, { ownerId, viewerId: accountId });
}

/** An access group outlives its last item. This deletes the empty groups of a post or album that name the account. */
export async function removeFromAccessGroups(
  { firestore }: ServerServices,
  { ref }: QueryDocumentSnapshot,
  accountId: string,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(ref);
    if (!snapshot.exists) return;
    const groups = Object.entries(snapshot.get('accessGroups') as AccessGroups);
    transaction.update(ref, {
      accessGroups: Object.fromEntries(
        groups.filter(
          ([, { audience, mediaCount }]) => mediaCount > 0 || !audience.accountIds.includes(accountId),
        ),
      ),
      namedAccountIds: FieldValue.arrayRemove(accountId),
    });
  });
}
