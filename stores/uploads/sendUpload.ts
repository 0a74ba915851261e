import type { UploadItem, UploadPost } from './uploadRecords';
import { UPLOAD_PART_BYTES } from '@/domain/limits';
import { isRecordingKind } from '@/domain/media/mediaSchemas';
import type { UploadState } from '@/domain/media/mediaViews';
import { getStagingKey } from '@/domain/media/storageKeys';
import { getDeviceTimeZone } from '@/lib/formatting/timeZones';
import { getApiErrorCode, isConnectionError, UserFacingError } from '@/services/api/apiErrors';
import type { ApiClient } from '@/services/api/createApiClient';
import type { TransferOptions } from '@/services/interfaces/FileUploader';
import type { LocalFileStore } from '@/services/interfaces/LocalFileStore';
import { ExpiredUrlError, type MediaStore } from '@/services/interfaces/MediaStore';

export interface UploadServices {
  api: ApiClient;
  mediaStore: MediaStore;
  fileStore: LocalFileStore;
}

export function requireFileUri(fileStore: LocalFileStore, fileName: string): string {
  const uri = fileStore.getFileUri(fileName);
  if (uri) return uri;
  throw new UserFacingError(`fileName ${fileName} does not exist`, 'This file is no longer on your phone.');
}

async function sendFiles(
  { mediaStore, fileStore }: UploadServices,
  { id, kind, fileName, byteCount, edit }: UploadItem,
  signedUrl: string | undefined,
  { onProgress, signal }: TransferOptions,
): Promise<void> {
  const uri = requireFileUri(fileStore, fileName);
  if (isRecordingKind(kind) && byteCount > UPLOAD_PART_BYTES)
    return mediaStore.putOriginalInParts(uri, getStagingKey(id), byteCount, { onProgress, signal });

  await mediaStore.putOriginal(uri, getStagingKey(id), onProgress, { signal, signedUrl });
  if (!edit) return;
  await mediaStore.putOriginal(
    requireFileUri(fileStore, edit.fileName),
    getStagingKey(id, 'edited'),
    (sentByteCount) => onProgress(byteCount + sentByteCount),
    { signal },
  );
}

/** Takes an item from wherever the server has it to `processing`. Every step is safe to repeat. */
export async function sendUpload(
  services: UploadServices,
  post: UploadPost,
  item: UploadItem,
  options: TransferOptions,
): Promise<UploadState> {
  const { api } = services;
  const { signedUrl, ...state } = await api.uploads.createUpload.mutate({
    mediaId: item.id,
    postId: post.id,
    purpose: post.purpose,
    kind: item.kind,
    selectionIndex: item.selectionIndex,
    byteCount: item.byteCount,
    editedByteCount: item.edit?.byteCount,
    watermarkText: post.watermarkText,
    deviceTimeZone: getDeviceTimeZone(),
    details: {
      ...post.details,
      caption: item.caption?.trim() || post.details.caption,
      altText: item.altText,
    },
  });

  if (state.status === 'uploading') await sendFiles(services, item, signedUrl, options);
  if (options.signal?.aborted) return state;
  return api.uploads.completeUpload.mutate({ mediaId: item.id });
}

/** `interruption` is not the item's fault and is not counted. `rejection` is final. */
type UploadErrorKind = 'interruption' | 'failure' | 'rejection';

export async function classifyUploadError(api: ApiClient, error: unknown): Promise<UploadErrorKind> {
  const code = getApiErrorCode(error);
  if (isConnectionError(error) || error instanceof ExpiredUrlError || code === 'UNAUTHORIZED')
    return 'interruption';
  if (error instanceof UserFacingError || code === 'BAD_REQUEST') return 'rejection';
  if (code) return 'failure';
  // A broken transfer looks the same whether the store or the network broke it. The API's answer tells them apart.
  return api.uploads.getUploadStates.query({ mediaIds: [] }).then(
    () => 'failure',
    (probeError: unknown) => (isConnectionError(probeError) ? 'interruption' : 'failure'),
  );
}
