import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

/** Types a collection whose documents the server writes or the rules validate. */
export function getCollection<Document>(firestore: Firestore, path: string): CollectionReference<Document> {
  return firestore.collection(path) as CollectionReference<Document>;
}
