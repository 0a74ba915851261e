import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { createJpeg } from '../support/images';
import { createLiveBroadcast, createScheduledBroadcast, readRecordedSeconds } from '../support/liveFixtures';
import { createCircle, NOT_FOUND } from '../support/privacyFixtures';
import { createVideo } from '../support/recordings';
import { backend, createAccountPair, createMember, firestore, followAccount } from '../support/testBackend';
import { deleteAccountBroadcasts } from '@/functions/src/live/writeBroadcasts';

const START_MS = Date.parse('2030-01-01T12:00Z');
const UNAUTHORIZED = { code: 'UNAUTHORIZED' };
const { liveGateway } = backend.services;
let owner;
let viewer;

beforeEach(async () => {
  backend.setTime(new Date(START_MS));
  ({ owner, viewer } = await createAccountPair());
  await followAccount(viewer, owner);
});

afterEach(() => jest.restoreAllMocks());

async function advanceToSecond(elapsedSec) {
  backend.setTime(new Date(START_MS + elapsedSec * 1000));
  await backend.runDueTasks();
}

/** Reads the stored state, so only the server's own tasks can have changed it. */
async function readState({ broadcastId }) {
  return (await firestore.doc(`broadcasts/${broadcastId}`).get()).get('state');
}

function callHook({ broadcastId }, action, { token }, id = randomUUID()) {
  return backend.createCaller(null).live.authorizeStream({ action, path: broadcastId, token, id });
}

async function createRecordedBroadcast() {
  const target = await createLiveBroadcast(owner);
  for (const offsetMs of [0, 500, 1000])
    await liveGateway.recordFrame(target.broadcastId, await createJpeg(), START_MS + offsetMs);
  await owner.api.live.endBroadcast(target);
  return target;
}

test('59 s of silence keeps a broadcast, and 61 s ends it', async () => {
  const target = await createLiveBroadcast(owner);

  await advanceToSecond(59);
  expect(await readState(target)).toBe('live');

  await advanceToSecond(61);
  expect(await readState(target)).toBe('ended');
});

test.each([
  [59, 'live'],
  [61, 'ended'],
])('a host who returns after %i s finds the broadcast %s', async (elapsedSec, expectedState) => {
  const target = await createLiveBroadcast(owner);
  backend.setTime(new Date(START_MS + elapsedSec * 1000));

  await owner.api.live.sendHeartbeat({ ...target, isConnected: true });
  await advanceToSecond(100);

  expect(await readState(target)).toBe(expectedState);
});

test('two simultaneous starts give one live broadcast', async () => {
  const targets = [await createScheduledBroadcast(owner), await createScheduledBroadcast(owner)];

  const results = await Promise.allSettled(targets.map((target) => owner.api.live.startBroadcast(target)));

  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['CONFLICT']);
  expect((await Promise.all(targets.map(readState))).sort()).toEqual(['live', 'scheduled']);
});

test('hides a scheduled broadcast from its audience', async () => {
  await expect(viewer.api.live.getBroadcast(await createScheduledBroadcast(owner))).rejects.toMatchObject(
    NOT_FOUND,
  );
});

test('lets only the host end a broadcast', async () => {
  await expect(viewer.api.live.endBroadcast(await createLiveBroadcast(owner))).rejects.toMatchObject(
    NOT_FOUND,
  );
});

test('lists a broadcast for its audience until it ends', async () => {
  const target = await createLiveBroadcast(owner);
  await backend.runDueTasks();
  expect(await viewer.api.live.listLiveBroadcasts()).toMatchObject([{ id: target.broadcastId }]);

  await owner.api.live.endBroadcast(target);

  expect(await viewer.api.live.listLiveBroadcasts()).toEqual([]);
});

test('counts a viewer until their heartbeats stop', async () => {
  const target = await createLiveBroadcast(owner);
  await viewer.api.live.sendHeartbeat({ ...target, isConnected: true });
  expect((await owner.api.live.getBroadcast(target)).viewerCount).toBe(1);

  await advanceToSecond(21);

  expect((await owner.api.live.getBroadcast(target)).viewerCount).toBe(0);
});

test('a viewer’s token allows reading, and not publishing', async () => {
  const target = await createLiveBroadcast(owner);
  const access = await viewer.api.live.createStreamAccess(target);

  await expect(callHook(target, 'read', access)).resolves.toBeUndefined();
  await expect(callHook(target, 'publish', access)).rejects.toMatchObject(UNAUTHORIZED);
});

test('refuses a token after 60 s', async () => {
  const target = await createLiveBroadcast(owner);
  const access = await viewer.api.live.createStreamAccess(target);
  await advanceToSecond(30);
  await owner.api.live.sendHeartbeat({ ...target, isConnected: true });

  await advanceToSecond(61);

  await expect(callHook(target, 'read', access)).rejects.toMatchObject(UNAUTHORIZED);
});

test('disconnects a viewer who is removed from the circle, and no one else', async () => {
  const other = await createMember();
  const { circleId, audience } = await createCircle(owner, [viewer, other]);
  const target = await createLiveBroadcast(owner, audience);
  const connectionId = randomUUID();
  await callHook(target, 'read', await viewer.api.live.createStreamAccess(target), connectionId);
  await callHook(target, 'read', await other.api.live.createStreamAccess(target));
  const disconnectViewer = jest.spyOn(liveGateway, 'disconnectViewer');

  await owner.api.circles.removeMember({ circleId, memberId: viewer.id });
  await advanceToSecond(5);

  expect(disconnectViewer.mock.calls).toEqual([[target.broadcastId, connectionId]]);
});

test('a repeated save gives one post, for the broadcast’s audience', async () => {
  const target = await createRecordedBroadcast();

  await owner.api.live.saveRecording(target);
  await owner.api.live.saveRecording(target);
  await backend.runDueTasks();

  expect((await viewer.api.media.listMedia({ ownerId: owner.id })).items).toMatchObject([
    { kind: 'video', caption: 'In the studio', privacy: 'fans' },
  ]);
});

test('finishes a save whose task was lost, also after the recording would have expired', async () => {
  await owner.api.live.saveRecording(await createRecordedBroadcast());
  backend.pendingTasks = [];

  await backend.enqueueTask({ type: 'sweepBroadcasts' });
  await advanceToSecond(24 * 3600);

  expect(await readRecordedSeconds(viewer, owner)).toHaveLength(1);
});

test('takes a report from the audience alone', async () => {
  const { broadcastId } = await createLiveBroadcast(owner);
  const report = { target: { type: 'broadcast', id: broadcastId }, reason: 'spam' };

  await viewer.api.reports.fileReport(report);

  await expect((await createMember()).api.reports.fileReport(report)).rejects.toMatchObject(NOT_FOUND);
  expect(
    (await firestore.collection('reports').get()).docs.map((document) => document.get('snapshot.text')),
  ).toEqual(['In the studio']);
});

test('saves 11 minutes, in spans of different frame sizes, as parts of 10 and 1', async () => {
  const videos = [
    await createVideo({ picture: 'color=red:s=32x18:r=1', durationSec: 30 }),
    await createVideo({ picture: 'color=blue:s=64x36:r=1', durationSec: 630, hasAudio: false }),
  ];
  jest
    .spyOn(liveGateway, 'getRecording')
    .mockImplementation((_, directory) =>
      Promise.all(
        videos.map((video, index) =>
          writeFile(`${directory}/${index}.mp4`, video).then(() => `${directory}/${index}.mp4`),
        ),
      ),
    );

  await owner.api.live.saveRecording(await createRecordedBroadcast());
  await backend.runDueTasks();

  expect(
    (await readRecordedSeconds(viewer, owner)).map((durationSec) => Math.round(durationSec / 10)),
  ).toEqual([60, 6]);
});

test('keeps an unsaved recording for 22 hours, and deletes it within 24', async () => {
  const target = await createRecordedBroadcast();
  const deleteRecording = jest.spyOn(liveGateway, 'deleteRecording');
  const sweepAtHour = (hour) =>
    backend.enqueueTask({ type: 'sweepBroadcasts' }).then(() => advanceToSecond(hour * 3600));

  await sweepAtHour(22);
  expect(deleteRecording).not.toHaveBeenCalledWith(target.broadcastId);

  await sweepAtHour(23.2);
  expect(await liveGateway.getRecording(target.broadcastId, tmpdir())).toEqual([]);
});

test('deletes an account’s broadcasts and its comments on others', async () => {
  const ownTarget = await createLiveBroadcast(viewer);
  const comments = firestore.collection(
    `broadcasts/${(await createLiveBroadcast(owner)).broadcastId}/comments`,
  );
  for (const { id } of [owner, viewer]) await comments.add({ senderId: id });

  await deleteAccountBroadcasts(backend.services, viewer.id);

  expect(await readState(ownTarget)).toBeUndefined();
  expect((await comments.get()).docs.map((comment) => comment.get('senderId'))).toEqual([owner.id]);
});
