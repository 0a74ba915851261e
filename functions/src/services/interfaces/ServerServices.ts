import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { ObjectStore } from './ObjectStore';
import type { PushSender } from './PushSender';
import type { TaskScheduler } from './TaskScheduler';

export interface ServerServices {
  auth: Auth;
  firestore: Firestore;
  objectStore: ObjectStore;
  pushSender: PushSender;
  taskScheduler: TaskScheduler;
  getCurrentTime: () => Date;
}
