import type { TaskQueueOptions } from 'firebase-functions/v2/tasks';
import type { Task } from './Task';

const retryConfig = { maxAttempts: 5, minBackoffSeconds: 2, maxBackoffSeconds: 60 };

/** Each queue is a Cloud Function of the same name. */
export const TASK_QUEUES = {
  photoQueue: {
    memory: '4GiB',
    timeoutSeconds: 300,
    concurrency: 1,
    rateLimits: { maxConcurrentDispatches: 30 },
    retryConfig,
  },
  // A 2 GB original and its copy are temporary files, which count as memory. 1,800 s is the platform's limit.
  recordingQueue: {
    memory: '16GiB',
    cpu: 8,
    timeoutSeconds: 1800,
    concurrency: 1,
    rateLimits: { maxConcurrentDispatches: 10 },
    retryConfig,
  },
  backgroundQueue: {
    memory: '512MiB',
    timeoutSeconds: 540,
    concurrency: 4,
    rateLimits: { maxConcurrentDispatches: 100 },
    retryConfig,
  },
} satisfies Record<string, TaskQueueOptions>;

export function getQueueName(task: Task): keyof typeof TASK_QUEUES {
  if (
    ['processRecording', 'saveRecording', 'renderVideoDownload', 'renderDownloadSegment'].includes(task.type)
  )
    return 'recordingQueue';
  return task.type === 'processPhoto' || task.type === 'renderPhotoDownload'
    ? 'photoQueue'
    : 'backgroundQueue';
}
