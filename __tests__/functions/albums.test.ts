import {
  createAlbum,
  createCircle,
  INHERIT,
  listAlbums,
  listIds,
  NOT_FOUND,
} from '@/__tests__/support/privacyFixtures';
import {
  backend,
  createAccountPair,
  firestore,
  followAccount,
  listJournalIds,
  listTimelineIds,
  publishPost,
} from '@/__tests__/support/testBackend';
import { cloneMedia } from '@/dev/backend/cloneMedia';

let owner;
let viewer;
beforeEach(async () => ({ owner, viewer } = await createAccountPair()));

test('lists portfolios first, then the other albums in the owner’s order', async () => {
  backend.setTime(new Date());
  const portfolioId = await createAlbum(owner, 'public', { isPortfolio: true });
  const albumIds = [
    await createAlbum(owner, 'public'),
    await createAlbum(owner, 'public'),
    await createAlbum(owner, 'public'),
  ];

  await owner.api.albums.reorderAlbums({ albumIds });

  expect(await listIds(viewer.api.albums.listAlbums({ ownerId: owner.id }))).toEqual([
    portfolioId,
    ...albumIds,
  ]);
});

test('leaves a hidden item out of a visitor’s cover and count', async () => {
  const albumId = await createAlbum(owner, 'public');
  const visible = await publishPost(owner, { albumId, audience: INHERIT });
  const hidden = await publishPost(owner, { albumId, audience: { privacy: 'private' } });

  await owner.api.albums.updateAlbum({ albumId, changes: { coverMediaId: hidden.mediaId } });

  expect(await listAlbums(viewer, owner)).toMatchObject([
    { mediaCount: 1, cover: { id: visible.mediaId }, audience: null },
  ]);
  expect(await listAlbums(owner, owner)).toMatchObject([{ mediaCount: 2, cover: { id: hidden.mediaId } }]);
});

test('keeps a deleted album’s items in the journal, for no one new', async () => {
  const albumId = await createAlbum(owner, 'friends');
  const { mediaId } = await publishPost(owner, { albumId, audience: { privacy: 'public' } });

  await owner.api.albums.deleteAlbum({ albumId });

  expect(await listJournalIds(viewer, owner)).toEqual([]);
  expect((await owner.api.media.getMedia({ mediaId })).media.ownerDetails).toMatchObject({
    album: null,
    audience: { privacy: 'friends' },
  });
});

test('backfills a fan’s timeline when an album of several task batches is widened', async () => {
  await followAccount(viewer, owner);
  const albumId = await createAlbum(owner, 'private');
  const olderPost = await publishPost(owner, { albumId, audience: INHERIT });
  const newerPost = await publishPost(owner, { albumId, audience: INHERIT });
  await cloneMedia(firestore, newerPost.mediaId, 200);

  await owner.api.albums.updateAlbum({ albumId, changes: { audience: { privacy: 'fans' } } });
  await backend.runDueTasks();

  expect(await listTimelineIds(viewer)).toEqual([newerPost.postId, olderPost.postId]);
});

test.each([
  ['updateAlbum', (albumId) => ({ albumId, changes: { title: 'Mine' } })],
  ['reorderAlbums', (albumId) => ({ albumIds: [albumId] })],
  ['deleteAlbum', (albumId) => ({ albumId })],
])('refuses %s on another member’s album', async (procedure, createInput) => {
  const albumId = await createAlbum(owner, 'public');

  await expect(viewer.api.albums[procedure](createInput(albumId))).rejects.toMatchObject(NOT_FOUND);
});

test('does not count an upload that names another member’s album', async () => {
  const albumId = await createAlbum(owner, 'public');

  await publishPost(viewer, { albumId, audience: INHERIT });

  expect(await listAlbums(owner, owner)).toMatchObject([{ mediaCount: 0, cover: null }]);
});

describe('an upload that waited in the queue', () => {
  async function expectOwnerOnly(details) {
    const { mediaId } = await publishPost(owner, details);
    expect(await listJournalIds(viewer, owner)).toEqual([]);
    expect(await listJournalIds(owner, owner)).toEqual([mediaId]);
  }

  test('stays within its deleted album’s audience', async () => {
    const albumId = await createAlbum(owner, 'friends');
    await owner.api.albums.deleteAlbum({ albumId });

    await expectOwnerOnly({ albumId, audience: INHERIT });
  });

  test('is limited by its album’s new, stricter audience', async () => {
    const albumId = await createAlbum(owner, 'public');
    await owner.api.albums.updateAlbum({ albumId, changes: { audience: { privacy: 'private' } } });

    await expectOwnerOnly({ albumId, audience: { privacy: 'public' } });
  });

  test('reaches no member of its deleted circle', async () => {
    const { circleId, audience } = await createCircle(owner, [viewer]);
    await owner.api.circles.deleteCircle({ circleId });

    await expectOwnerOnly({ audience });
  });
});

describe('view as', () => {
  test('shows each kind of viewer its own items', async () => {
    const { circleId, audience } = await createCircle(owner, [viewer]);
    const audiences = [
      { privacy: 'public' },
      { privacy: 'fans' },
      { privacy: 'friends' },
      audience,
      { privacy: 'individuals', accountIds: [viewer.id] },
      { privacy: 'private' },
    ];
    for (const postAudience of audiences) await publishPost(owner, { audience: postAudience });
    const listLevels = async (viewAs) =>
      (await owner.api.media.listMedia({ ownerId: owner.id, viewAs })).items
        .map(({ privacy }) => privacy)
        .sort();

    expect(await listLevels({ type: 'public' })).toEqual(['public']);
    expect(await listLevels({ type: 'follower' })).toEqual(['fans', 'public']);
    expect(await listLevels({ type: 'friend' })).toEqual(['fans', 'friends', 'public']);
    expect(await listLevels({ type: 'circle', circleId })).toEqual(['circle', 'public']);
    expect(await listLevels({ type: 'account', accountId: viewer.id })).toEqual([
      'circle',
      'individuals',
      'public',
    ]);
  });

  test('returns the albums exactly as that member receives them', async () => {
    backend.setTime(new Date());
    await publishPost(owner, {
      albumId: await createAlbum(owner, 'public'),
      audience: INHERIT,
      locationName: 'Home',
    });
    await createAlbum(owner, 'friends');

    const preview = await listAlbums(owner, owner, { type: 'account', accountId: viewer.id });

    expect(preview).toHaveLength(1);
    expect(preview).toEqual(await listAlbums(viewer, owner));
  });

  test.each(['friend', 'account'])('refuses a %s preview of another member’s journal', async (type) => {
    const viewAs = { type, accountId: owner.id };

    await expect(viewer.api.media.listMedia({ ownerId: owner.id, viewAs })).rejects.toMatchObject(NOT_FOUND);
  });
});
