import { addDays } from 'date-fns';
import { createAlbum, INHERIT, listIds, NOT_FOUND } from '@/__tests__/support/privacyFixtures';
import {
  backend,
  createAccountPair,
  firestore,
  listJournalIds,
  publishPost,
  readMediaDocument,
} from '@/__tests__/support/testBackend';
import { cloneMedia } from '@/dev/backend/cloneMedia';

let owner;
let viewer;
beforeEach(async () => ({ owner, viewer } = await createAccountPair()));

test('changes only the given fields of every selected item', async () => {
  const mediaIds = [
    (await publishPost(owner, { caption: 'One' })).mediaId,
    (await publishPost(owner, { caption: 'Two' })).mediaId,
  ];

  await owner.api.mediaEdits.updateSelection({
    mediaIds,
    changes: { altText: ' A pier ', keywords: ['#Lake'] },
  });

  expect((await viewer.api.media.listMedia({ ownerId: owner.id })).items).toMatchObject([
    { caption: 'Two', altText: 'A pier', keywords: ['lake'] },
    { caption: 'One', altText: 'A pier', keywords: ['lake'] },
  ]);
});

test('changes nothing when one selected item belongs to another member', async () => {
  const mediaIds = [(await publishPost(owner)).mediaId, (await publishPost(viewer)).mediaId];

  await expect(
    owner.api.mediaEdits.updateSelection({ mediaIds, changes: { caption: 'New' } }),
  ).rejects.toMatchObject(NOT_FOUND);

  expect((await readMediaDocument(mediaIds[0])).caption).toBe('');
});

test('refuses an audience looser than the album’s', async () => {
  const { mediaIds } = await publishPost(owner, {
    albumId: await createAlbum(owner, 'friends'),
    audience: INHERIT,
  });

  await expect(
    owner.api.mediaEdits.updateSelection({ mediaIds, changes: { audience: { privacy: 'fans' } } }),
  ).rejects.toMatchObject({
    userMessage: 'An item can’t be shared more widely than its album.',
  });
});

test('holds back a widening move until it is confirmed', async () => {
  const { mediaIds } = await publishPost(owner, {
    albumId: await createAlbum(owner, 'private'),
    audience: INHERIT,
  });
  const update = { mediaIds, changes: { albumId: await createAlbum(owner, 'public') } };

  expect(await owner.api.mediaEdits.updateSelection(update)).toEqual({
    status: 'needsConfirmation',
    widenedCount: 1,
  });
  expect(await listJournalIds(viewer, owner)).toEqual([]);

  await owner.api.mediaEdits.updateSelection({ ...update, isWideningConfirmed: true });
  expect(await listJournalIds(viewer, owner)).toEqual(mediaIds);
});

test('an item taken out of its album keeps the album’s audience', async () => {
  const { mediaId, mediaIds } = await publishPost(owner, {
    albumId: await createAlbum(owner, 'friends'),
    audience: INHERIT,
  });

  await owner.api.mediaEdits.updateSelection({ mediaIds, changes: { albumId: null } });

  expect(await readMediaDocument(mediaId)).toMatchObject({ albumId: null, audience: { privacy: 'friends' } });
});

describe('recently deleted', () => {
  let mediaIds;
  const listDeletedIds = (member) => listIds(member.api.mediaEdits.listDeletedMedia({}));
  beforeEach(async () => {
    ({ mediaIds } = await publishPost(owner));
    await owner.api.mediaEdits.deleteSelection({ mediaIds });
  });

  test('lists an item for its owner alone', async () => {
    expect([await listDeletedIds(owner), await listDeletedIds(viewer)]).toEqual([mediaIds, []]);
  });

  test('restores an item on day 29', async () => {
    backend.setTime(addDays(new Date(), 29));

    await owner.api.mediaEdits.restoreSelection({ mediaIds });

    expect(await listJournalIds(viewer, owner)).toEqual(mediaIds);
  });

  test('neither lists nor restores an item on day 31', async () => {
    backend.setTime(addDays(new Date(), 31));

    expect(await listDeletedIds(owner)).toEqual([]);
    await expect(owner.api.mediaEdits.restoreSelection({ mediaIds })).rejects.toMatchObject(NOT_FOUND);
  });

  test('neither lists nor restores an item whose purge is pending', async () => {
    await owner.api.mediaEdits.purgeSelection({ mediaIds });

    expect(await listDeletedIds(owner)).toEqual([]);
    await expect(owner.api.mediaEdits.restoreSelection({ mediaIds })).rejects.toMatchObject(NOT_FOUND);
  });

  test('purges the deleted items of a selection and no others', async () => {
    const { mediaId: listedId } = await publishPost(owner);

    await owner.api.mediaEdits.purgeSelection({ mediaIds: [...mediaIds, listedId] });
    await backend.runDueTasks();

    expect(await readMediaDocument(mediaIds[0])).toBeUndefined();
    expect(await listJournalIds(owner, owner)).toEqual([listedId]);
  });

  test('pages through items that were deleted together', async () => {
    await cloneMedia(firestore, (await publishPost(owner)).mediaId, 59);
    await owner.api.mediaEdits.deleteSelection({ mediaIds: await listJournalIds(owner, owner) });

    const { nextCursor } = await owner.api.mediaEdits.listDeletedMedia({});

    expect(await listIds(owner.api.mediaEdits.listDeletedMedia({ cursor: nextCursor }))).toEqual(mediaIds);
  });
});
