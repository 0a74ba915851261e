import type { Task } from '@/functions/src/tasks/Task';

export interface TaskOptions {
  delaySec?: number;
}

/** Delivers each task at least once, so every handler is idempotent. */
export interface TaskScheduler {
  enqueueTask(task: Task, options?: TaskOptions): Promise<void>;
}
