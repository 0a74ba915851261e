import type { ReactElement } from 'react';
import { WakeLock } from '@/components/ui/WakeLock';
import { useIsOffline } from '@/hooks/ui/useIsOffline';
import { useUploadSummary } from '@/hooks/uploads/useUploadState';

/** Keeps the screen on while there are files to send, since Android stops a transfer when it sleeps. */
export function UploadWakeLock(): ReactElement | null {
  const { activeItems, isPaused } = useUploadSummary();
  const isOffline = useIsOffline();
  return !isPaused && !isOffline && activeItems.some(({ status }) => status === 'queued') ? (
    <WakeLock />
  ) : null;
}
