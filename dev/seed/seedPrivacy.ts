import { subDays } from 'date-fns';
import type { SeedMembers } from './seedAccounts';
import { readSeedPhoto } from './seedPhotos';
import type { SeedPosts } from './seedPosts';
import type { InProcessBackend } from '@/dev/backend/InProcessBackend';
import { publishPost, type Member, type PostOptions } from '@/dev/backend/members';

async function seedCircle(owner: Member, name: string, members: Member[]): Promise<string> {
  const { id: circleId } = await owner.api.circles.createCircle({ name });
  for (const { id } of members) await owner.api.circles.addMember({ circleId, memberId: id });
  return circleId;
}

async function seedAlbum(
  owner: Member,
  album: Parameters<Member['api']['albums']['createAlbum']>[0],
  mediaIds: string[] = [],
): Promise<string> {
  const { albumId } = await owner.api.albums.createAlbum(album);
  if (mediaIds.length > 0) await owner.api.mediaEdits.updateSelection({ mediaIds, changes: { albumId } });
  return albumId;
}

/** Adds circles, albums, a deleted item and a waiting fan request. */
export async function seedPrivacy(
  backend: InProcessBackend,
  members: SeedMembers,
  posts: SeedPosts,
): Promise<void> {
  const { ridgeline, northlight, bluehour, mara_v: mara, inkwell, tomas, fieldnotes } = members;
  async function publishPhotos(
    daysAgo: number,
    photos: string[],
    options: Omit<PostOptions, 'files'>,
  ): Promise<string[]> {
    backend.setTime(subDays(new Date(), daysAgo));
    const files = await Promise.all(photos.map(readSeedPhoto));
    const { mediaIds } = await publishPost(backend, ridgeline, { ...options, files });
    backend.setTime(null);
    return mediaIds;
  }

  const clientsId = await seedCircle(ridgeline, 'Clients', [bluehour, mara, inkwell]);
  await seedCircle(ridgeline, 'Family', [tomas]);

  await seedAlbum(ridgeline, { title: 'Lens tests', audience: { privacy: 'private' } }, posts.tests.mediaIds);
  await seedAlbum(
    ridgeline,
    { title: 'Sunday streets', audience: { privacy: 'fans' } },
    posts.streets.mediaIds,
  );
  const proofsId = await seedAlbum(ridgeline, {
    title: 'Client proofs',
    isDownloadEnabled: true,
    audience: { privacy: 'circle', circleIds: [clientsId] },
  });
  await seedAlbum(ridgeline, { title: 'After dark', audience: { privacy: 'public' }, isPortfolio: true }, [
    ...posts.skyline.mediaIds,
    ...posts.harbour.mediaIds,
  ]);
  await seedAlbum(
    northlight,
    { title: 'Glass', audience: { privacy: 'public' }, isPortfolio: true },
    posts.towers.mediaIds,
  );

  await publishPhotos(10, ['couple-moving-02', 'couple-moving-01:portrait'], {
    caption: 'First selects. Tell me which to finish.',
    albumId: proofsId,
    audience: { privacy: 'inherit' },
  });
  const outtakeIds = await publishPhotos(12, ['city-day-01:portrait', 'coffeeshop:wide'], {
    audience: { privacy: 'private' },
  });
  await ridgeline.api.mediaEdits.deleteSelection({ mediaIds: outtakeIds });

  await mara.api.follows.setApprovalRequired({ isRequired: true });
  await fieldnotes.api.follows.followAccount({ accountId: mara.id });
}
