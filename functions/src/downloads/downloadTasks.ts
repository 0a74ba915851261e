import { readPendingOutput, reportFailure, storeDownload } from './storeDownload';
import { renderDownloadSegment, renderVideoDownload, type SegmentTask } from './videoDownloads';
import { readObjectBytes } from '@/functions/src/media/readObjectBytes';
import { renderFullSizePhoto } from '@/functions/src/rendering/renderPhoto';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';
import type { TaskHandlers } from '@/functions/src/tasks/TaskHandlers';

export type DownloadTask =
  | { type: 'renderPhotoDownload'; mediaId: string }
  | { type: 'renderVideoDownload'; mediaId: string }
  | SegmentTask;

async function renderPhotoDownload(services: ServerServices, mediaId: string): Promise<void> {
  const { objectStore } = services;
  const output = await readPendingOutput(services, mediaId);
  if (!output) return;
  await reportFailure(services, mediaId, output, async () => {
    const source = await readObjectBytes(objectStore, output.editedKey ?? output.originalKey);
    const { data, format } = await renderFullSizePhoto(source, output.watermarkText);
    await storeDownload(services, mediaId, output, format === 'jpeg' ? 'jpg' : format, (key) =>
      objectStore.writeObject(key, data, `image/${format}`),
    );
  });
}

export const downloadTaskHandlers: TaskHandlers<DownloadTask> = {
  renderPhotoDownload: (services, { mediaId }) => renderPhotoDownload(services, mediaId),
  renderVideoDownload: (services, { mediaId }) => renderVideoDownload(services, mediaId),
  renderDownloadSegment,
};
