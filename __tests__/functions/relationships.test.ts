import { createAlbum, createCircle, INHERIT, listIds, NOT_FOUND } from '@/__tests__/support/privacyFixtures';
import {
  backend,
  createAccountPair,
  firestore,
  followAccount,
  listJournalIds,
  listTimelineIds,
  publishPost,
} from '@/__tests__/support/testBackend';

let owner;
let viewer;
beforeEach(async () => ({ owner, viewer } = await createAccountPair()));

const getOwnerProfile = () => viewer.api.accounts.getProfile({ handle: owner.handle });

describe('circles', () => {
  test('a member who is not a fan sees the circle’s item, without its name or id', async () => {
    const { circleId, audience } = await createCircle(owner, [viewer], 'Difficult clients');
    await publishPost(owner, { audience });

    const page = await viewer.api.media.listMedia({ ownerId: owner.id });

    expect(page.items).toHaveLength(1);
    expect(JSON.stringify(page)).not.toMatch(new RegExp(`Difficult|${circleId}`));
  });

  test('adding a member twice counts once', async () => {
    const { circleId } = await createCircle(owner, [viewer, viewer]);

    expect(await owner.api.circles.listCircles()).toEqual([
      { id: circleId, name: 'Clients', memberCount: 1 },
    ]);
    expect(await owner.api.circles.listMemberIds({ circleId })).toEqual([viewer.id]);
  });

  test.each(['listMembers', 'listMemberIds', 'renameCircle', 'deleteCircle', 'addMember', 'removeMember'])(
    'refuses %s to a member of the circle',
    async (procedure) => {
      const { circleId } = await createCircle(owner, [viewer]);

      await expect(
        viewer.api.circles[procedure]({ circleId, name: 'Mine', memberId: owner.id }),
      ).rejects.toMatchObject(NOT_FOUND);
    },
  );

  test('refuses a member’s 26th circle', async () => {
    for (let count = 0; count < 25; count += 1) await createCircle(owner, [viewer]);

    await expect(createCircle(owner, [viewer])).rejects.toMatchObject({
      userMessage: 'One person can be in up to 25 of your circles.',
    });
  });

  test('a task removes the memberships of a deleted circle', async () => {
    const { circleId } = await createCircle(owner, [viewer]);

    await owner.api.circles.deleteCircle({ circleId });
    await backend.runDueTasks();

    expect((await firestore.collection('circleMembers').where('circleId', '==', circleId).get()).size).toBe(
      0,
    );
  });
});

describe('approving new fans', () => {
  let postId;
  beforeEach(async () => {
    ({ postId } = await publishPost(owner, { audience: { privacy: 'fans' } }));
    await owner.api.follows.setApprovalRequired({ isRequired: true });
    await followAccount(viewer, owner);
  });

  test('a request is listed and grants nothing', async () => {
    expect(await listIds(owner.api.follows.listRequests({}))).toEqual([viewer.id]);
    expect(await getOwnerProfile()).toMatchObject({ isFollowRequested: true, followerCount: 0 });
    expect(await listJournalIds(viewer, owner)).toEqual([]);
  });

  test('approval makes a fan and fills their timeline', async () => {
    await owner.api.follows.approveRequest({ accountId: viewer.id });

    expect(await listIds(owner.api.follows.listFollowers({}))).toEqual([viewer.id]);
    expect(await listIds(viewer.api.follows.listFollowees({}))).toEqual([owner.id]);
    expect(await listTimelineIds(viewer)).toEqual([postId]);
  });

  test('a withdrawn request cannot be approved', async () => {
    await viewer.api.follows.unfollowAccount({ accountId: owner.id });

    await expect(owner.api.follows.approveRequest({ accountId: viewer.id })).rejects.toMatchObject(NOT_FOUND);
  });
});

describe('blocks', () => {
  const blockAccount = (blocker, blocked) => blocker.api.blocks.blockAccount({ accountId: blocked.id });
  const unblockAccount = (blocker, blocked) => blocker.api.blocks.unblockAccount({ accountId: blocked.id });

  test('removes follows and circle memberships in both directions', async () => {
    for (const [first, second] of [
      [owner, viewer],
      [viewer, owner],
    ]) {
      await followAccount(first, second);
      await createCircle(first, [second]);
    }

    await blockAccount(owner, viewer);

    for (const { api } of [owner, viewer]) {
      expect((await api.accounts.getOwnAccount()).profile.followerCount).toBe(0);
      expect(await api.circles.listCircles()).toMatchObject([{ memberCount: 0 }]);
    }
  });

  test('is listed for the blocker alone', async () => {
    await blockAccount(owner, viewer);

    expect(await listIds(owner.api.blocks.listBlockedAccounts({}))).toEqual([viewer.id]);
    expect(await listIds(viewer.api.blocks.listBlockedAccounts({}))).toEqual([]);
  });

  test('holds while the other account still blocks', async () => {
    await blockAccount(owner, viewer);
    await blockAccount(viewer, owner);

    await unblockAccount(viewer, owner);

    await expect(getOwnerProfile()).rejects.toMatchObject(NOT_FOUND);
  });

  test('unblocking before any task has run restores no individual grant', async () => {
    const audience = { privacy: 'individuals', accountIds: [viewer.id] };
    await publishPost(owner, { audience });
    await publishPost(owner, {
      albumId: await createAlbum(owner, 'individuals', { audience }),
      audience: INHERIT,
    });

    await blockAccount(viewer, owner);
    await unblockAccount(viewer, owner);

    expect(await listJournalIds(viewer, owner)).toEqual([]);
  });

  test('a late task leaves a grant made after unblocking', async () => {
    await blockAccount(owner, viewer);
    await unblockAccount(owner, viewer);

    const { mediaId } = await publishPost(owner, {
      audience: { privacy: 'individuals', accountIds: [viewer.id] },
    });

    expect(await listJournalIds(viewer, owner)).toEqual([mediaId]);
  });
});
