import type { Task } from './Task';

interface PeriodicJob {
  intervalMinutes: number;
  tasks: Task[];
}

/** Each job is a scheduled Cloud Function of the same name that enqueues its tasks. */
export const PERIODIC_JOBS: Record<string, PeriodicJob> = {
  recoveryJob: {
    intervalMinutes: 10,
    tasks: [{ type: 'requeueOverdueMedia' }, { type: 'sweepBroadcasts' }, { type: 'removeReportedContent' }],
  },
  dailyJob: {
    intervalMinutes: 24 * 60,
    tasks: [
      { type: 'purgeExpiredMedia' },
      { type: 'purgeIdleUploads' },
      { type: 'purgeExpiredExports' },
      { type: 'resumeAccountPurges' },
    ],
  },
};
