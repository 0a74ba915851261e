import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { LiveGateway } from './LiveGateway';
import type { ObjectStore } from './ObjectStore';
import type { PushSender } from './PushSender';
import type { TaskScheduler } from './TaskScheduler';

export interface ServerServices {
  auth: Auth;
  firestore: Firestore;
  liveGateway: LiveGateway;
  objectStore: ObjectStore;
  pushSender: PushSender;
  taskScheduler: TaskScheduler;
  getCurrentTime: () => Date;
}
