import { fanOutPost } from './fanOutPost';
import { syncTimeline, type TimelineSync } from './syncTimeline';
import type { TaskHandlers } from '@/functions/src/tasks/TaskHandlers';

export type TimelineTask =
  { type: 'fanOutPost'; postId: string; afterViewerId?: string } | ({ type: 'syncTimeline' } & TimelineSync);

export const timelineTaskHandlers: TaskHandlers<TimelineTask> = { fanOutPost, syncTimeline };
