import { DelayingTaskScheduler } from './DelayingTaskScheduler';
import { createAdminApp, createDevServices } from './createDevServices';
import { getDevInstance, MAX_CONCURRENT_TASKS } from '@/dev/instance';
import { createFunctions } from '@/functions/src/createFunctions';

/** Defined by watchFunctions. */
declare const DEV_INSTANCE_OPTIONS: { basePort: number; host: string; stateDirectory: string };

const { basePort, host, stateDirectory } = DEV_INSTANCE_OPTIONS;
const instance = getDevInstance(basePort, host, stateDirectory);
const adminApp = createAdminApp(instance.projectId);

export = createFunctions({
  secretNames: [],
  rateLimits: { maxConcurrentDispatches: MAX_CONCURRENT_TASKS },
  createServices: () =>
    createDevServices(adminApp, instance, new DelayingTaskScheduler(adminApp, instance.delayedTaskDirectory)),
});
