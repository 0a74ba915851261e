import { createLiveBroadcast } from '../support/liveFixtures';
import { backend, createMember, firestore, followAccount } from '../support/testBackend';
import { listDeliveredComments, sendLiveComment } from '@/dev/backend/liveComments';
import { AccessReader } from '@/functions/src/access/AccessReader';
import { deliverLiveComment } from '@/functions/src/live/commentCopies';

let host;
let sender;
let viewer;
let broadcastId;

beforeEach(async () => {
  backend.setTime(new Date('2030-01-01T12:00Z'));
  [host, sender, viewer] = await Promise.all([createMember(), createMember(), createMember()]);
  for (const member of [sender, viewer]) await followAccount(member, host);
  ({ broadcastId } = await createLiveBroadcast(host));
  for (const member of [host, sender]) await joinBroadcast(member);
});

afterEach(() => jest.restoreAllMocks());

const joinBroadcast = (member) => member.api.live.createStreamAccess({ broadcastId });
const sendComment = (member) => sendLiveComment(backend, member, broadcastId, 'Hello');
const listComments = (member) => listDeliveredComments(backend, member, broadcastId);
const blockAccount = (blocker, blocked) => blocker.api.blocks.blockAccount({ accountId: blocked.id });

test('copies a comment to the host and the other viewers', async () => {
  await joinBroadcast(viewer);

  await sendComment(sender);

  expect(await Promise.all([host, viewer, sender].map(listComments))).toEqual([['Hello'], ['Hello'], []]);
});

test('copies earlier comments to a viewer who joins', async () => {
  await sendComment(sender);

  await joinBroadcast(viewer);

  expect(await listComments(viewer)).toEqual(['Hello']);
});

test('a repeated trigger makes no second copy', async () => {
  await sendComment(sender);
  const [{ id: commentId }] = await firestore
    .collection(`broadcasts/${broadcastId}/comments`)
    .listDocuments();

  await deliverLiveComment(backend.services, { broadcastId, commentId });

  expect(await listComments(host)).toEqual(['Hello']);
});

describe.each([
  ['the viewer blocks the sender', () => blockAccount(viewer, sender)],
  ['the sender blocks the viewer', () => blockAccount(sender, viewer)],
])('when %s', (_, createBlock) => {
  test('a new comment is not copied', async () => {
    await joinBroadcast(viewer);
    await createBlock();

    await sendComment(sender);

    expect([await listComments(viewer), await listComments(host)]).toEqual([[], ['Hello']]);
  });

  test('an earlier comment is not copied on joining', async () => {
    await createBlock();
    await sendComment(sender);

    await joinBroadcast(viewer);

    expect(await listComments(viewer)).toEqual([]);
  });

  test.each([
    ['a new comment', () => joinBroadcast(viewer), () => sendComment(sender)],
    ['an earlier comment', () => sendComment(sender), () => joinBroadcast(viewer)],
  ])('during the delivery of %s, no copy remains', async (_, prepareDelivery, runDelivery) => {
    await prepareDelivery();
    jest.spyOn(AccessReader.prototype, 'readBlockedIds').mockImplementationOnce(async () => {
      await createBlock();
      return [];
    });

    await runDelivery();

    expect(await listComments(viewer)).toEqual([]);
  });

  test('an existing copy is deleted', async () => {
    await joinBroadcast(viewer);
    await sendComment(sender);

    await createBlock();

    expect([await listComments(viewer), await listComments(host)]).toEqual([[], ['Hello']]);
  });
});

test('the 600th comment of an hour reaches the rate limit', async () => {
  const windowEndMs = Date.parse('2030-01-01T13:00Z');
  await firestore.doc(`accounts/${sender.id}/rateLimits/comment_${windowEndMs}`).set({ count: 599 });
  await sender.api.live.checkCommentLimit();

  await sendComment(sender);

  await expect(sender.api.live.checkCommentLimit()).rejects.toMatchObject({
    userMessage: 'That’s too many comments for now. Try again in 1 hour.',
  });
});
