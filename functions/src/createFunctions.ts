import { onInit } from 'firebase-functions/v2/core';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/v2/firestore';
import { onRequest } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { onTaskDispatched, type TaskQueueOptions } from 'firebase-functions/v2/tasks';
import { handleApiRequest } from './api/handleApiRequest';
import { deliverLiveComment, LIVE_COMMENT_TRIGGER_PATH } from './live/commentCopies';
import { CONVERSATION_TRIGGER_PATH, handleConversationWrite } from './messages/handleConversationWrite';
import type { ServerServices } from './services/interfaces/ServerServices';
import type { Task } from './tasks/Task';
import { PERIODIC_JOBS } from './tasks/periodicJobs';
import { runTask } from './tasks/runTask';
import { TASK_QUEUES } from './tasks/taskQueues';

interface FunctionsOptions {
  /** Called when an instance starts. Configuration and secrets are not available during deployment. */
  createServices: () => ServerServices;
  secretNames: string[];
  /** Replaces each queue's limit on simultaneous tasks. */
  rateLimits?: TaskQueueOptions['rateLimits'];
}

/** Returns the Cloud Functions by name. The release entry and the dev entry both export this object. */
export function createFunctions({
  createServices,
  secretNames: secrets,
  rateLimits,
}: FunctionsOptions): Record<string, unknown> {
  let services: ServerServices;
  onInit(() => {
    services = createServices();
  });

  const api = onRequest({ cors: true, memory: '512MiB', secrets }, (request, response) =>
    handleApiRequest(services, request, response),
  );

  const conversationTrigger = onDocumentWritten(
    { document: CONVERSATION_TRIGGER_PATH, retry: true, secrets },
    ({ params, data }) =>
      handleConversationWrite(services, {
        ...params,
        before: data?.before.data(),
        after: data?.after.data(),
      }),
  );

  const liveCommentTrigger = onDocumentCreated(
    { document: LIVE_COMMENT_TRIGGER_PATH, retry: true, secrets },
    ({ params }) => deliverLiveComment(services, params),
  );

  const taskQueues = Object.entries(TASK_QUEUES).map(([queueName, options]) => [
    queueName,
    onTaskDispatched<Task>({ ...options, rateLimits: rateLimits ?? options.rateLimits, secrets }, (request) =>
      runTask(services, request.data),
    ),
  ]);

  const periodicJobs = Object.entries(PERIODIC_JOBS).map(([jobName, { intervalMinutes, tasks }]) => [
    jobName,
    onSchedule({ schedule: `every ${intervalMinutes} minutes`, secrets }, async () => {
      await Promise.all(tasks.map((task) => services.taskScheduler.enqueueTask(task)));
    }),
  ]);

  return {
    api,
    conversationTrigger,
    liveCommentTrigger,
    ...Object.fromEntries([...taskQueues, ...periodicJobs]),
  };
}
