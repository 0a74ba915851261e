import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { App } from 'firebase-admin/app';
import { FirebaseTaskScheduler } from '@/functions/src/services/implementations/FirebaseTaskScheduler';
import type { TaskOptions, TaskScheduler } from '@/functions/src/services/interfaces/TaskScheduler';
import type { Task } from '@/functions/src/tasks/Task';

/** The tasks emulator ignores delays, so a delayed task waits in `directory`, in a file named for its due time. */
export class DelayingTaskScheduler implements TaskScheduler {
  private readonly emulatorScheduler: TaskScheduler;

  constructor(
    adminApp: App,
    private readonly directory: string,
  ) {
    this.emulatorScheduler = new FirebaseTaskScheduler(adminApp);
  }

  async enqueueTask(task: Task, { delaySec }: TaskOptions = {}): Promise<void> {
    if (!delaySec) return this.emulatorScheduler.enqueueTask(task);
    await mkdir(this.directory, { recursive: true });
    const dueAtMs = Date.now() + Math.ceil(delaySec) * 1000;
    await writeFile(path.join(this.directory, `${dueAtMs}_${randomUUID()}.json`), JSON.stringify(task));
  }

  async enqueueDueTasks(): Promise<void> {
    await mkdir(this.directory, { recursive: true });
    const dueFileNames = (await readdir(this.directory)).filter(
      (fileName) => parseInt(fileName, 10) <= Date.now(),
    );
    for (const fileName of dueFileNames) {
      const filePath = path.join(this.directory, fileName);
      await this.emulatorScheduler.enqueueTask(JSON.parse(await readFile(filePath, 'utf8')) as Task);
      await rm(filePath);
    }
  }
}
