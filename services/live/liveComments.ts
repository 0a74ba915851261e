import {
  addDoc,
  collection,
  limit,
  orderBy,
  query,
  serverTimestamp,
  type Firestore,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import { confirmWrite } from '@/services/firestore/confirmWrite';

const RECENT_COMMENT_COUNT = 50;

export interface LiveComment {
  id: string;
  senderId: string;
  text: string;
}

export function createLiveCommentsQuery(firestore: Firestore, broadcastId: string): Query {
  return query(
    collection(firestore, 'broadcasts', broadcastId, 'comments'),
    orderBy('sentAt', 'desc'),
    limit(RECENT_COMMENT_COUNT),
  );
}

/** Newest first. */
export function parseLiveComments({ docs }: QuerySnapshot): LiveComment[] {
  return docs.map((snapshot) => ({
    id: snapshot.id,
    senderId: snapshot.get('senderId') as string,
    text: snapshot.get('text') as string,
  }));
}

export function addLiveComment(
  firestore: Firestore,
  broadcastId: string,
  comment: Omit<LiveComment, 'id'>,
): Promise<void> {
  return confirmWrite(
    addDoc(collection(firestore, 'broadcasts', broadcastId, 'comments'), {
      ...comment,
      sentAt: serverTimestamp(),
    }),
  );
}
