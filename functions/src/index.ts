import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { readServerConfig, SECRET_NAMES } from './config';
import { createFunctions } from './createFunctions';
import { FirebaseTaskScheduler } from './services/implementations/FirebaseTaskScheduler';
import { HttpPushSender } from './services/implementations/HttpPushSender';
import { MediaMtxLiveGateway } from './services/implementations/MediaMtxLiveGateway';
import { S3ObjectStore } from './services/implementations/S3ObjectStore';

export = createFunctions({
  secretNames: SECRET_NAMES,
  createServices: () => {
    const config = readServerConfig(process.env);
    const firebaseApp = initializeApp({ serviceAccountId: config.taskServiceAccount });
    return {
      auth: getAuth(firebaseApp),
      firestore: getFirestore(firebaseApp),
      liveGateway: new MediaMtxLiveGateway(config.mediaServer),
      objectStore: new S3ObjectStore(config.objectStore),
      pushSender: new HttpPushSender(config.pushGateway),
      taskScheduler: new FirebaseTaskScheduler(firebaseApp),
      getCurrentTime: () => new Date(),
    };
  },
});
