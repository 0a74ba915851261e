import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import type { ApiCaller, InProcessBackend } from './InProcessBackend';
import type { AccountType } from '@/domain/accounts/accountSchemas';
import type { MediaKind, MediaPurpose, postDetailsSchema } from '@/domain/media/mediaSchemas';
import { getStagingKey } from '@/domain/media/storageKeys';

export const TEST_PASSWORD = 'dayroll-test';

export function getTestEmail(handle: string): string {
  return `${handle}@dayroll.test`;
}

export interface Member {
  id: string;
  handle: string;
  email: string;
  api: ApiCaller;
}

export function createUniqueHandle(): string {
  return `m_${randomUUID().slice(0, 8)}`;
}

interface MemberOptions {
  handle?: string;
  accountType?: AccountType;
  timeZone?: string;
}

/** Creates a login with TEST_PASSWORD, and its account. */
export async function createMember(
  backend: InProcessBackend,
  { handle = createUniqueHandle(), accountType = 'personal', timeZone = 'UTC' }: MemberOptions = {},
): Promise<Member> {
  const email = getTestEmail(handle);
  const { uid } = await backend.services.auth.createUser({ email, password: TEST_PASSWORD });
  const api = backend.createCaller(uid);
  await api.accounts.createAccount({ handle, accountType, timeZone });
  return { id: uid, handle, email, api };
}

export interface PostOptions extends Partial<z.input<typeof postDetailsSchema>> {
  files: Buffer[];
  purpose?: MediaPurpose;
  kind?: MediaKind;
  /** The editor's export of the first file. */
  editedFile?: Buffer;
  watermarkText?: string;
}

export interface UploadedPost {
  postId: string;
  mediaIds: string[];
}

/** Uploads files as one post, public by default, and leaves their processing tasks pending. */
export async function uploadPost(
  backend: InProcessBackend,
  member: Member,
  {
    files,
    purpose = 'post',
    kind = 'photo',
    editedFile,
    watermarkText,
    audience = { privacy: 'public' },
    ...details
  }: PostOptions,
): Promise<UploadedPost> {
  const postId = randomUUID();
  const mediaIds: string[] = [];
  for (const [selectionIndex, file] of files.entries()) {
    const mediaId = randomUUID();
    const edited = selectionIndex === 0 ? editedFile : undefined;
    await member.api.uploads.createUpload({
      mediaId,
      postId,
      purpose,
      kind,
      selectionIndex,
      byteCount: file.length,
      editedByteCount: edited?.length,
      watermarkText,
      deviceTimeZone: 'UTC',
      details: { ...details, audience },
    });
    await backend.services.objectStore.writeObject(getStagingKey(mediaId), file, 'application/octet-stream');
    if (edited)
      await backend.services.objectStore.writeObject(getStagingKey(mediaId, 'edited'), edited, 'image/jpeg');
    await member.api.uploads.completeUpload({ mediaId });
    mediaIds.push(mediaId);
  }
  return { postId, mediaIds };
}

/** Uploads a post and runs its processing and fan-out. */
export async function publishPost(
  backend: InProcessBackend,
  member: Member,
  options: PostOptions,
): Promise<UploadedPost> {
  const post = await uploadPost(backend, member, options);
  await backend.runDueTasks();
  return post;
}
