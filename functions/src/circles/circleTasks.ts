import { getCircleMembers } from './circleDocuments';
import { removeCircleMember } from './circleMemberships';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';
import type { TaskHandlers } from '@/functions/src/tasks/TaskHandlers';

const MEMBER_BATCH_SIZE = 200;

export interface CircleTask {
  type: 'removeCircleMembers';
  circleId: string;
}

async function removeCircleMembers(
  { firestore, taskScheduler }: ServerServices,
  task: CircleTask,
): Promise<void> {
  const members = await getCircleMembers(firestore)
    .where('circleId', '==', task.circleId)
    .limit(MEMBER_BATCH_SIZE)
    .get();
  for (const snapshot of members.docs) await removeCircleMember(firestore, snapshot.data());
  if (members.size === MEMBER_BATCH_SIZE) await taskScheduler.enqueueTask(task);
}

export const circleTaskHandlers: TaskHandlers<CircleTask> = { removeCircleMembers };
