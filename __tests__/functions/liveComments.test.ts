import { createLiveBroadcast } from '../support/liveFixtures';
import { backend, createMember, firestore, followAccount } from '../support/testBackend';
import { listDeliveredComments, sendLiveComment } from '@/dev/backend/liveComments';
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

  test('an existing copy is deleted', async () => {
    await joinBroadcast(viewer);
    await sendComment(sender);

    await createBlock();

    expect([await listComments(viewer), await listComments(host)]).toEqual([[], ['Hello']]);
  });
});
