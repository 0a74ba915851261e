import { useEffect, useEffectEvent } from 'react';
import type { StreamAccess } from '@/domain/live/broadcasts';
import type { StreamProps } from '@/services/interfaces/LiveService';

export interface StreamConnection {
  access: StreamAccess;
  signal: AbortSignal;
  onConnect: () => void;
}

/** Runs `runConnection` for each `access`. It settles when its connection ends, and stops when `signal` aborts. */
export function useStreamTransport(
  { access, onConnect, onDisconnect }: StreamProps,
  runConnection: (connection: StreamConnection) => Promise<void>,
): void {
  const handleConnect = useEffectEvent(onConnect);
  const handleDisconnect = useEffectEvent(onDisconnect);
  const startConnection = useEffectEvent(runConnection);
  useEffect(() => {
    if (!access) return;
    const controller = new AbortController();
    const { signal } = controller;
    const reportEnd = (): void => void (signal.aborted || handleDisconnect());
    startConnection({ access, signal, onConnect: () => signal.aborted || handleConnect() }).then(
      reportEnd,
      reportEnd,
    );
    return () => controller.abort();
  }, [access]);
}
