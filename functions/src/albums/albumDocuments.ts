import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { createAudience, type Audience } from '@/domain/visibility/audience';
import { getCollection } from '@/functions/src/firestore/getCollection';

export interface AlbumDocument {
  ownerId: string;
  audience: Audience;
}

export function getAlbums(firestore: Firestore): CollectionReference<AlbumDocument> {
  return getCollection(firestore, 'albums');
}

/** An album that is missing, or that belongs to an account other than `ownerId`, admits nobody. */
export function getAlbumAudience(album: AlbumDocument | undefined, ownerId: string): Audience {
  return album?.ownerId === ownerId ? album.audience : createAudience('private');
}
