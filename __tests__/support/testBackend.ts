import { randomUUID } from 'node:crypto';
import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { createJpeg } from './images';
import { listMissingIndexes } from './indexes';
import { InProcessBackend } from '@/dev/backend/InProcessBackend';
import * as members from '@/dev/backend/members';
import { getDevInstance } from '@/dev/instance';
import { writeStoreMode } from '@/dev/storage/storeMode';

// Jest evaluates this module once for each test file, which so gets its own project and object directory.
const stateDirectory = mkdtempSync(path.join(tmpdir(), 'dayroll-test-'));
export const backend = new InProcessBackend({
  ...getDevInstance(0, '127.0.0.1', stateDirectory),
  projectId: `demo-${randomUUID().slice(0, 8)}`,
});
export const { firestore, objectStore } = backend.services;

afterEach(() => {
  backend.setTime(null);
  backend.pendingTasks = [];
  setStoreMode('normal');
});

afterAll(async () => {
  await backend.close();
  await rm(stateDirectory, { recursive: true });
  expect(await listMissingIndexes(backend.instance.projectId)).toEqual([]);
});

export function setStoreMode(mode) {
  writeStoreMode(backend.instance.objectDirectory, mode);
}

export function createMember(options?) {
  return members.createMember(backend, options);
}

export async function createAccountPair() {
  return { owner: await createMember(), viewer: await createMember() };
}

export async function followAccount(follower, followee) {
  await follower.api.follows.followAccount({ accountId: followee.id });
  await backend.runDueTasks();
}

/** Uploads a public post of one photo, unless `options` say otherwise, and leaves it unprocessed. */
export async function uploadPost(member, options = {}) {
  const post = await members.uploadPost(backend, member, { files: [await createJpeg()], ...options });
  return { ...post, mediaId: post.mediaIds[0] };
}

export async function publishPost(member, options = {}) {
  const post = await uploadPost(member, options);
  await backend.runDueTasks();
  return post;
}

export async function readMediaDocument(mediaId) {
  return (await firestore.doc(`media/${mediaId}`).get()).data();
}

export async function readObject(key) {
  return buffer(await objectStore.readObject(key));
}

export async function listJournalIds(viewer, owner) {
  return (await viewer.api.media.listMedia({ ownerId: owner.id })).items.map(({ id }) => id);
}

export async function listTimelineIds(viewer) {
  return (await viewer.api.timeline.listPosts({})).items.map(({ id }) => id);
}
