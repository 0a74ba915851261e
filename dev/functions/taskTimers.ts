import { setTimeout as sleep } from 'node:timers/promises';
import { DelayingTaskScheduler } from './DelayingTaskScheduler';
import { createAdminApp } from './createDevServices';
import type { DevInstance } from '@/dev/instance';
import { PERIODIC_JOBS } from '@/functions/src/tasks/periodicJobs';

const DUE_TASK_INTERVAL_MS = 500;

async function repeatAction(intervalMs: number, runAction: () => Promise<unknown>): Promise<never> {
  for (;;) {
    // The next round repeats whatever failed.
    await runAction().catch((error: Error) => console.error(`A task was not enqueued: ${error.message}`));
    await sleep(intervalMs);
  }
}

/** Does what the emulators do not: fires the periodic jobs and delivers delayed tasks. */
export function startTaskTimers({ projectId, delayedTaskDirectory }: DevInstance): void {
  const scheduler = new DelayingTaskScheduler(createAdminApp(projectId), delayedTaskDirectory);
  void repeatAction(DUE_TASK_INTERVAL_MS, () => scheduler.enqueueDueTasks());
  for (const { intervalMinutes, tasks } of Object.values(PERIODIC_JOBS)) {
    void repeatAction(intervalMinutes * 60_000, () =>
      Promise.all(tasks.map((task) => scheduler.enqueueTask(task))),
    );
  }
}
