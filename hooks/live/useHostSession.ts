import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useBroadcastMutation } from './useBroadcastMutations';
import { useBroadcastQuery } from './useBroadcastQueries';
import { useStream, type StreamStatus } from './useStream';
import type { BroadcastValues, BroadcastView } from '@/domain/live/broadcasts';
import { useSession } from '@/hooks/session/useSession';
import { UserFacingError } from '@/services/api/apiErrors';
import type { StreamProps } from '@/services/interfaces/LiveService';

type HostSession = { streamProps: StreamProps } & (
  | {
      phase: 'setup';
      isStarting: boolean;
      error: Error | null;
      submitBroadcast: (values: BroadcastValues) => void;
    }
  | { phase: 'live'; broadcast: BroadcastView; status: StreamStatus; endBroadcast: () => void }
  | { phase: 'ending' }
  | { phase: 'ended'; broadcastId: string }
);

/** The broadcast starts, and its audience is told, only once the media server has the picture. */
export function useHostSession(): HostSession {
  const { api } = useSession();
  const createMutation = useMutation({
    mutationFn: (values: BroadcastValues) => api.live.createBroadcast.mutate(values),
  });
  const startMutation = useBroadcastMutation('startBroadcast');
  const endMutation = useBroadcastMutation('endBroadcast');
  const broadcastId = (!startMutation.isError && createMutation.data?.broadcastId) || null;
  const broadcast = useBroadcastQuery(broadcastId).data;
  const hasEnded = broadcast?.state === 'ended';
  const { status, streamProps } = useStream(hasEnded || !endMutation.isIdle ? null : broadcastId);

  const { isIdle: isStartIdle, mutate: startBroadcast } = startMutation;
  useEffect(() => {
    if (broadcastId && status === 'connected' && isStartIdle) startBroadcast(broadcastId);
  }, [broadcastId, status, isStartIdle, startBroadcast]);

  if (!broadcast || !startMutation.isSuccess) {
    const timeoutError = hasEnded
      ? new UserFacingError(
          'the stream did not connect in time',
          'The broadcast couldn’t connect. Check your connection and try again.',
        )
      : null;
    return {
      phase: 'setup',
      streamProps,
      isStarting: createMutation.isPending || (broadcastId !== null && !hasEnded),
      error: createMutation.error ?? startMutation.error ?? timeoutError,
      submitBroadcast: (values) => {
        startMutation.reset();
        createMutation.mutate(values);
      },
    };
  }
  // If the request to end fails, the stream has still stopped, and the server's timeout ends the broadcast.
  if (hasEnded || endMutation.isError) return { phase: 'ended', streamProps, broadcastId: broadcast.id };
  if (!endMutation.isIdle) return { phase: 'ending', streamProps };
  return {
    phase: 'live',
    streamProps,
    broadcast,
    status,
    endBroadcast: () => endMutation.mutate(broadcast.id),
  };
}
