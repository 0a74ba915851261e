import { execFileSync } from 'node:child_process';
import { readFileSync, utimesSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { addHours } from 'date-fns';
import { createRandom } from '@/__tests__/functions/privacyModel/random';
import {
  composePost,
  expect,
  getButton,
  setStoreMode,
  signIn,
  submitPost,
  test,
} from '@/__tests__/support/browserTest';
import { computeSha256, createJpeg, writeFixtureFiles } from '@/__tests__/support/images';
import { createMember } from '@/dev/backend/members';
import { runTask } from '@/functions/src/tasks/runTask';

const SEED = Number(process.env.SOAK_SEED ?? 1);
const FILE_COUNT = 500;
const FAULT_COUNT = 24;
/** A fault starts each time that this many more files are uploaded. */
const FILES_PER_FAULT = 18;
const POLL_INTERVAL_MS = 200;
const MAX_STALL_MS = 2 * 60_000;
const MAX_RECOVERY_MS = 8 * 60_000;

/** Returns the functions workers of this instance's emulator, and of no other. */
function listWorkerPids({ stateDirectory }) {
  const processes = execFileSync('ps', ['-eo', 'pid=,ppid=,args='], { encoding: 'utf8' })
    .trim()
    .split('\n')
    .map((line) => /(\d+)\s+(\d+)\s+(.*)/.exec(line));
  const emulatorPid = readFileSync(`${stateDirectory}/emulators.pid`, 'utf8');
  return processes
    .filter(([, , parentPid, args]) => parentPid === emulatorPid && args.includes('functionsEmulatorRuntime'))
    .map(([, pid]) => Number(pid));
}

/** The files that the server has received. */
async function countUploads(media) {
  return (await media.where('status', 'in', ['processing', 'ready']).count().get()).data().count;
}

/** Returns once `expectedCount` files are uploaded, or after `timeoutMs`. */
async function waitForUploads(media, expectedCount, timeoutMs) {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs && (await countUploads(media)) < expectedCount)
    await sleep(POLL_INTERVAL_MS);
}

async function holdStoreMode(mode, waitForEnd) {
  setStoreMode(mode);
  await waitForEnd();
  setStoreMode('normal');
}

function createFaults({ page, context, backend, media }) {
  return {
    throttleStore: (waitForEnd) => holdStoreMode('slow', waitForEnd),
    failStoreRequests: (waitForEnd) => holdStoreMode('fail', waitForEnd),
    refuseStoreRequests: (waitForEnd) => holdStoreMode('refuse', waitForEnd),
    async dropNetwork(waitForEnd) {
      await context.setOffline(true);
      await waitForEnd();
      await context.setOffline(false);
    },
    killApp: () => page.goto('/uploads'),
    killFunctions() {
      for (const pid of listWorkerPids(backend.instance)) process.kill(pid, 'SIGKILL');
      // The emulator keeps dead workers in its pool until it reloads.
      utimesSync(`${backend.instance.stateDirectory}/functions/index.js`, new Date(), new Date());
    },
    async repeatTasks() {
      const { docs } = await media.where('status', 'in', ['processing', 'ready']).get();
      const newestFirst = docs.toSorted(
        (first, second) => second.updateTime.toMillis() - first.updateTime.toMillis(),
      );
      const tasks = newestFirst.slice(0, 8).flatMap((snapshot) => [
        { type: 'processPhoto', mediaId: snapshot.id },
        { type: 'fanOutPost', postId: snapshot.get('postId') },
      ]);
      await Promise.allSettled(tasks.map((task) => runTask(backend.services, task)));
      await backend.runDueTasks();
    },
  };
}

/** Does what the user and the periodic job would: presses Retry, and requeues items whose task was lost. */
async function recoverQueue(page, backend) {
  const retryButton = getButton(page, /^Retry/).first();
  if (await retryButton.isVisible()) await retryButton.click({ timeout: 2000 }).catch(() => undefined);
  backend.setTime(addHours(new Date(), 1));
  await runTask(backend.services, { type: 'requeueOverdueMedia' });
  backend.setTime(null);
  await backend.runDueTasks();
  return getButton(page, 'Open journal').isVisible();
}

test(`seed ${SEED}: ${FILE_COUNT} files each become ready once, whatever fails on the way`, async ({
  page,
  context,
  backend,
  pageErrors,
}, testInfo) => {
  test.setTimeout(20 * 60_000);
  const random = createRandom(SEED);
  const { firestore, objectStore } = backend.services;
  const [member, follower] = [await createMember(backend), await createMember(backend)];
  await follower.api.follows.followAccount({ accountId: member.id });
  await member.api.follows.followAccount({ accountId: follower.id });
  const media = firestore.collection('media').where('ownerId', '==', member.id);
  const files = await Promise.all(
    Array.from({ length: FILE_COUNT }, (_, seed) => createJpeg({ width: 400 + seed, height: 300, seed })),
  );
  await signIn(page, member);
  await composePost(page, await writeFixtureFiles(testInfo.outputPath(), files));
  await submitPost(page);
  await getButton(page, /^Uploads: /).click();

  const faults = createFaults({ page, context, backend, media });
  const faultNames = Object.keys(faults);
  const uploadCounts = [];
  let unusedNames = [];
  for (let faultIndex = 0; faultIndex < FAULT_COUNT; faultIndex += 1) {
    // Each round has every fault once, in a seeded order.
    if (unusedNames.length === 0) unusedNames = faultNames;
    const name = random.pickItem(unusedNames);
    unusedNames = unusedNames.filter((otherName) => otherName !== name);

    const startCount = faultIndex * FILES_PER_FAULT;
    await waitForUploads(media, startCount, MAX_STALL_MS);
    uploadCounts.push(await countUploads(media));
    console.log(`${name} at ${uploadCounts.at(-1)} uploaded`);
    const durationMs = random.pickItem([1000, 3000, 7000]);
    await faults[name](() => waitForUploads(media, startCount + FILES_PER_FAULT, durationMs));
  }
  // Every fault met a running upload.
  expect(Math.max(...uploadCounts)).toBeLessThan(FILE_COUNT);
  await expect
    .poll(() => recoverQueue(page, backend), { intervals: [5000], timeout: MAX_RECOVERY_MS })
    .toBe(true);

  const documents = (await media.get()).docs
    .map((snapshot) => snapshot.data())
    .sort((first, second) => (first.sortKey < second.sortKey ? 1 : -1));
  expect(documents.map(({ status }) => status)).toEqual(Array(FILE_COUNT).fill('ready'));
  const storedHashes = [];
  for (const { output } of documents)
    storedHashes.push(computeSha256(await buffer(await objectStore.readObject(output.originalKey))));
  expect(storedHashes).toEqual(files.map(computeSha256));
  await expect
    .poll(async () => (await follower.api.timeline.listPosts({})).items.map(({ mediaCount }) => mediaCount))
    .toEqual([FILE_COUNT]);
  // The emulator answers for a killed worker without CORS headers, which the browser logs.
  pageErrors.splice(
    0,
    Infinity,
    ...pageErrors.filter((message) => !message.includes('blocked by CORS policy')),
  );
});
