import { randomUUID } from 'node:crypto';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { createJournalSortKey } from '@/domain/journal/journalSortKey';
import { getAlbumCountsRef } from '@/functions/src/albums/albumDocuments';
import { getMediaCollection, getPosts } from '@/functions/src/media/mediaDocuments';

const BATCH_SIZE = 500;

/** Adds copies of a listed item to its post and album, without files of their own, to build a large journal fast. */
export async function cloneMedia(firestore: Firestore, mediaId: string, copyCount: number): Promise<void> {
  const media = (await getMediaCollection(firestore).doc(mediaId).get()).data();
  if (!media?.isListed) throw new Error(`media ${mediaId} is not listed`);
  const position = {
    journalDate: media.journalDate,
    uploadedAtMs: media.uploadedAt.toMillis(),
    postId: media.postId,
  };

  for (let start = 0; start < copyCount; start += BATCH_SIZE) {
    const batch = firestore.batch();
    for (let index = start; index < Math.min(start + BATCH_SIZE, copyCount); index += 1) {
      const id = randomUUID();
      const sortKey = createJournalSortKey({ ...position, selectionIndex: index + 1, mediaId: id });
      batch.create(getMediaCollection(firestore).doc(id), { ...media, id, sortKey });
    }
    await batch.commit();
  }

  const increment = { accessGroups: { [media.accessKey]: { mediaCount: FieldValue.increment(copyCount) } } };
  await getPosts(firestore).doc(media.postId).set(increment, { merge: true });
  if (media.albumId)
    await getAlbumCountsRef(firestore, media.ownerId, media.albumId).set(increment, { merge: true });
}
