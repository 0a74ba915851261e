import type { Timestamp } from 'firebase-admin/firestore';
import { PURGE_STEPS } from './purgeSteps';
import { getDeletedAccountRef } from '@/functions/src/accounts/accountDocuments';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';
import type { TaskHandlers } from '@/functions/src/tasks/TaskHandlers';

/** Long after the last ID token has expired and the last task has run, so this pass finds every late write. */
const SECOND_PASS_DELAY_MS = 24 * 60 * 60 * 1000;
/** Well inside the queue's timeout. */
const TIME_BUDGET_MS = 4 * 60 * 1000;

export type AccountDeletionTask =
  { type: 'purgeAccount'; accountId: string } | { type: 'resumeAccountPurges' };

/** Every run starts at the first step, which costs one read for each step that has nothing left to do. */
async function purgeAccount(
  services: ServerServices,
  task: { type: 'purgeAccount'; accountId: string },
): Promise<void> {
  const { firestore, taskScheduler, getCurrentTime } = services;
  const deletionRef = getDeletedAccountRef(firestore, task.accountId);
  const deletedAt = (await deletionRef.get()).get('deletedAt') as Timestamp | undefined;
  if (!deletedAt) return;

  const startMs = getCurrentTime().getTime();
  for (const runStep of PURGE_STEPS) {
    while (await runStep(services, task.accountId)) {
      if (getCurrentTime().getTime() - startMs > TIME_BUDGET_MS) return taskScheduler.enqueueTask(task);
    }
  }

  const remainingMs = deletedAt.toMillis() + SECOND_PASS_DELAY_MS - startMs;
  if (remainingMs > 0) await taskScheduler.enqueueTask(task, { delaySec: remainingMs / 1000 });
  else await deletionRef.delete();
}

export const accountDeletionTaskHandlers: TaskHandlers<AccountDeletionTask> = {
  purgeAccount,

  async resumeAccountPurges({ firestore, taskScheduler }) {
    const { docs } = await firestore.collection('deletedAccounts').select().get();
    for (const { id } of docs) await taskScheduler.enqueueTask({ type: 'purgeAccount', accountId: id });
  },
};
