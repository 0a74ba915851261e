import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import type { DevAddresses } from '@/dev/addresses';
import type { BackendServices } from '@/services/interfaces/AppServices';

export function connectToEmulators(
  { host, ports, projectId, apiUrl }: DevAddresses,
  persistence: Persistence,
): BackendServices {
  const firebaseApp = initializeApp({ projectId, apiKey: 'emulator' });
  const auth = initializeAuth(firebaseApp, { persistence });
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  const firestore = getFirestore(firebaseApp);
  connectFirestoreEmulator(firestore, host, ports.firestore);
  return { auth, firestore, apiUrl };
}
