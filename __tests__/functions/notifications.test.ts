import { randomUUID } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import { createJpegs } from '@/__tests__/support/images';
import {
  backend,
  createAccountPair,
  createMember,
  firestore,
  followAccount,
  publishPost,
} from '@/__tests__/support/testBackend';
import { sendMessage } from '@/dev/backend/conversations';

jest.mock('firebase-functions/logger');

const { pushSender } = backend.services;

/** `owner` has a registered device. */
async function createPair() {
  const pair = await createAccountPair();
  const token = randomUUID();
  await pair.owner.api.notifications.registerToken({ token, platform: 'ios' });
  return { ...pair, token };
}

async function listTypes(member) {
  await backend.runDueTasks();
  return (await member.api.notifications.listNotifications({})).items.map(({ type }) => type);
}

test('pushes a new fan with a link to their journal', async () => {
  const { owner, viewer, token } = await createPair();
  await followAccount(viewer, owner);

  expect(await pushSender.readPayloads(token)).toEqual([
    {
      title: 'Dayroll',
      body: `${viewer.handle} became your fan`,
      link: `dayroll://journal/${viewer.handle}`,
    },
  ]);
});

test('a push holds no message, comment or caption', async () => {
  const { owner, viewer, token } = await createPair();
  const { mediaId } = await publishPost(owner, { caption: 'secret caption' });
  await viewer.api.engagement.addComment({ mediaId, commentId: randomUUID(), text: 'secret comment' });
  await sendMessage(backend, viewer, owner, { text: 'secret message' });
  await backend.runDueTasks();

  const payloads = await pushSender.readPayloads(token);
  expect([payloads.length, JSON.stringify(payloads).includes('secret')]).toEqual([2, false]);
});

test('notifies of a like once, however often it is toggled', async () => {
  const { owner, viewer, token } = await createPair();
  const { mediaId } = await publishPost(owner);
  for (const isLiked of [true, false, true]) await viewer.api.engagement.setLike({ mediaId, isLiked });

  expect([await listTypes(owner), (await pushSender.readPayloads(token)).length]).toEqual([['like'], 1]);
});

test('notifies a circle’s member once for a post of several items', async () => {
  const { owner: member, viewer: author } = await createPair();
  const { id: circleId } = await author.api.circles.createCircle({ name: 'Clients' });
  await author.api.circles.addMember({ circleId, memberId: member.id });
  await publishPost(author, {
    files: await createJpegs(3),
    audience: { privacy: 'circle', circleIds: [circleId] },
  });

  expect(await listTypes(member)).toEqual(['post']);
});

test('a muted category is listed but not pushed', async () => {
  const { owner, viewer, token } = await createPair();
  await firestore.doc(`accountSettings/${owner.id}`).update({ mutedNotifications: ['followers'] });
  await followAccount(viewer, owner);

  expect([await listTypes(owner), await pushSender.readPayloads(token)]).toEqual([['follower'], []]);
});

test('a failed send is logged and dropped', async () => {
  const { owner, viewer } = await createPair();
  jest.spyOn(pushSender, 'send').mockRejectedValueOnce(new Error('gateway down'));
  await followAccount(viewer, owner);

  expect([await listTypes(owner), logger.warn.mock.calls.length]).toEqual([['follower'], 1]);
});

test('registering a token takes it from its previous account', async () => {
  const { owner, viewer, token } = await createPair();
  await (await createMember()).api.notifications.registerToken({ token, platform: 'ios' });
  await followAccount(viewer, owner);

  expect(await pushSender.readPayloads(token)).toEqual([]);
});

test('another member cannot remove a token', async () => {
  const { owner, viewer, token } = await createPair();
  await viewer.api.notifications.removeToken({ token });
  await followAccount(viewer, owner);

  expect(await pushSender.readPayloads(token)).toHaveLength(1);
});

test('marking read empties the unread count', async () => {
  const { owner, viewer } = await createPair();
  await followAccount(viewer, owner);
  expect(await owner.api.notifications.countUnread()).toBe(1);

  await owner.api.notifications.markRead({
    untilMs: (await owner.api.notifications.listNotifications({})).items[0].createdAtMs,
  });

  expect(await owner.api.notifications.countUnread()).toBe(0);
});
