import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useId, useState } from 'react';
import type { StreamAccess } from '@/domain/live/broadcasts';
import { useSession } from '@/hooks/session/useSession';
import { waitForDelay } from '@/lib/async/waitForDelay';
import { isUnavailableError } from '@/services/api/apiErrors';
import type { StreamProps } from '@/services/interfaces/LiveService';

const RECONNECT_DELAY_MS = 1500;
const HEARTBEAT_INTERVAL_MS = 5000;

export type StreamStatus = 'connecting' | 'connected' | 'reconnecting';

function useHeartbeat(connectedBroadcastId: string | null): void {
  const { api } = useSession();
  useEffect(() => {
    if (!connectedBroadcastId) return;
    // The next heartbeat stands in for a lost one, and the server times out if none arrives.
    const sendHeartbeat = (isConnected: boolean): void =>
      void api.live.sendHeartbeat
        .mutate({ broadcastId: connectedBroadcastId, isConnected })
        .catch(() => undefined);
    sendHeartbeat(true);
    const timer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS, true);
    return () => {
      clearInterval(timer);
      sendHeartbeat(false);
    };
  }, [api, connectedBroadcastId]);
}

/** Keeps a publisher or player connected to a broadcast, with a new token for each attempt. */
export function useStream(broadcastId: string | null): { status: StreamStatus; streamProps: StreamProps } {
  const { api } = useSession();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [connectedAccess, setConnectedAccess] = useState<StreamAccess | null>(null);
  const { data: access = null } = useQuery({
    queryKey: ['streamAccess', useId(), broadcastId, attemptIndex],
    queryFn: broadcastId
      ? async () => {
          if (attemptIndex > 0) await waitForDelay(RECONNECT_DELAY_MS);
          return api.live.createStreamAccess.mutate({ broadcastId });
        }
      : skipToken,
    retry: (_, error) => !isUnavailableError(error),
    retryDelay: RECONNECT_DELAY_MS,
    staleTime: 'static',
    gcTime: 0,
    meta: { isPersisted: false },
  });

  const isConnected = access !== null && access === connectedAccess;
  useHeartbeat(isConnected ? broadcastId : null);
  const pendingStatus = connectedAccess ? 'reconnecting' : 'connecting';
  return {
    status: isConnected ? 'connected' : pendingStatus,
    streamProps: {
      access,
      onConnect: () => setConnectedAccess(access),
      onDisconnect: () => setAttemptIndex(attemptIndex + 1),
    },
  };
}
