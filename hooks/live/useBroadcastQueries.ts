import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { BroadcastSummary, BroadcastView } from '@/domain/live/broadcasts';
import { useSession } from '@/hooks/session/useSession';
import { isUnavailableError } from '@/services/api/apiErrors';

const LIVE_ROW_INTERVAL_MS = 30_000;
const BROADCAST_INTERVAL_MS = 3000;
/** What was live when the app last ran says nothing about now. */
const TRANSIENT = { meta: { isPersisted: false } };

export function useLiveBroadcastsQuery(): UseQueryResult<BroadcastSummary[], unknown> {
  const options = { ...TRANSIENT, subscribed: useIsFocused(), refetchInterval: LIVE_ROW_INTERVAL_MS };
  return useQuery(useSession().trpc.live.listLiveBroadcasts.queryOptions(undefined, options));
}

export function useUnsavedBroadcastsQuery(): UseQueryResult<BroadcastSummary[], unknown> {
  return useQuery(useSession().trpc.live.listUnsavedBroadcasts.queryOptions(undefined, TRANSIENT));
}

/** Polls until the broadcast has ended and no save is running, or access is lost. */
export function useBroadcastQuery(broadcastId: string | null): UseQueryResult<BroadcastView, unknown> {
  return useQuery(
    useSession().trpc.live.getBroadcast.queryOptions(broadcastId ? { broadcastId } : skipToken, {
      ...TRANSIENT,
      refetchInterval: ({ state: { data, error } }) => {
        const isSettled = data?.state === 'ended' && data.hostDetails?.recordingState !== 'saving';
        return isSettled || isUnavailableError(error) ? false : BROADCAST_INTERVAL_MS;
      },
    }),
  );
}
