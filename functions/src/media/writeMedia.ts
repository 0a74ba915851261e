import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { getMediaCollection, getPosts, type MediaDocument, type MediaFields } from './mediaDocuments';
import { getKeywordTerms } from '@/domain/journal/journalCriteria';
import { splitSearchWords } from '@/domain/search/searchTokens';
import { getStricterAudience, type Audience } from '@/domain/visibility/audience';
import { getAudienceKeys } from '@/domain/visibility/audienceKeys';
import { getAccessKey } from '@/functions/src/access/accessGroups';
import { getAlbumAudience, getAlbumCountsRef, getAlbums } from '@/functions/src/albums/albumDocuments';
import { createNotFoundError } from '@/functions/src/api/errors';
import { countPublicKeywords } from '@/functions/src/search/publicKeywords';

function addIndexFields(media: MediaFields, albumAudience: Audience | null): MediaDocument {
  const isListed = media.purpose === 'post' && media.status === 'ready' && media.deletedAt === null;
  const audience = getStricterAudience(media.audience, albumAudience);
  return {
    ...media,
    isListed,
    publicKeywords:
      isListed && audience.privacy === 'public' ? [...new Set(media.keywords.flatMap(splitSearchWords))] : [],
    keywordTerms: getKeywordTerms(media.keywords),
    accessKey: getAccessKey(media),
    audienceKeys: getAudienceKeys(audience),
  };
}

/** Uses an increment and no read, so that the items of one post do not wait for each other's locks. */
function countListedMedia(
  firestore: Firestore,
  transaction: Transaction,
  media: MediaDocument,
  delta: 1 | -1,
): void {
  const group = { audience: media.audience, albumId: media.albumId, mediaCount: FieldValue.increment(delta) };
  // A query cannot look inside the groups, and deleting an account must find those that name it.
  const { accountIds } = media.audience;
  const fields = {
    accessGroups: { [media.accessKey]: group },
    ...(accountIds.length > 0 ? { namedAccountIds: FieldValue.arrayUnion(...accountIds) } : {}),
  };
  transaction.set(
    getPosts(firestore).doc(media.postId),
    { ...fields, ...(delta < 0 ? { isDistributed: false } : {}) },
    { merge: true },
  );
  if (!media.albumId) return;
  transaction.set(getAlbumCountsRef(firestore, media.ownerId, media.albumId), fields, { merge: true });
}

/**
 * Reads an item, applies `getNextFields` and writes the result with its index fields and its access groups.
 * Every change to a media document goes through here. Returning null from `getNextFields` changes nothing.
 */
export function writeMedia(
  firestore: Firestore,
  mediaId: string,
  getNextFields: (media: MediaDocument | undefined) => MediaFields | null,
): Promise<MediaDocument | undefined> {
  const mediaRef = getMediaCollection(firestore).doc(mediaId);
  return firestore.runTransaction(async (transaction) => {
    const previous = (await transaction.get(mediaRef)).data();
    const fields = getNextFields(previous);
    if (!fields) return previous;

    const album = fields.albumId ? await transaction.get(getAlbums(firestore).doc(fields.albumId)) : null;
    const next = addIndexFields(fields, album && getAlbumAudience(album.data(), fields.ownerId));
    transaction.set(mediaRef, next);
    countPublicKeywords(
      firestore,
      transaction,
      next.ownerId,
      previous?.publicKeywords ?? [],
      next.publicKeywords,
    );
    if (previous?.isListed !== next.isListed || previous.accessKey !== next.accessKey) {
      if (previous?.isListed) countListedMedia(firestore, transaction, previous, -1);
      if (next.isListed) countListedMedia(firestore, transaction, next, 1);
    }
    return next;
  });
}

export function requireOwnMedia(media: MediaDocument | undefined, callerId: string): MediaDocument {
  if (media?.ownerId !== callerId) throw createNotFoundError();
  return media;
}
