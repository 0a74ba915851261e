import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { createTRPCClient, httpBatchLink } from '@trpc/client';
import sharp from 'sharp';
import { computeSha256 } from '@/__tests__/support/images';
import { getDevInstance } from '@/dev/instance';
import { startEmulators } from '@/dev/processes/emulators';
import { SECRET_NAMES } from '@/functions/src/config';

const BASE_PORT = 18581;
const SETUP_TIMEOUT_MS = 600_000;

let instance, emulators, api;

function formatVariables(entries) {
  return entries.map(([name, value]) => `${name}=${value}\n`).join('');
}

/** Installs what `firebase deploy` would upload, with the object store of the environment. */
async function installRelease(functionsDirectory) {
  execFileSync('npm', ['run', '--silent', 'build:functions']);
  for (const name of ['package.json', 'dist'])
    await cp(path.join('functions', name), path.join(functionsDirectory, name), { recursive: true });
  execFileSync('npm', ['install', '--omit=dev', '--prefer-offline', '--no-audit', '--no-fund'], {
    cwd: functionsDirectory,
    stdio: 'pipe',
  });

  // Posting a photo calls neither the push gateway nor the media server.
  const unusedUrl = `http://127.0.0.1:${instance.ports.push}`;
  const variables = Object.entries({
    ...Object.fromEntries(Object.entries(process.env).filter(([name]) => name.startsWith('OBJECT_STORE_'))),
    TASK_SERVICE_ACCOUNT: `tasks@${instance.projectId}.iam.gserviceaccount.com`,
    PUSH_GATEWAY_URL: unusedUrl,
    PUSH_GATEWAY_ACCESS_TOKEN: randomUUID(),
    PUSH_IOS_TOPIC: 'app.dayroll',
    LIVE_STREAM_URL: unusedUrl,
    LIVE_CONTROL_URL: unusedUrl,
    LIVE_PLAYBACK_URL: unusedUrl,
    LIVE_CONTROL_TOKEN: randomUUID(),
  });
  await writeFile(
    path.join(functionsDirectory, '.env'),
    formatVariables(variables.filter(([name]) => !SECRET_NAMES.includes(name))),
  );
  await writeFile(
    path.join(functionsDirectory, '.secret.local'),
    formatVariables(variables.filter(([name]) => SECRET_NAMES.includes(name))),
  );
}

async function signUp() {
  const response = await fetch(
    `http://127.0.0.1:${instance.ports.auth}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=emulator`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ email: 'release@example.com', password: randomUUID(), returnSecureToken: true }),
    },
  );
  const { idToken } = await response.json();
  return createTRPCClient({
    links: [
      httpBatchLink({
        url: instance.apiUrl,
        methodOverride: 'POST',
        headers: { Authorization: `Bearer ${idToken}` },
      }),
    ],
  });
}

async function postPhoto(file) {
  const mediaId = randomUUID();
  const upload = {
    mediaId,
    postId: randomUUID(),
    purpose: 'post',
    kind: 'photo',
    selectionIndex: 0,
    byteCount: file.length,
    deviceTimeZone: 'UTC',
  };
  await api.uploads.createUpload.mutate({
    ...upload,
    watermarkText: '写真 صورة',
    details: { audience: { privacy: 'private' } },
  });
  await fetch((await api.uploads.createUploadUrl.mutate({ mediaId })).url, { method: 'PUT', body: file });
  await api.uploads.completeUpload.mutate({ mediaId });
  while ((await api.uploads.getUploadStates.query({ mediaIds: [mediaId] }))[0].status === 'processing')
    await sleep(500);
  return (await api.media.getMedia.query({ mediaId })).media;
}

async function downloadFile(url) {
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

beforeAll(async () => {
  instance = getDevInstance(BASE_PORT, '127.0.0.1', await mkdtemp(path.join(tmpdir(), 'dayroll-release-')));
  await installRelease(path.join(instance.stateDirectory, 'functions'));
  emulators = await startEmulators(instance, {
    emulatorNames: ['auth', 'firestore', 'functions'],
    listenHost: '127.0.0.1',
    shouldKeepData: false,
  });
  await emulators.ready;
  api = await signUp();
  await api.accounts.createAccount.mutate({ handle: 'release', accountType: 'artist', timeZone: 'UTC' });
}, SETUP_TIMEOUT_MS);

afterAll(async () => {
  await emulators?.stop();
  await rm(instance.stateDirectory, { recursive: true });
});

test('the installed release posts a watermarked photo and keeps its original', async () => {
  const file = await sharp({ create: { width: 1200, height: 900, channels: 3, background: '#000' } })
    .jpeg()
    .toBuffer();

  const media = await postPhoto(file);

  const original = await downloadFile(
    (await api.media.getFileUrl.query({ key: media.ownerDetails.originalKey })).url,
  );
  expect(computeSha256(original)).toBe(computeSha256(file));
  expect(
    (await sharp(await downloadFile(media.renditions.display.url)).stats()).channels[0].max,
  ).toBeGreaterThan(130);
});

test('the installed release has the city list', async () => {
  expect((await api.search.suggestCities.query({ text: 'munchen' }))[0].name).toBe('Munich');
});
