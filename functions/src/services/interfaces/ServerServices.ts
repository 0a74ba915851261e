import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { ObjectStore } from './ObjectStore';
import type { TaskScheduler } from './TaskScheduler';

export interface ServerServices {
  auth: Auth;
  firestore: Firestore;
  objectStore: ObjectStore;
  taskScheduler: TaskScheduler;
  getCurrentTime: () => Date;
}
