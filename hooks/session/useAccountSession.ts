import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useServices } from './useServices';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { createAccountSession, type AccountSession } from '@/stores/session/createAccountSession';
import { showErrorToast } from '@/stores/toastStore';

/** The upload queue and the draft stay on the device for the account's next sign-in. */
async function clearAccountCaches({ queryClient, queryPersistence }: AccountSession): Promise<void> {
  queryClient.clear();
  await Promise.all([queryPersistence.clearCache(), Image.clearMemoryCache(), Image.clearDiskCache()]);
}

/** Opens the session of `accountId` and runs its upload queue. Returns null while it loads. */
export function useAccountSession(accountId: string): AccountSession | null {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [session, setSession] = useState<AccountSession | null>(null);

  useEffect(() => {
    createAccountSession(services, accountId).then(setSession, showBoundary);
  }, [services, accountId, showBoundary]);

  useEffect(() => {
    if (!session) return;
    const stopQueue = session.uploadQueue.start();
    const stopOutbox = session.messageOutbox.start();
    return () => {
      stopQueue();
      stopOutbox();
      const isSignedOut = usePreferencesStore.getState().signedInAccountId !== session.accountId;
      if (isSignedOut) clearAccountCaches(session).catch(showErrorToast);
    };
  }, [session]);

  return session;
}
