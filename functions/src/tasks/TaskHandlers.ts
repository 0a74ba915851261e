import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

/** One handler for each member of a union of tasks. */
export type TaskHandlers<FeatureTask extends { type: string }> = {
  [Type in FeatureTask['type']]: (
    services: ServerServices,
    task: Extract<FeatureTask, { type: Type }>,
  ) => Promise<void>;
};
