import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useIsOffline } from '@/hooks/ui/useIsOffline';
import { useUploadSummary } from '@/hooks/uploads/useUploadState';

function WakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the screen on while there are files to send, since Android stops a transfer when it sleeps. */
export function UploadWakeLock(): ReactElement | null {
  const { activeItems, isPaused } = useUploadSummary();
  const isOffline = useIsOffline();
  return !isPaused && !isOffline && activeItems.some(({ status }) => status === 'queued') ? (
    <WakeLock />
  ) : null;
}
