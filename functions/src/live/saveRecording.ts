import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { getBroadcasts } from './broadcastDocuments';
import { createRecordingParts } from './createRecordingParts';
import { postDetailsSchema, type NewUpload } from '@/domain/media/mediaSchemas';
import { getStagingKey } from '@/domain/media/storageKeys';
import { AccessReader } from '@/functions/src/access/AccessReader';
import { enqueueProcessing } from '@/functions/src/media/processingAttempts';
import { writeMedia } from '@/functions/src/media/writeMedia';
import { withTemporaryDirectory } from '@/functions/src/rendering/withTemporaryDirectory';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';
import { createUpload } from '@/functions/src/uploads/createUpload';

/** Hands a local file to the pipeline that processes uploads. */
async function submitPart(
  services: ServerServices,
  ownerId: string,
  partPath: string,
  upload: NewUpload,
): Promise<void> {
  if ((await createUpload(services, ownerId, upload)).status !== 'uploading') return;
  await services.objectStore.writeStream(
    getStagingKey(upload.mediaId),
    createReadStream(partPath),
    'video/mp4',
  );
  const media = await writeMedia(services.firestore, upload.mediaId, (current) =>
    current ? { ...current, status: 'processing' } : null,
  );
  if (media) await enqueueProcessing(services, media);
}

/** Makes one post of a broadcast's recording, with an item for each part. */
export async function saveRecording(services: ServerServices, broadcastId: string): Promise<void> {
  const broadcastRef = getBroadcasts(services.firestore).doc(broadcastId);
  const broadcast = (await broadcastRef.get()).data();
  if (broadcast?.recordingState !== 'saving' || !broadcast.saveRequest) return;
  const {
    ownerId,
    title,
    saveRequest: { postId, audience, watermarkText },
  } = broadcast;
  if (!(await new AccessReader(services, ownerId).readOwnerAccess(ownerId))) return;

  await services.liveGateway.closeStream(broadcastId);
  const partCount = await withTemporaryDirectory(async (directory) => {
    const partPaths = await createRecordingParts(
      await services.liveGateway.getRecording(broadcastId, directory),
      directory,
    );
    for (const [index, partPath] of partPaths.entries()) {
      const caption = partPaths.length > 1 ? `${title} (part ${index + 1} of ${partPaths.length})` : title;
      await submitPart(services, ownerId, partPath, {
        mediaId: `${postId}-${index}`,
        postId,
        purpose: 'post',
        kind: 'video',
        selectionIndex: index,
        byteCount: (await stat(partPath)).size,
        editedByteCount: null,
        watermarkText,
        deviceTimeZone: 'UTC',
        details: postDetailsSchema.parse({ caption, audience }),
      });
    }
    return partPaths.length;
  });
  await broadcastRef.update({ recordingState: partCount > 0 ? 'saved' : 'empty' });
  await services.taskScheduler.enqueueTask({ type: 'deleteRecording', broadcastId });
}
