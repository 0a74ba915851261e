import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';

/**
 * Creates a like or comment, or deletes it if `document` is null, and moves the counter on its media document.
 * A repeated call changes nothing.
 */
export async function writeCountedDocument<Document extends object>(
  ref: DocumentReference<Document>,
  counterName: 'likeCount' | 'commentCount',
  document: Document | null,
): Promise<void> {
  const mediaRef = ref.parent.parent;
  if (!mediaRef) throw new Error(`path ${ref.path} is not under a media document`);
  await ref.firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(ref)).exists === (document !== null)) return;
    if (document) transaction.create(ref, document);
    else transaction.delete(ref);
    transaction.update(mediaRef, { [counterName]: FieldValue.increment(document ? 1 : -1) });
  });
}
