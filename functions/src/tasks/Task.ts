import type { AccountDeletionTask } from '@/functions/src/accountDeletion/accountDeletionTasks';
import type { AlbumTask } from '@/functions/src/albums/albumTasks';
import type { BlockTask } from '@/functions/src/blocks/blockTasks';
import type { CircleTask } from '@/functions/src/circles/circleTasks';
import type { DownloadTask } from '@/functions/src/downloads/downloadTasks';
import type { EventTask } from '@/functions/src/events/eventTasks';
import type { ExportTask } from '@/functions/src/exports/exportTasks';
import type { LiveTask } from '@/functions/src/live/liveTasks';
import type { MediaTask } from '@/functions/src/media/mediaTasks';
import type { NotificationTask } from '@/functions/src/notifications/notificationTasks';
import type { ModerationTask } from '@/functions/src/reports/moderationTasks';
import type { SearchTask } from '@/functions/src/search/indexAccount';
import type { ShareTask } from '@/functions/src/shares/shareTasks';
import type { TimelineTask } from '@/functions/src/timeline/timelineTasks';

export type Task =
  | AlbumTask
  | BlockTask
  | CircleTask
  | DownloadTask
  | EventTask
  | LiveTask
  | AccountDeletionTask
  | ExportTask
  | MediaTask
  | ModerationTask
  | NotificationTask
  | SearchTask
  | ShareTask
  | TimelineTask;
