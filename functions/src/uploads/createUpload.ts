import { GrpcStatus, Timestamp } from 'firebase-admin/firestore';
import { getJournalDate, isValidTimeZone } from '@/domain/journal/journalDate';
import { createJournalSortKey } from '@/domain/journal/journalSortKey';
import { getByteCountRejection, REJECTION_MESSAGES } from '@/domain/media/mediaFailures';
import { isRecordingKind, type NewUpload } from '@/domain/media/mediaSchemas';
import { getAccountSettingsRef } from '@/functions/src/accounts/accountDocuments';
import { ApiError, createNotFoundError } from '@/functions/src/api/errors';
import { hasGrpcStatus } from '@/functions/src/firestore/errorCodes';
import {
  getPosts,
  type MediaDocument,
  type MediaFields,
  type PostDocument,
} from '@/functions/src/media/mediaDocuments';
import { requireOwnMedia, writeMedia } from '@/functions/src/media/writeMedia';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

async function createPostDocument(
  services: ServerServices,
  ownerId: string,
  upload: NewUpload,
): Promise<PostDocument> {
  const settings = (await getAccountSettingsRef(services.firestore, ownerId).get()).data();
  if (!settings) throw createNotFoundError();
  // The client writes the settings, and the rules cannot tell whether a time zone exists.
  const timeZone = [settings.timeZone, upload.deviceTimeZone].find(isValidTimeZone) ?? 'UTC';
  const now = services.getCurrentTime();
  return {
    ownerId,
    journalDate: getJournalDate(now, timeZone),
    uploadedAt: Timestamp.fromDate(now),
    sortKey: `${now.toISOString()}_${upload.postId}`,
    accessGroups: {},
    isDistributed: false,
  };
}

/** The first item to arrive creates the post, which fixes the time and journal day of all its items. */
async function readOrCreatePost(
  services: ServerServices,
  ownerId: string,
  upload: NewUpload,
): Promise<PostDocument> {
  const postRef = getPosts(services.firestore).doc(upload.postId);
  const existingPost = (await postRef.get()).data();
  if (existingPost) return existingPost;

  const post = await createPostDocument(services, ownerId, upload);
  try {
    await postRef.create(post);
    return post;
  } catch (error) {
    if (hasGrpcStatus(error, GrpcStatus.ALREADY_EXISTS)) return readOrCreatePost(services, ownerId, upload);
    throw error;
  }
}

/** An attachment's audience is the other member of its conversation. */
function checkAttachmentAudience({ purpose, details: { audience, albumId } }: NewUpload): void {
  if (purpose !== 'attachment' || (audience.accountIds.length === 1 && albumId === null)) return;
  throw new ApiError({
    code: 'BAD_REQUEST',
    message: `an attachment has privacy "${audience.privacy}" and albumId ${albumId}, expected one individual and no album`,
    userMessage: 'An attachment goes to one person.',
  });
}

function checkUploadLimits({ purpose, kind, byteCount, editedByteCount }: NewUpload): void {
  const isPhotoRequired = purpose === 'avatar' || purpose === 'eventCover' || editedByteCount !== null;
  const rejection =
    getByteCountRejection(byteCount, kind) ??
    (editedByteCount === null ? null : getByteCountRejection(editedByteCount, kind)) ??
    (isPhotoRequired && isRecordingKind(kind) ? 'unsupportedFormat' : null);
  if (!rejection) return;
  throw new ApiError({
    code: 'BAD_REQUEST',
    message: `kind "${kind}" with byteCount ${byteCount} and editedByteCount ${editedByteCount} is refused for purpose "${purpose}"`,
    userMessage: REJECTION_MESSAGES[rejection],
  });
}

/** Creates the record once. A repeated call returns it, and reopens it if processing failed by no fault of the file. */
export async function createUpload(
  services: ServerServices,
  ownerId: string,
  upload: NewUpload,
): Promise<MediaDocument> {
  const { mediaId, postId, purpose, kind, selectionIndex, byteCount, details } = upload;
  checkUploadLimits(upload);
  checkAttachmentAudience(upload);

  const { ownerId: postOwnerId, journalDate, uploadedAt } = await readOrCreatePost(services, ownerId, upload);
  if (postOwnerId !== ownerId) throw createNotFoundError();

  const initialState = {
    status: 'uploading',
    statusChangedAt: Timestamp.fromDate(services.getCurrentTime()),
    processingAttemptCount: 0,
    failureReason: null,
    multipartUploadId: null,
  } satisfies Partial<MediaFields>;

  const media = await writeMedia(services.firestore, mediaId, (existing) => {
    if (existing) {
      return requireOwnMedia(existing, ownerId).failureReason === 'processingError'
        ? { ...existing, ...initialState }
        : null;
    }
    return {
      ...details,
      ...initialState,
      id: mediaId,
      ownerId,
      postId,
      purpose,
      kind,
      byteCount,
      editedByteCount: upload.editedByteCount,
      watermarkText: kind === 'audio' ? null : upload.watermarkText,
      isDetailsHidden: false,
      rerenderRequestedAt: null,
      output: null,
      journalDate,
      uploadedAt,
      sortKey: createJournalSortKey({
        journalDate,
        uploadedAtMs: uploadedAt.toMillis(),
        postId,
        selectionIndex,
        mediaId,
      }),
      deletedAt: null,
    };
  });
  return requireOwnMedia(media, ownerId);
}
