import { randomUUID } from 'node:crypto';
import { saveEvent } from '@/__tests__/support/eventFixtures';
import { createLiveBroadcast } from '@/__tests__/support/liveFixtures';
import {
  backend,
  createAccountPair,
  firestore,
  followAccount,
  publishPost,
} from '@/__tests__/support/testBackend';
import { sendMessage } from '@/dev/backend/conversations';
import { getConversationId } from '@/domain/messages/messages';

/** Each creates content of `owner` that `viewer` can see, and returns it as a target with its document's path. */
const TARGET_FACTORIES = {
  account: async ({ owner }) => [{ id: owner.id }, `accounts/${owner.id}`],
  media: async ({ owner }) => {
    const { mediaId } = await publishPost(owner);
    return [{ id: mediaId }, `media/${mediaId}`];
  },
  comment: async ({ owner, viewer }) => {
    const { mediaId } = await publishPost(viewer);
    const commentId = randomUUID();
    await owner.api.engagement.addComment({ mediaId, commentId, text: 'Rude' });
    return [{ id: commentId, mediaId }, `media/${mediaId}/comments/${commentId}`];
  },
  message: async ({ owner, viewer }) => {
    const id = await sendMessage(backend, owner, viewer, { text: 'Rude' });
    return [
      { id, senderId: owner.id },
      `conversations/${getConversationId(owner.id, viewer.id)}/messages/${id}`,
    ];
  },
  event: async ({ owner }) => {
    const id = randomUUID();
    await saveEvent(owner, {}, id);
    return [{ id }, `events/${id}`];
  },
  broadcast: async ({ owner }) => {
    const { broadcastId } = await createLiveBroadcast(owner);
    return [{ id: broadcastId }, `broadcasts/${broadcastId}`];
  },
};

afterEach(() => jest.restoreAllMocks());

async function createReport(type, status) {
  const pair = await createAccountPair();
  await followAccount(pair.viewer, pair.owner);
  const [target, targetPath] = await TARGET_FACTORIES[type](pair);
  await pair.viewer.api.reports.fileReport({ target: { type, ...target }, reason: 'spam' });
  const [report] = (await firestore.collection('reports').where('reporterId', '==', pair.viewer.id).get())
    .docs;
  await report.ref.update({ status });
  await backend.runDueTasks();
  return { ...pair, target, targetPath, reportRef: report.ref };
}

async function runModerationTask() {
  await backend.enqueueTask({ type: 'removeReportedContent' });
  await backend.runDueTasks();
}

async function readOutcome({ targetPath, reportRef }) {
  return {
    hasTarget: (await firestore.doc(targetPath).get()).exists,
    status: (await reportRef.get()).get('status'),
  };
}

async function moderateReport(type, status) {
  const report = await createReport(type, status);
  await runModerationTask();
  return readOutcome(report);
}

test.each(Object.keys(TARGET_FACTORIES))('removes the %s of a report with status "remove"', async (type) => {
  expect(await moderateReport(type, 'remove')).toEqual({ hasTarget: false, status: 'removed' });
});

test.each(['open', 'closed'])('leaves the target of a report with status "%s"', async (status) => {
  expect(await moderateReport('media', status)).toEqual({ hasTarget: true, status });
});

test('the host cannot reconnect while their broadcast is being removed', async () => {
  const { owner, target } = await createReport('broadcast', 'remove');
  let reconnection;
  jest.spyOn(backend.services.liveGateway, 'deleteRecording').mockImplementationOnce(async () => {
    [reconnection] = await Promise.allSettled([
      owner.api.live.createStreamAccess({ broadcastId: target.id }),
    ]);
  });

  await runModerationTask();

  expect(reconnection).toMatchObject({ reason: { code: 'NOT_FOUND' } });
});

test('a removal that fails does not hold back the other reports', async () => {
  const reports = [await createReport('broadcast', 'remove'), await createReport('broadcast', 'remove')];
  jest.spyOn(backend.services.liveGateway, 'deleteRecording').mockRejectedValueOnce(new Error('unreachable'));

  await expect(runModerationTask()).rejects.toThrow();

  const outcomes = await Promise.all(reports.map(readOutcome));
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['remove', 'removed']);
});
