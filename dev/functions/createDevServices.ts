import { randomUUID } from 'node:crypto';
import { initializeApp, type App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { RelayLiveGateway } from '../live/RelayLiveGateway';
import type { DevInstance } from '@/dev/instance';
import { RecordingPushSender } from '@/dev/push/RecordingPushSender';
import { LocalObjectStore } from '@/dev/storage/LocalObjectStore';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';
import type { TaskScheduler } from '@/functions/src/services/interfaces/TaskScheduler';

export function createAdminApp(projectId: string): App {
  // Without `serviceAccountId`, enqueueing a task asks the cloud metadata server for one.
  return initializeApp(
    { projectId, serviceAccountId: `tasks@${projectId}.iam.gserviceaccount.com` },
    randomUUID(),
  );
}

export function createDevServices(
  adminApp: App,
  instance: DevInstance,
  taskScheduler: TaskScheduler,
): ServerServices {
  return {
    auth: getAuth(adminApp),
    firestore: getFirestore(adminApp),
    liveGateway: new RelayLiveGateway(instance),
    objectStore: new LocalObjectStore(instance.objectDirectory, instance.objectStoreUrl),
    pushSender: new RecordingPushSender(instance.stateDirectory),
    taskScheduler,
    getCurrentTime: () => new Date(),
  };
}
