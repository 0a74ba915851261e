import { createProfileTerms } from './searchDocuments';
import { SEARCH_PREVIEW_COUNT } from '@/domain/limits';
import type { MediaView } from '@/domain/media/mediaViews';
import { getStricterAudience } from '@/domain/visibility/audience';
import type { AccessReader, OwnerAccess } from '@/functions/src/access/AccessReader';
import { readPage } from '@/functions/src/firestore/readPage';
import { getMediaCollection } from '@/functions/src/media/mediaDocuments';
import { createMediaView } from '@/functions/src/media/mediaViews';

export async function listPublicMedia(reader: AccessReader, ownerId: string): Promise<MediaView[]> {
  const { items } = await readPage({
    query: getMediaCollection(reader.services.firestore)
      .where('ownerId', '==', ownerId)
      .where('isListed', '==', true)
      .where('audienceKeys', 'array-contains', 'public')
      .orderBy('sortKey', 'desc'),
    cursor: null,
    pageSize: SEARCH_PREVIEW_COUNT,
    createItem: async (snapshot) => {
      const media = await createMediaView(reader, snapshot.data());
      return media?.privacy === 'public' ? media : null;
    },
  });
  return items;
}

async function hasPublicKeyword(reader: AccessReader, ownerId: string, word: string): Promise<boolean> {
  const { items } = await readPage({
    query: getMediaCollection(reader.services.firestore)
      .where('ownerId', '==', ownerId)
      .where('publicKeywords', 'array-contains', word)
      .orderBy('sortKey', 'desc'),
    cursor: null,
    pageSize: 1,
    createItem: async (snapshot) => {
      const media = snapshot.data();
      return (
        getStricterAudience(media.audience, await reader.readAlbumAudience(media)).privacy === 'public' ||
        null
      );
    },
  });
  return items.length > 0;
}

/** An entry can be stale, so each term is confirmed by the profile or by an item that is public now. */
export async function matchesTerms(
  reader: AccessReader,
  { ownerId, account }: OwnerAccess,
  terms: string[],
): Promise<boolean> {
  const profileTerms = createProfileTerms(account);
  for (const term of terms.filter((candidate) => !profileTerms.includes(candidate))) {
    const [kind, word = ''] = term.split('_');
    if (kind === 'type' || !(await hasPublicKeyword(reader, ownerId, word))) return false;
  }
  return true;
}
