import type { App } from 'firebase-admin/app';
import { getFunctions } from 'firebase-admin/functions';
import type { TaskOptions, TaskScheduler } from '@/functions/src/services/interfaces/TaskScheduler';
import type { Task } from '@/functions/src/tasks/Task';
import { getQueueName, TASK_QUEUES } from '@/functions/src/tasks/taskQueues';

export class FirebaseTaskScheduler implements TaskScheduler {
  constructor(private readonly firebaseApp: App) {}

  async enqueueTask(task: Task, { delaySec }: TaskOptions = {}): Promise<void> {
    const queueName = getQueueName(task);
    await getFunctions(this.firebaseApp)
      .taskQueue<Task>(queueName)
      .enqueue(task, {
        // A shorter deadline would deliver a running task again.
        dispatchDeadlineSeconds: TASK_QUEUES[queueName].timeoutSeconds,
        ...(delaySec ? { scheduleDelaySeconds: Math.ceil(delaySec) } : {}),
      });
  }
}
