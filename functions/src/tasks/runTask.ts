import type { Task } from './Task';
import type { TaskHandlers } from './TaskHandlers';
import { mediaTaskHandlers } from '@/functions/src/media/mediaTasks';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';
import { timelineTaskHandlers } from '@/functions/src/timeline/timelineTasks';

const TASK_HANDLERS: TaskHandlers<Task> = {
  ...mediaTaskHandlers,
  ...timelineTaskHandlers,
};

export function runTask(services: ServerServices, task: Task): Promise<void> {
  // The compiler cannot correlate the handler that `task.type` selects with `task`.
  const handleTask = TASK_HANDLERS[task.type] as (services: ServerServices, task: Task) => Promise<void>;
  return handleTask(services, task);
}
