import {
  addDoc,
  collection,
  limit,
  orderBy,
  query,
  serverTimestamp,
  where,
  type Timestamp,
  type Firestore,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import { RECENT_LIVE_COMMENT_COUNT } from '@/domain/limits';
import { confirmWrite } from '@/services/firestore/confirmWrite';

export interface LiveComment {
  id: string;
  senderId: string;
  text: string;
  sentAtMs: number;
}

/** The rules let a member read their own comments, and the copies that the server has made for them. */
export function createLiveCommentQueries(
  firestore: Firestore,
  broadcastId: string,
  accountId: string,
): Record<'sent' | 'received', Query> {
  const createQuery = (collectionId: string, accountField: string): Query =>
    query(
      collection(firestore, 'broadcasts', broadcastId, collectionId),
      where(accountField, '==', accountId),
      orderBy('sentAt', 'desc'),
      limit(RECENT_LIVE_COMMENT_COUNT),
    );
  return { sent: createQuery('comments', 'senderId'), received: createQuery('commentCopies', 'recipientId') };
}

export function parseLiveComments({ docs }: QuerySnapshot): LiveComment[] {
  return docs.map((snapshot) => ({
    id: snapshot.id,
    senderId: snapshot.get('senderId') as string,
    text: snapshot.get('text') as string,
    sentAtMs: (snapshot.get('sentAt', { serverTimestamps: 'estimate' }) as Timestamp).toMillis(),
  }));
}

export function addLiveComment(
  firestore: Firestore,
  broadcastId: string,
  comment: Pick<LiveComment, 'senderId' | 'text'>,
): Promise<void> {
  return confirmWrite(
    addDoc(collection(firestore, 'broadcasts', broadcastId, 'comments'), {
      ...comment,
      sentAt: serverTimestamp(),
    }),
  );
}
