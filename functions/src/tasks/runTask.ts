import type { Task } from './Task';
import type { TaskHandlers } from './TaskHandlers';
import { albumTaskHandlers } from '@/functions/src/albums/albumTasks';
import { blockTaskHandlers } from '@/functions/src/blocks/blockTasks';
import { circleTaskHandlers } from '@/functions/src/circles/circleTasks';
import { mediaTaskHandlers } from '@/functions/src/media/mediaTasks';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';
import { timelineTaskHandlers } from '@/functions/src/timeline/timelineTasks';

const TASK_HANDLERS: TaskHandlers<Task> = {
  ...albumTaskHandlers,
  ...blockTaskHandlers,
  ...circleTaskHandlers,
  ...mediaTaskHandlers,
  ...timelineTaskHandlers,
};

export function runTask(services: ServerServices, task: Task): Promise<void> {
  // The compiler cannot correlate the handler that `task.type` selects with `task`.
  const handleTask = TASK_HANDLERS[task.type] as (services: ServerServices, task: Task) => Promise<void>;
  return handleTask(services, task);
}
