import type { MediaTask } from '@/functions/src/media/mediaTasks';
import type { TimelineTask } from '@/functions/src/timeline/timelineTasks';

export type Task = MediaTask | TimelineTask;
