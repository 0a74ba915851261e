import { deleteApp, type App } from 'firebase-admin/app';
import { createAdminApp, createDevServices } from '@/dev/functions/createDevServices';
import type { DevInstance } from '@/dev/instance';
import { apiRouter } from '@/functions/src/api/apiRouter';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';
import type { TaskOptions, TaskScheduler } from '@/functions/src/services/interfaces/TaskScheduler';
import type { Task } from '@/functions/src/tasks/Task';
import { runTask } from '@/functions/src/tasks/runTask';

export type ApiCaller = ReturnType<typeof apiRouter.createCaller>;

/** The real router and task handlers in this process, with a settable clock. Seeds, tests and benchmarks use it. */
export class InProcessBackend implements TaskScheduler {
  readonly services: ServerServices;
  pendingTasks: { task: Task; dueAtMs: number }[] = [];
  private readonly adminApp: App;
  private fixedTime: Date | null = null;

  constructor(readonly instance: DevInstance) {
    this.adminApp = createAdminApp(instance.projectId);
    this.services = {
      ...createDevServices(this.adminApp, instance, this),
      getCurrentTime: () => this.fixedTime ?? new Date(),
    };
  }

  /** Stops the clock at `time`. Null returns to the real time. */
  setTime(time: Date | null): void {
    this.fixedTime = time;
  }

  createCaller(callerId: string | null): ApiCaller {
    return apiRouter.createCaller({ services: this.services, callerId, signedInAtMs: Date.now() });
  }

  async enqueueTask(task: Task, { delaySec = 0 }: TaskOptions = {}): Promise<void> {
    this.pendingTasks.push({
      task,
      dueAtMs: delaySec && this.services.getCurrentTime().getTime() + delaySec * 1000,
    });
  }

  /** Runs the tasks that are due, and those that they enqueue, one at a time. */
  async runDueTasks(): Promise<void> {
    for (let task = this.takeDueTask(); task; task = this.takeDueTask()) await runTask(this.services, task);
  }

  async close(): Promise<void> {
    await this.services.firestore.terminate();
    await deleteApp(this.adminApp);
  }

  takeDueTask(): Task | undefined {
    const nowMs = this.services.getCurrentTime().getTime();
    const index = this.pendingTasks.findIndex(({ dueAtMs }) => dueAtMs <= nowMs);
    return index === -1 ? undefined : this.pendingTasks.splice(index, 1)[0]?.task;
  }
}
