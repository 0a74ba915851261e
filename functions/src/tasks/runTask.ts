import type { Task } from './Task';
import type { TaskHandlers } from './TaskHandlers';
import { accountDeletionTaskHandlers } from '@/functions/src/accountDeletion/accountDeletionTasks';
import { albumTaskHandlers } from '@/functions/src/albums/albumTasks';
import { blockTaskHandlers } from '@/functions/src/blocks/blockTasks';
import { circleTaskHandlers } from '@/functions/src/circles/circleTasks';
import { downloadTaskHandlers } from '@/functions/src/downloads/downloadTasks';
import { eventTaskHandlers } from '@/functions/src/events/eventTasks';
import { exportTaskHandlers } from '@/functions/src/exports/exportTasks';
import { liveTaskHandlers } from '@/functions/src/live/liveTasks';
import { mediaTaskHandlers } from '@/functions/src/media/mediaTasks';
import { notificationTaskHandlers } from '@/functions/src/notifications/notificationTasks';
import { moderationTaskHandlers } from '@/functions/src/reports/moderationTasks';
import { searchTaskHandlers } from '@/functions/src/search/indexAccount';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';
import { shareTaskHandlers } from '@/functions/src/shares/shareTasks';
import { timelineTaskHandlers } from '@/functions/src/timeline/timelineTasks';

const TASK_HANDLERS: TaskHandlers<Task> = {
  ...albumTaskHandlers,
  ...blockTaskHandlers,
  ...circleTaskHandlers,
  ...downloadTaskHandlers,
  ...eventTaskHandlers,
  ...liveTaskHandlers,
  ...accountDeletionTaskHandlers,
  ...exportTaskHandlers,
  ...mediaTaskHandlers,
  ...moderationTaskHandlers,
  ...notificationTaskHandlers,
  ...searchTaskHandlers,
  ...shareTaskHandlers,
  ...timelineTaskHandlers,
};

export const TASK_TYPES = Object.keys(TASK_HANDLERS);

export function runTask(services: ServerServices, task: Task): Promise<void> {
  // The compiler cannot correlate the handler that `task.type` selects with `task`.
  const handleTask = TASK_HANDLERS[task.type] as (services: ServerServices, task: Task) => Promise<void>;
  return handleTask(services, task);
}
