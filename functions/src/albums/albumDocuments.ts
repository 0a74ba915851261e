import type { CollectionReference, DocumentReference, Firestore, Timestamp } from 'firebase-admin/firestore';
import type { AlbumValues } from '@/domain/albums/albumSchemas';
import { createAudience, type Audience } from '@/domain/visibility/audience';
import type { AccessGroups } from '@/functions/src/access/accessGroups';
import { createNotFoundError } from '@/functions/src/api/errors';
import { getCollection } from '@/functions/src/firestore/getCollection';

export interface AlbumFields extends AlbumValues {
  ownerId: string;
  sortIndex: number;
  coverMediaId: string | null;
  createdAt: Timestamp;
  /** A deleted album is hidden from everyone, and its audience still limits its items. */
  deletedAt: Timestamp | null;
}

export interface AlbumDocument extends AlbumFields {
  audienceKeys: string[];
  sortKey: string;
}

export function getAlbums(firestore: Firestore): CollectionReference<AlbumDocument> {
  return getCollection(firestore, 'albums');
}

interface AlbumCountsDocument {
  accessGroups: AccessGroups;
}

/** Apart from the album, because every media write reads the album and would wait for the others' locks. */
export function getAlbumCountsRef(
  firestore: Firestore,
  ownerId: string,
  albumId: string,
): DocumentReference<AlbumCountsDocument> {
  return getCollection<AlbumCountsDocument>(firestore, `accounts/${ownerId}/albumCounts`).doc(albumId);
}

/** An album that is missing, or that belongs to an account other than `ownerId`, admits nobody. */
export function getAlbumAudience(album: AlbumDocument | undefined, ownerId: string): Audience {
  return album?.ownerId === ownerId ? album.audience : createAudience('private');
}

/** False for a deleted album. */
export function isOwnAlbum(album: AlbumDocument | undefined, ownerId: string): album is AlbumDocument {
  return album?.ownerId === ownerId && !album.deletedAt;
}

export function requireOwnAlbum(album: AlbumDocument | undefined, ownerId: string): AlbumDocument {
  if (!isOwnAlbum(album, ownerId)) throw createNotFoundError();
  return album;
}
