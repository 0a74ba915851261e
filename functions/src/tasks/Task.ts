import type { AlbumTask } from '@/functions/src/albums/albumTasks';
import type { BlockTask } from '@/functions/src/blocks/blockTasks';
import type { CircleTask } from '@/functions/src/circles/circleTasks';
import type { MediaTask } from '@/functions/src/media/mediaTasks';
import type { NotificationTask } from '@/functions/src/notifications/notificationTasks';
import type { SearchTask } from '@/functions/src/search/indexAccount';
import type { ShareTask } from '@/functions/src/shares/shareTasks';
import type { TimelineTask } from '@/functions/src/timeline/timelineTasks';
import type { EventTask } from '../events/eventTasks';
import type { LiveTask } from '../live/liveTasks';

export type Task =
  | AlbumTask
  | BlockTask
  | CircleTask
  | EventTask
  | LiveTask
  | MediaTask
  | NotificationTask
  | SearchTask
  | ShareTask
  | TimelineTask;
