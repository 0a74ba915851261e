import { writeDownload } from './writeDownload';
import type { DownloadView } from '@/domain/downloads/downloads';
import type { AccessReader } from '@/functions/src/access/AccessReader';
import { createNotFoundError } from '@/functions/src/api/errors';
import {
  getMediaCollection,
  type MediaOutput,
  type StoredDownload,
} from '@/functions/src/media/mediaDocuments';
import { createMediaView } from '@/functions/src/media/mediaViews';
import { signFile } from '@/functions/src/media/signFile';

/** A request that is still `preparing` after this time has lost its task, and is enqueued again. */
const PHOTO_TIMEOUT_MS = 10 * 60 * 1000;
const VIDEO_TIMEOUT_MS = 60 * 60 * 1000;

/** The display rendition is the download of audio, and of a video that it has at full resolution. */
function getDownload(output: MediaOutput): StoredDownload | undefined {
  const { key, width, height } = output.renditions.display;
  if (output.kind === 'audio') return { status: 'ready', key, extension: 'm4a' };
  const isFullSize = width === output.width && height === output.height;
  return output.kind === 'video' && isFullSize ? { status: 'ready', key, extension: 'mp4' } : output.download;
}

/** Checks access and the album's option, then signs the item's download or enqueues its rendering. */
export async function prepareDownload(
  reader: AccessReader,
  { mediaId, shouldRetry }: { mediaId: string; shouldRetry: boolean },
): Promise<DownloadView> {
  const { services } = reader;
  const media = await reader.readDocument(getMediaCollection(services.firestore).doc(mediaId));
  const view = await createMediaView(reader, media);
  if (!view?.isDownloadable || !media?.output || media.output.isWithheld) throw createNotFoundError();
  if (media.rerenderRequestedAt) return { status: 'preparing' };

  const download = getDownload(media.output);
  if (download?.status === 'ready') {
    const { url } = await signFile(services, download.key);
    return { status: 'ready', url, fileName: `dayroll-${mediaId}.${download.extension}` };
  }
  if (download?.status === 'failed' && !shouldRetry) return { status: 'failed' };

  const nowMs = services.getCurrentTime().getTime();
  const isVideo = media.output.kind === 'video';
  const timeoutMs = isVideo ? VIDEO_TIMEOUT_MS : PHOTO_TIMEOUT_MS;
  if (download?.status !== 'preparing' || nowMs - download.requestedAtMs > timeoutMs) {
    await writeDownload(services, mediaId, media.output, { status: 'preparing', requestedAtMs: nowMs });
    const type = isVideo ? 'renderVideoDownload' : 'renderPhotoDownload';
    await services.taskScheduler.enqueueTask({ type, mediaId });
  }
  return { status: 'preparing' };
}
