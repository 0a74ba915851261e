import { processMedia, requeueOverdueMedia } from './processMedia';
import { purgeExpiredMedia, purgeIdleUploads, purgeMedia } from './purgeMedia';
import type { TaskHandlers } from '@/functions/src/tasks/TaskHandlers';

export type MediaTask =
  | { type: 'processPhoto'; mediaId: string }
  | { type: 'processRecording'; mediaId: string }
  | { type: 'requeueOverdueMedia' }
  | { type: 'purgeMedia'; mediaId: string }
  | { type: 'purgeExpiredMedia' }
  | { type: 'purgeIdleUploads' };

export const mediaTaskHandlers: TaskHandlers<MediaTask> = {
  processPhoto: (services, { mediaId }) => processMedia(services, mediaId),
  processRecording: (services, { mediaId }) => processMedia(services, mediaId),
  requeueOverdueMedia,
  purgeMedia: (services, { mediaId }) => purgeMedia(services, mediaId),
  purgeExpiredMedia,
  purgeIdleUploads,
};
